import { readFileSync } from "node:fs";
import { buildDrive, INITIAL_TIME_MS } from "../../../dev/drives/buildDrive";
import { launchServices, replayFixes } from "../../../dev/drives/replayFixes";
import { createNodePorts } from "../../../dev/fakes/nodePorts";
import { createNodeSqlDriver } from "../../../dev/fakes/nodeSqlDriver";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { createTemporaryPath } from "../../../dev/testing/temporaryDirectory";
import {
  buildTrack,
  createCancellingOptions,
  markRideOpen,
  readPoints,
  readRideTables,
  splitTrack,
  storePoints,
} from "../../../dev/testing/trackFixtures";
import { CancellationError } from "../../core/operation";
import { getRideThumbnailDirectory } from "../cachePaths";
import { writeGpxFile } from "../gpx/exportGpx";
import { findRide } from "../repositories/rideRepository";
import { getMapRoute } from "../repositories/routeRepository";
import { listStops, saveStops } from "../repositories/stopRepository";
import { previewTrim, trimRide } from "./trimRide";

/** 20 m and 1 s from each point to the next. */
const TRACK = buildTrack([{ durationS: 100, speedKmh: 72, climbM: 100 }]);
/** The points with seq 10 to 90. */
const RANGE = { startDistanceM: 190, endDistanceM: 1810 };

async function createStoredRide(points = TRACK) {
  const context = await createTestContext();
  return { context, ride: await storePoints(context, points) };
}

test("recomputes the stored statistics from the kept points", async () => {
  const { context, ride } = await createStoredRide();

  await trimRide(context, ride.id, RANGE);

  expect(await findRide(context.database, ride.id)).toMatchObject({
    name: "Coast road",
    startedAt: INITIAL_TIME_MS + 10_000,
    endedAt: INITIAL_TIME_MS + 90_000,
    pointCount: 81,
    distanceM: expect.closeTo(1600),
    movingTimeS: 80,
    gainM: 80,
    minLon: TRACK[10].lon,
    maxLon: TRACK[90].lon,
  });
});

test("numbers the kept points and segments from 0", async () => {
  const { context, ride } = await createStoredRide(splitTrack(TRACK, 5, 0));

  await trimRide(context, ride.id, { startDistanceM: 170, endDistanceM: 1790 });

  expect(await readPoints(context, ride.id)).toEqual(
    TRACK.slice(10, 91).map((point, seq) => ({ ...point, seq })),
  );
});

test("starts the stored route at the cut", async () => {
  const { context, ride } = await createStoredRide();

  await trimRide(context, ride.id, RANGE);

  const [firstPoint] = (await getMapRoute(context.database, ride.id)).flat();
  expect(firstPoint).toMatchObject({ lon: expect.closeTo(TRACK[10].lon, 4), distanceM: 0 });
});

test("removes the ride's cached files", async () => {
  const { context, ride } = await createStoredRide();
  await writeGpxFile(context, ride.id);
  await context.fileCache.write(`${getRideThumbnailDirectory(ride.id)}/day.png`, "image");

  await trimRide(context, ride.id, RANGE);

  expect(context.fileCache.listPaths()).toEqual([]);
});

test("leaves no coordinate of a cut point in the database files", async () => {
  const path = createTemporaryPath("rides.db");
  const context = await createTestContext(createNodePorts(createNodeSqlDriver(path)));
  const points = buildTrack([{ durationS: 3000, speedKmh: 72 }]);
  await storePoints(context, buildTrack([{ durationS: 70, speedKmh: 72 }], { lon: 5 }));
  const ride = await storePoints(context, points);
  await storePoints(context, buildTrack([{ durationS: 70, speedKmh: 72 }], { lon: 6 }));

  await trimRide(context, ride.id, { startDistanceM: 9990, endDistanceM: 50_010 });

  const bytes = Buffer.concat([readFileSync(path), readFileSync(`${path}-wal`)]);
  const foundPoints = points.filter(({ lon }) =>
    bytes.includes(Buffer.from(Float64Array.of(lon).buffer).reverse()),
  );
  expect(foundPoints).toEqual(points.slice(500, 2501));
});

test("keeps a manual stop inside the range", async () => {
  const { context, ride } = await createStoredRide(splitTrack(TRACK, 50, 300));
  const manualStops = (await listStops(context.database, ride.id)).map((stop) => ({ ...stop, auto: false }));
  await saveStops(context.database, manualStops);

  await trimRide(context, ride.id, RANGE);

  expect(await listStops(context.database, ride.id)).toEqual([expect.objectContaining(manualStops[0])]);
});

test.each([5, 95])("removes a stop at seq %d, outside the range", async (seq) => {
  const { context, ride } = await createStoredRide(splitTrack(TRACK, seq, 300));

  await trimRide(context, ride.id, RANGE);

  expect(await listStops(context.database, ride.id)).toEqual([]);
});

describe("a recorded ride with a stop in the middle and one at the end", () => {
  async function recordRide() {
    const services = await launchServices();
    const fixes = buildDrive([
      { durationS: 100, speedKmh: 72 },
      { durationS: 200, speedKmh: 0 },
      { durationS: 100, speedKmh: 72 },
      { durationS: 600, speedKmh: 0 },
    ]);
    return { services, ride: await replayFixes(services, fixes) };
  }

  test("keeps its figures when the range covers all of it", async () => {
    const { services, ride } = await recordRide();

    expect(await trimRide(services, ride.id, { startDistanceM: 0, endDistanceM: ride.distanceM })).toEqual(
      ride,
    );
  });

  test("loses only the riding time of the cut part", async () => {
    const { services, ride } = await recordRide();

    const trimmedRide = await trimRide(services, ride.id, { startDistanceM: 90, endDistanceM: Infinity });

    expect(ride.movingTimeS - trimmedRide.movingTimeS).toBe(5);
  });

  test("loses its last stop when the end is cut", async () => {
    const { services, ride } = await recordRide();

    const trimmedRide = await trimRide(services, ride.id, {
      startDistanceM: 0,
      endDistanceM: ride.distanceM - 10,
    });

    expect(trimmedRide).toMatchObject({ stopCount: 1, elapsedTimeS: 399 });
  });
});

test("previews the ride that trimRide stores", async () => {
  const { context, ride } = await createStoredRide(splitTrack(TRACK, 50, 300));

  expect(await previewTrim(context, ride.id, RANGE)).toEqual(await trimRide(context, ride.id, RANGE));
});

test("writes nothing for a preview", async () => {
  const { context, ride } = await createStoredRide();
  const tables = await readRideTables(context);

  await previewTrim(context, ride.id, RANGE);

  expect(await readRideTables(context)).toEqual(tables);
});

test("changes nothing when cancelled", async () => {
  const { context, ride } = await createStoredRide();
  const tables = await readRideTables(context);

  const trim = trimRide(context, ride.id, { ...RANGE, endDistanceM: Infinity }, createCancellingOptions());

  await expect(trim).rejects.toThrow(CancellationError);
  expect(await readRideTables(context)).toEqual(tables);
});

test.each([
  [190, 210],
  [1000, 500],
  [NaN, NaN],
])("refuses the range from %d to %d m", async (startDistanceM, endDistanceM) => {
  const { context, ride } = await createStoredRide();

  await expect(trimRide(context, ride.id, { startDistanceM, endDistanceM })).rejects.toThrow("Too little");
});

test("refuses while a ride is open", async () => {
  const { context, ride } = await createStoredRide();
  markRideOpen(context);

  await expect(trimRide(context, ride.id, RANGE)).rejects.toThrow("Finish your current ride first.");
});
