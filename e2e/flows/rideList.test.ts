import {
  expect,
  getButton,
  launchApp,
  loadSampleRides,
  queryDatabase,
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
} from "../support/rideLibrary";

test("acceptance check 1: a fresh install shows the Speedometer and an empty ride list", async ({ page }) => {
  await launchApp(page);
  await expect(getButton(page, "Start")).toBeEnabled();

  await getButton(page, "Rides").click();

  await expect(page.getByText(EMPTY_LIST_TEXT)).toBeVisible();
});

test("acceptance check 10: deleting the only ride empties the list and removes its points", async ({
  page,
}) => {
  await openScreen(page, "Rides");
  await pickFile(page, "Import GPX", GPX_FILE);
  await getButton(page, "Close").click();
  expect(await queryDatabase(page, "SELECT seq FROM trackPoints")).toHaveLength(2);

  await swipeRide(page, "Harbour run");
  await getButton(page, "Delete").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByText(EMPTY_LIST_TEXT)).toBeVisible();
  expect(await queryDatabase(page, "SELECT seq FROM trackPoints")).toEqual([]);
});

test("a new name survives a restart", async ({ page }) => {
  await openScreen(page, "Rides", "typical");

  await longPressRide(page, "Over the pass");
  await getButton(page, "Rename").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Stelvio");
  await getButton(page, "Save").click();
  await expect(getRideCard(page, "Stelvio")).toBeVisible();
  await page.reload();

  await expect(getRideCard(page, "Stelvio")).toBeVisible({ timeout: 90_000 });
});

test("a card opens Ride detail", async ({ page }) => {
  await openScreen(page, "Rides", "typical");

  await getRideCard(page, "Over the pass").click();

  await expect(getButton(page, "Export GPX")).toBeVisible();
});

test("Rename is unavailable above 10 km/h, and available again after stopping", async ({ page }) => {
  await launchApp(page);
  await loadSampleRides(page, "typical");
  await startRide(page);
  await simulateDrive(page, { durationS: 5, speedKmh: 50 });
  await getButton(page, "Rides").click();
  await longPressRide(page, "Over the pass");
  await expect(getButton(page, "Rename")).toBeDisabled();

  await simulateDrive(page, { durationS: 5, speedKmh: 0 });

  await expect(getButton(page, "Rename")).toBeEnabled();
});

test("scrolling loads the rides after the first page", async ({ page }) => {
  // Storing 2,000 rides takes most of the time.
  test.slow();
  await openScreen(page, "Rides", "library");
  await getRideCard(page, "Ride 2000").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getRideCard(page, "Ride 195\\d").first()).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [100], timeout: 60_000 });
});
