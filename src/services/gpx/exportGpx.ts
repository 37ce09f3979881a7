import type { OperationOptions } from "../../core/operation";
import { createGpxFileName } from "../../features/gpx/core/gpxFileName";
import { generateGpx } from "../../features/gpx/core/gpxWriter";
import { getRideExportDirectory } from "../cachePaths";
import type { ServiceContext } from "../serviceContext";
import { getExistingRide, readPagesWithProgress } from "../track/trackOperation";

/** Formatting a point is cheap, so larger pages than usual save reads and writes without a long task. */
const PAGE_POINT_COUNT = 2000;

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
    const pages = readPagesWithProgress(database, ride, options, PAGE_POINT_COUNT);
    for await (const text of generateGpx(ride, pages)) {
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
