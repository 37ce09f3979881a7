import type { Fix } from "../../core/fix";

/** Core Location reports an unknown speed or accuracy as a negative number, and time in fractional milliseconds. */
export function normalizeFix(fix: Fix): Fix {
  return {
    t: Math.round(fix.t),
    lat: fix.lat,
    lon: fix.lon,
    mslAltM: keepFinite(fix.mslAltM),
    ellipsoidAltM: keepFinite(fix.ellipsoidAltM),
    speedMps: keepNonNegative(fix.speedMps),
    accuracyM: keepNonNegative(fix.accuracyM),
  };
}

function keepFinite(value: number | null): number | null {
  return Number.isFinite(value) ? value : null;
}

function keepNonNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? keepFinite(value) : null;
}
