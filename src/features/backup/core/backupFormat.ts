import { z } from "zod";
import { MAX_RIDE_NAME_LENGTH, type Ride, type Stop } from "../../../core/ride";
import { settingsSchema } from "../../../core/settings";
import { MS_PER_MINUTE } from "../../../core/units";
import { createGpxFileName } from "../../gpx/core/gpxFileName";

export const BACKUP_FORMAT = "tarmark-backup";
export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = "tarmark/manifest.json";

/** A zip without the Zip64 extension holds 65,535 entries, and each ride takes three. */
export const MAX_BACKUP_RIDE_COUNT = 20_000;
/** Its offsets have 32 bits. */
export const MAX_BACKUP_BYTES = 4_000_000_000;
/** About 11,000 hours at one point per second, which fits in MAX_BACKUP_BYTES. */
export const MAX_BACKUP_POINT_COUNT = 40_000_000;
export const MAX_EXPANDED_BACKUP_BYTES = 10_000_000_000;

/** The range of a JavaScript Date. */
export const MAX_TIME_MS = 8.64e15;

/** Named by the date in the device's time zone. */
export function getBackupFileName(createdAt: number): string {
  const localDate = new Date(createdAt - new Date(createdAt).getTimezoneOffset() * MS_PER_MINUTE);
  return `Tarmark backup ${localDate.toISOString().slice(0, "YYYY-MM-DD".length)}.zip`;
}

export function getRideDataPath(rideId: string): string {
  return `tarmark/rides/${rideId}.json`;
}

export function getPointDataPath(rideId: string): string {
  return `tarmark/rides/${rideId}.points`;
}

/** rideNumber keeps apart rides of the same name, and lists the files oldest first. */
export function getGpxPath(rideNumber: number, rideName: string): string {
  return `GPX/${String(rideNumber).padStart(4, "0")} ${createGpxFileName(rideName)}`;
}

/** A ride id becomes a directory name in the file cache, so it holds no dot or slash. */
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const timeSchema = z.number().min(-MAX_TIME_MS).max(MAX_TIME_MS);
const latSchema = z.number().min(-90).max(90).nullable();
const lonSchema = z.number().min(-180).max(180).nullable();
const countSchema = z.int().nonnegative();

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

/** The settings that belong to the rider, not to one phone. */
export const preferencesSchema = settingsSchema
  .omit({ safetyAccepted: true, backgroundPermissionRequested: true, lastBackupAt: true })
  .partial();

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: timeSchema,
  preferences: preferencesSchema,
  rideIds: z.array(idSchema).max(MAX_BACKUP_RIDE_COUNT),
});

export type Manifest = z.infer<typeof manifestSchema>;

const rideSchema: z.ZodType<Ride> = z.object({
  id: idSchema,
  name: z.string().refine((name) => name !== "" && [...name].length <= MAX_RIDE_NAME_LENGTH),
  startedAt: timeSchema,
  endedAt: timeSchema,
  status: z.literal("finished"),
  distanceM: z.number(),
  movingTimeS: z.number(),
  elapsedTimeS: z.number(),
  stopCount: countSchema,
  avgSpeedMps: z.number(),
  maxSpeedMps: z.number().nullable(),
  gainM: z.number().nullable(),
  lossM: z.number().nullable(),
  minLat: latSchema,
  minLon: lonSchema,
  maxLat: latSchema,
  maxLon: lonSchema,
  pointCount: countSchema,
});

const stopSchema: z.ZodType<Stop> = z.object({
  id: z.string(),
  rideId: idSchema,
  startT: timeSchema,
  endT: timeSchema.nullable(),
  lat: latSchema,
  lon: lonSchema,
  auto: z.boolean(),
});

export const rideDataSchema = z
  .object({ ride: rideSchema, stops: z.array(stopSchema) })
  .refine(({ ride, stops }) => stops.every((stop) => stop.rideId === ride.id));

export type RideData = z.infer<typeof rideDataSchema>;
