import { createFix, INITIAL_TIME_MS } from "../../../dev/drives/buildDrive";
import { finishRide, launchServices } from "../../../dev/drives/replayFixes";
import {
  driveLegs,
  getActiveRide,
  launchRecording,
  readPoints,
  readStops,
} from "../../../dev/testing/recording";
import { updateRideName } from "../repositories/rideRepository";
import { updateSettings } from "../settings";

const CRUISE = { durationS: 10, speedKmh: 54 };
const LONG_STOP = { durationS: 61, speedKmh: 0 };
const SIGNAL_GAP = { durationS: 6, speedKmh: 54, hasSignal: false };

describe("Start and Stop", () => {
  test("names the ride after its date and time", async () => {
    expect((await finishRide(await launchRecording())).name).toMatch(/^2\d Jun 2026, \d\d:\d\d$/);
  });

  test("creates one ride on a double Start", async () => {
    const services = await launchServices();

    await Promise.all([services.startRide(), services.startRide()]);
    await services.startRide();

    expect(await services.database.getAll("SELECT status FROM rides")).toEqual([{ status: "recording" }]);
  });

  test("finishes once on a double Stop", async () => {
    const { recorder } = await launchRecording();

    const rides = await Promise.all([recorder.finish(), recorder.finish()]);

    expect(rides).toEqual([expect.objectContaining({ status: "finished" }), null]);
  });

  test("waits for GPS until the first fix", async () => {
    expect(getActiveRide(await launchRecording()).isWaitingForGps).toBe(true);
  });

  test("stores no cached fix from before Start", async () => {
    const services = await launchRecording();

    await services.location.emitFixes([createFix({ t: INITIAL_TIME_MS - 30_000 })]);

    expect((await finishRide(services)).pointCount).toBe(0);
  });

  test("keeps a name that was changed during the ride", async () => {
    const services = await launchRecording();
    await updateRideName(services.database, getActiveRide(services).id, "Commute");

    expect((await finishRide(services)).name).toBe("Commute");
  });
});

describe("manual pause", () => {
  async function launchPausedRecording() {
    const services = await launchRecording();
    await driveLegs(services, CRUISE);
    await services.recorder.pause();
    return services;
  }

  test("counts neither time nor distance, and resumes in a new segment", async () => {
    const services = await launchPausedRecording();
    await driveLegs(services, CRUISE);
    await services.recorder.resume();
    await driveLegs(services, CRUISE);

    const ride = await finishRide(services);

    expect(ride).toMatchObject({ movingTimeS: 20, distanceM: expect.closeTo(270, 0), stopCount: 1 });
    expect((await readPoints(services, ride.id)).map((point) => point.segment).join("")).toBe(
      "00000000001111111111",
    );
  });

  test("reports movement without resuming", async () => {
    const services = await launchPausedRecording();

    await driveLegs(services, CRUISE);

    expect(getActiveRide(services)).toMatchObject({ status: "paused", isPausedWhileMoving: true });
  });

  test("closes the open stop at Stop", async () => {
    const services = await launchPausedRecording();
    await driveLegs(services, CRUISE);

    const ride = await finishRide(services);

    expect(await readStops(services, ride.id)).toMatchObject([
      { startT: INITIAL_TIME_MS + 10_000, endT: ride.endedAt },
    ]);
  });

  test("stores a stop without a position before the first fix", async () => {
    const services = await launchRecording();

    await services.recorder.pause();

    expect(await readStops(services)).toMatchObject([{ lat: null, lon: null, auto: false }]);
  });
});

describe("auto-pause", () => {
  test.each([
    [60, "recording"],
    [61, "autoPaused"],
  ])("after %d slow fixes the status is %s", async (durationS, expectedStatus) => {
    const services = await launchRecording();

    await driveLegs(services, CRUISE, { durationS, speedKmh: 0 });

    expect(getActiveRide(services).status).toBe(expectedStatus);
  });

  test("turns into a manual pause within the same stop", async () => {
    const services = await launchRecording();
    await driveLegs(services, CRUISE, LONG_STOP);

    await services.recorder.pause();

    expect(await readStops(services)).toMatchObject([
      { startT: INITIAL_TIME_MS + 11_000, endT: null, auto: false },
    ]);
  });

  test("resumes when it is switched off", async () => {
    const services = await launchRecording();
    await driveLegs(services, CRUISE, LONG_STOP);

    await updateSettings(services, { autoPause: false });

    expect(getActiveRide(services).status).toBe("recording");
  });

  test("applies a new delay at once", async () => {
    const services = await launchRecording();
    await driveLegs(services, CRUISE, { durationS: 40, speedKmh: 0 });

    await updateSettings(services, { autoPauseDelayS: 30 });
    await driveLegs(services, { durationS: 1, speedKmh: 0 });

    expect(getActiveRide(services).status).toBe("autoPaused");
  });
});

describe("published state", () => {
  test("has no speed after more than 5 s without a fix", async () => {
    const services = await launchRecording();

    await driveLegs(services, CRUISE, SIGNAL_GAP);

    expect(services.recordingStore.getState()).toMatchObject({ speedMps: null, gpsQuality: "none" });
  });

  test("shows no speed from a stale cached fix", async () => {
    const services = await launchRecording();

    await services.location.emitFixes([createFix({ t: INITIAL_TIME_MS - 30_000, speedMps: 20 })]);

    expect(services.recordingStore.getState().speedMps).toBeNull();
  });

  test("takes only the GPS quality from an inaccurate fix", async () => {
    const services = await launchRecording();

    await driveLegs(services, CRUISE, { durationS: 2, speedKmh: 0, accuracyM: 80 });

    expect(services.recordingStore.getState()).toMatchObject({ speedMps: 15, gpsQuality: "poor" });
  });

  test("restarts the smoothing after a gap", async () => {
    const services = await launchRecording();

    await driveLegs(services, CRUISE, SIGNAL_GAP, { durationS: 1, speedKmh: 18 });

    expect(services.recordingStore.getState().speedMps).toBe(5);
  });

  test("keeps editing locked through a signal gap", async () => {
    const services = await launchRecording();

    await driveLegs(services, CRUISE, SIGNAL_GAP);

    expect(services.recordingStore.getState().isEditingLocked).toBe(true);
  });

  test("unlocks editing below 10 km/h", async () => {
    const services = await launchRecording();

    await driveLegs(services, CRUISE, { durationS: 3, speedKmh: 9 });

    expect(services.recordingStore.getState().isEditingLocked).toBe(false);
  });
});
