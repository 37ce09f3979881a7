import { computeDistanceM, type Position } from "../../../core/geodesy";
import { computeSpeedMps } from "../../../core/track/trackTotals";
import { MPS_PER_KMH } from "../../../core/units";

const SLOW_SPEED_MPS = 3 * MPS_PER_KMH;
const RESUME_SPEED_MPS = 6 * MPS_PER_KMH;
const RESUME_SAMPLE_COUNT = 3;
const MIN_DRIFT_RADIUS_M = 15;
/** A stop's own position has drifted too, so ending the stop takes a wider radius than finding it. */
const RESUME_RADIUS_FACTOR = 2;
/** Enough samples to leave that radius at the resume speed. */
const MAX_FAST_SAMPLE_COUNT = 30;
/** A longer interval between two samples is a gap in the signal. */
export const MAX_FIX_INTERVAL_MS = 5000;

/** An accepted fix or a stored point. speedMps is the device's own reading. */
export interface MotionSample extends Position {
  t: number;
  speedMps: number | null;
  accuracyM: number;
}

export function isSignalGap(previous: MotionSample, sample: MotionSample): boolean {
  return sample.t - previous.t > MAX_FIX_INTERVAL_MS;
}

/** The device's speed, or else the speed since the previous sample. */
export function resolveSpeedMps(previous: MotionSample | null, sample: MotionSample): number | null {
  return sample.speedMps ?? (previous && computeSpeedMps(previous, sample));
}

/** A parked phone's position wanders, so without device speed only leaving this radius counts as movement. */
function isWithinDriftRadius(center: Position, sample: MotionSample, radiusFactor = 1): boolean {
  return (
    computeDistanceM(center, sample) <= radiusFactor * Math.max(MIN_DRIFT_RADIUS_M, 2 * sample.accuracyM)
  );
}

/** Takes samples in order. Returns the first sample of the slow period that lasts until this one, or null. */
export type SlowPeriodTracker = (sample: MotionSample) => MotionSample | null;

export function createSlowPeriodTracker(): SlowPeriodTracker {
  let previous: MotionSample | null = null;
  let periodStart: MotionSample | null = null;

  return (sample) => {
    // No fix is not speed 0: a gap is slow only if the position barely changed across it.
    let gapPeriodStart: MotionSample | null = null;
    if (previous && isSignalGap(previous, sample)) {
      const isGapSlow = (computeSpeedMps(previous, sample) ?? 0) < SLOW_SPEED_MPS;
      periodStart = gapPeriodStart = isGapSlow ? (periodStart ?? previous) : null;
    }
    // A parked phone reports walking pace now and then. One such reading does not end a slow period.
    const isAfterSlowSample = periodStart !== null && (previous?.speedMps ?? Infinity) < SLOW_SPEED_MPS;
    const speedLimitMps = isAfterSlowSample ? RESUME_SPEED_MPS : SLOW_SPEED_MPS;
    previous = sample;

    if (sample.speedMps !== null) {
      periodStart = sample.speedMps < speedLimitMps ? (periodStart ?? sample) : null;
    } else if (!periodStart || !isWithinDriftRadius(periodStart, sample)) {
      periodStart = sample;
    }
    return gapPeriodStart ?? periodStart;
  };
}

/** Takes the samples of a stop in order. Once they show movement, returns those that do, oldest first. */
export type ResumeDetector<Sample> = (sample: Sample) => Sample[] | null;

export function createResumeDetector<Sample extends MotionSample>(
  stopPosition: Position,
): ResumeDetector<Sample> {
  let previous: Sample | null = null;
  let fastSamples: Sample[] = [];

  return (sample) => {
    const isFast = (resolveSpeedMps(previous, sample) ?? 0) > RESUME_SPEED_MPS;
    fastSamples = isFast ? [...fastSamples.slice(1 - MAX_FAST_SAMPLE_COUNT), sample] : [];
    previous = sample;
    const isDrift =
      sample.speedMps === null && isWithinDriftRadius(stopPosition, sample, RESUME_RADIUS_FACTOR);
    return fastSamples.length >= RESUME_SAMPLE_COUNT && !isDrift ? fastSamples : null;
  };
}
