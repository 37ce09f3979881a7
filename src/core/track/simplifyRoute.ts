import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "../geodesy";
import type { RoutePoint } from "../route";

/** A point that deviates less than this from the simplified line is never kept. */
const MIN_DEVIATION_M = 1;
/** Segment ends take at most half of a route's points. */
const MIN_POINTS_PER_SEGMENT = 4;
/** Ranks a point just below the one whose split exposed it, so that it is never kept without that one. */
const CHILD_RANK_FACTOR = 0.999;

export interface RouteVertex extends RoutePoint {
  /** Continuous across the antimeridian. */
  unwrappedLon: number;
  /** For the first vertex of a segment, the distance from the end of the previous segment. Otherwise null. */
  gapM: number | null;
}

export interface SimplifyOptions {
  maxPointCount: number;
  /** The deviation in metres that counts as much as a deviation of 1 m/s in speed. */
  metersPerMps: number;
}

/** Douglas-Peucker simplification to a number of points, with speed as a further dimension. */
export function simplifyRoute(vertices: readonly RouteVertex[], options: SimplifyOptions): RouteVertex[] {
  const joinedVertices = joinClosestSegments(vertices, options.maxPointCount / MIN_POINTS_PER_SEGMENT);
  const ranks = rankVertices(joinedVertices, options.metersPerMps);
  const highestDroppedRank = ranks.slice().sort()[ranks.length - options.maxPointCount - 1] ?? 0;
  return joinedVertices.filter((_, index) => (ranks[index] ?? 0) > highestDroppedRank);
}

/** Bridges the smallest gaps until at most maxSegmentCount segments remain. */
function joinClosestSegments(vertices: readonly RouteVertex[], maxSegmentCount: number): RouteVertex[] {
  const segmentStarts = vertices.filter((vertex, index) => index > 0 && vertex.gapM !== null);
  segmentStarts.sort((first, second) => (second.gapM ?? 0) - (first.gapM ?? 0));
  const bridgedStarts = new Set(segmentStarts.slice(maxSegmentCount - 1));
  return vertices.map((vertex) => (bridgedStarts.has(vertex) ? { ...vertex, gapM: null } : vertex));
}

/** A vertex's rank is the largest tolerance at which it is kept. */
function rankVertices(vertices: readonly RouteVertex[], metersPerMps: number): Float64Array {
  const ranks = new Float64Array(vertices.length);
  const spans: { firstIndex: number; lastIndex: number; maxRank: number }[] = [];

  let segmentStartIndex = 0;
  for (let index = 0; index < vertices.length; index += 1) {
    if (vertices[index + 1]?.gapM === null) continue;
    ranks[segmentStartIndex] = ranks[index] = Infinity;
    spans.push({ firstIndex: segmentStartIndex, lastIndex: index, maxRank: Infinity });
    segmentStartIndex = index + 1;
  }

  for (let span = spans.pop(); span; span = spans.pop()) {
    const { firstIndex, lastIndex } = span;
    const { index, deviationM } = findFarthestVertex(vertices, firstIndex, lastIndex, metersPerMps);
    if (deviationM < MIN_DEVIATION_M) continue;
    const rank = Math.min(deviationM, span.maxRank);
    ranks[index] = rank;
    const maxRank = rank * CHILD_RANK_FACTOR;
    if (index - firstIndex > 1) spans.push({ firstIndex, lastIndex: index, maxRank });
    if (lastIndex - index > 1) spans.push({ firstIndex: index, lastIndex, maxRank });
  }
  return ranks;
}

/** Measures to the chord, not to the infinite line, so that the turn of an out-and-back ride is kept. */
function findFarthestVertex(
  vertices: readonly RouteVertex[],
  firstIndex: number,
  lastIndex: number,
  metersPerMps: number,
): { index: number; deviationM: number } {
  const first = vertices[firstIndex] as RouteVertex;
  const last = vertices[lastIndex] as RouteVertex;
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(first.lat * RADIANS_PER_DEGREE);
  const chordX = (last.unwrappedLon - first.unwrappedLon) * metersPerLonDegree;
  const chordY = (last.lat - first.lat) * METERS_PER_DEGREE;
  const chordZ = (last.speedMps - first.speedMps) * metersPerMps;
  const chordLengthSquared = chordX * chordX + chordY * chordY || 1;

  let farthestIndex = firstIndex;
  let maxDeviationSquared = 0;
  for (let index = firstIndex + 1; index < lastIndex; index += 1) {
    const vertex = vertices[index] as RouteVertex;
    const x = (vertex.unwrappedLon - first.unwrappedLon) * metersPerLonDegree;
    const y = (vertex.lat - first.lat) * METERS_PER_DEGREE;
    const z = (vertex.speedMps - first.speedMps) * metersPerMps;
    const projection = (x * chordX + y * chordY) / chordLengthSquared;
    const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
    const offsetX = x - fraction * chordX;
    const offsetY = y - fraction * chordY;
    const offsetZ = z - fraction * chordZ;
    const deviationSquared = offsetX * offsetX + offsetY * offsetY + offsetZ * offsetZ;
    if (deviationSquared > maxDeviationSquared) {
      maxDeviationSquared = deviationSquared;
      farthestIndex = index;
    }
  }
  return { index: farthestIndex, deviationM: Math.sqrt(maxDeviationSquared) };
}
