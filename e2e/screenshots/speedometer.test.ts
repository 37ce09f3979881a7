import { captureScreen } from "../support/captureScreen";
import {
  changeLocationAccess,
  expect,
  getButton,
  holdButton,
  launchApp,
  setLocationState,
  setPhoneState,
  simulateDrive,
  startRide,
  test,
  updateSettings,
} from "../support/previewTest";

test.beforeEach(({ page }) => launchApp(page));

/** A tunnel of this length stands in for the hours of a ride, because it needs no writes. */
async function recordRide(page, durationS, speedKmh) {
  await startRide(page);
  await simulateDrive(page, { durationS: 5, speedKmh, headingDegrees: 90 });
  await setPhoneState(page, { isLocked: true });
  await simulateDrive(page, { durationS, hasSignal: false });
  await simulateDrive(page, { durationS: 20, hasSignal: true });
  await setPhoneState(page, { isLocked: false });
}

test("idle and waiting", async ({ page }) => {
  await simulateDrive(page, { durationS: 3, speedKmh: 0 });
  await captureScreen(page, "speedometer-idle");
  await simulateDrive(page, { durationS: 6, hasSignal: false });
  await startRide(page);
  await captureScreen(page, "speedometer-waiting");
});

test("recording and paused", async ({ page }) => {
  await recordRide(page, 4037, 87);
  await captureScreen(page, "speedometer-recording");
  await simulateDrive(page, { durationS: 65, speedKmh: 0, accuracyM: 20 });
  await captureScreen(page, "speedometer-auto-paused");
  await getButton(page, "Pause").click();
  await simulateDrive(page, { durationS: 5, speedKmh: 34, accuracyM: 5 });
  await captureScreen(page, "speedometer-paused-moving");
});

test("over 24 hours, with the alert and three digits", async ({ page }) => {
  await updateSettings(page, { dialMax: 260, speedAlert: true });
  await recordRide(page, 90_000, 48);
  await simulateDrive(page, { durationS: 5, speedKmh: 208 });
  await captureScreen(page, "speedometer-alert");
});

test("touch lock and windscreen mode", async ({ page }) => {
  await updateSettings(page, { units: "imperial", dialMax: 120, speedAlert: true });
  await recordRide(page, 900, 90);
  await getButton(page, "Lock").click();
  await captureScreen(page, "speedometer-locked");
  await holdButton(page, "Hold to unlock");
  await getButton(page, "Mirror").click();
  await captureScreen(page, "speedometer-windscreen");
});

test("banners without a ride", async ({ page }) => {
  await updateSettings(page, { backgroundPermissionRequested: true });
  await captureScreen(page, "banner-notifications");
  await changeLocationAccess(page, { isPrecise: false });
  await captureScreen(page, "banner-approximate");
  await changeLocationAccess(page, { foreground: "requestable" });
  await captureScreen(page, "banner-not-requested");
  await changeLocationAccess(page, { foreground: "denied" });
  await captureScreen(page, "banner-denied");
  await changeLocationAccess(page, { areServicesEnabled: false });
  await captureScreen(page, "banner-services-off");
});

test("banners during a ride", async ({ page }) => {
  await setLocationState(page, { promptAnswer: "deny", isBackgroundStartFailing: true });
  await startRide(page);
  await simulateDrive(page, { durationS: 40, speedKmh: 112 });
  await captureScreen(page, "banner-foreground-only");
  await changeLocationAccess(page, { isBackgroundGranted: true });
  await captureScreen(page, "banner-background-failed");
  await setPhoneState(page, { isWriteFailing: true });
  await simulateDrive(page, { durationS: 30 });
  await expect(page.getByText("This ride isn’t being saved")).toBeVisible();
  await captureScreen(page, "banner-storage");
  await getButton(page, "Hold to stop").click({ delay: 1500 });
  await expect(page.getByText("The ride couldn’t be saved")).toBeVisible();
  await captureScreen(page, "sheet-save-failed");
});

test("short ride", async ({ page }) => {
  await startRide(page);
  await holdButton(page, "Hold to stop");
  await expect(getButton(page, "Discard")).toBeVisible();
  await captureScreen(page, "sheet-short-ride");
  await setPhoneState(page, { isWriteFailing: true });
  await getButton(page, "Discard").click();
  await expect(page.getByText("The ride couldn’t be discarded")).toBeVisible();
  await captureScreen(page, "sheet-discard-failed");
});

test("recovery", async ({ page }) => {
  await recordRide(page, 2500, 72);
  await page.reload();
  await expect(page.getByText("Resume or finish?")).toBeVisible();
  await captureScreen(page, "sheet-recovery");
});
