import { computeDistanceM, type Position } from "../geodesy";
import type { BoundingBox, TrackPoint } from "../ride";
import { MS_PER_S } from "../units";

export interface TrackTotals extends BoundingBox {
  distanceM: number;
  pointCount: number;
}

export const EMPTY_TRACK_TOTALS: Readonly<TrackTotals> = {
  distanceM: 0,
  pointCount: 0,
  minLat: null,
  minLon: null,
  maxLat: null,
  maxLon: null,
};

/** The distance that point adds to the ride. The gap between two segments adds none. */
export function computeStepDistanceM(point: TrackPoint, previousPoint: TrackPoint | null): number {
  return previousPoint?.segment === point.segment ? computeDistanceM(previousPoint, point) : 0;
}

/** Adds point to totals in place. */
export function addTrackPoint(
  totals: TrackTotals,
  point: TrackPoint,
  previousPoint: TrackPoint | null,
): void {
  const { lat, lon } = point;
  totals.distanceM += computeStepDistanceM(point, previousPoint);
  totals.pointCount += 1;
  if (totals.minLat === null || lat < totals.minLat) totals.minLat = lat;
  if (totals.maxLat === null || lat > totals.maxLat) totals.maxLat = lat;
  if (totals.minLon === null || lon < totals.minLon) totals.minLon = lon;
  if (totals.maxLon === null || lon > totals.maxLon) totals.maxLon = lon;
}

type TimedPosition = Position & { t: number };

/** Straight-line distance over time, or null if no time has passed. */
export function computeSpeedMps(from: TimedPosition, to: TimedPosition): number | null {
  return to.t > from.t ? (computeDistanceM(from, to) * MS_PER_S) / (to.t - from.t) : null;
}

/** The stored speed, or else the speed since the previous point of the same segment. */
export function derivePointSpeedMps(point: TrackPoint, previousPoint: TrackPoint | null): number | null {
  if (point.speedMps !== null) return point.speedMps;
  return previousPoint?.segment === point.segment ? computeSpeedMps(previousPoint, point) : null;
}
