import type { TrackPoint } from "../../../core/ride";
import { derivePointSpeedMps } from "../../../core/track/trackTotals";
import { MAX_PLAUSIBLE_SPEED_MPS } from "../../recording/core/jumpFilter";
import { appendSpeedSample, updateMaxSpeedMps, type SpeedWindow } from "../../recording/core/speedWindow";

export interface TopSpeedTracker {
  /** Takes points whose times increase, at any interval. */
  addPoint: (point: TrackPoint) => void;
  getMaxSpeedMps: () => number | null;
}

export function createTopSpeedTracker(): TopSpeedTracker {
  let window: SpeedWindow = [];
  let maxSpeedMps: number | null = null;
  let previousPoint: TrackPoint | null = null;

  return {
    addPoint(point) {
      const speedMps = derivePointSpeedMps(point, previousPoint);
      if (point.segment !== previousPoint?.segment) window = [];
      previousPoint = point;
      if (speedMps === null || speedMps > MAX_PLAUSIBLE_SPEED_MPS) return;
      window = appendSpeedSample(window, { speedMps, accuracyM: point.accuracyM });
      maxSpeedMps = updateMaxSpeedMps(maxSpeedMps, window);
    },
    getMaxSpeedMps: () => maxSpeedMps,
  };
}
