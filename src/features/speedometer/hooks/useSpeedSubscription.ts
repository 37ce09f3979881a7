import { useEffect } from "react";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import { useServices } from "../../../hooks/useServices";

/** While the screen is visible, passes the current speed and each change of it to onSpeed, without a render. */
export function useSpeedSubscription(onSpeed: (speedMps: number | null) => void): void {
  const { recordingStore } = useServices();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return;
    onSpeed(recordingStore.getState().speedMps);
    return recordingStore.subscribe(({ speedMps }, previousState) => {
      if (speedMps !== previousState.speedMps) onSpeed(speedMps);
    });
  }, [isVisible, onSpeed, recordingStore]);
}
