import type { Ride, TrackPoint } from "../../../core/ride";
import { computeStepDistanceM, derivePointSpeedMps } from "../../../core/track/trackTotals";

/** About 3 pt of a chart each. A bucket adds at most 4 samples. */
const BUCKET_COUNT = 100;

/** One track point, as both charts show it. */
export interface ProfileSample {
  seq: number;
  distanceM: number;
  speedMps: number;
  altM: number | null;
}

export interface ProfileBuilder {
  addPoint: (point: TrackPoint) => void;
  /** In ride order, with the first and the last point. */
  finish: () => ProfileSample[];
}

interface Bucket {
  slowest: ProfileSample;
  fastest: ProfileSample;
  lowest: ProfileSample;
  highest: ProfileSample;
}

function computeMedian(first: number, second: number, third: number): number {
  if (first > second) return second > third ? second : first > third ? third : first;
  return first > third ? first : second > third ? third : second;
}

function extendBucket(bucket: Bucket, sample: ProfileSample): void {
  if (sample.speedMps < bucket.slowest.speedMps) bucket.slowest = sample;
  if (sample.speedMps > bucket.fastest.speedMps) bucket.fastest = sample;
  if (sample.altM === null) return;
  if (sample.altM < (bucket.lowest.altM ?? Infinity)) bucket.lowest = sample;
  if (sample.altM > (bucket.highest.altM ?? -Infinity)) bucket.highest = sample;
}

/**
 * Reduces a track in one pass to the extremes of speed and altitude in each of BUCKET_COUNT equal distances.
 * A speed is the median of three neighbors, which removes a single spike, and at most the ride's top speed.
 */
export function createProfileBuilder(ride: Pick<Ride, "distanceM" | "maxSpeedMps">): ProfileBuilder {
  const bucketsPerMeter = ride.distanceM > 0 ? BUCKET_COUNT / ride.distanceM : 0;
  const speedLimitMps = ride.maxSpeedMps ?? Infinity;
  const buckets = new Map<number, Bucket>();
  let previousPoint: TrackPoint | null = null;
  let firstSample: ProfileSample | null = null;
  /** Waits for the next speed, which its median needs. */
  let pendingSample: ProfileSample | null = null;
  let earlierSpeedMps: number | null = null;

  function storeSample(sample: ProfileSample, laterSpeedMps: number): void {
    const rawSpeedMps = sample.speedMps;
    sample.speedMps = computeMedian(earlierSpeedMps ?? rawSpeedMps, rawSpeedMps, laterSpeedMps);
    earlierSpeedMps = rawSpeedMps;

    const bucketIndex = Math.min(BUCKET_COUNT - 1, Math.floor(sample.distanceM * bucketsPerMeter));
    const bucket = buckets.get(bucketIndex);
    if (bucket) extendBucket(bucket, sample);
    else buckets.set(bucketIndex, { slowest: sample, fastest: sample, lowest: sample, highest: sample });
  }

  return {
    addPoint(point) {
      const distanceM = (pendingSample?.distanceM ?? 0) + computeStepDistanceM(point, previousPoint);
      const pointSpeedMps = derivePointSpeedMps(point, previousPoint) ?? pendingSample?.speedMps ?? 0;
      const speedMps = pointSpeedMps < speedLimitMps ? pointSpeedMps : speedLimitMps;
      if (pendingSample) storeSample(pendingSample, speedMps);
      pendingSample = { seq: point.seq, distanceM, speedMps, altM: point.altM };
      firstSample ??= pendingSample;
      previousPoint = point;
    },
    finish() {
      if (!firstSample || !pendingSample) return [];
      storeSample(pendingSample, pendingSample.speedMps);
      const extremes = [...buckets.values()].flatMap(({ slowest, fastest, lowest, highest }) => [
        slowest,
        fastest,
        lowest,
        highest,
      ]);
      return [...new Set([firstSample, ...extremes, pendingSample])].sort(
        (first, second) => first.seq - second.seq,
      );
    },
  };
}
