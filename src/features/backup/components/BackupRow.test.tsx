import { screen, userEvent } from "@testing-library/react-native";
import { startRideAt } from "../../../../dev/drives/replayFixes";
import { storeRide } from "../../../../dev/samples/storeRide";
import { findInaccessibleControls, launchTestServices, renderApp } from "../../../../dev/testing/renderApp";

async function renderSettingsWithRide() {
  const services = await launchTestServices();
  await storeRide(services);
  await renderApp(services, "/settings");
  return services;
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole("button", { name }));
}

test("says that no backup has been made", async () => {
  await renderSettingsWithRide();

  expect(screen.getByText("No backup made yet")).toBeOnTheScreen();
});

test("shares the backup and counts its rides", async () => {
  const { fileExchange } = await renderSettingsWithRide();

  await pressButton("Back up rides");

  expect(await screen.findByText(/^The backup holds 1 ride and your settings/)).toBeOnTheScreen();
  expect(fileExchange.sharedPaths).toEqual([expect.stringMatching(/\.zip$/)]);
  expect(findInaccessibleControls()).toEqual([]);
});

test("shows when the last backup was made", async () => {
  await renderApp(
    await launchTestServices({ lastBackupAt: new Date(2026, 5, 6, 9, 30).getTime() }),
    "/settings",
  );

  expect(screen.getByText("Last made 6 Jun 2026, 09:30")).toBeOnTheScreen();
});

test("reports a full disk", async () => {
  const { fileCache } = await renderSettingsWithRide();
  fileCache.isWriteFailing = true;

  await pressButton("Back up rides");

  expect(await screen.findByText("The backup couldn’t be made")).toBeOnTheScreen();
});

test("disables backup and restore during a ride, with a note", async () => {
  const services = await launchTestServices();
  await startRideAt(services);
  await renderApp(services, "/settings");

  expect(screen.getAllByRole("button", { name: /^(Back up|Restore)/, disabled: true })).toHaveLength(2);
  expect(screen.getByText("Finish your ride to back up or restore")).toBeOnTheScreen();
});
