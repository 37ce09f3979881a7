import type { Stop } from "../../../core/ride";
import type { Route } from "../../../core/route";
import type { MapMarker, MapOverlay, MapStroke, MapViewport } from "../../../ports/RouteMap";
import { projectPosition } from "./viewport";

/** More would hide the route. */
const MAX_STOP_MARKER_COUNT = 30;
const MIN_STOP_SPACING_PT = 32;

/** One stroke per segment. A segment of one point has no line. */
export function buildPlainSegments(route: Route, color: string): MapStroke[][] {
  return route.filter((segment) => segment.length > 1).map((positions) => [{ color, positions }]);
}

export function getStopDurationMs({ startT, endT }: Stop): number {
  return (endT ?? startT) - startT;
}

/** The longest stops, then the end and the start, which stay on top. */
export function buildMarkers(route: Route, stops: readonly Stop[] = []): MapMarker[] {
  const start = route[0]?.[0];
  const end = route.at(-1)?.at(-1);
  if (!start || !end) return [];

  const stopMarkers = [...stops]
    .sort((first, second) => getStopDurationMs(second) - getStopDurationMs(first))
    .flatMap(({ lat, lon }): MapMarker[] =>
      lat === null || lon === null ? [] : [{ kind: "stop", lat, lon }],
    )
    .slice(0, MAX_STOP_MARKER_COUNT);
  return [
    ...stopMarkers,
    { kind: "end", lat: end.lat, lon: end.lon },
    { kind: "start", lat: start.lat, lon: start.lon },
  ];
}

/** Drops each stop marker that would crowd an earlier one, for a map that the rider cannot zoom. */
export function removeCrowdedStops(overlay: MapOverlay, viewport: MapViewport): MapOverlay {
  const keptPoints: { x: number; y: number }[] = [];
  const markers = overlay.markers.filter((marker) => {
    if (marker.kind !== "stop") return true;
    const { x, y } = projectPosition(marker, viewport);
    if (keptPoints.some((point) => Math.hypot(point.x - x, point.y - y) < MIN_STOP_SPACING_PT)) return false;
    keptPoints.push({ x, y });
    return true;
  });
  return { ...overlay, markers };
}
