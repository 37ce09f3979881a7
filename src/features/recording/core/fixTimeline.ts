import type { Fix } from "../../../core/fix";
import { computeDistanceM } from "../../../core/geodesy";

const EXPECTED_FIX_INTERVAL_MS = 1000;
/** A fix this far behind the previous one is a possible clock step. A nearer one is only out of order. */
const MIN_BACKWARD_STEP_MS = 60_000;
/** Fix timestamps and the system clock may differ by this much before they are realigned. */
const MAX_CLOCK_SKEW_MS = 2000;
const MAX_STEP_DISTANCE_M = 120;
const CONFIRMATION_FIX_COUNT = 3;
/** Old fixes far from the last position are a repeated batch, unless they keep coming for this long. */
const DISTANT_CONFIRMATION_FIX_COUNT = 120;

/**
 * One time scale for fixes and button presses. It equals the system clock until either that clock or
 * the GPS clock steps, and then continues without a backward jump.
 */
export interface FixTimeline {
  getTimeMs: () => number;
  /** Returns the fixes that are now ready, with t on this timeline and strictly increasing. */
  alignFix: (fix: Fix) => Fix[];
  /** Moves the timeline forward to t, if it is behind. */
  advanceTo: (t: number) => void;
  /** True once getTimeMs differs from the system clock. */
  isShifted: () => boolean;
}

export function createFixTimeline(getSystemTimeMs: () => number): FixTimeline {
  let clockOffsetMs = 0;
  let fixOffsetMs = 0;
  let lastFix: Fix | null = null;
  let steppedFixes: Fix[] = [];
  let lag = { durationMs: 0, fixCount: 0 };

  function getTimeMs(): number {
    return getSystemTimeMs() + clockOffsetMs;
  }

  function emitFixes(fixes: Fix[]): Fix[] {
    return fixes.flatMap((fix) => {
      const t = fix.t + fixOffsetMs;
      if (lastFix && t <= lastFix.t) return [];
      lastFix = { ...fix, t };
      return [lastFix];
    });
  }

  /** Holds fixes with an impossible timestamp, and rebases them once they prove to be the live stream. */
  function holdSteppedFix(fix: Fix, isBackward: boolean): Fix[] {
    const previousFix = steppedFixes.at(-1);
    if (previousFix && (fix.t <= previousFix.t || !isAdjacent(previousFix, fix))) steppedFixes = [];
    steppedFixes.push(fix);

    const firstFix = steppedFixes[0] ?? fix;
    const isDistant = isBackward && lastFix !== null && !isAdjacent(lastFix, firstFix);
    if (steppedFixes.length < (isDistant ? DISTANT_CONFIRMATION_FIX_COUNT : CONFIRMATION_FIX_COUNT))
      return [];

    if (lastFix && getTimeMs() < lastFix.t) {
      clockOffsetMs += lastFix.t + EXPECTED_FIX_INTERVAL_MS + (fix.t - firstFix.t) - getTimeMs();
    }
    fixOffsetMs = getTimeMs() - fix.t;
    return emitFixes(steppedFixes.splice(0));
  }

  /** The lag of a late batch shrinks from fix to fix. A constant lag is a system clock that runs ahead. */
  function removeConstantLag(t: number): void {
    const durationMs = getTimeMs() - t;
    const isConstant = lastFix !== null && Math.abs(durationMs - lag.durationMs) < (t - lastFix.t) / 2;
    lag = { durationMs, fixCount: durationMs > MAX_CLOCK_SKEW_MS && isConstant ? lag.fixCount + 1 : 1 };
    if (lag.fixCount === CONFIRMATION_FIX_COUNT) fixOffsetMs += durationMs;
  }

  return {
    getTimeMs,
    isShifted: () => clockOffsetMs !== 0,
    alignFix(fix) {
      const t = fix.t + fixOffsetMs;
      const isBackward = lastFix !== null && t < lastFix.t - MIN_BACKWARD_STEP_MS;
      if (isBackward || t > getTimeMs() + MAX_CLOCK_SKEW_MS) return holdSteppedFix(fix, isBackward);
      steppedFixes = [];
      removeConstantLag(t);
      return emitFixes([fix]);
    },
    advanceTo(t) {
      const shiftMs = Math.max(0, t - getTimeMs());
      clockOffsetMs += shiftMs;
      fixOffsetMs += shiftMs;
    },
  };
}

function isAdjacent(previousFix: Fix, fix: Fix): boolean {
  return computeDistanceM(previousFix, fix) <= MAX_STEP_DISTANCE_M;
}
