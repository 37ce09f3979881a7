import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "../geodesy";
import type { RoutePoint } from "../route";

/** Douglas-Peucker is quadratic at worst. On spans of at most this many vertices, a whole track is linear. */
export const MAX_SPAN_VERTEX_COUNT = 64;

export interface RouteVertex extends RoutePoint {
  /** Continuous across the antimeridian. */
  unwrappedLon: number;
  /** For the first vertex of a segment, the distance from the end of the previous segment. Otherwise null. */
  gapM: number | null;
}

export interface Tolerance {
  /** How far a dropped vertex may lie from the simplified line. */
  deviationM: number;
  /** The deviation in metres that counts as much as a deviation of 1 m/s in speed. */
  metersPerMps: number;
}

/** Douglas-Peucker simplification with speed as a further dimension. It keeps both ends of every segment. */
export function simplifyRoute(vertices: readonly RouteVertex[], tolerance: Tolerance): RouteVertex[] {
  const keptVertices: RouteVertex[] = [];

  /** Keeps the significant vertices strictly between the two indices. */
  function simplifySpan(firstIndex: number, lastIndex: number): void {
    const index = findFarthestIndex(vertices, firstIndex, lastIndex, tolerance);
    if (index === null) return;
    simplifySpan(firstIndex, index);
    keptVertices.push(vertices[index] as RouteVertex);
    simplifySpan(index, lastIndex);
  }

  let spanStartIndex = 0;
  vertices.forEach((vertex, index) => {
    const isSegmentBoundary = index === 0 || vertex.gapM !== null || vertices[index + 1]?.gapM !== null;
    if (!isSegmentBoundary && index - spanStartIndex < MAX_SPAN_VERTEX_COUNT) return;
    simplifySpan(spanStartIndex, index);
    keptVertices.push(vertex);
    spanStartIndex = index;
  });
  return keptVertices;
}

/**
 * Null if every vertex between the two indices is within tolerance. It measures to the chord, not to the
 * infinite line, so that the turn of an out-and-back ride is kept.
 */
function findFarthestIndex(
  vertices: readonly RouteVertex[],
  firstIndex: number,
  lastIndex: number,
  { deviationM, metersPerMps }: Tolerance,
): number | null {
  if (lastIndex - firstIndex < 2) return null;
  const { lat, unwrappedLon, speedMps } = vertices[firstIndex] as RouteVertex;
  const last = vertices[lastIndex] as RouteVertex;
  const metersPerLatDegree = METERS_PER_DEGREE;
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  const chordX = (last.unwrappedLon - unwrappedLon) * metersPerLonDegree;
  const chordY = (last.lat - lat) * metersPerLatDegree;
  const chordZ = (last.speedMps - speedMps) * metersPerMps;
  const chordLengthSquared = chordX * chordX + chordY * chordY || 1;

  let farthestIndex: number | null = null;
  let maxDeviationSquared = deviationM * deviationM;
  for (let index = firstIndex + 1; index < lastIndex; index += 1) {
    const vertex = vertices[index] as RouteVertex;
    const x = (vertex.unwrappedLon - unwrappedLon) * metersPerLonDegree;
    const y = (vertex.lat - lat) * metersPerLatDegree;
    const z = (vertex.speedMps - speedMps) * metersPerMps;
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
  return farthestIndex;
}
