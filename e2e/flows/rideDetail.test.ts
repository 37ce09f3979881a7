import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { gpx } from "@tmcw/togeojson";
import { DOMParser } from "@xmldom/xmldom";
import {
  expect,
  getButton,
  holdButton,
  launchApp,
  queryDatabase,
  simulateDrive,
  startRide,
  test,
} from "../support/previewTest";
import { dragHorizontally, getChart, launchWithRides, openRide, setMapOutcome } from "../support/rideDetail";

/** Records 100 m up and 40 m down, and ends on Ride detail. */
async function recordHillRide(page: Page) {
  await launchApp(page);
  await startRide(page);
  await simulateDrive(page, { durationS: 2, speedKmh: 50, climbRateMps: 0 });
  await simulateDrive(page, { durationS: 100, climbRateMps: 1 });
  await simulateDrive(page, { durationS: 40, climbRateMps: -1 });
  await holdButton(page, "Hold to stop");
}

test("acceptance check 7: a track that rises 100 m and falls 40 m shows its gain, loss and profile", async ({
  page,
}) => {
  await recordHillRide(page);

  await expect(page.getByLabel(/^Elevation gain, (9[7-9]|10[0-3]) metres$/)).toBeVisible();
  await expect(page.getByLabel(/^Elevation loss, (3[7-9]|4[0-3]) metres$/)).toBeVisible();
  await expect(getChart(page, "Elevation").locator("canvas")).toBeVisible();
});

test("acceptance check 8: Export GPX shares a GPX 1.1 file with every point of the ride", async ({
  page,
}) => {
  await recordHillRide(page);

  const downloadPromise = page.waitForEvent("download");
  await getButton(page, "Export GPX").click();
  const download = await downloadPromise;

  const document = new DOMParser().parseFromString(await readFile(await download.path(), "utf8"), "text/xml");
  const [ride] = await queryDatabase(page, "SELECT pointCount FROM rides");
  expect(download.suggestedFilename()).toMatch(/\.gpx$/);
  expect(document.documentElement.namespaceURI).toBe("http://www.topografix.com/GPX/1/1");
  expect(document.documentElement.getAttribute("version")).toBe("1.1");
  expect(ride.pointCount).toBeGreaterThan(135);
  expect(gpx(document).features[0].geometry.coordinates).toHaveLength(ride.pointCount);
});

test("acceptance check 9: offline, the plain route shows with its note, the statistics and the charts", async ({
  page,
}) => {
  await launchWithRides(page, "typical");
  await setMapOutcome(page, "failure");

  await openRide(page, "Coast road");

  await expect(page.getByText("Map unavailable offline")).toBeVisible();
  await expect(
    page.getByRole("img", { name: "Outline of the route" }).getByTestId("route-line"),
  ).toBeVisible();
  await expect(page.getByLabel(/^Distance, [\d.]+ kilometres$/)).toBeVisible();
  await expect(getChart(page, "Speed").locator("canvas")).toBeVisible();
  await expect(getChart(page, "Elevation").locator("canvas")).toBeVisible();
});

test("a drag on one chart moves the readouts of both and the marker on the route", async ({ page }) => {
  await launchWithRides(page, "typical");
  await openRide(page, "Coast road");

  await dragHorizontally(page, getChart(page, "Elevation"), 60);

  await expect(page.getByTestId("speed-readout")).toHaveValue(/^[\d.]+ km · \d+ km\/h$/);
  await expect(page.getByTestId("elevation-readout")).toHaveValue(/^[\d.]+ km · \d+ m$/);
  await expect(page.getByTestId("route-cursor")).toHaveCSS("opacity", "1");
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("a vertical swipe on a chart scrolls the screen", async ({ page }) => {
    await launchWithRides(page, "typical");
    await openRide(page, "Coast road");
    await getChart(page, "Speed").scrollIntoViewIfNeeded();
    const box = await getChart(page, "Speed").boundingBox();
    const session = await page.context().newCDPSession(page);

    await session.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: [{ x: 200, y: box.y + 60 }],
    });
    for (const offsetPx of [40, 10, -30, -80]) {
      await session.send("Input.dispatchTouchEvent", {
        type: "touchMove",
        touchPoints: [{ x: 200, y: box.y + offsetPx }],
      });
    }
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

    await expect.poll(async () => (await getChart(page, "Speed").boundingBox()).y).toBeLessThan(box.y - 50);
  });
});
