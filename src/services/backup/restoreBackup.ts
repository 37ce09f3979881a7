import type { OperationOptions } from "../../core/operation";
import { createRouteBuilder } from "../../core/track/routeBuilder";
import { openBackup, type BackupRide } from "../../features/backup/core/backupReader";
import type { InputFile } from "../../ports/FileExchange";
import type { SqlSession } from "../../ports/SqlDriver";
import { hasRides } from "../repositories/libraryRepository";
import { findRide, saveRide } from "../repositories/rideRepository";
import { saveRoutes } from "../repositories/routeRepository";
import { saveSettings } from "../repositories/settingsRepository";
import { saveStops } from "../repositories/stopRepository";
import { saveTrackPoints } from "../repositories/trackPointRepository";
import type { ServiceContext } from "../serviceContext";
import { runBulkTransaction } from "../track/trackOperation";

export interface RestoreResult {
  restoredCount: number;
  /** Rides that were already on the phone. */
  skippedCount: number;
  /** True only on a phone that had no rides. */
  areSettingsRestored: boolean;
}

/** Adds the rides whose ids are new, in one transaction, so a failure changes nothing. The caller closes the file. */
export async function restoreBackup(
  context: ServiceContext,
  file: InputFile,
  options: OperationOptions = {},
): Promise<RestoreResult> {
  const { settingsStore } = context;
  const { preferences, ...result } = await runBulkTransaction(context, async (sql) => {
    const backup = await openBackup(file, options);
    const { rideIds, preferences } = backup.manifest;
    const areSettingsRestored = !(await hasRides(sql));
    if (areSettingsRestored) await saveSettings(sql, { ...settingsStore.getState(), ...preferences });

    let restoredCount = 0;
    for (const rideId of rideIds) {
      if (await findRide(sql, rideId)) continue;
      await saveBackupRide(sql, await backup.readRide(rideId));
      restoredCount += 1;
    }
    await backup.verifyUnreadEntries();
    return { preferences, restoredCount, skippedCount: rideIds.length - restoredCount, areSettingsRestored };
  });
  if (result.areSettingsRestored) settingsStore.setState(preferences);
  return result;
}

async function saveBackupRide(sql: SqlSession, { ride, stops, pages }: BackupRide): Promise<void> {
  await saveRide(sql, ride);
  await saveStops(sql, stops);
  const routeBuilder = createRouteBuilder();
  for await (const page of pages) {
    await saveTrackPoints(sql, ride.id, page);
    page.forEach(routeBuilder.addPoint);
  }
  await saveRoutes(sql, ride.id, routeBuilder.finish());
}
