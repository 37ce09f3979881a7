import CloudOff from "lucide-react-native/icons/cloud-off";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import type { DerivedValue } from "react-native-reanimated";
import { Pill } from "../../../components/Pill";
import type { Route } from "../../../core/route";
import { useRouteMap } from "../../../hooks/useRouteMap";
import type { MapOverlay } from "../../../ports/RouteMap";
import { removeCrowdedStops } from "../core/overlay";
import { fitViewport, type Size } from "../core/viewport";
import { useMapStatus } from "../hooks/useMapStatus";
import { MeasuredView } from "./MeasuredView";
import { OverlayDrawing } from "./OverlayDrawing";
import { RouteCursor } from "./RouteCursor";

/** Keeps the route clear of the legend above it, and of the attribution or the offline note below it. */
const PADDING = { topPt: 58, bottomPt: 56, horizontalPt: 36 };

interface MapPanelProps {
  route: Route;
  /** The part of route that the camera is fitted to. All of it by default. */
  focusedRoute?: Route;
  /** Drawn on a blank background while the map loads, and if it is unavailable. */
  plainOverlay: MapOverlay;
  /** Drawn on the loaded map. */
  overlay: MapOverlay;
  /** Shown with overlay. */
  legend?: ReactNode;
  /** Only for a map that is not interactive, because the cursor follows the fitted camera. */
  cursorDistanceM?: DerivedValue<number | null>;
  isInteractive?: boolean;
  bottomInsetPt?: number;
}

/** A route on the provider's map, or on a blank background without it. Fills its parent. */
export function MapPanel(props: MapPanelProps): ReactNode {
  return <MeasuredView>{(size) => <MeasuredMapPanel {...props} {...size} />}</MeasuredView>;
}

function MeasuredMapPanel(props: MapPanelProps & Size): ReactNode {
  const { route, plainOverlay, overlay, legend, cursorDistanceM, widthPt, heightPt } = props;
  const { focusedRoute = route, isInteractive = false, bottomInsetPt = 0 } = props;
  const routeMap = useRouteMap();
  const { status, onLoad, onError } = useMapStatus();
  const viewport = useMemo(() => {
    const padding = { ...PADDING, bottomPt: PADDING.bottomPt + bottomInsetPt };
    return fitViewport(focusedRoute.flat(), { widthPt, heightPt }, padding);
  }, [focusedRoute, widthPt, heightPt, bottomInsetPt]);
  const hasLine = route.some((segment) => segment.length > 1);

  return (
    <View className="flex-1 overflow-hidden">
      {status !== "unavailable" && (
        <routeMap.MapView
          overlay={isInteractive ? overlay : removeCrowdedStops(overlay, viewport)}
          viewport={viewport}
          isInteractive={isInteractive}
          bottomInsetPt={bottomInsetPt}
          onLoad={onLoad}
          onError={onError}
        />
      )}
      {status !== "loaded" && (
        <View accessible role="img" aria-label="Outline of the route" className="absolute inset-0 bg-surface">
          <OverlayDrawing overlay={removeCrowdedStops(plainOverlay, viewport)} viewport={viewport} />
        </View>
      )}
      {cursorDistanceM && hasLine && (
        <RouteCursor route={route} viewport={viewport} distanceM={cursorDistanceM} />
      )}
      {status === "loaded" && <View className="absolute left-4 top-3">{legend}</View>}
      {status === "unavailable" && (
        <View className="absolute inset-x-4 mb-2 flex-row" style={{ bottom: bottomInsetPt }}>
          <Pill label="Map unavailable offline" icon={CloudOff} variant="subtle" />
        </View>
      )}
    </View>
  );
}
