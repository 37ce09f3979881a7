import { setImmediate } from "node:timers/promises";
import { finishRide, launchServices } from "../../../dev/drives/replayFixes";
import { FRESH_INSTALL_ACCESS } from "../../../dev/fakes/fakeLocationProvider";
import { createNodePorts } from "../../../dev/fakes/nodePorts";
import { getActiveRide, waitUntilSettled } from "../../../dev/testing/recording";

function launchWithAccess(accessChanges = {}, promptAnswer = "allow") {
  const ports = createNodePorts();
  ports.location.store.setState({
    access: { ...FRESH_INSTALL_ACCESS, foreground: "granted", ...accessChanges },
    promptAnswer,
  });
  return launchServices(ports);
}

test("asks for notifications and background location at the first Start only", async () => {
  const services = await launchWithAccess({}, "deny");

  await services.startRide();
  await finishRide(services);
  await services.startRide();

  expect(services.location.store.getState().requests).toEqual(["notification", "background"]);
});

test("starts in the background mode after a trip to the system's permission screen", async () => {
  const services = await launchWithAccess();
  const { appLifecycle, location } = services;
  const { requestBackgroundPermission } = location;
  location.requestBackgroundPermission = () => {
    appLifecycle.setActive(false);
    void setImmediate().then(() => appLifecycle.setActive(true));
    return requestBackgroundPermission();
  };

  await services.startRide();
  await waitUntilSettled(services);

  expect(location.store.getState().trackingMode).toBe("background");
});

test("starts although a permission prompt rejects", async () => {
  const services = await launchWithAccess();
  services.location.requestBackgroundPermission = () => Promise.reject(new Error("No activity"));

  await services.startRide();

  expect(getActiveRide(services).status).toBe("recording");
});

test.each([{ foreground: "denied" }, { areServicesEnabled: false }])(
  "does not start with access %o",
  async (accessChanges) => {
    const services = await launchWithAccess(accessChanges);

    await services.startRide();

    expect(getActiveRide(services)).toBeNull();
  },
);
