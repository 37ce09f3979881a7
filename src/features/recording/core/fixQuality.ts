import type { Fix } from "../../../core/fix";
import { isPositionValid } from "../../../core/geodesy";

const GOOD_ACCURACY_M = 10;
const MAX_ACCURACY_M = 30;

export type GpsQuality = "good" | "fair" | "poor" | "none";
export type AccurateFix = Fix & { accuracyM: number };

/** iOS reports an invalid position as accuracy -1, and Android an unknown accuracy as 0. */
export function isFixValid(fix: Fix): boolean {
  return Number.isFinite(fix.t) && isPositionValid(fix) && fix.accuracyM !== null && fix.accuracyM > 0;
}

export function isFixAccurate(fix: Fix): fix is AccurateFix {
  return fix.accuracyM !== null && fix.accuracyM <= MAX_ACCURACY_M;
}

export function getGpsQuality(fix: Fix): GpsQuality {
  if (!isFixAccurate(fix)) return "poor";
  return fix.accuracyM <= GOOD_ACCURACY_M ? "good" : "fair";
}
