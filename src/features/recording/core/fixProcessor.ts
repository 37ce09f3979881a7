import type { Fix } from "../../../core/fix";
import { getGpsQuality, isFixAccurate, isFixValid, type GpsQuality } from "./fixQuality";
import type { FixTimeline } from "./fixTimeline";
import { createJumpFilter, type PlausibleFix } from "./jumpFilter";
import { appendSpeedSample, computeSmoothedSpeedMps, type SpeedWindow } from "./speedWindow";
import { isSignalGap, MAX_FIX_INTERVAL_MS, resolveSpeedMps } from "./stopRules";

export interface AcceptedFix extends PlausibleFix {
  /** Ends with this fix's speed, if it has one. */
  speedWindow: SpeedWindow;
}

export interface SignalState {
  gpsQuality: GpsQuality;
  /** The smoothed speed, or null after 5 s without an accepted fix. */
  speedMps: number | null;
  /** Like speedMps, but it keeps its value through a gap. */
  lastKnownSpeedMps: number | null;
}

/** Filters the device's fixes and derives the speed, with or without a ride. */
export interface FixProcessor {
  processFix: (fix: Fix) => AcceptedFix[];
  getSignalState: () => SignalState;
}

export function createFixProcessor(timeline: FixTimeline): FixProcessor {
  const filterJump = createJumpFilter();
  let lastValidFix: Fix | null = null;
  let lastAcceptedFix: AcceptedFix | null = null;

  function acceptFix(fix: PlausibleFix): AcceptedFix {
    const previousFix = fix.isRelocation ? null : lastAcceptedFix;
    const window = previousFix && !isSignalGap(previousFix, fix) ? previousFix.speedWindow : [];
    const speedMps = resolveSpeedMps(previousFix, fix);
    const speedWindow =
      speedMps === null ? window : appendSpeedSample(window, { speedMps, accuracyM: fix.accuracyM });
    lastAcceptedFix = { ...fix, speedWindow };
    return lastAcceptedFix;
  }

  function isCurrent(fix: Fix | null): fix is Fix {
    return fix !== null && timeline.getTimeMs() - fix.t <= MAX_FIX_INTERVAL_MS;
  }

  return {
    processFix(fix) {
      if (!isFixValid(fix)) return [];
      const alignedFixes = timeline.alignFix(fix);
      lastValidFix = alignedFixes.at(-1) ?? lastValidFix;
      return alignedFixes.filter(isFixAccurate).flatMap(filterJump).map(acceptFix);
    },
    getSignalState() {
      const lastKnownSpeedMps = computeSmoothedSpeedMps(lastAcceptedFix?.speedWindow ?? []);
      return {
        gpsQuality: isCurrent(lastValidFix) ? getGpsQuality(lastValidFix) : "none",
        speedMps: isCurrent(lastAcceptedFix) ? lastKnownSpeedMps : null,
        lastKnownSpeedMps,
      };
    },
  };
}
