import { z } from "zod";
import { convertToSi, UNIT_SYSTEMS, type Units } from "./units";

export const DIAL_MAX_OPTIONS = [120, 160, 200, 260, 300] as const;
export const AUTO_PAUSE_DELAY_OPTIONS_S = [30, 60, 120, 300] as const;
export const SAMPLE_INTERVAL_OPTIONS_S = [1, 2, 5] as const;

export const settingsSchema = z.object({
  units: z.enum(["metric", "imperial"]),
  /** In the speed unit of `units`. */
  dialMax: z.literal(DIAL_MAX_OPTIONS),
  theme: z.enum(["day", "night", "auto"]),
  orientation: z.enum(["auto", "portrait", "landscape"]),
  keepAwake: z.boolean(),
  speedAlert: z.boolean(),
  speedAlertMps: z.number().positive(),
  autoPause: z.boolean(),
  autoPauseDelayS: z.literal(AUTO_PAUSE_DELAY_OPTIONS_S),
  sampleIntervalS: z.literal(SAMPLE_INTERVAL_OPTIONS_S),
  safetyAccepted: z.boolean(),
  /** iOS cannot report this: after "Allow Once" its status returns to undetermined. */
  backgroundPermissionRequested: z.boolean(),
  lastBackupAt: z.number().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_DIAL_MAX: Record<Units, Settings["dialMax"]> = { metric: 200, imperial: 120 };
const DEFAULT_ALERT_SPEED: Record<Units, number> = { metric: 100, imperial: 60 };

/** Regions whose road signs are in miles: the US, the UK, and their territories and dependencies. */
const IMPERIAL_REGION_CODES = ["US", "GB", "GG", "IM", "JE", "AS", "GU", "MP", "PR", "VI"];

export function createDefaultSettings(regionCode: string | null): Settings {
  const units = regionCode !== null && IMPERIAL_REGION_CODES.includes(regionCode) ? "imperial" : "metric";
  return {
    units,
    dialMax: DEFAULT_DIAL_MAX[units],
    theme: "auto",
    orientation: "auto",
    keepAwake: true,
    speedAlert: false,
    speedAlertMps: convertToSi(DEFAULT_ALERT_SPEED[units], UNIT_SYSTEMS[units].speed),
    autoPause: true,
    autoPauseDelayS: 60,
    sampleIntervalS: 1,
    safetyAccepted: false,
    backgroundPermissionRequested: false,
    lastBackupAt: null,
  };
}
