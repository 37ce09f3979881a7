import { captureScreen } from "../support/captureScreen";
import {
  expect,
  getButton,
  launchApp,
  loadSampleRides,
  queryDatabase,
  setPhoneState,
  startRide,
  test,
} from "../support/previewTest";
import { dragHorizontally, launchWithRides, openLink, openRide } from "../support/rideDetail";

test("trim, from the first view to a failure", async ({ page }) => {
  test.slow();
  await launchWithRides(page, "typical");
  await openRide(page, "Over the pass");
  await getButton(page, "Trim ride").click();
  await expect(page.getByRole("slider", { name: "New start" })).toBeVisible();
  await captureScreen(page, "trim");

  await dragHorizontally(page, page.getByRole("slider", { name: "New start" }), 50);
  await dragHorizontally(page, page.getByRole("slider", { name: "New end" }), -80);
  await expect(getButton(page, "Trim ride")).toBeEnabled();
  await captureScreen(page, "trim-selected");

  await getButton(page, "Cut more from the start").click();
  await expect(getButton(page, "Trim ride")).toBeEnabled({ timeout: 60_000 });
  await captureScreen(page, "trim-close-up", () => getButton(page, "Trim ride").scrollIntoViewIfNeeded());

  await getButton(page, "Trim ride").click();
  await captureScreen(page, "trim-confirmation");

  await setPhoneState(page, { isReadDelayed: true });
  await getButton(page, "Trim").click();
  await captureScreen(page, "trim-progress");

  await setPhoneState(page, { isReadDelayed: false, isWriteFailing: true });
  await expect(page.getByText("The ride couldn’t be trimmed")).toBeVisible();
  await captureScreen(page, "trim-error");
});

test("trim while a ride is open", async ({ page }) => {
  await launchApp(page);
  await loadSampleRides(page, "edgeCases");
  await startRide(page);
  const [ride] = await queryDatabase(page, "SELECT id FROM rides WHERE name = 'No altitude'");
  await openLink(page, `/rides/${ride.id}/trim`);
  await expect(page.getByText("Finish your current ride first")).toBeVisible();
  await captureScreen(page, "trim-unavailable");
});
