import type { Ride, Stop, TrackPoint } from "../../core/ride";
import { createSerialQueue } from "../../core/serialQueue";
import { getRideEndT } from "../../features/recording/core/rideSession";
import { saveRide } from "../repositories/rideRepository";
import { saveRoutes } from "../repositories/routeRepository";
import { saveStops } from "../repositories/stopRepository";
import { saveTrackPoints } from "../repositories/trackPointRepository";
import type { Database } from "../database/database";
import { summarizeStoredTrack } from "../track/summarizeTrack";

/** One fix interval below 10 s, so that the write happens before the oldest buffered point is 10 s old. */
const FLUSH_INTERVAL_MS = 9000;
const REPEATED_FAILURE_COUNT = 2;

/** Buffers an open ride's points and stops, and writes them with its totals in one transaction. */
export interface RideWriter {
  addPoint: (point: TrackPoint) => void;
  addStop: (stop: Stop) => void;
  isFlushDue: (ride: Ride) => boolean;
  /** Never rejects: after a failure the buffer stays for the next flush. */
  flush: (ride: Ride) => Promise<void>;
  isFailingRepeatedly: () => boolean;
  /** Stores the ride as finished, with its elevation and routes. After a rejection the ride is still open. */
  finish: (ride: Ride, openStop: Stop | null) => Promise<Ride>;
}

export function createRideWriter(database: Database): RideWriter {
  const enqueue = createSerialQueue();
  const points: TrackPoint[] = [];
  const stops: Stop[] = [];
  let addedCounts = { points: 0, stops: 0 };
  let writtenCounts = addedCounts;
  let attemptedCounts = addedCounts;
  let lastAttemptT = -Infinity;
  let failureCount = 0;

  /** Writes only what had been added when ride was computed, so the stored totals match the stored points. */
  function writeBuffer(ride: Ride): Promise<void> {
    const counts = (attemptedCounts = addedCounts);
    lastAttemptT = getRideEndT(ride);
    return enqueue(async () => {
      const pointCount = counts.points - writtenCounts.points;
      const stopCount = counts.stops - writtenCounts.stops;
      await database.runTransaction(async (sql) => {
        await saveRide(sql, ride);
        await saveTrackPoints(sql, ride.id, points.slice(0, pointCount));
        await saveStops(sql, stops.slice(0, stopCount));
      });
      points.splice(0, pointCount);
      stops.splice(0, stopCount);
      writtenCounts = counts;
    });
  }

  return {
    addPoint(point) {
      points.push(point);
      addedCounts = { ...addedCounts, points: addedCounts.points + 1 };
    },
    addStop(stop) {
      stops.push(stop);
      addedCounts = { ...addedCounts, stops: addedCounts.stops + 1 };
    },
    isFlushDue(ride) {
      if (addedCounts.stops > attemptedCounts.stops) return true;
      if (ride.status !== "recording" && failureCount === 0) return false;
      // A late batch holds points that are older than the last attempt.
      const oldestNewPointT = points[attemptedCounts.points - writtenCounts.points]?.t ?? Infinity;
      return getRideEndT(ride) - Math.min(lastAttemptT, oldestNewPointT) >= FLUSH_INTERVAL_MS;
    },
    async flush(ride) {
      try {
        await writeBuffer(ride);
        failureCount = 0;
      } catch {
        failureCount += 1;
      }
    },
    isFailingRepeatedly: () => failureCount >= REPEATED_FAILURE_COUNT,
    async finish(ride, openStop) {
      await writeBuffer(ride);
      const endedAt = getRideEndT(ride);
      const { gainM, lossM, routes } = await summarizeStoredTrack(database, ride.id);
      const finishedRide: Ride = { ...ride, status: "finished", endedAt, gainM, lossM };
      await database.runTransaction(async (sql) => {
        await saveRide(sql, finishedRide);
        await saveStops(sql, openStop ? [{ ...openStop, endT: endedAt }] : []);
        await saveRoutes(sql, ride.id, routes);
      });
      return finishedRide;
    },
  };
}
