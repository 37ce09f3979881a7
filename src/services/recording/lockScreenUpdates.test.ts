import { finishRide, launchServices } from "../../../dev/drives/replayFixes";
import { FULL_ACCESS } from "../../../dev/fakes/fakeLocationProvider";
import { createNodePorts } from "../../../dev/fakes/nodePorts";
import { driveLegs, launchRecording, setAppActive } from "../../../dev/testing/recording";

const CRUISE = { durationS: 60, speedKmh: 60 };

function getDisplay(services) {
  return services.lockScreen.store.getState();
}

async function launchLockedRecording(settings = {}) {
  const services = await launchRecording(settings);
  await setAppActive(services, false);
  await driveLegs(services, CRUISE);
  return services;
}

test("shows riding time, distance and state with timers frozen", async () => {
  expect(getDisplay(await launchLockedRecording()).content).toEqual({
    title: "1:00 · 0.98 km",
    body: "Recording",
  });
});

test("uses the rider's units", async () => {
  expect(getDisplay(await launchLockedRecording({ units: "imperial" })).content.title).toBe("1:00 · 0.61 mi");
});

test("updates once every 5 s", async () => {
  expect(getDisplay(await launchLockedRecording()).updateCount).toBe(13);
});

test("sends a state that changed too early once 5 s have passed, without a fix", async () => {
  const services = await launchRecording();
  await services.recorder.pause();

  await driveLegs(services, { durationS: 5, speedKmh: 0, hasSignal: false });

  expect(getDisplay(services).content.body).toBe("Paused");
});

test("sends a pending state before timers freeze", async () => {
  const services = await launchRecording();
  await services.recorder.pause();

  await setAppActive(services, false);

  expect(getDisplay(services).content.body).toBe("Paused");
});

test("says when a paused ride is moving", async () => {
  const services = await launchLockedRecording();
  await services.recorder.pause();

  await driveLegs(services, CRUISE);

  expect(getDisplay(services).content.body).toBe("Paused while moving");
});

test("renews an expired display on return to the foreground", async () => {
  const services = await launchLockedRecording();
  await services.recorder.pause();
  await driveLegs(services, { durationS: 30, speedKmh: 0 });
  await services.lockScreen.hide();

  await setAppActive(services, true);

  expect(getDisplay(services).content.body).toBe("Paused");
});

test("ends on Stop", async () => {
  const services = await launchLockedRecording();

  await finishRide(services);

  expect(getDisplay(services).content).toBeNull();
});

test("ends a display that a killed process left behind", async () => {
  const ports = createNodePorts();
  await ports.lockScreen.show({ title: "12:00 · 9.00 km", body: "Recording" });

  expect(getDisplay(await launchServices(ports)).content).toBeNull();
});

test("sends nothing without the notification permission", async () => {
  const ports = createNodePorts();
  ports.location.store.setState({
    access: { ...FULL_ACCESS, isNotificationGranted: false },
    promptAnswer: "deny",
  });

  expect(getDisplay(await launchRecording({}, ports)).updateCount).toBe(0);
});

test("records every point although the display fails", async () => {
  const ports = createNodePorts();
  ports.lockScreen.store.setState({ isFailing: true });
  const services = await launchRecording({}, ports);

  await driveLegs(services, CRUISE);

  expect((await finishRide(services)).pointCount).toBe(60);
});
