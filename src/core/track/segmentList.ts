import type { TrackPoint } from "../ride";

/** Both ends are inclusive. */
export interface SeqRange {
  firstSeq: number;
  lastSeq: number;
}

/** startT and endT are the earliest and the latest time, since imported times may step back a little. */
export interface SegmentExtent extends SeqRange {
  segment: number;
  startT: number;
  endT: number;
}

/** Extends the last segment in place, or appends a new one. */
export function addPointToSegments(segments: SegmentExtent[], { seq, segment, t }: TrackPoint): void {
  const lastSegment = segments[segments.length - 1];
  if (lastSegment?.segment !== segment) {
    segments.push({ segment, firstSeq: seq, lastSeq: seq, startT: t, endT: t });
    return;
  }
  lastSegment.lastSeq = seq;
  if (t < lastSegment.startT) lastSegment.startT = t;
  if (t > lastSegment.endT) lastSegment.endT = t;
}

/** Null without segments. */
export function getTimeSpan(segments: readonly SegmentExtent[]): { startT: number; endT: number } | null {
  if (segments.length === 0) return null;
  return {
    startT: segments.reduce((minT, { startT }) => Math.min(minT, startT), Infinity),
    endT: segments.reduce((maxT, { endT }) => Math.max(maxT, endT), -Infinity),
  };
}
