import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useEffect, type ReactNode } from "react";
import { View, type AccessibilityActionEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "../../../components/Icon";
import { describeMeasurement } from "../../../core/quantityFormat";
import { useFormatter } from "../../../hooks/useFormatter";
import { MIN_TOUCH_TARGET_PT } from "../../../theme/tokens";
import type { Plot } from "../../rideDetail/components/DistanceChart";
import { useHorizontalPan } from "../../rideDetail/hooks/useHorizontalPan";
import type { TrimEdge, TrimSelection } from "../hooks/useTrimSelection";

/** A screen reader's swipe moves a handle by this fraction of the ride. The steppers move it by one step. */
const ADJUSTMENT_FRACTION = 0.02;
const ADJUSTMENT_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface TrimHandleProps {
  edge: TrimEdge;
  plot: Plot;
  selection: TrimSelection;
  /** Set to the handle's distance during a drag, for the map. */
  cursorDistanceM: SharedValue<number | null>;
  onMove: (edge: TrimEdge, stepCount: number) => void;
}

/** One end of the kept part. It follows the finger on the UI thread, and calls onMove on release. */
export function TrimHandle({ edge, plot, selection, cursorDistanceM, onMove }: TrimHandleProps): ReactNode {
  const { totalDistanceM, stepM } = selection;
  const stepCount = selection.stepCounts[edge];
  const maxStepCount = selection.maxStepCounts[edge];
  const isStart = edge === "start";
  /** The sign of the horizontal movement that cuts more. */
  const direction = isStart ? 1 : -1;
  const stepPt = (stepM / totalDistanceM) * plot.widthPt;
  const cutDistance = useFormatter().formatDistance(stepCount * stepM);

  const shownStepCount = useSharedValue(stepCount);
  useEffect(() => shownStepCount.set(stepCount), [shownStepCount, stepCount]);

  const pan = useHorizontalPan({
    testID: `${edge}-handle-pan`,
    onUpdate: ({ translationX }) => {
      "worklet";
      const draggedStepCount = clamp(
        Math.round(stepCount + (direction * translationX) / stepPt),
        0,
        maxStepCount,
      );
      shownStepCount.set(draggedStepCount);
      cursorDistanceM.set((isStart ? 0 : totalDistanceM) + direction * draggedStepCount * stepM);
    },
    onDeactivate: () => {
      "worklet";
      cursorDistanceM.set(null);
      scheduleOnRN(onMove, edge, shownStepCount.get());
    },
  });
  const movingStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: direction * shownStepCount.get() * stepPt }],
  }));
  const shadeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: direction * (shownStepCount.get() * stepPt - plot.widthPt) }],
  }));

  function adjustHandle({ nativeEvent }: AccessibilityActionEvent): void {
    const adjustmentStepCount = Math.ceil((totalDistanceM * ADJUSTMENT_FRACTION) / stepM);
    onMove(
      edge,
      stepCount + (nativeEvent.actionName === "increment" ? adjustmentStepCount : -adjustmentStepCount),
    );
  }

  const restingLeftPt = plot.leftPt + (isStart ? 0 : plot.widthPt);
  // One grip in each half of the plot, so that both can be reached when they meet.
  const gripTopPt = plot.topPt + (isStart ? 0 : plot.heightPt - MIN_TOUCH_TARGET_PT);
  const plotFrame = { left: plot.leftPt, top: plot.topPt, width: plot.widthPt, height: plot.heightPt };
  return (
    <>
      <View className="pointer-events-none absolute overflow-hidden" style={plotFrame}>
        <Animated.View style={[{ flex: 1 }, shadeStyle]}>
          <View className="flex-1 bg-surface opacity-75" />
        </Animated.View>
      </View>
      <Animated.View
        style={[
          { position: "absolute", left: restingLeftPt, top: plot.topPt, pointerEvents: "none" },
          movingStyle,
        ]}
      >
        <View className="-ml-px w-0.5 bg-text" style={{ height: plot.heightPt }} />
      </Animated.View>
      <Animated.View
        style={[
          { position: "absolute", zIndex: 1, left: restingLeftPt - MIN_TOUCH_TARGET_PT / 2, top: gripTopPt },
          movingStyle,
        ]}
      >
        <GestureDetector gesture={pan} touchAction="pan-y">
          <View
            accessible
            role="slider"
            aria-label={isStart ? "New start" : "New end"}
            aria-valuetext={`${describeMeasurement(cutDistance)} cut`}
            accessibilityActions={ADJUSTMENT_ACTIONS}
            onAccessibilityAction={adjustHandle}
            className="min-h-16 min-w-16 items-center justify-center"
          >
            <View className="h-14 w-9 items-center justify-center rounded-xl border-2 border-outline bg-primaryFill">
              <Icon icon={isStart ? ChevronRight : ChevronLeft} color="onPrimary" />
            </View>
          </View>
        </GestureDetector>
      </Animated.View>
    </>
  );
}
