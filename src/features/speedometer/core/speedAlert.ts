import { convertFromSi, type Unit } from "../../../core/units";

/** In the rider's speed unit. Holding the limit makes the speed wander by about this much. */
const HYSTERESIS = 2;

/** Compares the numbers as they are shown, so the alert never appears while the numeral equals the limit. */
export function isSpeedAlertActive(
  wasActive: boolean,
  speedMps: number | null,
  limitMps: number,
  unit: Unit,
): boolean {
  if (speedMps === null) return false;
  const speed = Math.round(convertFromSi(speedMps, unit));
  const limit = Math.round(convertFromSi(limitMps, unit));
  return speed > (wasActive ? limit - HYSTERESIS : limit);
}
