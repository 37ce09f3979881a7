import type { Ride, TrackPoint } from "../../core/ride";
import { createDateFormatter } from "../../core/timeFormat";
import { getTimeSpan } from "../../core/track/segmentList";
import { MS_PER_S } from "../../core/units";
import { createStopDetector } from "../../features/gpx/core/stopDetector";
import type { SqlSession } from "../../ports/SqlDriver";
import { saveRide } from "../repositories/rideRepository";
import { saveRoutes } from "../repositories/routeRepository";
import { saveStops } from "../repositories/stopRepository";
import { saveTrackPointPages } from "../repositories/trackPointRepository";
import type { ServiceContext } from "../serviceContext";
import { analyzeTrack, buildFinishedRide } from "./analyzeTrack";

export interface TrackInput {
  /** Null stands for the default name, the date and time of the start. */
  name: string | null;
  /** In time order, with seq counting from 0. */
  pages: AsyncIterable<TrackPoint[]> | Iterable<TrackPoint[]>;
}

/** Stores a finished ride in one transaction, with its statistics, stops and routes derived from the points. */
export function storeTrack(context: ServiceContext, { name, pages }: TrackInput): Promise<Ride> {
  const rideId = context.createUuid();
  return context.database.runTransaction((sql) =>
    saveDerivedRide(context, sql, { rideId, name, pages: saveTrackPointPages(sql, rideId, pages) }),
  );
}

/** Saves the ride, stops and routes that follow from pages. The caller saves the points in the same transaction. */
export async function saveDerivedRide(
  { clock, createUuid, locale, settingsStore }: ServiceContext,
  sql: SqlSession,
  { rideId, name, pages }: { rideId: string; name: string | null; pages: AsyncIterable<TrackPoint[]> },
): Promise<Ride> {
  const { autoPause, autoPauseDelayS } = settingsStore.getState();
  const stopDetector = createStopDetector(autoPause ? autoPauseDelayS * MS_PER_S : Infinity);
  const analysis = await analyzeTrack(pages, stopDetector.addPoint);
  const stops = stopDetector.stops.map((stop) => ({ ...stop, id: createUuid(), rideId, auto: true }));

  const timeSpan = getTimeSpan(analysis.segments);
  const startedAt = timeSpan?.startT ?? clock.getTimeMs();
  const header = {
    id: rideId,
    name: name ?? createDateFormatter(locale).formatDateTime(startedAt),
    startedAt,
    endedAt: timeSpan?.endT ?? startedAt,
  };
  const ride = buildFinishedRide(header, analysis, stops);
  await saveRide(sql, ride);
  await saveStops(sql, stops);
  await saveRoutes(sql, rideId, analysis.routes);
  return ride;
}
