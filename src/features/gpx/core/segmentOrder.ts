import type { SegmentExtent } from "../../../core/track/segmentList";
import { UserFacingError } from "../../../core/userFacingError";

/** A device's clock may be corrected by this much during a ride. A longer step back starts another track. */
export const MAX_BACKWARD_STEP_MS = 60_000;

/** Files list their tracks in any order, such as by name. Tracks that overlap in time cannot be one ride. */
export function sortSegmentsByTime(segments: readonly SegmentExtent[]): SegmentExtent[] {
  const sortedSegments = [...segments].sort((first, second) => first.startT - second.startT);
  let endT = -Infinity;
  for (const segment of sortedSegments) {
    if (segment.startT < endT - MAX_BACKWARD_STEP_MS) {
      throw new UserFacingError(
        "The tracks in this file overlap in time, or their times jump back, so they aren’t one ride. Export each track as its own file.",
      );
    }
    endT = Math.max(endT, segment.endT);
  }
  return sortedSegments;
}
