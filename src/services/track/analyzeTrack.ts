import type { Ride, Stop, TrackPoint } from "../../core/ride";
import type { RideRoutes } from "../../core/route";
import { addPointToSegments, type SegmentExtent } from "../../core/track/segmentList";
import { addTrackPoint, EMPTY_TRACK_TOTALS, type TrackTotals } from "../../core/track/trackTotals";
import { createTopSpeedTracker } from "../../features/gpx/core/topSpeedTracker";
import { computeRideTimes, sumStopDurationMs } from "../../features/recording/core/rideTimes";
import { summarizeTrack } from "./summarizeTrack";

/** Speed and stops follow the recorder's rules, which expect about one sample per second. */
const MIN_SAMPLE_INTERVAL_MS = 750;

export interface TrackAnalysis {
  figures: TrackTotals & Pick<Ride, "maxSpeedMps" | "gainM" | "lossM">;
  routes: RideRoutes;
  segments: SegmentExtent[];
  firstPoint: TrackPoint | null;
  lastPoint: TrackPoint | null;
}

/** Derives a ride's figures from its points. onSample receives the points that are about 1 s or more apart. */
export async function analyzeTrack(
  pages: AsyncIterable<TrackPoint[]>,
  onSample?: (point: TrackPoint) => void,
): Promise<TrackAnalysis> {
  const totals = { ...EMPTY_TRACK_TOTALS };
  const segments: SegmentExtent[] = [];
  const topSpeed = createTopSpeedTracker();
  let firstPoint: TrackPoint | null = null;
  let lastPoint: TrackPoint | null = null;
  let lastSampleT = -Infinity;

  const { gainM, lossM, routes } = await summarizeTrack(pages, (point) => {
    addTrackPoint(totals, point, lastPoint);
    addPointToSegments(segments, point);
    firstPoint ??= point;
    lastPoint = point;
    if (point.t - lastSampleT < MIN_SAMPLE_INTERVAL_MS) return;
    lastSampleT = point.t;
    topSpeed.addPoint(point);
    onSample?.(point);
  });
  const figures = { ...totals, maxSpeedMps: topSpeed.getMaxSpeedMps(), gainM, lossM };
  return { figures, routes, segments, firstPoint, lastPoint };
}

export function buildFinishedRide(
  header: Pick<Ride, "id" | "name" | "startedAt"> & { endedAt: number },
  { figures }: TrackAnalysis,
  stops: readonly Stop[],
): Ride {
  const { startedAt, endedAt } = header;
  return {
    ...header,
    status: "finished",
    ...figures,
    ...computeRideTimes(endedAt - startedAt, sumStopDurationMs(stops, endedAt), figures.distanceM),
    stopCount: stops.length,
  };
}
