import type { Page } from "@playwright/test";
import { captureScreen } from "../support/captureScreen";
import {
  expect,
  getButton,
  launchApp,
  loadSampleRides,
  queryDatabase,
  setPhoneState,
  simulateDrive,
  startRide,
  test,
} from "../support/previewTest";
import {
  dragHorizontally,
  getChart,
  launchWithRides,
  openLink,
  openRide,
  pressRide,
  scrollToTop,
  setMapOutcome,
} from "../support/rideDetail";

function captureCharts(page: Page, stateName: string) {
  return captureScreen(page, stateName, () =>
    scrollToTop(page.getByRole("heading", { name: "Speed", exact: true }).locator("../..")),
  );
}

function captureActions(page: Page, stateName: string) {
  return captureScreen(page, stateName, () =>
    getButton(page, "Export GPX").evaluate((button) =>
      button.parentElement.scrollIntoView({ block: "center" }),
    ),
  );
}

test("ride with a map", async ({ page }) => {
  test.slow();
  await launchWithRides(page, "typical");
  await openRide(page, "Over the pass");
  await captureScreen(page, "detail");

  await dragHorizontally(page, getChart(page, "Speed"), 40);
  await captureCharts(page, "detail-cursor");
  await captureActions(page, "detail-actions");

  await getButton(page, "Open the map full screen").click();
  await expect(getButton(page, "Export GPX")).toBeHidden();
  await captureScreen(page, "detail-full-screen-map");
});

test("map that loads, then times out", async ({ page }) => {
  await launchWithRides(page, "typical");
  await setMapOutcome(page, "noEvent");
  await openRide(page, "Lake loop");
  await captureScreen(page, "detail-map-loading");

  await simulateDrive(page, { durationS: 8 });
  await expect(page.getByText("Map unavailable offline")).toBeVisible();
  await captureScreen(page, "detail-offline");
});

for (const [stateName, rideName, capture] of [
  ["detail-long-name", "Sunday morning", captureScreen],
  ["detail-over-24-hours", "Iron Butt", captureScreen],
  ["detail-no-points", "No points", captureScreen],
  ["detail-one-point", "One point", captureCharts],
  ["detail-no-altitude", "No altitude", captureCharts],
  ["detail-antimeridian", "Across the antimeridian", captureScreen],
] as const) {
  test(`edge case: ${rideName}`, async ({ page }) => {
    await launchWithRides(page, "edgeCases");
    await openRide(page, rideName);
    await capture(page, stateName);
  });
}

test("ride of 108,000 points and its export", async ({ page }) => {
  test.slow();
  await launchWithRides(page, "longRide");
  await openRide(page, "Thirty hours north");
  await captureCharts(page, "detail-long-ride");

  await getButton(page, "Export GPX").click();
  await expect(page.getByText("Preparing the GPX file")).toBeVisible();
  await setPhoneState(page, { isReadDelayed: true });
  await captureScreen(page, "detail-export-progress");
});

test("export that fails", async ({ page }) => {
  await launchWithRides(page, "typical");
  await openRide(page, "Coast road");
  await page.evaluate(() => (window.simulator.fileCache.isWriteFailing = true));
  await getButton(page, "Export GPX").click();
  await expect(page.getByText("The ride couldn’t be exported")).toBeVisible();
  await captureScreen(page, "detail-export-error");
});

test("ride that loads, then fails", async ({ page }) => {
  await launchWithRides(page, "typical");
  await expect(page.getByText("Coast road")).toBeVisible();
  await setPhoneState(page, { isReadDelayed: true });
  await pressRide(page, "Coast road");
  await expect(page.getByRole("progressbar", { name: "Loading the ride" })).toBeVisible();
  await captureScreen(page, "detail-loading");

  await setPhoneState(page, { isReadDelayed: false, isReadFailing: true });
  await expect(page.getByText("This ride couldn’t be opened")).toBeVisible();
  await captureScreen(page, "detail-error");
});

test("charts that load, then fail", async ({ page }) => {
  await launchWithRides(page, "edgeCases");
  await page.evaluate(() => {
    const { database } = window.simulator.services;
    const { getAll } = database;
    database.getAll = (sql, parameters) =>
      sql.includes("trackPoints")
        ? new Promise((_, reject) => (window.failPointRead = () => reject(new Error("SQLITE_IOERR"))))
        : getAll(sql, parameters);
  });
  await pressRide(page, "Iron Butt");
  await captureCharts(page, "detail-charts-loading");

  await page.evaluate(() => window.failPointRead());
  await expect(getButton(page, "Try again")).toBeAttached();
  await captureScreen(page, "detail-charts-error", () =>
    getButton(page, "Try again").scrollIntoViewIfNeeded(),
  );
});

test("actions while riding", async ({ page }) => {
  await launchApp(page);
  await loadSampleRides(page, "edgeCases");
  await startRide(page);
  await simulateDrive(page, { durationS: 10, speedKmh: 50 });
  await getButton(page, "Rides").click();
  await openRide(page, "No altitude");
  await captureActions(page, "detail-actions-locked");
});

test("missing ride", async ({ page }) => {
  await launchApp(page);
  await page.goto("/rides/unknown");
  await expect(page.getByText("This ride isn’t on this phone")).toBeVisible({ timeout: 90_000 });
  await captureScreen(page, "detail-missing");
});

test("open ride", async ({ page }) => {
  await launchApp(page);
  await startRide(page);
  const [ride] = await queryDatabase(page, "SELECT id FROM rides");
  await openLink(page, `/rides/${ride.id}`);
  await expect(page.getByText("This ride isn’t finished yet")).toBeVisible();
  await captureScreen(page, "detail-open-ride");
});
