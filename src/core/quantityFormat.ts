import type { Locale } from "./locale";
import { convertFromSi, UNIT_SYSTEMS, type Unit, type Units } from "./units";

/** Value and unit are separate because screens set them in different type. */
export interface Measurement {
  value: string;
  unit: string;
  spokenUnit: string;
}

export interface QuantityFormatter {
  formatNumber: (value: number, fractionDigitCount?: number) => string;
  formatSpeed: (speedMps: number) => Measurement;
  /** Four significant digits from 10 upward: 8.25, 96.42, 103.7, 1,104. */
  formatDistance: (distanceM: number) => Measurement;
  formatElevation: (elevationM: number) => Measurement;
}

/** Digits are ASCII in every locale, because the bundled figure font has no others. */
export function createQuantityFormatter(locale: Locale, units: Units): QuantityFormatter {
  const unitSystem = UNIT_SYSTEMS[units];

  function formatNumber(value: number, fractionDigitCount = 0): string {
    const digits = Math.abs(value).toFixed(fractionDigitCount);
    const sign = value < 0 && Number(digits) !== 0 ? "−" : "";
    const [integerDigits = "", fractionDigits] = digits.split(".");
    const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, locale.groupingSeparator);
    return sign + groupedDigits + (fractionDigits ? locale.decimalSeparator + fractionDigits : "");
  }

  function createMeasurement(siValue: number, unit: Unit, fractionDigitCount: number): Measurement {
    const value = formatNumber(convertFromSi(siValue, unit), fractionDigitCount);
    return { value, unit: unit.label, spokenUnit: unit.spokenLabel };
  }

  return {
    formatNumber,
    formatSpeed: (speedMps) => createMeasurement(speedMps, unitSystem.speed, 0),
    formatElevation: (elevationM) => createMeasurement(elevationM, unitSystem.elevation, 0),
    formatDistance(distanceM) {
      const distance = convertFromSi(distanceM, unitSystem.distance);
      return createMeasurement(distanceM, unitSystem.distance, countDistanceFractionDigits(distance));
    },
  };
}

/** Each limit is the lowest value that rounds up to the next power of ten. */
function countDistanceFractionDigits(distance: number): number {
  if (distance < 99.995) return 2;
  return distance < 999.95 ? 1 : 0;
}

export function joinMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`;
}

export function describeMeasurement({ value, spokenUnit }: Measurement): string {
  return `${value} ${spokenUnit}`;
}

/** "1 ride", "2 rides". formattedCount adds digit grouping where the count can be large. */
export function formatCount(count: number, noun: string, formattedCount = String(count)): string {
  return `${formattedCount} ${noun}${count === 1 ? "" : "s"}`;
}
