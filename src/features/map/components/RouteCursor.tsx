import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { interpolate, useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import type { Route } from "../../../core/route";
import type { MapViewport } from "../../../ports/RouteMap";
import { projectPosition } from "../core/viewport";
import { CursorDot } from "./CursorDot";

interface RouteCursorProps {
  /** Has at least 2 points. */
  route: Route;
  viewport: MapViewport;
  /** Null hides the cursor. */
  distanceM: DerivedValue<number | null>;
}

/** A marker that follows distanceM along the route on the UI thread. */
export function RouteCursor({ route, viewport, distanceM }: RouteCursorProps): ReactNode {
  const { distancesM, xs, ys } = useMemo(() => {
    const points = route.flat();
    const projectedPoints = points.map((point) => projectPosition(point, viewport));
    return {
      distancesM: points.map((point) => point.distanceM),
      xs: projectedPoints.map(({ x }) => x),
      ys: projectedPoints.map(({ y }) => y),
    };
  }, [route, viewport]);

  const animatedStyle = useAnimatedStyle(() => {
    const currentDistanceM = distanceM.get();
    return {
      opacity: currentDistanceM === null ? 0 : 1,
      transform: [
        { translateX: interpolate(currentDistanceM ?? 0, distancesM, xs, "clamp") },
        { translateY: interpolate(currentDistanceM ?? 0, distancesM, ys, "clamp") },
      ],
    };
  });

  return (
    <Animated.View
      testID="route-cursor"
      style={[{ position: "absolute", pointerEvents: "none" }, animatedStyle]}
    >
      <View className="absolute -left-4 -top-4 h-8 w-8 rounded-full bg-text opacity-25" />
      <CursorDot />
    </Animated.View>
  );
}
