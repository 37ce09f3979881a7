import fc from "fast-check";
import { INITIAL_TIME_MS } from "../../../dev/drives/buildDrive";
import { createMemoryInputFile } from "../../../dev/fakes/fakeFileExchange";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { createGpx, createTrackXml } from "../../../dev/testing/gpxFixtures";
import {
  buildTrack,
  createCancellingOptions,
  createDamageArbitrary,
  createTrackArbitrary,
  EMPTY_RIDE_TABLES,
  markRideOpen,
  PROPERTY_SEED,
  readPoints,
  readRideTables,
  rideNameArbitrary,
  storePoints,
} from "../../../dev/testing/trackFixtures";
import { computeDistanceM } from "../../core/geodesy";
import { CancellationError } from "../../core/operation";
import type { TrackPoint } from "../../core/ride";
import { UserFacingError } from "../../core/userFacingError";
import type { ServiceContext } from "../serviceContext";
import { writeGpxFile } from "./exportGpx";
import { importGpx } from "./importGpx";

/** Its GPX spans several chunks. */
const TRACK = buildTrack([{ durationS: 1000, speedKmh: 72 }]);
const GPX = createGpx(createTrackXml(TRACK));

function importData(context: ServiceContext, data: string | Uint8Array) {
  return importGpx(context, createMemoryInputFile(data));
}

async function exportPoints(points: TrackPoint[], name?: string) {
  const context = await createTestContext();
  const ride = await storePoints(context, points, name);
  return { context, ride, bytes: context.fileCache.readBytes(await writeGpxFile(context, ride.id)) };
}

test("stores every point as it is", async () => {
  const context = await createTestContext();

  const { ride } = await importData(context, GPX);

  expect(await readPoints(context, ride.id)).toEqual(
    TRACK.map((point) => ({ ...point, speedMps: null, accuracyM: 0 })),
  );
});

test("returns the derived ride and the number of untimed points", async () => {
  const gpx = GPX.replace("<trkseg>", '<trkseg><trkpt lat="1" lon="2"/>');

  expect(await importData(await createTestContext(), gpx)).toMatchObject({
    ride: { name: "Coast road", pointCount: 1001, distanceM: expect.closeTo(20_000), movingTimeS: 1000 },
    isDuplicate: false,
    skippedPointCount: 1,
  });
});

test("reads a file with a byte order mark", async () => {
  expect((await importData(await createTestContext(), `\uFEFF${GPX}`)).ride.pointCount).toBe(1001);
});

test("reads a character that spans two chunks", async () => {
  const gpx = createGpx(createTrackXml(TRACK, "峠"));
  const paddedGpx = gpx.replace("<trk>", `${" ".repeat(32 * 1024 - 1 - gpx.indexOf("峠"))}<trk>`);

  expect((await importData(await createTestContext(), paddedGpx)).ride.name).toBe("峠");
});

test.each([
  ["two tracks", createTrackXml(TRACK.slice(600)) + createTrackXml(TRACK.slice(0, 600))],
  ["one segment", createTrackXml([...TRACK.slice(600), ...TRACK.slice(0, 600)])],
])("puts the parts of %s in time order", async (_, tracksXml) => {
  const context = await createTestContext();

  const { ride } = await importData(context, createGpx(tracksXml));

  expect(await readPoints(context, ride.id)).toMatchObject(
    TRACK.map(({ seq, t }) => ({ seq, t, segment: Number(seq >= 600) })),
  );
});

test("keeps a point whose time steps back a few seconds", async () => {
  const gpx = createGpx(createTrackXml(TRACK.with(500, { ...TRACK[500], t: TRACK[495].t })));

  expect((await importData(await createTestContext(), gpx)).ride).toMatchObject({
    pointCount: 1001,
    movingTimeS: 1000,
    maxSpeedMps: expect.closeTo(20),
  });
});

