import { throwIfCancelled, type OperationOptions } from "../../core/operation";
import type { Ride } from "../../core/ride";
import { createOversizedLibraryError } from "../../features/backup/core/backupErrors";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getBackupFileName,
  getGpxPath,
  getPointDataPath,
  getRideDataPath,
  MANIFEST_PATH,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_POINT_COUNT,
  MAX_BACKUP_RIDE_COUNT,
  preferencesSchema,
  type Manifest,
  type RideData,
} from "../../features/backup/core/backupFormat";
import { encodePointPages } from "../../features/backup/core/pointCodec";
import { generateZip, type ZipEntrySource } from "../../features/backup/core/zipWriter";
import { generateGpx } from "../../features/gpx/core/gpxWriter";
import type { SqlSession } from "../../ports/SqlDriver";
import { BACKUP_DIRECTORY } from "../cachePaths";
import { listRideSizes } from "../repositories/libraryRepository";
import { listStops } from "../repositories/stopRepository";
import type { ServiceContext } from "../serviceContext";
import { updateSettings } from "../settings";
import {
  getExistingRide,
  readPagesWithProgress,
  scaleProgress,
  throwIfRideOpen,
} from "../track/trackOperation";

type RideSize = Pick<Ride, "id" | "pointCount">;

/** Writes every ride to one zip file and hands it to the share sheet. A failure leaves no partial file. */
export async function createBackup(
  context: ServiceContext,
  options: OperationOptions = {},
): Promise<{ rideCount: number }> {
  throwIfRideOpen(context);
  const { clock, database, fileCache, fileExchange } = context;
  const createdAt = clock.getTimeMs();
  const path = `${BACKUP_DIRECTORY}/${getBackupFileName(createdAt)}`;

  await fileCache.removeDirectory(BACKUP_DIRECTORY);
  // The transaction only reads: it keeps the rides from changing between two entries.
  const rideCount = await database
    .runTransaction((sql) => writeBackupFile(context, sql, { path, createdAt }, options))
    .catch(async (error: unknown) => {
      await fileCache.removeDirectory(BACKUP_DIRECTORY);
      throw error;
    });
  await fileExchange.shareFile(path, "zip");
  await updateSettings(context, { lastBackupAt: createdAt });
  return { rideCount };
}

/** Returns the number of rides. */
async function writeBackupFile(
  { fileCache, settingsStore }: ServiceContext,
  sql: SqlSession,
  { path, createdAt }: { path: string; createdAt: number },
  options: OperationOptions,
): Promise<number> {
  const rides = await listRideSizes(sql);
  if (rides.length > MAX_BACKUP_RIDE_COUNT || sumPointCounts(rides) > MAX_BACKUP_POINT_COUNT) {
    throw createOversizedLibraryError();
  }
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    preferences: preferencesSchema.parse(settingsStore.getState()),
    rideIds: rides.map((ride) => ride.id),
  };

  await fileCache.write(path, "");
  let writtenBytes = 0;
  for await (const chunk of generateZip(generateEntries(sql, manifest, rides, options))) {
    throwIfCancelled(options.signal);
    writtenBytes += chunk.length;
    if (writtenBytes > MAX_BACKUP_BYTES) throw createOversizedLibraryError();
    await fileCache.append(path, chunk);
  }
  return rides.length;
}

async function* generateEntries(
  sql: SqlSession,
  manifest: Manifest,
  rides: readonly RideSize[],
  options: OperationOptions,
): AsyncGenerator<ZipEntrySource> {
  yield { path: MANIFEST_PATH, isCompressed: false, parts: [JSON.stringify(manifest)] };

  const totalPointCount = sumPointCounts(rides);
  let writtenPointCount = 0;
  for (const [index, { id, pointCount }] of rides.entries()) {
    const ride = await getExistingRide(sql, id);
    const rideData: RideData = { ride, stops: await listStops(sql, id) };
    yield { path: getRideDataPath(id), isCompressed: false, parts: [JSON.stringify(rideData)] };

    const pointParts = encodePointPages(readPagesWithProgress(sql, ride, { signal: options.signal }));
    yield { path: getPointDataPath(id), isCompressed: false, parts: pointParts };

    // Progress follows the GPX entries, whose compression takes most of the time.
    const startFraction = writtenPointCount / totalPointCount;
    writtenPointCount += pointCount;
    const gpxOptions = scaleProgress(options, startFraction, writtenPointCount / totalPointCount);
    const gpxParts = generateGpx(ride, readPagesWithProgress(sql, ride, gpxOptions));
    yield { path: getGpxPath(index + 1, ride.name), isCompressed: true, parts: gpxParts };
  }
}

function sumPointCounts(rides: readonly RideSize[]): number {
  return rides.reduce((sum, ride) => sum + ride.pointCount, 0);
}
