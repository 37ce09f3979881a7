import type { TrackPoint } from "../../src/core/ride";
import { MPS_PER_KMH, MS_PER_S } from "../../src/core/units";
import { INITIAL_TIME_MS, movePosition } from "../drives/buildDrive";
import { createRandom } from "../drives/random";
import { generateRoad } from "./generateRoad";

const PAGE_POINT_COUNT = 2000;
const ACCELERATION_MPS2 = 1.2;
const BRAKING_MPS2 = 1.8;
/** Bends and stops keep the average speed at about this fraction of the cruising speed. */
const AVERAGE_SPEED_FRACTION = 0.92;
const MIN_STOP_DURATION_S = 120;
const MAX_STOP_DURATION_S = 1200;

const DEFAULT_OPTIONS = {
  seed: 1,
  startT: INITIAL_TIME_MS,
  origin: { lat: 46.5, lon: 11.5 },
  /** Null makes a track without altitude. */
  startAltM: 500 as number | null,
  intervalS: 1,
  cruiseSpeedKmh: 75,
  headingDegrees: 60,
  turnDegrees: 0,
  climbM: 200,
  stopCount: 0,
};

export type TrackOptions = Partial<typeof DEFAULT_OPTIONS> & { pointCount: number };

/** A ride as the recorder stores it, with bends, hills and a new segment after each stop. It depends only on options. */
export function* generateTrackPoints(options: TrackOptions): Generator<TrackPoint> {
  const { seed, pointCount, intervalS, stopCount, startAltM, ...track } = { ...DEFAULT_OPTIONS, ...options };
  const random = createRandom(seed);
  const cruiseSpeedMps = track.cruiseSpeedKmh * MPS_PER_KMH;
  const lengthM = pointCount * intervalS * cruiseSpeedMps * AVERAGE_SPEED_FRACTION;
  const road = generateRoad(random, { ...track, lengthM, cruiseSpeedMps });
  const stopSeqs = Array.from({ length: stopCount }, (_, index) =>
    Math.floor((pointCount * (index + 0.7 + 0.6 * random())) / (stopCount + 1)),
  );

  let position = track.origin;
  let t = track.startT;
  let distanceM = 0;
  let speedMps = 0;
  let segment = 0;
  for (let seq = 0; seq < pointCount; seq += 1) {
    const altM = startAltM === null ? null : startAltM + road.getHeightM(distanceM) + random() - 0.5;
    yield { seq, t, ...position, altM, speedMps, accuracyM: 3 + Math.round(4 * random()), segment };

    const lastSegmentSeq = stopSeqs[segment] ?? pointCount - 1;
    if (seq === lastSegmentSeq) {
      segment += 1;
      t +=
        Math.round(MIN_STOP_DURATION_S + random() * (MAX_STOP_DURATION_S - MIN_STOP_DURATION_S)) * MS_PER_S;
      continue;
    }
    const stoppingSpeedMps = (lastSegmentSeq - seq - 1) * intervalS * BRAKING_MPS2;
    const roadSpeedMps = Math.max(road.getSpeedMps(distanceM), speedMps - BRAKING_MPS2 * intervalS);
    speedMps = Math.min(roadSpeedMps, speedMps + ACCELERATION_MPS2 * intervalS, stoppingSpeedMps);
    position = movePosition(position, speedMps * intervalS, road.getHeadingDegrees(distanceM));
    distanceM += speedMps * intervalS;
    t += intervalS * MS_PER_S;
  }
}

/** The same points in pages, so that a track of any length takes bounded memory. */
export function* generateTrackPages(options: TrackOptions): Generator<TrackPoint[]> {
  let page: TrackPoint[] = [];
  for (const point of generateTrackPoints(options)) {
    page.push(point);
    if (page.length < PAGE_POINT_COUNT) continue;
    yield page;
    page = [];
  }
  if (page.length > 0) yield page;
}
