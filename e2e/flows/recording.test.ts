import {
  expect,
  getButton,
  holdButton,
  launchApp,
  queryDatabase,
  setLocationState,
  setPhoneState,
  simulateDrive,
  startRide,
  test,
} from "../support/previewTest";

async function launchRide(page) {
  await launchApp(page);
  await startRide(page);
}

async function stopRide(page) {
  await holdButton(page, "Hold to stop");
  await expect(getButton(page, "Export GPX")).toBeVisible();
  const [ride] = await queryDatabase(page, "SELECT * FROM rides");
  return ride;
}

function getFillFraction(page) {
  return page
    .getByTestId("dial-fill")
    .evaluate((arc) => 1 - parseFloat(getComputedStyle(arc).strokeDashoffset) / arc.getTotalLength());
}

test("acceptance check 2: the dial reads 50 and the timer runs", async ({ page }) => {
  await launchApp(page);
  await simulateDrive(page, { durationS: 3, speedKmh: 50 });

  await startRide(page);
  await simulateDrive(page, { durationS: 7 });

  await expect(page.getByTestId("speed-numeral")).toHaveText("50");
  await expect.poll(() => getFillFraction(page)).toBeCloseTo(0.25);
  await expect(page.getByText("Recording", { exact: true })).toBeVisible();
  await expect(page.getByText("0:07")).toBeVisible();
});

test("acceptance check 3: a 60 s drive has a point for each second", async ({ page }) => {
  await launchRide(page);

  await simulateDrive(page, { durationS: 60, speedKmh: 50 });
  await stopRide(page);

  expect(await queryDatabase(page, "SELECT seq FROM trackPoints")).toHaveLength(60);
});

test("acceptance check 4: auto-pause counts one stop and excludes it from the riding time", async ({
  page,
}) => {
  await launchRide(page);
  await simulateDrive(page, { durationS: 30, speedKmh: 50 });

  await simulateDrive(page, { durationS: 59, speedKmh: 0 });
  await expect(page.getByText("Recording", { exact: true })).toBeVisible();
  await simulateDrive(page, { durationS: 11 });
  await expect(page.getByText("Auto-paused")).toBeVisible();
  await simulateDrive(page, { durationS: 30, speedKmh: 20 });
  await expect(page.getByText("Recording", { exact: true })).toBeVisible();

  expect(await stopRide(page)).toMatchObject({ stopCount: 1, movingTimeS: 60, elapsedTimeS: 130 });
});

test("acceptance check 5: recording and the lock screen continue while the phone is locked", async ({
  page,
}) => {
  await launchRide(page);
  await simulateDrive(page, { durationS: 5, speedKmh: 60 });

  await setPhoneState(page, { isLocked: true });
  await simulateDrive(page, { durationS: 120 });
  const content = await page.evaluate(() => window.simulator.lockScreen.store.getState().content);
  await setPhoneState(page, { isLocked: false });

  expect(content).toEqual({ title: "2:05 · 2.07 km", body: "Recording" });
  expect(await stopRide(page)).toMatchObject({ pointCount: 125, stopCount: 0 });
});

test("acceptance check 6: a straight kilometre reads 1.00 km", async ({ page }) => {
  await launchRide(page);

  await simulateDrive(page, { durationS: 1, speedKmh: 0 });
  await simulateDrive(page, { durationS: 72, speedKmh: 50 });

  await expect(page.getByLabel("Distance: 1.00 kilometres")).toBeVisible();
});

test("acceptance check 11: denied location shows --, a banner and a disabled Start", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "I understand").waitFor();
  await setLocationState(page, { promptAnswer: "deny" });

  await getButton(page, "I understand").click();
  await simulateDrive(page, { durationS: 3, speedKmh: 50 });

  await expect(page.getByTestId("speed-numeral")).toHaveText("--");
  await expect(page.getByText("Location is off for Tarmark")).toBeVisible();
  await expect(getButton(page, "Start")).toBeDisabled();
});

test("acceptance check 12: a killed ride is offered again with at most 10 s lost", async ({ page }) => {
  await launchRide(page);
  await simulateDrive(page, { durationS: 44, speedKmh: 50 });

  await page.reload();

  await expect(page.getByText("Resume or finish?")).toBeVisible();
  expect((await queryDatabase(page, "SELECT seq FROM trackPoints")).length).toBeGreaterThanOrEqual(34);
});

test("a tap on Stop does not end the ride", async ({ page }) => {
  await launchRide(page);

  await getButton(page, "Hold to stop").click();

  await expect(page.getByText("Keep holding")).toBeVisible();
  expect(await queryDatabase(page, "SELECT status FROM rides")).toEqual([{ status: "recording" }]);
});

test("lifting the finger after unlocking presses nothing", async ({ page }) => {
  await launchApp(page);
  await getButton(page, "Lock").click();

  await holdButton(page, "Hold to unlock");

  await expect(getButton(page, "Start")).toBeVisible();
});
