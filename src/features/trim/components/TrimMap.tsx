import { useMemo, type ReactNode } from "react";
import type { SharedValue } from "react-native-reanimated";
import type { Route } from "../../../core/route";
import { useTheme } from "../../../theme/ThemeScope";
import { MapPanel } from "../../map/components/MapPanel";
import { buildMarkers, buildPlainSegments } from "../../map/core/overlay";
import { sliceRoute } from "../../map/core/sliceRoute";
import type { TrimEdge, TrimSelection } from "../hooks/useTrimSelection";

/** The length of route shown on each side of a focused cut. */
const FOCUS_RADIUS_M = 1000;

interface TrimMapProps {
  route: Route;
  selection: TrimSelection;
  /** The cut to show close up, or null for the whole route. */
  focusedEdge: TrimEdge | null;
  cursorDistanceM: SharedValue<number | null>;
}

/** The kept part of the route, over the whole route in a muted colour. */
export function TrimMap({ route, selection, focusedEdge, cursorDistanceM }: TrimMapProps): ReactNode {
  const { colors } = useTheme();
  const { startDistanceM, endDistanceM } = selection.range;
  const cutDistancesM = { start: startDistanceM, end: Math.min(endDistanceM, selection.totalDistanceM) };
  const focusDistanceM = focusedEdge && cutDistancesM[focusedEdge];

  const overlay = useMemo(() => {
    const keptRoute = sliceRoute(route, startDistanceM, endDistanceM);
    return {
      segments: [
        ...buildPlainSegments(route, colors.onDisabled),
        ...buildPlainSegments(keptRoute, colors.route),
      ],
      markers: buildMarkers(keptRoute),
    };
  }, [route, startDistanceM, endDistanceM, colors]);
  const visibleRoute = useMemo(
    () =>
      focusDistanceM === null
        ? route
        : sliceRoute(route, focusDistanceM - FOCUS_RADIUS_M, focusDistanceM + FOCUS_RADIUS_M),
    [route, focusDistanceM],
  );

  return (
    <MapPanel
      route={route}
      focusedRoute={visibleRoute}
      overlay={overlay}
      plainOverlay={overlay}
      cursorDistanceM={cursorDistanceM}
    />
  );
}
