import { computeDistanceM, unwrapLongitude } from "../geodesy";
import type { TrackPoint } from "../ride";
import type { RideRoutes, Route } from "../route";
import { MAX_SPAN_VERTEX_COUNT, simplifyRoute, type RouteVertex, type Tolerance } from "./simplifyRoute";
import { computeStepDistanceM, derivePointSpeedMps } from "./trackTotals";

const MAX_MAP_POINT_COUNT = 2000;
const MAX_THUMBNAIL_POINT_COUNT = 64;
/** The map colors the route by speed, so a change of speed keeps a point as a bend does. */
const INITIAL_TOLERANCE: Tolerance = { deviationM: 1, metersPerMps: 4 };
const MIN_TOLERANCE_GROWTH_FACTOR = 1.3;
/** Segment ends then take at most half of a route's points. */
const MIN_POINTS_PER_SEGMENT = 4;

interface SimplifiedTrack {
  vertices: RouteVertex[];
  tolerance: Tolerance;
}

export interface RouteBuilder {
  addPoint: (point: TrackPoint) => void;
  finish: () => RideRoutes;
}

/** Simplifies the track as it arrives, and widens the tolerance whenever the result grows too long. */
export function createRouteBuilder(): RouteBuilder {
  let track: SimplifiedTrack = { vertices: [], tolerance: INITIAL_TOLERANCE };
  let pendingVertices: RouteVertex[] = [];
  let previousPoint: TrackPoint | null = null;
  let distanceM = 0;
  let speedMps = 0;
  let unwrappedLon = 0;

  function simplifyPendingVertices(): void {
    const span = [...track.vertices.splice(-1), ...pendingVertices];
    track.vertices.push(...simplifyRoute(span, track.tolerance));
    track = limitPointCount(track, MAX_MAP_POINT_COUNT);
    pendingVertices = [];
  }

  return {
    addPoint(point) {
      distanceM += computeStepDistanceM(point, previousPoint);
      speedMps = derivePointSpeedMps(point, previousPoint) ?? speedMps;
      unwrappedLon = unwrapLongitude(point.lon, unwrappedLon);
      const isSegmentStart = previousPoint?.segment !== point.segment;
      const gapM = isSegmentStart ? computeDistanceM(previousPoint ?? point, point) : null;
      pendingVertices.push({ lat: point.lat, lon: point.lon, speedMps, distanceM, unwrappedLon, gapM });
      previousPoint = point;
      if (pendingVertices.length === MAX_SPAN_VERTEX_COUNT) simplifyPendingVertices();
    },
    finish() {
      simplifyPendingVertices();
      const outline = { vertices: track.vertices, tolerance: { ...track.tolerance, metersPerMps: 0 } };
      return {
        mapRoute: splitIntoSegments(track.vertices),
        thumbnailRoute: splitIntoSegments(limitPointCount(outline, MAX_THUMBNAIL_POINT_COUNT).vertices),
      };
    },
  };
}

function limitPointCount({ vertices, tolerance }: SimplifiedTrack, maxPointCount: number): SimplifiedTrack {
  while (vertices.length > maxPointCount) {
    const excessStarts = findExcessSegmentStarts(vertices, maxPointCount / MIN_POINTS_PER_SEGMENT);
    if (excessStarts.size > 0) {
      vertices = vertices.map((vertex) => (excessStarts.has(vertex) ? { ...vertex, gapM: null } : vertex));
    } else {
      const growthFactor = Math.max(MIN_TOLERANCE_GROWTH_FACTOR, vertices.length / maxPointCount);
      tolerance = { ...tolerance, deviationM: tolerance.deviationM * growthFactor };
    }
    vertices = simplifyRoute(vertices, tolerance);
  }
  return { vertices, tolerance };
}

/** The segment starts after the smallest gaps, which must be bridged to leave maxSegmentCount segments. */
function findExcessSegmentStarts(
  vertices: readonly RouteVertex[],
  maxSegmentCount: number,
): Set<RouteVertex> {
  const segmentStarts = vertices.filter((vertex, index) => index > 0 && vertex.gapM !== null);
  segmentStarts.sort((first, second) => (second.gapM ?? 0) - (first.gapM ?? 0));
  return new Set(segmentStarts.slice(maxSegmentCount - 1));
}

function splitIntoSegments(vertices: readonly RouteVertex[]): Route {
  const route: Route = [];
  for (const { lat, lon, speedMps, distanceM, gapM } of vertices) {
    if (gapM !== null) route.push([]);
    route.at(-1)?.push({ lat, lon, speedMps, distanceM });
  }
  return route;
}
