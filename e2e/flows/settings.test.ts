import { expect, getButton, queryDatabase, test } from "../support/previewTest";
import { getRideCard, openScreen } from "../support/rideLibrary";

const CHOICES = [
  ["radio", "Units: Miles"],
  ["radio", "Dial maximum (mph): 160"],
  ["radio", "Theme: Night"],
  ["radio", "Orientation: Portrait"],
  ["switch", "Speed alert"],
  ["radio", "Pause after: 5 minutes"],
  ["radio", "Save a track point every: 2 seconds"],
] as const;

test("settings survive a restart", async ({ page }) => {
  await openScreen(page, "Settings");
  for (const [role, name] of CHOICES) await page.getByRole(role, { name }).click();
  // The database runs statements in order, so this read follows the last write.
  await queryDatabase(page, "SELECT 1");

  await page.reload();

  for (const [role, name] of CHOICES)
    await expect(page.getByRole(role, { name })).toBeChecked({ timeout: 90_000 });
});

test("miles apply at once to the ride list", async ({ page }) => {
  await openScreen(page, "Settings", "typical");

  await page.getByRole("radio", { name: "Units: Miles" }).click();
  await getButton(page, "Back").click();
  await getButton(page, "Rides").click();

  await expect(getRideCard(page, "Over the pass")).toHaveAccessibleName(/ miles,/);
});

test("Night applies at once", async ({ page }) => {
  await openScreen(page, "Settings");

  await page.getByRole("radio", { name: "Theme: Night" }).click();

  await expect(page.getByRole("heading", { name: "Settings" })).toHaveCSS("color", "rgb(224, 138, 30)");
});
