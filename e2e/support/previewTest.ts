import { test as base, expect, type Page } from "@playwright/test";
import { PHONE_FRAME_NAME } from "../../dev/preview/hostPage";

export { expect };

/** The page is the phone's screen itself, on a fresh install, with simulated time standing still. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await page.addInitScript((frameName) => {
      window.name = frameName;
      localStorage.phone ??= JSON.stringify({ playbackRate: 0 });
      localStorage.vehicle ??= JSON.stringify({ isScripted: false, speedKmh: 0, climbRateMps: 0 });
    }, PHONE_FRAME_NAME);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

/** Opens the app, accepts the notice and waits for the Speedometer. */
export async function launchApp(page: Page) {
  await page.goto("/");
  await getButton(page, "I understand").click({ timeout: 90_000 });
  await expect(getButton(page, "Rides")).toBeVisible();
}

/** Lets durationS simulated seconds pass. The other fields, such as speedKmh, change the vehicle first. */
export function simulateDrive(page: Page, { durationS, ...vehicleState }) {
  return page.evaluate(
    ([durationS, vehicleState]) => {
      window.simulator.vehicle.store.setState(vehicleState);
      return window.simulator.advanceTime(durationS);
    },
    [durationS, vehicleState],
  );
}

export async function startRide(page: Page) {
  await getButton(page, "Start").click();
  await expect(getButton(page, "Pause")).toBeVisible();
}

/** Presses the named hold button until it disappears or changes. */
export async function holdButton(page: Page, name: string) {
  await getButton(page, name).hover();
  await page.mouse.down();
  await expect(getButton(page, name)).toBeHidden();
  await page.mouse.up();
}

export function setPhoneState(page: Page, changes) {
  return page.evaluate((changes) => window.simulator.phone.setState(changes), changes);
}

export function updateSettings(page: Page, changes) {
  return page.evaluate((changes) => window.simulator.updateSettings(changes), changes);
}

export function loadSampleRides(page: Page, setName: string) {
  return page.evaluate((setName) => window.simulator.loadSampleRides(setName), setName);
}

export function queryDatabase(page: Page, sql: string) {
  return page.evaluate((sql) => window.simulator.services.database.getAll(sql), sql);
}

/** Changes the location access as the rider would in system settings, away from the app. */
export async function changeLocationAccess(page: Page, changes) {
  await setPhoneState(page, { isLocked: true });
  await page.evaluate(
    (changes) =>
      window.simulator.location.store.setState(({ access }) => ({ access: { ...access, ...changes } })),
    changes,
  );
  await setPhoneState(page, { isLocked: false });
}

export function setLocationState(page: Page, changes) {
  return page.evaluate((changes) => window.simulator.location.store.setState(changes), changes);
}
