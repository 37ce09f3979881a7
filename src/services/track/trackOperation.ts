import { throwIfCancelled, type OperationOptions } from "../../core/operation";
import type { Ride, TrackPoint } from "../../core/ride";
import { UserFacingError } from "../../core/userFacingError";
import type { SqlSession } from "../../ports/SqlDriver";
import { selectIsRideOpen } from "../../store/recordingStore";
import { findRide } from "../repositories/rideRepository";
import { readTrackPointPages } from "../repositories/trackPointRepository";
import type { ServiceContext } from "../serviceContext";

/** A long transaction would delay the recorder's flush. */
export function throwIfRideOpen({ recordingStore }: ServiceContext): void {
  if (selectIsRideOpen(recordingStore.getState())) {
    throw new UserFacingError("Finish your current ride first.");
  }
}

export async function getExistingRide(sql: SqlSession, rideId: string): Promise<Ride> {
  const ride = await findRide(sql, rideId);
  if (!ride) throw new UserFacingError("This ride has been deleted.");
  return ride;
}

/** Yields the ride's points page by page, checking for cancellation and reporting progress at each page. */
export async function* readPagesWithProgress(
  sql: SqlSession,
  ride: Pick<Ride, "id" | "pointCount">,
  { signal, onProgress }: OperationOptions,
  pagePointCount?: number,
): AsyncGenerator<TrackPoint[]> {
  let readPointCount = 0;
  for await (const page of readTrackPointPages(sql, ride.id, pagePointCount)) {
    throwIfCancelled(signal);
    yield page;
    readPointCount += page.length;
    onProgress?.(Math.min(1, readPointCount / ride.pointCount));
  }
  throwIfCancelled(signal);
}

/** Runs a transaction that writes many points, then empties the WAL, which holds a copy of each changed page. */
export async function runBulkTransaction<Result>(
  context: ServiceContext,
  task: (sql: SqlSession) => Promise<Result>,
): Promise<Result> {
  throwIfRideOpen(context);
  try {
    return await context.database.runTransaction(task);
  } finally {
    await context.database.truncateWal();
  }
}

/** Maps the progress of one phase to its part, from startFraction to endFraction, of the whole operation. */
export function scaleProgress(
  { signal, onProgress }: OperationOptions,
  startFraction: number,
  endFraction: number,
): OperationOptions {
  return {
    signal,
    onProgress: (fraction) => onProgress?.(startFraction * (1 - fraction) + endFraction * fraction),
  };
}
