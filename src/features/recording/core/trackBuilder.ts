import type { TrackPoint } from "../../../core/ride";
import { addTrackPoint, EMPTY_TRACK_TOTALS, type TrackTotals } from "../../../core/track/trackTotals";
import { MS_PER_S } from "../../../core/units";
import { createAltitudeResolver } from "./altitudeResolver";
import type { AccurateFix } from "./fixQuality";

/** Fixes arrive around their second, not on it, so a strict interval would drop a third of them. */
const SAMPLING_TOLERANCE_MS = 250;

/** Samples fixes into track points, and keeps the totals of those points. */
export interface TrackBuilder {
  getTotals: () => Readonly<TrackTotals>;
  /** Returns the new point, or null if the sampling interval has not passed. */
  sampleFix: (fix: AccurateFix, sampleIntervalS: number) => TrackPoint | null;
  /** The next point starts a new segment. */
  endSegment: () => void;
  /** If the track has a single point, the next point replaces it. */
  discardIsolatedPoint: () => void;
}

export function createTrackBuilder(
  initialTotals: TrackTotals,
  initialPoint: TrackPoint | null,
): TrackBuilder {
  const resolveAltitudeM = createAltitudeResolver();
  const { distanceM, pointCount, minLat, minLon, maxLat, maxLon } = initialTotals;
  let totals: TrackTotals = { distanceM, pointCount, minLat, minLon, maxLat, maxLon };
  let lastPoint = initialPoint;
  let isSegmentEnded = true;
  let isLastPointDiscarded = false;
  /** When the last point was due. Counting from here keeps early fixes from raising the average rate. */
  let lastDueT = -Infinity;

  return {
    getTotals: () => totals,
    sampleFix(fix, sampleIntervalS) {
      const { t, lat, lon, speedMps, accuracyM } = fix;
      const dueT = isSegmentEnded ? t : lastDueT + sampleIntervalS * MS_PER_S;
      if (t < dueT - SAMPLING_TOLERANCE_MS || (lastPoint && t <= lastPoint.t)) return null;
      if (isLastPointDiscarded) {
        totals = { ...EMPTY_TRACK_TOTALS };
        lastPoint = null;
      }

      const segment = lastPoint ? lastPoint.segment + Number(isSegmentEnded) : 0;
      const point = {
        seq: totals.pointCount,
        t,
        lat,
        lon,
        altM: resolveAltitudeM(fix),
        speedMps,
        accuracyM,
        segment,
      };
      addTrackPoint(totals, point, lastPoint);
      lastPoint = point;
      lastDueT = Math.max(dueT, t - SAMPLING_TOLERANCE_MS);
      isSegmentEnded = false;
      isLastPointDiscarded = false;
      return point;
    },
    endSegment() {
      isSegmentEnded = true;
    },
    discardIsolatedPoint() {
      isLastPointDiscarded = totals.pointCount === 1;
    },
  };
}
