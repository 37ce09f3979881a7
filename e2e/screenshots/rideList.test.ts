import { captureScreen } from "../support/captureScreen";
import {
  expect,
  getButton,
  launchApp,
  loadSampleRides,
  setPhoneState,
  simulateDrive,
  startRide,
  test,
} from "../support/previewTest";
import {
  EMPTY_LIST_TEXT,
  getRideCard,
  GPX_FILE,
  longPressRide,
  openScreen,
  pickFile,
  swipeRide,
  TEXT_FILE,
} from "../support/rideLibrary";

const LONG_NAME = "Sunday morning over five passes, the lake and the valley run";

test("empty list and import results", async ({ page }) => {
  await openScreen(page, "Rides");
  await expect(page.getByText(EMPTY_LIST_TEXT)).toBeVisible();
  await captureScreen(page, "rides-empty");

  await pickFile(page, "Import GPX", TEXT_FILE);
  await expect(page.getByText("This file couldn’t be imported")).toBeVisible();
  await captureScreen(page, "import-refused");

  await getButton(page, "Close").click();
  await pickFile(page, "Import GPX", GPX_FILE);
  await expect(page.getByText("Ride imported")).toBeVisible();
  await captureScreen(page, "import-done");

  await getButton(page, "Close").click();
  await pickFile(page, "Import GPX", GPX_FILE);
  await expect(page.getByText("You already have this ride")).toBeVisible();
  await captureScreen(page, "import-duplicate");
});

test("list and swipe", async ({ page }) => {
  await openScreen(page, "Rides", "typical");
  await expect(getRideCard(page, "Over the pass")).toBeVisible();
  await captureScreen(page, "rides");

  await swipeRide(page, "Over the pass");
  await expect(getButton(page, "Rename")).toBeInViewport();
  await captureScreen(page, "rides-swiped");
});

test("edge cases, menu and delete", async ({ page }) => {
  await openScreen(page, "Rides", "edgeCases");
  await expect(getRideCard(page, LONG_NAME)).toBeVisible();
  await captureScreen(page, "rides-edge-cases");

  await longPressRide(page, LONG_NAME);
  await captureScreen(page, "ride-menu");

  await getButton(page, "Delete").click();
  await captureScreen(page, "ride-delete");
});

test("rename", async ({ page }) => {
  await openScreen(page, "Rides", "edgeCases");
  await longPressRide(page, "Iron Butt");
  await getButton(page, "Rename").click();
  await page.getByRole("textbox").fill("Denver to Chicago");
  await captureScreen(page, "ride-rename");

  await setPhoneState(page, { isWriteFailing: true });
  await getButton(page, "Save").click();
  await expect(page.getByText("The name couldn’t be saved")).toBeVisible();
  await captureScreen(page, "ride-rename-error");

  await page.mouse.click(195, 100);
  await expect(page.getByText("Discard the new name?")).toBeVisible();
  await captureScreen(page, "ride-rename-discard");
});

test("ride in progress", async ({ page }) => {
  await launchApp(page);
  await loadSampleRides(page, "typical");
  await startRide(page);
  await simulateDrive(page, { durationS: 90, speedKmh: 80 });
  await getButton(page, "Rides").click();
  await swipeRide(page, "Over the pass");
  await expect(page.getByText("Available when stopped")).toBeVisible();
  await captureScreen(page, "rides-recording");

  await longPressRide(page, "Coast road");
  await expect(getButton(page, "Cancel")).toBeVisible();
  await captureScreen(page, "ride-menu-locked");
});

test("loading and error", async ({ page }) => {
  await launchApp(page);
  await setPhoneState(page, { isReadDelayed: true });
  await getButton(page, "Rides").click();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "rides-loading");

  await setPhoneState(page, { isReadDelayed: false, isReadFailing: true });
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureScreen(page, "rides-error");
});

test("interrupted ride", async ({ page }) => {
  await launchApp(page);
  await startRide(page);
  await simulateDrive(page, { durationS: 90, speedKmh: 80 });
  await page.goto("/rides");
  await expect(page.getByText("Interrupted")).toBeVisible();
  await captureScreen(page, "rides-interrupted");
});

test("later page that fails to load", async ({ page }) => {
  await openScreen(page, "Rides", "typical", "edgeCases", "edgeCases");
  await getRideCard(page, "No points").first().hover();
  await setPhoneState(page, { isReadFailing: true });
  await captureScreen(page, "rides-page-error", () =>
    expect(async () => {
      await page.mouse.move(160, 250);
      await page.mouse.wheel(0, 5000);
      await expect(getButton(page, "Try again")).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass({ timeout: 20_000 }),
  );
});
