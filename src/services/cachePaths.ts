import type { FileCache } from "../ports/FileCache";

/** Files handed to the share sheet. The receiving app may read them late, so they stay until the next launch. */
export const EXPORTS_DIRECTORY = "exports";
export const BACKUP_DIRECTORY = `${EXPORTS_DIRECTORY}/backup`;

export function getRideExportDirectory(rideId: string): string {
  return `${EXPORTS_DIRECTORY}/${rideId}`;
}

export function getRideThumbnailDirectory(rideId: string): string {
  return `thumbnails/${rideId}`;
}

/** Removes every cached file that holds the ride's route, including a backup that was handed to the share sheet. */
export async function removeRideFiles(fileCache: FileCache, rideId: string): Promise<void> {
  await fileCache.removeDirectory(getRideExportDirectory(rideId));
  await fileCache.removeDirectory(getRideThumbnailDirectory(rideId));
  await fileCache.removeDirectory(BACKUP_DIRECTORY);
}
