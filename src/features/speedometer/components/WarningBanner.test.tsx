import { act, screen } from "@testing-library/react-native";
import { FULL_ACCESS } from "../../../../dev/fakes/fakeLocationProvider";
import { setAppActive, waitUntilSettled } from "../../../../dev/testing/recording";
import {
  driveOnScreen,
  pressButton,
  renderRecordingSpeedometer,
  renderSpeedometer,
} from "../../../../dev/testing/speedometer";

async function changeAccessInSystemSettings(services, accessChanges) {
  await act(() => setAppActive(services, false));
  services.location.store.setState({ access: { ...FULL_ACCESS, ...accessChanges } });
  await act(() => setAppActive(services, true));
}

test.each([
  [{ foreground: "requestable" }, /Allow location/, "foreground"],
  [{ foreground: "denied" }, /Location is off for Tarmark/, "settings:app"],
  [{ areServicesEnabled: false }, /Location services are off/, "settings:locationServices"],
  [{ isPrecise: false }, /Precise location is off/, "settings:app"],
  [{ isNotificationGranted: false }, /Notifications are off/, "settings:app"],
])("with access %o the banner %s leads to %s", async (accessChanges, bannerName, expectedRequest) => {
  const services = await renderSpeedometer({ backgroundPermissionRequested: true }, accessChanges);

  await pressButton(bannerName);

  expect(services.location.store.getState().requests).toEqual([expectedRequest]);
});

test("disables Start while location is denied", async () => {
  await renderSpeedometer({}, { foreground: "denied" });

  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
});

test("enables Start on return from system settings", async () => {
  const services = await renderSpeedometer({}, { foreground: "denied" });

  await changeAccessInSystemSettings(services, { foreground: "granted" });

  expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
});

test("notices location services being switched off in the foreground", async () => {
  const services = await renderSpeedometer();
  services.location.store.setState({ access: { ...FULL_ACCESS, areServicesEnabled: false } });

  await driveOnScreen(services, { durationS: 4, speedKmh: 0 });

  expect(await screen.findByText("Location services are off")).toBeOnTheScreen();
});

test("warns during a ride without background permission", async () => {
  await renderRecordingSpeedometer({}, { isBackgroundGranted: false });

  expect(screen.getByText("Records only while visible")).toBeOnTheScreen();
});

test("retries a failed background start from the banner", async () => {
  const services = await renderSpeedometer();
  services.location.store.setState({ isBackgroundStartFailing: true });
  await pressButton("Start");
  await screen.findByText("Records only while visible");
  services.location.store.setState({ isBackgroundStartFailing: false });

  await pressButton(/Tap to retry/);
  await act(() => waitUntilSettled(services));

  expect(services.location.store.getState().trackingMode).toBe("background");
});

test("keeps Stop available when permission is revoked during a ride", async () => {
  const services = await renderRecordingSpeedometer();

  await changeAccessInSystemSettings(services, { foreground: "denied" });

  expect(screen.getByText("Location is off for Tarmark")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Hold to stop" })).toBeEnabled();
});

test("warns after repeated write failures", async () => {
  const services = await renderRecordingSpeedometer();
  services.sqlFaults.isWriteFailing = true;

  await driveOnScreen(services, { durationS: 30, speedKmh: 50 });

  expect(await screen.findByText("This ride isn’t being saved")).toBeOnTheScreen();
});
