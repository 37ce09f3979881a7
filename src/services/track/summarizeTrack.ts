import type { TrackPoint } from "../../core/ride";
import type { RideRoutes } from "../../core/route";
import { createElevationAccumulator, type ElevationTotals } from "../../core/track/elevation";
import { createRouteBuilder } from "../../core/track/routeBuilder";
import type { SqlSession } from "../../ports/SqlDriver";
import { readTrackPointPages } from "../repositories/trackPointRepository";

export interface TrackSummary extends ElevationTotals {
  routes: RideRoutes;
}

/** Computes the figures that need the whole track, in bounded memory. onPoint lets a caller share the pass. */
export async function summarizeTrack(
  pages: AsyncIterable<TrackPoint[]>,
  onPoint?: (point: TrackPoint) => void,
): Promise<TrackSummary> {
  const elevation = createElevationAccumulator();
  const routeBuilder = createRouteBuilder();
  for await (const page of pages) {
    for (const point of page) {
      elevation.addPoint(point);
      routeBuilder.addPoint(point);
      onPoint?.(point);
    }
  }
  return { ...elevation.finish(), routes: routeBuilder.finish() };
}

export function summarizeStoredTrack(sql: SqlSession, rideId: string): Promise<TrackSummary> {
  return summarizeTrack(readTrackPointPages(sql, rideId));
}
