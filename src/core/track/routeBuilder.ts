import { computeDistanceM, unwrapLongitude } from "../geodesy";
import type { TrackPoint } from "../ride";
import type { RideRoutes, Route } from "../route";
import { simplifyRoute, type RouteVertex, type SimplifyOptions } from "./simplifyRoute";
import { computeStepDistanceM, derivePointSpeedMps } from "./trackTotals";

const MAP_OPTIONS: SimplifyOptions = { maxPointCount: 2000, metersPerMps: 4 };
const THUMBNAIL_OPTIONS: SimplifyOptions = { maxPointCount: 64, metersPerMps: 0 };
/** Bounds both memory and the time of one simplification. */
const MAX_BUFFERED_VERTEX_COUNT = 2 * MAP_OPTIONS.maxPointCount;

export interface RouteBuilder {
  addPoint: (point: TrackPoint) => void;
  finish: () => RideRoutes;
}

export function createRouteBuilder(): RouteBuilder {
  let vertices: RouteVertex[] = [];
  let previousPoint: TrackPoint | null = null;
  let distanceM = 0;
  let speedMps = 0;
  let unwrappedLon = 0;

  return {
    addPoint(point) {
      distanceM += computeStepDistanceM(point, previousPoint);
      speedMps = derivePointSpeedMps(point, previousPoint) ?? speedMps;
      unwrappedLon = unwrapLongitude(point.lon, unwrappedLon);
      const isSegmentStart = previousPoint?.segment !== point.segment;
      const gapM = isSegmentStart ? computeDistanceM(previousPoint ?? point, point) : null;
      vertices.push({ lat: point.lat, lon: point.lon, speedMps, distanceM, unwrappedLon, gapM });
      previousPoint = point;
      if (vertices.length >= MAX_BUFFERED_VERTEX_COUNT) vertices = simplifyRoute(vertices, MAP_OPTIONS);
    },
    finish() {
      const mapVertices = simplifyRoute(vertices, MAP_OPTIONS);
      return {
        mapRoute: splitIntoSegments(mapVertices),
        thumbnailRoute: splitIntoSegments(simplifyRoute(mapVertices, THUMBNAIL_OPTIONS)),
      };
    },
  };
}

function splitIntoSegments(vertices: readonly RouteVertex[]): Route {
  const route: Route = [];
  for (const { lat, lon, speedMps, distanceM, gapM } of vertices) {
    if (gapM !== null) route.push([]);
    route.at(-1)?.push({ lat, lon, speedMps, distanceM });
  }
  return route;
}
