import { DIAL_MAX_OPTIONS, type Settings } from "../../../core/settings";
import { convertFromSi, convertToSi, UNIT_SYSTEMS, type Units } from "../../../core/units";

/** The range and step of the alert speed, in the rider's speed unit. */
export const MIN_ALERT_SPEED = 10;
export const MAX_ALERT_SPEED = 300;
export const ALERT_SPEED_STEP = 5;

/** Speed limits are multiples of these, so a converted alert speed is rounded to them. */
const SPEED_LIMIT_STEPS: Record<Units, number> = { metric: 10, imperial: 5 };

type SpeedSettings = Pick<Settings, "units" | "dialMax" | "speedAlertMps">;

/** The alert speed as a whole number in the rider's speed unit. */
export function getAlertSpeed({ units, speedAlertMps }: Omit<SpeedSettings, "dialMax">): number {
  return Math.round(convertFromSi(speedAlertMps, UNIT_SYSTEMS[units].speed));
}

/** Converts alertSpeed from the speed unit of units, and keeps it in range. */
export function computeAlertSpeedMps(alertSpeed: number, units: Units): number {
  return convertToSi(
    Math.min(MAX_ALERT_SPEED, Math.max(MIN_ALERT_SPEED, alertSpeed)),
    UNIT_SYSTEMS[units].speed,
  );
}

/** The dial maximum and the round alert speed in units that are nearest to the current speeds. */
export function convertSpeedSettings(settings: SpeedSettings, units: Units): SpeedSettings {
  if (units === settings.units)
    return { units, dialMax: settings.dialMax, speedAlertMps: settings.speedAlertMps };
  const speedUnit = UNIT_SYSTEMS[units].speed;
  const dialSpeed = convertFromSi(
    convertToSi(settings.dialMax, UNIT_SYSTEMS[settings.units].speed),
    speedUnit,
  );
  const dialMax = DIAL_MAX_OPTIONS.reduce((nearest, option) =>
    Math.abs(option - dialSpeed) < Math.abs(nearest - dialSpeed) ? option : nearest,
  );
  const step = SPEED_LIMIT_STEPS[units];
  const alertSpeed = step * Math.round(convertFromSi(settings.speedAlertMps, speedUnit) / step);
  return { units, dialMax, speedAlertMps: computeAlertSpeedMps(alertSpeed, units) };
}
