import { finishRide, launchServices } from "../../../dev/drives/replayFixes";
import { FULL_ACCESS } from "../../../dev/fakes/fakeLocationProvider";
import { createNodePorts } from "../../../dev/fakes/nodePorts";
import {
  driveLegs,
  getActiveRide,
  launchRecording,
  readPoints,
  setAppActive,
  waitUntilSettled,
} from "../../../dev/testing/recording";

const CRUISE = { durationS: 10, speedKmh: 54 };

async function getTrackingMode(services) {
  await waitUntilSettled(services);
  return services.location.store.getState().trackingMode;
}

function launchRecordingWith(locationState) {
  const ports = createNodePorts();
  ports.location.store.setState(locationState);
  return launchRecording({}, ports);
}

test("stops a source that a killed process left running", async () => {
  const ports = createNodePorts();
  ports.location.store.setState({ trackingMode: "background" });

  expect(await getTrackingMode(await launchServices(ports))).toBe("off");
});

test("tracks in the foreground while the dial is visible", async () => {
  const services = await launchServices();

  services.locationStore.setState({ isDialVisible: true });

  expect(await getTrackingMode(services)).toBe("foreground");
});

test("turns GPS off when the app leaves the foreground without a ride", async () => {
  const services = await launchServices();
  services.locationStore.setState({ isDialVisible: true });

  await setAppActive(services, false);

  expect(await getTrackingMode(services)).toBe("off");
});

test("keeps tracking in the background through a pause", async () => {
  const services = await launchRecording();

  await services.recorder.pause();
  await setAppActive(services, false);

  expect(await getTrackingMode(services)).toBe("background");
});

test("turns GPS off after Stop", async () => {
  const services = await launchRecording();

  await finishRide(services);

  expect(await getTrackingMode(services)).toBe("off");
});

test("auto-pauses while the phone is locked", async () => {
  const services = await launchRecording();
  await setAppActive(services, false);

  await driveLegs(services, CRUISE, { durationS: 61, speedKmh: 0 });

  expect(getActiveRide(services).status).toBe("autoPaused");
});

test.each([
  { hasSignal: false, expectedCalls: [["background"]] },
  { hasSignal: true, expectedCalls: [] },
])(
  "on return with hasSignal $hasSignal, restarts the source as $expectedCalls",
  async ({ hasSignal, expectedCalls }) => {
    const services = await launchRecording();
    await setAppActive(services, false);
    await driveLegs(services, CRUISE, { ...CRUISE, hasSignal });
    const setTrackingMode = jest.spyOn(services.location, "setTrackingMode");

    await setAppActive(services, true);

    expect(setTrackingMode.mock.calls).toEqual(expectedCalls);
  },
);

test("falls back to the foreground when the background source fails to start", async () => {
  const services = await launchRecordingWith({ isBackgroundStartFailing: true });

  expect(await getTrackingMode(services)).toBe("foreground");
});

test("retries the background source on return to the foreground", async () => {
  const services = await launchRecordingWith({ isBackgroundStartFailing: true });
  await setAppActive(services, false);
  services.location.store.setState({ isBackgroundStartFailing: false });

  await setAppActive(services, true);

  expect(await getTrackingMode(services)).toBe("background");
});

test("without background permission, an absence is a stop between two segments", async () => {
  const services = await launchRecordingWith({
    access: { ...FULL_ACCESS, isBackgroundGranted: false },
    promptAnswer: "deny",
  });
  await driveLegs(services, CRUISE);
  await setAppActive(services, false);
  await driveLegs(services, CRUISE);
  await setAppActive(services, true);
  await driveLegs(services, CRUISE);

  const ride = await finishRide(services);

  expect(ride).toMatchObject({ movingTimeS: 20, stopCount: 1, pointCount: 20 });
  expect((await readPoints(services, ride.id)).at(-1).segment).toBe(1);
});

test("keeps the ride when permission is revoked", async () => {
  const services = await launchRecording();
  await driveLegs(services, CRUISE);
  await setAppActive(services, false);
  services.location.store.setState({ access: { ...FULL_ACCESS, foreground: "denied" } });
  await setAppActive(services, true);

  expect((await finishRide(services)).pointCount).toBe(10);
});
