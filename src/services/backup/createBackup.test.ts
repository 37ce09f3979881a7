import { unzipSync } from "fflate";
import { INITIAL_TIME_MS } from "../../../dev/drives/buildDrive";
import { createTestContext } from "../../../dev/testing/createTestContext";
import {
  buildTrack,
  createCancellingOptions,
  markRideOpen,
  storePoints,
} from "../../../dev/testing/trackFixtures";
import { CancellationError } from "../../core/operation";
import { writeGpxFile } from "../gpx/exportGpx";
import { findSettings } from "../repositories/settingsRepository";
import { createBackup } from "./createBackup";

async function createLibrary() {
  const context = await createTestContext();
  const firstRide = await storePoints(context, buildTrack([{ durationS: 1499, speedKmh: 72 }]), "Pass/road");
  const laterTrack = buildTrack([{ durationS: 499, speedKmh: 72 }], { t: INITIAL_TIME_MS + 86_400_000 });
  return { context, firstRide, secondRide: await storePoints(context, laterTrack, "Pass/road") };
}

async function createBackupEntries(context: Awaited<ReturnType<typeof createTestContext>>) {
  await createBackup(context);
  return unzipSync(context.fileCache.readBytes(context.fileExchange.sharedPaths[0]));
}

test("shares one zip file named by the date", async () => {
  const { context } = await createLibrary();

  await createBackup(context);

  expect(context.fileExchange.sharedPaths).toEqual([
    expect.stringMatching(/^exports\/backup\/Tarmark backup 2026-06-2[01]\.zip$/),
  ]);
});

test("returns the number of rides", async () => {
  const { context } = await createLibrary();

  expect(await createBackup(context)).toEqual({ rideCount: 2 });
});

test("writes a manifest and three entries per ride", async () => {
  const { context, firstRide, secondRide } = await createLibrary();

  expect(Object.keys(await createBackupEntries(context))).toEqual([
    "tarmark/manifest.json",
    `tarmark/rides/${firstRide.id}.json`,
    `tarmark/rides/${firstRide.id}.points`,
    "GPX/0001 Pass_road.gpx",
    `tarmark/rides/${secondRide.id}.json`,
    `tarmark/rides/${secondRide.id}.points`,
    "GPX/0002 Pass_road.gpx",
  ]);
});

test("writes the same GPX as an export", async () => {
  const { context, firstRide } = await createLibrary();
  const exportedBytes = context.fileCache.readBytes(await writeGpxFile(context, firstRide.id));

  const entries = await createBackupEntries(context);

  expect(Buffer.from(entries["GPX/0001 Pass_road.gpx"]).toString()).toBe(
    Buffer.from(exportedBytes).toString(),
  );
});

test("stores lastBackupAt", async () => {
  const { context } = await createLibrary();

  await createBackup(context);

  expect((await findSettings(context.database))?.lastBackupAt).toBe(INITIAL_TIME_MS);
});

test("reports progress by points", async () => {
  const { context } = await createLibrary();
  const onProgress = jest.fn();

  await createBackup(context, { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75], [1]]);
});

test("leaves no file when cancelled", async () => {
  const { context } = await createLibrary();

  await expect(createBackup(context, createCancellingOptions())).rejects.toThrow(CancellationError);
  expect(context.fileCache.listPaths()).toEqual([]);
});

test("leaves lastBackupAt unset when the disk is full", async () => {
  const { context } = await createLibrary();
  context.fileCache.isWriteFailing = true;

  await expect(createBackup(context)).rejects.toThrow("ENOSPC");
  expect(context.settingsStore.getState().lastBackupAt).toBeNull();
});

test("refuses a library of more than 40 million points", async () => {
  const { context } = await createLibrary();
  await context.database.execute("UPDATE rides SET pointCount = 20000001");

  await expect(createBackup(context)).rejects.toThrow("don’t fit in one backup");
});

test("refuses while a ride is open", async () => {
  const { context } = await createLibrary();
  markRideOpen(context);

  await expect(createBackup(context)).rejects.toThrow("Finish your current ride first.");
});
