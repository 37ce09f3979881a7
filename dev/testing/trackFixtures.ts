import fc from "fast-check";
import type { Fix } from "../../src/core/fix";
import type { TrackPoint } from "../../src/core/ride";
import { readTrackPointPages } from "../../src/services/repositories/trackPointRepository";
import type { ServiceContext } from "../../src/services/serviceContext";
import { storeTrack } from "../../src/services/track/storeTrack";
import { buildDrive, INITIAL_TIME_MS, type DriveLeg } from "../drives/buildDrive";

export const PROPERTY_SEED = 20_260_621;

export function createTrackPoint(overrides: Partial<TrackPoint> = {}): TrackPoint {
  const fields = { t: INITIAL_TIME_MS, lat: 46.5, lon: 11.5, altM: 500, speedMps: null, accuracyM: 5 };
  return { seq: 0, segment: 0, ...fields, ...overrides };
}

/** The points of buildDrive, in one segment. */
export function buildTrack(legs: readonly DriveLeg[], start?: Partial<Fix>): TrackPoint[] {
  return buildDrive(legs, start).map(({ t, lat, lon, mslAltM, speedMps }, seq) =>
    createTrackPoint({ seq, t, lat, lon, altM: mslAltM, speedMps }),
  );
}

export function removeSpeeds(points: TrackPoint[]): TrackPoint[] {
  return points.map((point) => ({ ...point, speedMps: null }));
}

/** Starts segment 1 at firstSeq, and delays it by pauseS. */
export function splitTrack(points: TrackPoint[], firstSeq: number, pauseS: number): TrackPoint[] {
  return points.map((point) =>
    point.seq < firstSeq ? point : { ...point, segment: 1, t: point.t + pauseS * 1000 },
  );
}

export function storePoints(context: ServiceContext, points: TrackPoint[], name = "Coast road") {
  return storeTrack(context, { name, pages: [points] });
}

export async function readPoints({ database }: ServiceContext, rideId: string) {
  const points: TrackPoint[] = [];
  for await (const page of readTrackPointPages(database, rideId)) points.push(...page);
  return points;
}

/** Every row that belongs to a ride. */
export async function readRideTables({ database }: ServiceContext) {
  return {
    rides: await database.getAll("SELECT * FROM rides ORDER BY id"),
    trackPoints: await database.getAll("SELECT * FROM trackPoints ORDER BY rideId, seq"),
    stops: await database.getAll("SELECT * FROM stops ORDER BY rideId, id"),
    routes: await database.getAll("SELECT * FROM routes ORDER BY rideId"),
  };
}

export const EMPTY_RIDE_TABLES = { rides: [], trackPoints: [], stops: [], routes: [] };

/** Cancels the operation at its first report of progress. */
export function createCancellingOptions() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}

export function markRideOpen({ recordingStore }: ServiceContext) {
  const totals = { distanceM: 0, movingTimeS: 0, isWaitingForGps: false, isPausedWhileMoving: false };
  recordingStore.setState({ activeRide: { id: "open", status: "recording", ...totals } });
}

function createDoubleArbitrary(min: number, max: number) {
  return fc.double({ min, max, noNaN: true });
}

const stepArbitrary = fc.record({
  durationMs: fc.integer({ min: 1, max: 200_000 }),
  lat: createDoubleArbitrary(-90, 90),
  lon: createDoubleArbitrary(-180, 180),
  altM: fc.option(createDoubleArbitrary(-400, 9000)),
  speedMps: fc.option(createDoubleArbitrary(0, 120)),
  accuracyM: createDoubleArbitrary(0, 30),
  isSegmentEnd: fc.nat(9).map((digit) => digit === 0),
});

/** Tracks anywhere on Earth, with unknown values and several segments. */
export function createTrackArbitrary(minPointCount: number) {
  return fc.array(stepArbitrary, { minLength: minPointCount, maxLength: 60, size: "max" }).map((steps) => {
    let t = INITIAL_TIME_MS;
    let segment = 0;
    return steps.map(({ durationMs, isSegmentEnd, ...fields }, seq): TrackPoint => {
      const point = { ...fields, seq, t, segment };
      t += durationMs;
      segment += Number(isSegmentEnd);
      return point;
    });
  });
}

/** Any text that the database accepts as a name. */
export const rideNameArbitrary = fc
  .string({ unit: "binary", minLength: 1, maxLength: 60 })
  .filter((name) => !name.startsWith("\0"));

/** bytes cut short, or with one byte changed. */
export function createDamageArbitrary(bytes: Uint8Array) {
  const offsetArbitrary = fc.noBias(fc.nat(bytes.length - 1));
  return fc.oneof(
    offsetArbitrary.map((length) => bytes.slice(0, length)),
    fc
      .tuple(offsetArbitrary, fc.integer({ min: 1, max: 255 }))
      .map(([offset, mask]) => bytes.map((byte, index) => (index === offset ? byte ^ mask : byte))),
  );
}
