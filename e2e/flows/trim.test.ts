import { expect, getButton, queryDatabase, test } from "../support/previewTest";
import { dragHorizontally, launchWithRides, openRide } from "../support/rideDetail";

const DISTANCE_SQL = "SELECT distanceM FROM rides WHERE name = 'Over the pass'";

test.beforeEach(async ({ page }) => {
  await launchWithRides(page, "typical");
  await openRide(page, "Over the pass");
  await getButton(page, "Trim ride").click();
  await expect(page.getByRole("slider", { name: "New end" })).toBeVisible();
});

test("trim: dragging the end handle and confirming shortens the ride to the previewed distance", async ({
  page,
}) => {
  const distanceFigure = page.getByLabel(/^Distance, /).filter({ visible: true });
  const [original] = await queryDatabase(page, DISTANCE_SQL);
  await dragHorizontally(page, page.getByRole("slider", { name: "New end" }), -140);
  await getButton(page, "Trim ride").click();
  const previewedLabel = await distanceFigure.getAttribute("aria-label");

  await getButton(page, "Trim").click();

  await expect(getButton(page, "Export GPX")).toBeVisible({ timeout: 60_000 });
  await expect(distanceFigure).toHaveAttribute("aria-label", previewedLabel);
  const [trimmed] = await queryDatabase(page, DISTANCE_SQL);
  expect(trimmed.distanceM).toBeLessThan(original.distanceM * 0.7);
});

test("trim: three steps cut 300 m from the start of a long ride", async ({ page }) => {
  const [original] = await queryDatabase(page, DISTANCE_SQL);
  await getButton(page, "Cut more from the start").click({ clickCount: 3, delay: 100 });
  await getButton(page, "Trim ride").click();

  await getButton(page, "Trim").click();

  await expect(getButton(page, "Export GPX")).toBeVisible({ timeout: 60_000 });
  const [trimmed] = await queryDatabase(page, DISTANCE_SQL);
  expect(original.distanceM - trimmed.distanceM).toBeCloseTo(300, -2);
});
