import type { Ride } from "../../../core/ride";
import { useRecording } from "../../../hooks/useRecording";
import { selectIsRideOpen } from "../../../store/recordingStore";

const MIN_POINT_COUNT = 3;
const MIN_DISTANCE_M = 50;

/** Why ride cannot be trimmed now, or null if it can. */
export function useTrimRestriction(ride: Ride): "tooShort" | "rideOpen" | null {
  const isRideOpen = useRecording(selectIsRideOpen);
  if (ride.pointCount < MIN_POINT_COUNT || ride.distanceM < MIN_DISTANCE_M) return "tooShort";
  return isRideOpen ? "rideOpen" : null;
}
