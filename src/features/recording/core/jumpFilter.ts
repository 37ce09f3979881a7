import { computeSpeedMps } from "../../../core/track/trackTotals";
import type { AccurateFix } from "./fixQuality";

export const MAX_PLAUSIBLE_SPEED_MPS = 120;
const RELOCATION_FIX_COUNT = 3;

export interface PlausibleFix extends AccurateFix {
  /** True if the position before this fix was wrong, so that nothing may be measured from it. */
  isRelocation: boolean;
}

/** Takes fixes in order, and returns those that are now accepted. */
export type JumpFilter = (fix: AccurateFix) => PlausibleFix[];

/** Drops a fix that no vehicle could reach, unless the next ones agree with it instead of the reference. */
export function createJumpFilter(): JumpFilter {
  let referenceFix: AccurateFix | null = null;
  let droppedFixes: AccurateFix[] = [];

  return (fix) => {
    if (!referenceFix || isReachable(referenceFix, fix)) {
      referenceFix = fix;
      droppedFixes = [];
      return [{ ...fix, isRelocation: false }];
    }
    const previousFix = droppedFixes.at(-1);
    droppedFixes = previousFix && isReachable(previousFix, fix) ? [...droppedFixes, fix] : [fix];
    if (droppedFixes.length < RELOCATION_FIX_COUNT) return [];
    referenceFix = fix;
    return droppedFixes.splice(0).map((droppedFix, index) => ({ ...droppedFix, isRelocation: index === 0 }));
  };
}

function isReachable(from: AccurateFix, to: AccurateFix): boolean {
  return (computeSpeedMps(from, to) ?? Infinity) <= MAX_PLAUSIBLE_SPEED_MPS;
}
