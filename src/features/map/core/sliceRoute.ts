import { unwrapLongitude } from "../../../core/geodesy";
import type { Route, RoutePoint } from "../../../core/route";

/** The point between from and to at distanceM, or none if distanceM is not strictly between theirs. */
function findCrossing(from: RoutePoint, to: RoutePoint, distanceM: number): RoutePoint[] {
  if (distanceM <= from.distanceM || distanceM >= to.distanceM) return [];
  const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  const lon = from.lon + (unwrapLongitude(to.lon, from.lon) - from.lon) * fraction;
  return [
    {
      lat: from.lat + (to.lat - from.lat) * fraction,
      lon: unwrapLongitude(lon, 0),
      speedMps: from.speedMps + (to.speedMps - from.speedMps) * fraction,
      distanceM,
    },
  ];
}

/** The part of route between two distances. Its ends are interpolated, because route points can be far apart. */
export function sliceRoute(route: Route, startDistanceM: number, endDistanceM: number): Route {
  const segments = route.map((segment) =>
    segment.flatMap((point, index) => {
      const previousPoint = segment[index - 1] ?? point;
      const isInside = point.distanceM >= startDistanceM && point.distanceM <= endDistanceM;
      return [
        ...findCrossing(previousPoint, point, startDistanceM),
        ...findCrossing(previousPoint, point, endDistanceM),
        ...(isInside ? [point] : []),
      ];
    }),
  );
  return segments.filter((segment) => segment.length > 0);
}
