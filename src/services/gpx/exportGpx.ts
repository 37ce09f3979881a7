import type { OperationOptions } from "../../core/operation";
import { createGpxFileName } from "../../features/gpx/core/gpxFileName";
import { generateGpx } from "../../features/gpx/core/gpxWriter";
import { getRideExportDirectory } from "../cachePaths";
import type { ServiceContext } from "../serviceContext";
import { getExistingRide, readPagesWithProgress } from "../track/trackOperation";

/** Returns the file's FileCache path. A failure or a cancellation leaves no partial file. */
export async function writeGpxFile(
  { database, fileCache }: ServiceContext,
  rideId: string,
  options: OperationOptions = {},
): Promise<string> {
  const ride = await getExistingRide(database, rideId);
  const directory = getRideExportDirectory(rideId);
  const path = `${directory}/${createGpxFileName(ride.name)}`;
  try {
    await fileCache.write(path, "");
    for await (const text of generateGpx(ride, readPagesWithProgress(database, ride, options))) {
      await fileCache.append(path, text);
    }
  } catch (error) {
    await fileCache.removeDirectory(directory);
    throw error;
  }
  return path;
}

export async function exportGpx(
  context: ServiceContext,
  rideId: string,
  options?: OperationOptions,
): Promise<void> {
  await context.fileExchange.shareFile(await writeGpxFile(context, rideId, options), "gpx");
}
