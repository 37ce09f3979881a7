import type { Page } from "@playwright/test";
import { captureScreen } from "../support/captureScreen";
import { expect, getButton, launchApp, setPhoneState, startRide, test } from "../support/previewTest";
import { downloadBackup, openScreen, pickFile, TEXT_FILE } from "../support/rideLibrary";

function captureSection(page: Page, stateName: string, heading: string) {
  return captureScreen(page, stateName, () =>
    page.getByRole("heading", { name: heading, exact: true }).evaluate((element) => element.scrollIntoView()),
  );
}

test("settings", async ({ page }) => {
  await openScreen(page, "Settings", "typical");
  await captureScreen(page, "settings");

  await page.getByRole("switch", { name: "Speed alert" }).click();
  await captureSection(page, "settings-recording", "Alert");
  await captureSection(page, "settings-storage", "On this phone");

  await getButton(page, "Privacy").click();
  await expect(page.getByText("What Mapbox receives")).toBeVisible();
  await captureScreen(page, "privacy");
});

test("failed save during a ride", async ({ page }) => {
  await launchApp(page);
  await startRide(page);
  await getButton(page, "Settings").click();
  await setPhoneState(page, { isWriteFailing: true });
  await page.getByRole("radio", { name: "Units: Miles" }).click();
  await expect(page.getByText("Settings not saved")).toBeVisible();
  await captureSection(page, "settings-unsaved-ride-open", "On this phone");
});

test("backup and restore", async ({ page }) => {
  await openScreen(page, "Settings", "edgeCases");
  const backupPath = await downloadBackup(page);
  await expect(getButton(page, "Close")).toBeVisible();
  await captureScreen(page, "backup-done");

  await getButton(page, "Close").click();
  await pickFile(page, "Restore from backup", backupPath);
  await expect(page.getByText("No new rides in this backup")).toBeVisible();
  await captureScreen(page, "restore-done");

  await getButton(page, "Close").click();
  await pickFile(page, "Restore from backup", TEXT_FILE);
  await expect(page.getByText("The backup couldn’t be restored")).toBeVisible();
  await captureScreen(page, "restore-refused");
});

test("backup in progress", async ({ page }) => {
  await openScreen(page, "Settings", "edgeCases");
  // A share sheet that stays open keeps the operation pending.
  await page.evaluate(() => {
    window.simulator.services.fileExchange.shareFile = () => new Promise(() => {});
  });
  await getButton(page, "Back up rides").click();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "backup-progress");
});
