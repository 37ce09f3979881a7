import type { OperationOptions } from "../../core/operation";
import type { Ride, Stop } from "../../core/ride";
import { getTimeSpan } from "../../core/track/segmentList";
import { UserFacingError } from "../../core/userFacingError";
import { clipStops, selectPointsInRange, type TrimRange } from "../../features/trim/core/trimRules";
import type { SqlSession } from "../../ports/SqlDriver";
import { removeRideFiles } from "../cachePaths";
import { saveRide } from "../repositories/rideRepository";
import { saveRoutes } from "../repositories/routeRepository";
import { deleteStops, listStops, saveStops } from "../repositories/stopRepository";
import { rearrangeTrackPoints } from "../repositories/trackPointRepository";
import type { ServiceContext } from "../serviceContext";
import { analyzeTrack, buildFinishedRide, type TrackAnalysis } from "./analyzeTrack";
import {
  getExistingRide,
  readPagesWithProgress,
  runBulkTransaction,
  throwIfRideOpen,
} from "./trackOperation";

const MIN_KEPT_POINT_COUNT = 2;

interface TrimPlan {
  ride: Ride;
  stops: Stop[];
  analysis: TrackAnalysis;
}

/** Returns the ride as trimRide would store it, and writes nothing. */
export async function previewTrim(
  context: ServiceContext,
  rideId: string,
  range: TrimRange,
  options: OperationOptions = {},
): Promise<Ride> {
  throwIfRideOpen(context);
  return (await planTrim(context.database, rideId, range, options)).ride;
}

/** Deletes the points outside range, with every record and cached file that shows them. */
export function trimRide(
  context: ServiceContext,
  rideId: string,
  range: TrimRange,
  options: OperationOptions = {},
): Promise<Ride> {
  return runBulkTransaction(context, async (sql) => {
    const { ride, stops, analysis } = await planTrim(sql, rideId, range, options);
    await rearrangeTrackPoints(sql, rideId, analysis.segments);
    await deleteStops(sql, rideId);
    await saveStops(sql, stops);
    await saveRoutes(sql, rideId, analysis.routes);
    await saveRide(sql, ride);
    // Before the commit, so that neither a failure nor a killed process leaves a file with the cut part.
    await removeRideFiles(context.fileCache, rideId);
    return ride;
  });
}

async function planTrim(
  sql: SqlSession,
  rideId: string,
  range: TrimRange,
  options: OperationOptions,
): Promise<TrimPlan> {
  const ride = await getExistingRide(sql, rideId);
  const analysis = await analyzeTrack(selectPointsInRange(readPagesWithProgress(sql, ride, options), range));
  const { firstPoint, lastPoint, figures } = analysis;
  const timeSpan = getTimeSpan(analysis.segments);
  if (!firstPoint || !lastPoint || !timeSpan || figures.pointCount < MIN_KEPT_POINT_COUNT) {
    throw new UserFacingError("Too little of the ride would be left. Move the handles further apart.");
  }

  // An end that is not cut keeps its time, which may lie outside the points: the wait for a first fix, say.
  const startCut = firstPoint.seq > 0 ? { ...firstPoint, t: timeSpan.startT } : null;
  const endCut = lastPoint.seq < ride.pointCount - 1 ? { ...lastPoint, t: timeSpan.endT } : null;
  const stops = clipStops(await listStops(sql, rideId), startCut, endCut);
  const header = {
    id: rideId,
    name: ride.name,
    startedAt: startCut?.t ?? ride.startedAt,
    endedAt: endCut?.t ?? ride.endedAt ?? timeSpan.endT,
  };
  return { ride: buildFinishedRide(header, analysis, stops), stops, analysis };
}
