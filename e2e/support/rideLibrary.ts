import type { Page } from "@playwright/test";
import { expect, getButton, launchApp, loadSampleRides } from "./previewTest";

export const EMPTY_LIST_TEXT = "No rides yet — press Start on the speedometer.";

/** 1.11 km, with one point that has no time. */
export const GPX_FILE = {
  name: "ride.gpx",
  mimeType: "application/gpx+xml",
  buffer: Buffer.from(`<gpx version="1.1"><trk><name>Harbour run</name><trkseg>
    <trkpt lat="46.5" lon="11.5"><time>2026-06-10T12:00:00Z</time></trkpt>
    <trkpt lat="46.505" lon="11.5"/>
    <trkpt lat="46.51" lon="11.5"><time>2026-06-10T12:01:00Z</time></trkpt>
  </trkseg></trk></gpx>`),
};

export const TEXT_FILE = {
  name: "notes.txt",
  mimeType: "text/plain",
  buffer: Buffer.from("Check the tyre pressure."),
};

export function getRideCard(page: Page, name: string) {
  return getButton(page, new RegExp(`^${name},`));
}

/** Launches the app, loads the sample sets and presses the Speedometer's button screenName. */
export async function openScreen(page: Page, screenName: "Rides" | "Settings", ...setNames: string[]) {
  await launchApp(page);
  for (const setName of setNames) await loadSampleRides(page, setName);
  await getButton(page, screenName).click();
  await expect(page.getByRole("heading", { name: screenName, exact: true })).toBeVisible();
}

export function longPressRide(page: Page, name: string) {
  return getRideCard(page, name).click({ delay: 900 });
}

export async function swipeRide(page: Page, name: string) {
  await getRideCard(page, name).hover();
  const { x, y, width, height } = await getRideCard(page, name).boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 220, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

/** Presses the button, and answers the file picker with file: a path, or a name with a buffer. */
export async function pickFile(page: Page, buttonName: string, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

/** Returns the path of the downloaded backup. */
export async function downloadBackup(page: Page) {
  const download = page.waitForEvent("download", { timeout: 120_000 });
  await getButton(page, "Back up rides").click();
  return (await download).path();
}
