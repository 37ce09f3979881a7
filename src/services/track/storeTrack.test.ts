import { INITIAL_TIME_MS, movePosition } from "../../../dev/drives/buildDrive";
import { createTestContext } from "../../../dev/testing/createTestContext";
import {
  buildTrack,
  EMPTY_RIDE_TABLES,
  readRideTables,
  removeSpeeds,
  splitTrack,
  storePoints,
} from "../../../dev/testing/trackFixtures";
import type { TrackPoint } from "../../core/ride";
import { findRide } from "../repositories/rideRepository";
import { storeTrack } from "./storeTrack";

const STEADY_TRACK = buildTrack([{ durationS: 100, speedKmh: 72, climbM: 50 }]);

function buildTrackWithStop(durationS: number, hasSignal = true) {
  return buildTrack([
    { durationS: 120, speedKmh: 72 },
    { durationS, speedKmh: 0, hasSignal },
    { durationS: 120, speedKmh: 72 },
  ]);
}

function selectEveryNth(points: TrackPoint[], interval: number) {
  return points.filter((point) => point.seq % interval === 0).map((point, seq) => ({ ...point, seq }));
}

async function deriveRide(points: TrackPoint[]) {
  return storePoints(await createTestContext(), points);
}

test("derives the statistics from the points", async () => {
  expect(await deriveRide(STEADY_TRACK)).toMatchObject({
    status: "finished",
    startedAt: INITIAL_TIME_MS,
    endedAt: INITIAL_TIME_MS + 100_000,
    pointCount: 101,
    distanceM: expect.closeTo(2000),
    movingTimeS: 100,
    avgSpeedMps: expect.closeTo(20),
    maxSpeedMps: 20,
    gainM: 50,
    lossM: 0,
    stopCount: 0,
  });
});

test("stores the ride that it returns", async () => {
  const context = await createTestContext();

  const ride = await storePoints(context, STEADY_TRACK);

  expect(await findRide(context.database, ride.id)).toEqual(ride);
});

test("names a ride without a name by its start", async () => {
  const ride = await storeTrack(await createTestContext(), { name: null, pages: [STEADY_TRACK] });

  expect(ride.name).toMatch(/^2\d Jun 2026, \d\d:\d\d$/);
});

test("stores a ride without points", async () => {
  expect(await deriveRide([])).toMatchObject({
    pointCount: 0,
    elapsedTimeS: 0,
    maxSpeedMps: null,
    minLat: null,
  });
});

test("stores nothing when a later page fails", async () => {
  const context = await createTestContext();
  function* generatePages() {
    yield STEADY_TRACK;
    throw new Error("read failed");
  }

  await expect(storeTrack(context, { name: null, pages: generatePages() })).rejects.toThrow("read failed");
  expect(await readRideTables(context)).toEqual(EMPTY_RIDE_TABLES);
});

describe("stops", () => {
  test.each([
    ["with device speed", buildTrackWithStop(300), 240],
    ["without device speed", removeSpeeds(buildTrackWithStop(300)), 239],
    ["without points", buildTrackWithStop(300, false), 239],
    ["with one point per minute", removeSpeeds(selectEveryNth(buildTrackWithStop(300), 60)), 240],
    ["between two segments", splitTrack(STEADY_TRACK, 50, 300), 99],
  ])("leaves a stop %s out of movingTimeS", async (_, points, movingTimeS) => {
    expect(await deriveRide(points)).toMatchObject({ stopCount: 1, movingTimeS });
  });

  test("counts no stop shorter than autoPauseDelayS", async () => {
    expect(await deriveRide(buildTrackWithStop(40))).toMatchObject({ stopCount: 0, movingTimeS: 280 });
  });

  test("counts no slow period while autoPause is off", async () => {
    const context = await createTestContext();
    context.settingsStore.setState({ autoPause: false });

    expect((await storePoints(context, buildTrackWithStop(300))).stopCount).toBe(0);
  });

  test("counts no stop at a new segment without a pause", async () => {
    expect((await deriveRide(splitTrack(STEADY_TRACK, 50, 0))).stopCount).toBe(0);
  });

  test("counts a slow period and the pause that follows it once", async () => {
    expect((await deriveRide(splitTrack(buildTrackWithStop(100), 221, 300))).stopCount).toBe(1);
  });

  test("counts no stop in a tunnel", async () => {
    const points = buildTrack([
      { durationS: 180, speedKmh: 100, hasSignal: false },
      { durationS: 10, speedKmh: 100 },
    ]);

    expect(await deriveRide(points)).toMatchObject({ stopCount: 0, movingTimeS: 190 });
  });

  test("ends a stop after 50 m at walking pace", async () => {
    const points = buildTrack([
      { durationS: 100, speedKmh: 0 },
      { durationS: 600, speedKmh: 5.4 },
    ]);

    expect((await deriveRide(points)).movingTimeS).toBe(567);
  });
});

describe("top speed", () => {
  const track = removeSpeeds(STEADY_TRACK);

  test.each([
    ["a position spike of 500 m", track.with(50, movePosition(track[50], 500, 0))],
    ["a position spike of 60 m", track.with(50, movePosition(track[50], 60, 0))],
    ["a device speed spike", STEADY_TRACK.with(50, { ...STEADY_TRACK[50], speedMps: 70 })],
    ["points 20 s apart", selectEveryNth(track, 20)],
    ["points that share a time", track.map((point) => ({ ...point, t: point.t - (point.seq % 2) * 1000 }))],
  ])("is the steady speed for %s", async (_, points) => {
    expect((await deriveRide(points)).maxSpeedMps).toBeCloseTo(20, 1);
  });
});
