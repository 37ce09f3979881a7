import { usePanGesture, type PanGesture, type PanGestureConfig } from "react-native-gesture-handler";

/** Below the 8 to 10 pt at which a scroll view starts, so that a sideways drag is recognized first. */
const ACTIVATION_OFFSET_PT = 6;
const FAILURE_OFFSET_PT = 8;

/** A pan that gives way to the scroll view around it when the finger first moves up or down. */
export function useHorizontalPan(
  config: Pick<PanGestureConfig, "testID" | "onUpdate" | "onDeactivate">,
): PanGesture {
  return usePanGesture({
    testID: config.testID,
    onUpdate: config.onUpdate,
    onDeactivate: config.onDeactivate,
    activeOffsetX: [-ACTIVATION_OFFSET_PT, ACTIVATION_OFFSET_PT],
    failOffsetY: [-FAILURE_OFFSET_PT, FAILURE_OFFSET_PT],
  });
}
