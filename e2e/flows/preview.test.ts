import { expect, test } from "@playwright/test";

test.use({ viewport: { width: 1100, height: 950 } });

test("the preview drives the dial by itself, and the panel cuts its signal", async ({ page }) => {
  await page.goto("/");
  const phone = page.frameLocator("iframe");
  await phone.getByRole("button", { name: "I understand" }).click({ timeout: 90_000 });
  await expect(phone.getByTestId("speed-numeral")).toHaveText(/^\d+$/);

  await page.getByLabel("GPS signal").uncheck();

  await expect(phone.getByTestId("speed-numeral")).toHaveText("--");
});
