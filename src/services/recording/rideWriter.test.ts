import { buildDrive } from "../../../dev/drives/buildDrive";
import { finishRide } from "../../../dev/drives/replayFixes";
import {
  driveLegs,
  getActiveRide,
  launchRecording,
  readPoints,
  setAppActive,
} from "../../../dev/testing/recording";

test("writes with timers frozen, before the oldest point is 10 s old", async () => {
  const services = await launchRecording();
  await setAppActive(services, false);

  await driveLegs(services, { durationS: 25, speedKmh: 54 });

  expect(await readPoints(services)).toHaveLength(18);
});

test("writes a late batch at once", async () => {
  const services = await launchRecording();
  const fixes = buildDrive([{ durationS: 30, speedKmh: 54 }]);
  services.clock.setTimeMs(fixes.at(-1).t);

  await services.location.emitFixes(fixes);

  expect(await readPoints(services)).toHaveLength(31);
});

test("writes when the app goes to the background", async () => {
  const services = await launchRecording();
  await driveLegs(services, { durationS: 3, speedKmh: 54 });

  await setAppActive(services, false);

  expect(await readPoints(services)).toHaveLength(3);
});

describe("when writes fail", () => {
  async function launchFailingRecording(durationS) {
    const services = await launchRecording();
    await setAppActive(services, false);
    services.sqlFaults.isWriteFailing = true;
    await driveLegs(services, { durationS, speedKmh: 54 });
    return services;
  }

  test("shows no warning after one failure", async () => {
    expect((await launchFailingRecording(10)).recordingStore.getState().isStorageFailing).toBe(false);
  });

  test("warns after repeated failures", async () => {
    expect((await launchFailingRecording(20)).recordingStore.getState().isStorageFailing).toBe(true);
  });

  test("writes every buffered point once storage works again", async () => {
    const services = await launchFailingRecording(30);
    services.sqlFaults.isWriteFailing = false;

    await driveLegs(services, { durationS: 6, speedKmh: 54 });

    expect(await readPoints(services)).toHaveLength(36);
  });

  test("keeps the ride open when Stop fails", async () => {
    const services = await launchFailingRecording(30);

    await expect(services.recorder.finish()).rejects.toThrow("SQLITE_FULL");

    expect(getActiveRide(services).status).toBe("recording");
  });

  test("stores the whole ride when Stop is tried again", async () => {
    const services = await launchFailingRecording(30);
    await services.recorder.finish().catch(() => undefined);
    services.sqlFaults.isWriteFailing = false;

    const ride = await finishRide(services);

    expect(await readPoints(services, ride.id)).toHaveLength(30);
  });
});
