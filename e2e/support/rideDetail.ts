import type { Locator, Page } from "@playwright/test";
import { expect, getButton, launchApp, loadSampleRides } from "./previewTest";

export function setMapOutcome(page: Page, outcome: "success" | "failure" | "noEvent") {
  return page.evaluate((outcome) => window.simulator.routeMap.store.setState({ outcome }), outcome);
}

/** Opens the ride list with a set of sample rides. */
export async function launchWithRides(page: Page, setName: string) {
  await launchApp(page);
  await loadSampleRides(page, setName);
  await getButton(page, "Rides").click();
}

export function pressRide(page: Page, name: string) {
  return getButton(page, new RegExp(`^${name}`)).click();
}

/** Opens a ride from the list, and waits until its charts have loaded. */
export async function openRide(page: Page, name: string) {
  await pressRide(page, name);
  await expect(page.getByRole("heading", { name: "Elevation" })).toBeAttached();
  await expect(page.getByRole("progressbar")).toHaveCount(0, { timeout: 60_000 });
}

export function getChart(page: Page, title: "Speed" | "Elevation") {
  return page.getByRole("img", { name: `${title} chart` });
}

export function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: "start" }));
}

/** Drags sideways from the center of locator. */
export async function dragHorizontally(page: Page, locator: Locator, distancePx: number) {
  await locator.hover();
  const box = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + distancePx, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
}

/** Opens path as a link does in the running app. page.goto would restart it and interrupt an open ride. */
export function openLink(page: Page, path: string) {
  return page.evaluate((path) => {
    history.pushState(null, "", path);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
}
