import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { createMemoryInputFile } from "../../../dev/fakes/fakeFileExchange";
import { createTestContext } from "../../../dev/testing/createTestContext";
import {
  buildTrack,
  createDamageArbitrary,
  createTrackArbitrary,
  EMPTY_RIDE_TABLES,
  markRideOpen,
  PROPERTY_SEED,
  readRideTables,
  rideNameArbitrary,
  splitTrack,
  storePoints,
} from "../../../dev/testing/trackFixtures";
import { CancellationError } from "../../core/operation";
import { UserFacingError } from "../../core/userFacingError";
import { findRide, updateRideName } from "../repositories/rideRepository";
import { findSettings } from "../repositories/settingsRepository";
import { deleteRide } from "../rideEditing";
import type { ServiceContext } from "../serviceContext";
import { createBackup } from "./createBackup";
import { restoreBackup } from "./restoreBackup";

type TestContext = Awaited<ReturnType<typeof createTestContext>>;

const MANIFEST_PATH = "tarmark/manifest.json";

async function createBackupBytes(context: TestContext) {
  await createBackup(context);
  return context.fileCache.readBytes(context.fileExchange.sharedPaths[0]);
}

/** Two rides, each with a stop. */
async function createLibraryBackup(durationS = 20) {
  const source = await createTestContext();
  source.settingsStore.setState({
    units: "imperial",
    safetyAccepted: true,
    backgroundPermissionRequested: true,
  });
  const track = splitTrack(buildTrack([{ durationS, speedKmh: 72 }]), 10, 300);
  const rides = [await storePoints(source, track), await storePoints(source, track)];
  return { source, rides, bytes: await createBackupBytes(source) };
}

function restoreBytes(context: ServiceContext, bytes: string | Uint8Array) {
  return restoreBackup(context, createMemoryInputFile(bytes));
}

/** Returns a zip with valid checksums, in which the entry at path has replacement for the first match of pattern. */
function editEntry(bytes: Uint8Array, path: string, pattern: string | RegExp, replacement: string) {
  const entries = unzipSync(bytes);
  return zipSync({ ...entries, [path]: strToU8(strFromU8(entries[path]).replace(pattern, replacement)) });
}

test("reproduces every record of any library exactly", async () => {
  const libraryArbitrary = fc.array(fc.tuple(createTrackArbitrary(0), rideNameArbitrary), { maxLength: 4 });

  await fc.assert(
    fc.asyncProperty(libraryArbitrary, async (library) => {
      const source = await createTestContext();
      for (const [points, name] of library) await storePoints(source, points, name);
      const target = await createTestContext();

      await restoreBytes(target, await createBackupBytes(source));

      expect(await readRideTables(target)).toEqual(await readRideTables(source));
    }),
    { seed: PROPERTY_SEED, numRuns: 50 },
  );
});

test.each([
  ["as it was written", (bytes: Uint8Array) => bytes],
  ["after another tool compressed it", (bytes: Uint8Array) => zipSync(unzipSync(bytes), { level: 9 })],
])("reproduces rides that span many chunks, from a backup %s", async (_, transformBytes) => {
  const { source, bytes } = await createLibraryBackup(3000);
  const target = await createTestContext();

  await restoreBytes(target, transformBytes(bytes));

  expect(await readRideTables(target)).toEqual(await readRideTables(source));
});

test("adds only the rides that are missing", async () => {
  const { source, rides, bytes } = await createLibraryBackup();
  await deleteRide(source, rides[0].id);

  expect(await restoreBytes(source, bytes)).toEqual({
    restoredCount: 1,
    skippedCount: 1,
    areSettingsRestored: false,
  });
});

test("keeps a ride that changed since the backup", async () => {
  const { source, rides, bytes } = await createLibraryBackup();
  await updateRideName(source.database, rides[0].id, "Renamed");

  await restoreBytes(source, bytes);

  expect((await findRide(source.database, rides[0].id))?.name).toBe("Renamed");
});

