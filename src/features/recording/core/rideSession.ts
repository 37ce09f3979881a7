import type { Position } from "../../../core/geodesy";
import type { OpenRideStatus, Ride, Stop, TrackPoint } from "../../../core/ride";
import type { Settings } from "../../../core/settings";
import { EMPTY_TRACK_TOTALS } from "../../../core/track/trackTotals";
import { MS_PER_S } from "../../../core/units";
import type { AcceptedFix } from "./fixProcessor";
import { computeRideTimes, sumStopDurationMs } from "./rideTimes";
import { updateMaxSpeedMps } from "./speedWindow";
import { createResumeDetector, createSlowPeriodTracker, type ResumeDetector } from "./stopRules";
import { createTrackBuilder } from "./trackBuilder";

/** After this long below the slow speed, further points would record only position drift. */
const STATIONARY_DELAY_MS = 10_000;

export type OpenRide = Ride & { status: OpenRideStatus };

/** A ride as it was last stored, or as createEmptyRide makes it. */
export interface RideSnapshot {
  ride: Ride;
  stops: Stop[];
  lastPoint: TrackPoint | null;
}

export interface RideSessionDependencies {
  createUuid: () => string;
  getSettings: () => Pick<Settings, "autoPause" | "autoPauseDelayS" | "sampleIntervalS">;
  onPoint: (point: TrackPoint) => void;
  /** Receives a stop when it opens and again whenever it changes. */
  onStop: (stop: Stop) => void;
}

/** The state machine of one open ride. Each t is on the FixTimeline. */
export interface RideSession {
  getStatus: () => OpenRideStatus;
  getRide: (t: number) => OpenRide;
  getOpenStop: () => Stop | null;
  hasFix: () => boolean;
  addFix: (fix: AcceptedFix) => void;
  pause: (t: number, status: "paused" | "autoPaused") => void;
  resume: (t: number) => void;
}

export function createEmptyRide(id: string, name: string, startedAt: number): Ride {
  return {
    id,
    name,
    startedAt,
    endedAt: null,
    status: "recording",
    stopCount: 0,
    maxSpeedMps: null,
    gainM: null,
    lossM: null,
    ...EMPTY_TRACK_TOTALS,
    ...computeRideTimes(0, 0, 0),
  };
}

/** The time up to which the ride's figures count. */
export function getRideEndT(ride: Ride): number {
  return ride.startedAt + Math.round(ride.elapsedTimeS * MS_PER_S);
}

export function createRideSession(
  { ride, stops, lastPoint }: RideSnapshot,
  { createUuid, getSettings, onPoint, onStop }: RideSessionDependencies,
): RideSession {
  const track = createTrackBuilder(ride, lastPoint);
  let { maxSpeedMps, stopCount } = ride;
  let latestT = getRideEndT(ride);
  /** An older fix was measured before the latest Start or Resume. */
  let minFixT = latestT;
  let openStop = stops.find((stop) => stop.endT === null) ?? null;
  let closedStopDurationMs = sumStopDurationMs(
    stops.filter((stop) => stop !== openStop),
    latestT,
  );
  let lastFix: AcceptedFix | null = null;
  let trackSlowPeriod = createSlowPeriodTracker();
  let detectResume: ResumeDetector<AcceptedFix> | null = null;

  function getStatus(): OpenRideStatus {
    if (!openStop) return "recording";
    return openStop.auto ? "autoPaused" : "paused";
  }

  function advanceTime(t: number): number {
    latestT = Math.max(latestT, t);
    return latestT;
  }

  function beginStop(startT: number, position: Position | null, auto: boolean): void {
    const { lat, lon } = position ?? { lat: null, lon: null };
    openStop = { id: createUuid(), rideId: ride.id, startT, endT: null, lat, lon, auto };
    stopCount += 1;
    detectResume = position && createResumeDetector(position);
    track.endSegment();
    onStop(openStop);
  }

  function endStop(stop: Stop, endT: number): void {
    openStop = null;
    closedStopDurationMs += endT - stop.startT;
    minFixT = endT;
    trackSlowPeriod = createSlowPeriodTracker();
    onStop({ ...stop, endT });
  }

  function recordFix(fix: AcceptedFix): void {
    const { autoPause, autoPauseDelayS, sampleIntervalS } = getSettings();
    const slowPeriodStart = trackSlowPeriod(fix);
    const slowDurationMs = slowPeriodStart ? fix.t - slowPeriodStart.t : 0;
    if (slowPeriodStart && autoPause && slowDurationMs >= autoPauseDelayS * MS_PER_S) {
      beginStop(slowPeriodStart.t, slowPeriodStart, true);
      detectResume?.(fix);
      return;
    }
    maxSpeedMps = updateMaxSpeedMps(maxSpeedMps, fix.speedWindow);
    const point = slowDurationMs < STATIONARY_DELAY_MS ? track.sampleFix(fix, sampleIntervalS) : null;
    if (point) onPoint(point);
  }

  /** The stop ends at the first moving fix, so the fixes that confirm the movement belong to the ride. */
  function resumeIfMoving(stop: Stop, fix: AcceptedFix): void {
    const movingFixes = detectResume?.(fix);
    if (!movingFixes?.[0]) return;
    endStop(stop, Math.max(stop.startT, movingFixes[0].t));
    movingFixes.forEach(recordFix);
  }

  return {
    getStatus,
    getOpenStop: () => openStop,
    hasFix: () => lastFix !== null,
    getRide(t) {
      const endT = Math.max(latestT, t);
      const totals = track.getTotals();
      const stopDurationMs = closedStopDurationMs + (openStop ? endT - openStop.startT : 0);
      const times = computeRideTimes(endT - ride.startedAt, stopDurationMs, totals.distanceM);
      return { ...ride, ...totals, ...times, status: getStatus(), stopCount, maxSpeedMps };
    },
    addFix(fix) {
      if (fix.t < minFixT) return;
      advanceTime(fix.t);
      lastFix = fix;
      if (fix.isRelocation) {
        track.endSegment();
        track.discardIsolatedPoint();
      }
      if (!openStop) recordFix(fix);
      else if (openStop.auto) resumeIfMoving(openStop, fix);
    },
    pause(t, status) {
      if (!openStop) {
        beginStop(advanceTime(t), lastFix ?? lastPoint, status === "autoPaused");
      } else if (openStop.auto && status === "paused") {
        openStop = { ...openStop, auto: false };
        onStop(openStop);
      }
    },
    resume(t) {
      if (openStop) endStop(openStop, advanceTime(t));
    },
  };
}
