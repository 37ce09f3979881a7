import { screen, userEvent } from "@testing-library/react-native";
import { createMemoryInputFile } from "../../../../dev/fakes/fakeFileExchange";
import { storeRide } from "../../../../dev/samples/storeRide";
import { launchTestServices, renderApp } from "../../../../dev/testing/renderApp";
import { createBackup } from "../../../services/backup/createBackup";

async function createBackupWithRide() {
  const services = await launchTestServices({ theme: "night" });
  await storeRide(services);
  await createBackup(services);
  return { services, bytes: services.fileCache.readBytes(services.fileExchange.sharedPaths[0]) };
}

async function restoreFile(services, data) {
  services.fileExchange.pickedFile = createMemoryInputFile(data);
  await renderApp(services, "/settings");
  await userEvent.press(screen.getByRole("button", { name: "Restore from backup" }));
}

test("reports the rides and settings restored to a new phone", async () => {
  const { bytes } = await createBackupWithRide();

  await restoreFile(await launchTestServices(), bytes);

  expect(await screen.findByText("1 ride restored")).toBeOnTheScreen();
  expect(screen.getByText("Your settings were restored.")).toBeOnTheScreen();
});

test("counts the rides that were already on the phone", async () => {
  const { services, bytes } = await createBackupWithRide();

  await restoreFile(services, bytes);

  expect(
    await screen.findByText("Skipped 1 ride already on this phone. Your settings are unchanged."),
  ).toBeOnTheScreen();
});

test("says why it refuses a file", async () => {
  await restoreFile(await launchTestServices(), "This text is not a zip file.");

  expect(await screen.findByText(/Tarmark backup/)).toBeOnTheScreen();
});
