import { captureScreen } from "../support/captureScreen";
import { expect, getButton, launchApp, setPhoneState, test } from "../support/previewTest";

test("first-run notice", async ({ page }) => {
  await page.goto("/");
  await expect(getButton(page, "I understand")).toBeVisible({ timeout: 90_000 });
  await captureScreen(page, "first-run");
});

test("safety notice", async ({ page }) => {
  await launchApp(page);
  await page.goto("/safety");
  await expect(page.getByText("Safety notice")).toBeVisible();
  await captureScreen(page, "safety");
});

test("unknown link", async ({ page }) => {
  await launchApp(page);
  await page.goto("/unknown");
  await expect(page.getByText("Wrong turn")).toBeVisible();
  await captureScreen(page, "not-found");
});

test("database that fails to open", async ({ page }) => {
  await launchApp(page);
  await setPhoneState(page, { isOpenFailing: true });
  await page.reload();
  await expect(page.getByText("Your rides couldn’t be opened")).toBeVisible();
  await captureScreen(page, "storage-error");
});

test("screen that throws", async ({ page }) => {
  await launchApp(page);
  await page.evaluate(() => window.simulator.services.settingsStore.setState({ units: "invalid" }));
  await expect(page.getByText("This screen ran into a problem")).toBeVisible();
  await captureScreen(page, "screen-error");
});
