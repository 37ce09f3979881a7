import type { Stop } from "../../../core/ride";
import type { Route } from "../../../core/route";
import type { MapMarker, MapStroke } from "../../../ports/RouteMap";

/** More would hide the route. */
const MAX_STOP_MARKER_COUNT = 30;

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
