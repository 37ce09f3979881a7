import { MPS_PER_KMH } from "../../../core/units";

const WINDOW_SIZE = 3;
const MIN_SHOWN_SPEED_MPS = 1 * MPS_PER_KMH;
const TOP_SPEED_MAX_ACCURACY_M = 15;
/** No vehicle changes speed by more than this within the window, so a wider spread holds a spike. */
const TOP_SPEED_MAX_SPREAD_MPS = 15;

export interface SpeedSample {
  speedMps: number;
  accuracyM: number;
}

/** The latest speed samples, oldest first. */
export type SpeedWindow = readonly SpeedSample[];

export function appendSpeedSample(window: SpeedWindow, sample: SpeedSample): SpeedWindow {
  return [...window.slice(1 - WINDOW_SIZE), sample];
}

/** The mean of the window, 0 below 1 km/h, and null for an empty window. */
export function computeSmoothedSpeedMps(window: SpeedWindow): number | null {
  if (window.length === 0) return null;
  const meanMps = window.reduce((sum, sample) => sum + sample.speedMps, 0) / window.length;
  return meanMps < MIN_SHOWN_SPEED_MPS ? 0 : meanMps;
}

/** Returns the higher of maxSpeedMps and the window's smoothed speed, if the window is reliable. */
export function updateMaxSpeedMps(maxSpeedMps: number | null, window: SpeedWindow): number | null {
  const smoothedSpeedMps = computeSmoothedSpeedMps(window);
  const isHigher = smoothedSpeedMps !== null && (maxSpeedMps === null || smoothedSpeedMps > maxSpeedMps);
  return isHigher && isWindowReliable(window) ? smoothedSpeedMps : maxSpeedMps;
}

function isWindowReliable(window: SpeedWindow): boolean {
  const speedsMps = window.map((sample) => sample.speedMps);
  return (
    window.length === WINDOW_SIZE &&
    window.every((sample) => sample.accuracyM <= TOP_SPEED_MAX_ACCURACY_M) &&
    Math.max(...speedsMps) - Math.min(...speedsMps) <= TOP_SPEED_MAX_SPREAD_MPS
  );
}
