import type { RideRoutes, Route } from "../../core/route";
import type { SqlSession } from "../../ports/SqlDriver";

type EncodedRoutePoint = [lat: number, lon: number, speedMps: number, distanceM: number];

function roundTo(value: number, fractionDigitCount: number): number {
  return Number(value.toFixed(fractionDigitCount));
}

/** Five fraction digits of a degree are about 1 m. */
function encodeRoute(route: Route): string {
  const segments = route.map((segment) =>
    segment.map(({ lat, lon, speedMps, distanceM }): EncodedRoutePoint => [
      roundTo(lat, 5),
      roundTo(lon, 5),
      roundTo(speedMps, 1),
      Math.round(distanceM),
    ]),
  );
  return JSON.stringify(segments);
}

export function decodeRoute(json: string): Route {
  const segments = JSON.parse(json) as EncodedRoutePoint[][];
  return segments.map((segment) =>
    segment.map(([lat, lon, speedMps, distanceM]) => ({ lat, lon, speedMps, distanceM })),
  );
}

export function saveRoutes(sql: SqlSession, rideId: string, routes: RideRoutes): Promise<void> {
  return sql.run("INSERT OR REPLACE INTO routes (rideId, thumbnailRoute, mapRoute) VALUES (?, ?, ?)", [
    rideId,
    encodeRoute(routes.thumbnailRoute),
    encodeRoute(routes.mapRoute),
  ]);
}

/** An open ride has no stored route, and gets an empty one. */
export async function getMapRoute(sql: SqlSession, rideId: string): Promise<Route> {
  const [row] = await sql.getAll<{ mapRoute: string }>("SELECT mapRoute FROM routes WHERE rideId = ?", [
    rideId,
  ]);
  return row ? decodeRoute(row.mapRoute) : [];
}
