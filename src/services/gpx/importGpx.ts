import type { OperationOptions } from "../../core/operation";
import type { Ride, TrackPoint } from "../../core/ride";
import { addPointToSegments, type SegmentExtent } from "../../core/track/segmentList";
import { sortSegmentsByTime } from "../../features/gpx/core/segmentOrder";
import type { InputFile } from "../../ports/FileExchange";
import { findRideWithSameTrack } from "../repositories/libraryRepository";
import { deleteRideRecords } from "../repositories/rideRepository";
import { rearrangeTrackPoints, saveTrackPoints } from "../repositories/trackPointRepository";
import type { ServiceContext } from "../serviceContext";
import { saveDerivedRide } from "../track/storeTrack";
import { readPagesWithProgress, runBulkTransaction, scaleProgress } from "../track/trackOperation";
import { readGpxFile } from "./readGpxFile";

/** The share of the time that parsing and saving the points takes. Deriving the figures takes the rest. */
const PARSING_FRACTION = 0.6;

export interface GpxImportResult {
  /** For a duplicate, the ride that was already stored. */
  ride: Ride;
  isDuplicate: boolean;
  /** Track points without a time. */
  skippedPointCount: number;
}

/** Stores the file as one ride, in one transaction. The caller closes the file. */
export function importGpx(
  context: ServiceContext,
  file: InputFile,
  options: OperationOptions = {},
): Promise<GpxImportResult> {
  return runBulkTransaction(context, async (sql) => {
    const rideId = context.createUuid();
    const segments: SegmentExtent[] = [];
    let pointCount = 0;

    function savePage(points: TrackPoint[]): Promise<void> {
      for (const point of points) addPointToSegments(segments, point);
      pointCount += points.length;
      return saveTrackPoints(sql, rideId, points);
    }

    const parsingOptions = scaleProgress(options, 0, PARSING_FRACTION);
    const { name, skippedPointCount } = await readGpxFile(file, savePage, parsingOptions);

    const sortedSegments = sortSegmentsByTime(segments);
    if (sortedSegments.some((segment, index) => segment !== segments[index])) {
      await rearrangeTrackPoints(sql, rideId, sortedSegments);
    }

    const storedRide = await findRideWithSameTrack(sql, rideId, pointCount);
    if (storedRide) {
      await deleteRideRecords(sql, rideId);
      return { ride: storedRide, isDuplicate: true, skippedPointCount };
    }

    const analysisOptions = scaleProgress(options, PARSING_FRACTION, 1);
    const pages = readPagesWithProgress(sql, { id: rideId, pointCount }, analysisOptions);
    const ride = await saveDerivedRide(context, sql, { rideId, name, pages });
    return { ride, isDuplicate: false, skippedPointCount };
  });
}
