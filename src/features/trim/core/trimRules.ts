import type { Position } from "../../../core/geodesy";
import type { Stop, TrackPoint } from "../../../core/ride";
import { computeStepDistanceM } from "../../../core/track/trackTotals";

/** The part of a ride to keep, in cumulative distance along its points. Both ends are inclusive. */
export interface TrimRange {
  startDistanceM: number;
  endDistanceM: number;
}

/** The position and time of the outermost kept point, at an end of the ride that is cut. */
export type TrimCut = Position & { t: number };

/** Yields the points within range, page by page. */
export async function* selectPointsInRange(
  pages: AsyncIterable<TrackPoint[]>,
  { startDistanceM, endDistanceM }: TrimRange,
): AsyncGenerator<TrackPoint[]> {
  let distanceM = 0;
  let previousPoint: TrackPoint | null = null;
  for await (const page of pages) {
    yield page.filter((point) => {
      distanceM += computeStepDistanceM(point, previousPoint);
      previousPoint = point;
      return distanceM >= startDistanceM && distanceM <= endDistanceM;
    });
    if (distanceM > endDistanceM) return;
  }
}

/** Keeps what lies between the cuts. Null stands for an end that is not cut. */
export function clipStops(stops: readonly Stop[], startCut: TrimCut | null, endCut: TrimCut | null): Stop[] {
  let keptStops = [...stops];
  if (startCut) {
    const { t, lat, lon } = startCut;
    // A stop is positioned where it began, so one that began in the cut part moves to the cut.
    keptStops = keptStops
      .filter((stop) => (stop.endT ?? Infinity) > t)
      .map((stop) => (stop.startT < t ? { ...stop, startT: t, lat, lon } : stop));
  }
  if (endCut) {
    keptStops = keptStops
      .filter((stop) => stop.startT < endCut.t)
      .map((stop) => ({ ...stop, endT: Math.min(stop.endT ?? Infinity, endCut.t) }));
  }
  return keptStops;
}