describe("duplicates", () => {
  test("returns the stored ride for a second import", async () => {
    const context = await createTestContext();
    const { ride } = await importData(context, GPX);

    expect(await importData(context, GPX)).toMatchObject({ ride, isDuplicate: true });
  });

  test("stores nothing for a ride's own export", async () => {
    await fc.assert(
      fc.asyncProperty(createTrackArbitrary(1), async (points) => {
        const { context, bytes } = await exportPoints(points);
        const tables = await readRideTables(context);

        await importData(context, bytes);

        expect(await readRideTables(context)).toEqual(tables);
      }),
      { seed: PROPERTY_SEED, numRuns: 50 },
    );
  });

  test.each([
    ["a day later", { t: INITIAL_TIME_MS + 86_400_000 }],
    ["on another road", { lat: 46.6 }],
  ])("imports the same drive %s", async (_, start) => {
    const context = await createTestContext();
    await importData(context, GPX);
    const gpx = createGpx(createTrackXml(buildTrack([{ durationS: 1000, speedKmh: 72 }], start)));

    expect((await importData(context, gpx)).isDuplicate).toBe(false);
  });
});

describe("an export that is imported on another phone", () => {
  async function transferRide(points: TrackPoint[], name?: string) {
    const { ride, bytes } = await exportPoints(points, name);
    const context = await createTestContext();
    const importedRide = (await importData(context, bytes)).ride;
    return { ride, importedRide, importedPoints: await readPoints(context, importedRide.id) };
  }

  test("keeps each point's time, segment and position to 1 cm", async () => {
    await fc.assert(
      fc.asyncProperty(createTrackArbitrary(1), rideNameArbitrary, async (points, name) => {
        const { importedPoints } = await transferRide(points, name);

        expect(importedPoints).toMatchObject(points.map(({ t, segment }) => ({ t, segment })));
        expect(points.filter((point) => computeDistanceM(point, importedPoints[point.seq]) > 0.01)).toEqual(
          [],
        );
      }),
      { seed: PROPERTY_SEED, numRuns: 50 },
    );
  });

  test("keeps the distance to 5 m", async () => {
    await fc.assert(
      fc.asyncProperty(createTrackArbitrary(1), async (points) => {
        const { ride, importedRide } = await transferRide(points);

        expect(importedRide.distanceM).toBeCloseTo(ride.distanceM, -1);
      }),
      { seed: PROPERTY_SEED, numRuns: 50 },
    );
  });
});

test("imports a damaged file whole, or refuses it and stores nothing", async () => {
  const bytes = new TextEncoder().encode(createGpx(createTrackXml(TRACK.slice(0, 20))));

  await fc.assert(
    fc.asyncProperty(createDamageArbitrary(bytes), async (damagedBytes) => {
      const context = await createTestContext();

      const result = await importData(context, damagedBytes).catch((error: unknown) => error);

      const tables = await readRideTables(context);
      if (result instanceof UserFacingError) expect(tables).toEqual(EMPTY_RIDE_TABLES);
      else expect(result).toMatchObject({ ride: { pointCount: tables.trackPoints.length } });
    }),
    { seed: PROPERTY_SEED, numRuns: 300 },
  );
});

test.each([
  ["is empty", "", "This file is empty"],
  ["is in Latin-1", Buffer.from(GPX.replace("Coast", "Côte"), "latin1"), "isn’t UTF-8"],
  ["is in UTF-16", Buffer.from(`\uFEFF${GPX}`, "utf16le"), "isn’t UTF-8"],
  ["lists its points newest first", createGpx(createTrackXml(TRACK.toReversed())), "run backwards"],
  ["holds the same track twice", createGpx(createTrackXml(TRACK).repeat(2)), "overlap in time"],
])("refuses a file that %s", async (_, data, expectedMessage) => {
  await expect(importData(await createTestContext(), data)).rejects.toThrow(expectedMessage);
});

test("refuses a file over 100 MB without reading it", async () => {
  const file = { sizeBytes: 100_000_001, read: jest.fn(), close: jest.fn() };

  await expect(importGpx(await createTestContext(), file)).rejects.toThrow("up to 100 MB");
  expect(file.read).not.toHaveBeenCalled();
});

test("stores nothing when cancelled", async () => {
  const context = await createTestContext();

  await expect(importGpx(context, createMemoryInputFile(GPX), createCancellingOptions())).rejects.toThrow(
    CancellationError,
  );
  expect(await readRideTables(context)).toEqual(EMPTY_RIDE_TABLES);
});

test("refuses while a ride is open", async () => {
  const context = await createTestContext();
  markRideOpen(context);

  await expect(importData(context, GPX)).rejects.toThrow("Finish your current ride first.");
});