describe("settings", () => {
  test("restores the preferences, but no device flag, on a phone without rides", async () => {
    const target = await createTestContext();
    const expectedSettings = { ...target.settingsStore.getState(), units: "imperial" };

    await restoreBytes(target, (await createLibraryBackup()).bytes);

    expect(target.settingsStore.getState()).toEqual(expectedSettings);
    expect(await findSettings(target.database)).toEqual(expectedSettings);
  });

  test("keeps the preferences of a phone with rides", async () => {
    const target = await createTestContext();
    await storePoints(target, []);

    await restoreBytes(target, (await createLibraryBackup()).bytes);

    expect(target.settingsStore.getState().units).toBe("metric");
  });

  test("keeps the preferences when the restore fails", async () => {
    const { bytes } = await createLibraryBackup();
    const target = await createTestContext();

    await expect(restoreBytes(target, editEntry(bytes, MANIFEST_PATH, '"]', '","missing"]'))).rejects.toThrow(
      "damaged",
    );
    expect(target.settingsStore.getState().units).toBe("metric");
    expect(await findSettings(target.database)).toBeNull();
  });
});

test("restores a damaged file exactly, or refuses it and stores nothing", async () => {
  const { source, bytes } = await createLibraryBackup();
  const sourceTables = await readRideTables(source);

  await fc.assert(
    fc.asyncProperty(createDamageArbitrary(bytes), async (damagedBytes) => {
      const target = await createTestContext();

      const result = await restoreBytes(target, damagedBytes).catch((error: unknown) => error);

      // Damage to a field that restore does not use, such as an entry's date, is harmless.
      expect(await readRideTables(target)).toEqual(
        result instanceof UserFacingError ? EMPTY_RIDE_TABLES : sourceTables,
      );
    }),
    { seed: PROPERTY_SEED, numRuns: 400 },
  );
});

test("refuses a backup with a damaged GPX entry", async () => {
  const { bytes } = await createLibraryBackup();
  bytes[Buffer.from(bytes).indexOf("GPX/0002") + 200] ^= 1;

  await expect(restoreBytes(await createTestContext(), bytes)).rejects.toThrow("damaged or incomplete");
});

test.each([
  ["a newer version", '"version":1', '"version":2,"rideIds":null,"other":0', "newer version of Tarmark"],
  ["a ride id that is a path", /"rideIds":\["/, '"rideIds":["../', "damaged"],
  ["an unknown unit system", "imperial", "nautical", "damaged"],
])("refuses a manifest with %s", async (_, pattern, replacement, expectedMessage) => {
  const bytes = editEntry((await createLibraryBackup()).bytes, MANIFEST_PATH, pattern, replacement);

  await expect(restoreBytes(await createTestContext(), bytes)).rejects.toThrow(expectedMessage);
});

test.each([
  ["another id", /"id":"/, '"id":"x'],
  ["an open status", "finished", "recording"],
  ["a wrong pointCount", '"pointCount":21', '"pointCount":20'],
  ["a stop of another ride", '"rideId":"', '"rideId":"x'],
])("refuses a ride with %s", async (_, pattern, replacement) => {
  const { rides, bytes } = await createLibraryBackup();
  const editedBytes = editEntry(bytes, `tarmark/rides/${rides[1].id}.json`, pattern, replacement);

  await expect(restoreBytes(await createTestContext(), editedBytes)).rejects.toThrow("damaged");
});

test.each([
  ["an empty file", ""],
  ["a GPX file", '<?xml version="1.0" encoding="UTF-8"?><gpx/>'],
  ["another zip file", zipSync({ "notes.txt": strToU8("text") })],
])("refuses %s", async (_, data) => {
  await expect(restoreBytes(await createTestContext(), data)).rejects.toThrow("isn’t a Tarmark backup");
});

test("refuses a file over 4 GB without reading it", async () => {
  const file = { sizeBytes: 4_000_000_001, read: jest.fn(), close: jest.fn() };

  await expect(restoreBackup(await createTestContext(), file)).rejects.toThrow("too large");
  expect(file.read).not.toHaveBeenCalled();
});

test("stores nothing when cancelled halfway", async () => {
  const file = createMemoryInputFile((await createLibraryBackup()).bytes);
  const target = await createTestContext();
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0.5 && controller.abort();

  await expect(restoreBackup(target, file, { signal: controller.signal, onProgress })).rejects.toThrow(
    CancellationError,
  );
  expect(await readRideTables(target)).toEqual(EMPTY_RIDE_TABLES);
});

test("refuses while a ride is open", async () => {
  const { source, bytes } = await createLibraryBackup();
  markRideOpen(source);

  await expect(restoreBytes(source, bytes)).rejects.toThrow("Finish your current ride first.");
});
