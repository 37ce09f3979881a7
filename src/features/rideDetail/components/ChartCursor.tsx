import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector, useCompetingGestures, useTapGesture } from "react-native-gesture-handler";
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { CursorDot } from "../../map/components/CursorDot";
import type { ChartSeries } from "../core/chartSeries";
import { useHorizontalPan } from "../hooks/useHorizontalPan";
import type { Plot } from "./DistanceChart";

interface ChartCursorProps {
  /** The prefix of the testID of each part. */
  testID: string;
  series: ChartSeries;
  plot: Plot;
  /** The selected sample, shared with the other chart and the map. Null until the first touch. */
  sampleIndex: SharedValue<number | null>;
}

/** Selects the sample under the finger and marks it, all on the UI thread. */
export function ChartCursor({ testID, series: { points }, plot, sampleIndex }: ChartCursorProps): ReactNode {
  const { leftPt, topPt, widthPt, heightPt } = plot;
  const [fractions, indexes] = useMemo(
    () => [points.map(({ x }) => x), points.map((_, index) => index)],
    [points],
  );

  function selectSample({ x }: { x: number }): void {
    "worklet";
    sampleIndex.set(Math.round(interpolate((x - leftPt) / widthPt, fractions, indexes, "clamp")));
  }
  const pan = useHorizontalPan({ testID: `${testID}-pan`, onUpdate: selectSample });
  const tap = useTapGesture({ testID: `${testID}-tap`, maxDistance: 8, onActivate: selectSample });
  const gesture = useCompetingGestures(pan, tap);

  const lineStyle = useAnimatedStyle(() => {
    const point = points[sampleIndex.get() ?? points.length];
    return { opacity: point ? 1 : 0, transform: [{ translateX: (point?.x ?? 0) * widthPt }] };
  });
  const dotStyle = useAnimatedStyle(() => {
    const y = points[sampleIndex.get() ?? 0]?.y ?? null;
    return { opacity: y === null ? 0 : 1, transform: [{ translateY: (1 - (y ?? 0)) * heightPt }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="flex-1">
        <Animated.View
          testID={`${testID}-cursor`}
          style={[
            { position: "absolute", left: leftPt, top: topPt, height: heightPt, pointerEvents: "none" },
            lineStyle,
          ]}
        >
          <View className="absolute -left-px -top-1 bottom-0 w-0.5 bg-text" />
          <Animated.View style={dotStyle}>
            <CursorDot />
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
