import type { Ride } from "../../../core/ride";

const MIN_POINT_COUNT = 2;
const MIN_DISTANCE_M = 50;

/** A ride this short was probably started by accident, so Stop offers to discard it. */
export function isShortRide({ pointCount, distanceM }: Pick<Ride, "pointCount" | "distanceM">): boolean {
  return pointCount < MIN_POINT_COUNT || distanceM < MIN_DISTANCE_M;
}
