import { computeDistanceM, type Position } from "../../../core/geodesy";
import type { TrackPoint } from "../../../core/ride";
import {
  createResumeDetector,
  createSlowPeriodTracker,
  isSignalGap,
  type MotionSample,
  type ResumeDetector,
} from "../../recording/core/stopRules";

/** Every point of a stored track adds distance, so a stop also ends on leaving this radius at walking pace. */
const MAX_STOP_RADIUS_M = 50;

export interface DetectedStop extends Position {
  startT: number;
  endT: number;
}

export interface StopDetector {
  /** Takes points whose times increase. */
  addPoint: (point: TrackPoint) => void;
  /** Oldest first, without overlaps. */
  stops: readonly DetectedStop[];
}

interface OpenStop {
  stop: DetectedStop;
  position: Position;
  detectResume: ResumeDetector<TrackPoint>;
}

/** Finds the slow periods that last minStopDurationMs, and the pauses between segments. */
export function createStopDetector(minStopDurationMs: number): StopDetector {
  const stops: DetectedStop[] = [];
  let trackSlowPeriod = createSlowPeriodTracker();
  let slowPeriodStart: MotionSample | null = null;
  let openStop: OpenStop | null = null;
  let previousPoint: TrackPoint | null = null;

  /** Extends the last stop instead, if the two touch. */
  function addStop({ t, lat, lon }: MotionSample, endT: number): DetectedStop {
    const lastStop = stops.at(-1);
    if (lastStop && t <= lastStop.endT) return Object.assign(lastStop, { endT });
    const stop = { startT: t, endT, lat, lon };
    stops.push(stop);
    return stop;
  }

  function continueStop({ stop, position, detectResume }: OpenStop, point: TrackPoint): void {
    const firstFastPoint = detectResume(point)?.[0];
    if (firstFastPoint) stop.endT = Math.min(stop.endT, firstFastPoint.t);
    if (firstFastPoint || computeDistanceM(position, point) > MAX_STOP_RADIUS_M) openStop = null;
    else stop.endT = point.t;
  }

  return {
    stops,
    addPoint(point) {
      // Some devices start a segment at each lap, without a pause.
      if (previousPoint && previousPoint.segment !== point.segment && isSignalGap(previousPoint, point)) {
        addStop(slowPeriodStart ?? previousPoint, point.t);
        trackSlowPeriod = createSlowPeriodTracker();
        openStop = null;
      }
      previousPoint = point;
      slowPeriodStart = trackSlowPeriod(point);

      if (openStop) continueStop(openStop, point);
      if (!openStop && slowPeriodStart && point.t - slowPeriodStart.t >= minStopDurationMs) {
        const stop = addStop(slowPeriodStart, point.t);
        openStop = { stop, position: point, detectResume: createResumeDetector(point) };
        continueStop(openStop, point);
      }
    },
  };
}
