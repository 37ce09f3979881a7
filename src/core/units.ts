export type Units = "metric" | "imperial";

export interface Unit {
  label: string;
  spokenLabel: string;
  /** The size of one unit in metres or metres per second. */
  siValue: number;
}

export interface UnitSystem {
  speed: Unit;
  distance: Unit;
  elevation: Unit;
}

export const MS_PER_S = 1000;
export const MS_PER_MINUTE = 60_000;
export const MPS_PER_KMH = 1 / 3.6;
const METERS_PER_MILE = 1609.344;

export const UNIT_SYSTEMS: Record<Units, UnitSystem> = {
  metric: {
    speed: { label: "km/h", spokenLabel: "kilometres per hour", siValue: MPS_PER_KMH },
    distance: { label: "km", spokenLabel: "kilometres", siValue: 1000 },
    elevation: { label: "m", spokenLabel: "metres", siValue: 1 },
  },
  imperial: {
    speed: { label: "mph", spokenLabel: "miles per hour", siValue: METERS_PER_MILE / 3600 },
    distance: { label: "mi", spokenLabel: "miles", siValue: METERS_PER_MILE },
    elevation: { label: "ft", spokenLabel: "feet", siValue: 0.3048 },
  },
};

export function convertFromSi(siValue: number, unit: Unit): number {
  return siValue / unit.siValue;
}

export function convertToSi(value: number, unit: Unit): number {
  return value * unit.siValue;
}
