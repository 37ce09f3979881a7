import { expect, getButton, queryDatabase, test } from "../support/previewTest";
import {
  downloadBackup,
  getRideCard,
  GPX_FILE,
  openScreen,
  pickFile,
  TEXT_FILE,
} from "../support/rideLibrary";

const RIDES_SQL = "SELECT * FROM rides ORDER BY id";

test("an imported ride opens from the result", async ({ page }) => {
  await openScreen(page, "Rides");

  await pickFile(page, "Import GPX", GPX_FILE);
  await getButton(page, "View ride").click();

  await expect(page.getByRole("heading", { name: "Harbour run" })).toBeVisible();
});

test("importing a file twice adds one ride", async ({ page }) => {
  await openScreen(page, "Rides");
  await pickFile(page, "Import GPX", GPX_FILE);
  await getButton(page, "Close").click();
  await expect(getRideCard(page, "Harbour run")).toBeVisible();

  await pickFile(page, "Import GPX", GPX_FILE);

  await expect(page.getByText("You already have this ride")).toBeVisible();
  expect(await queryDatabase(page, RIDES_SQL)).toHaveLength(1);
});

test("a file that is not GPX is refused", async ({ page }) => {
  await openScreen(page, "Rides");

  await pickFile(page, "Import GPX", TEXT_FILE);

  await expect(page.getByText("This file couldn’t be imported")).toBeVisible();
  expect(await queryDatabase(page, RIDES_SQL)).toEqual([]);
});

test("a backup restores every ride into an empty library", async ({ page }) => {
  await openScreen(page, "Settings", "edgeCases");
  const expectedRides = await queryDatabase(page, RIDES_SQL);
  const backupPath = await downloadBackup(page);
  await getButton(page, "Close").click();
  for (const table of ["trackPoints", "stops", "routes", "rides"])
    await queryDatabase(page, `DELETE FROM ${table}`);

  await pickFile(page, "Restore from backup", backupPath);

  await expect(page.getByText("6 rides restored")).toBeVisible();
  expect(await queryDatabase(page, RIDES_SQL)).toEqual(expectedRides);
});
