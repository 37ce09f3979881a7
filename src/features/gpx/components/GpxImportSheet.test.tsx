import "@shopify/flash-list/jestSetup";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { createMemoryInputFile } from "../../../../dev/fakes/fakeFileExchange";
import { findInaccessibleControls, launchTestServices, renderApp } from "../../../../dev/testing/renderApp";
import { importGpx } from "../../../services/gpx/importGpx";

const GPX = `<gpx version="1.1"><trk><name>Lake loop</name><trkseg>
  <trkpt lat="46.5" lon="11.5"><time>2026-06-10T12:00:00Z</time></trkpt>
  <trkpt lat="46.505" lon="11.5"/>
  <trkpt lat="46.51" lon="11.5"><time>2026-06-10T12:01:00Z</time></trkpt>
</trkseg></trk></gpx>`;

async function importFile(services, file) {
  services.fileExchange.pickedFile = file;
  await renderApp(services, "/rides");
  await userEvent.press(await screen.findByRole("button", { name: "Import GPX" }));
}

test("names the ride and counts the skipped points", async () => {
  await importFile(await launchTestServices(), createMemoryInputFile(GPX));

  expect(
    await screen.findByText(/^“Lake loop”, 1\.11 km on .+\. Skipped 1 point without a time\.$/),
  ).toBeOnTheScreen();
  expect(findInaccessibleControls()).toEqual([]);
});

test("adds the ride to the list", async () => {
  await importFile(await launchTestServices(), createMemoryInputFile(GPX));

  await userEvent.press(await screen.findByRole("button", { name: "Close" }));

  expect(await screen.findByRole("button", { name: /^Lake loop/ })).toBeOnTheScreen();
});

test("reports a duplicate", async () => {
  const services = await launchTestServices();
  await importGpx(services, createMemoryInputFile(GPX));

  await importFile(services, createMemoryInputFile(GPX));

  expect(
    await screen.findByText("It’s in your rides as “Lake loop”, so nothing was added."),
  ).toBeOnTheScreen();
});

test("closes a file that it refuses", async () => {
  const file = { ...createMemoryInputFile("not GPX"), close: jest.fn(async () => {}) };

  await importFile(await launchTestServices(), file);

  await screen.findByText("This file couldn’t be imported");
  expect(file.close).toHaveBeenCalledTimes(1);
});

test("opens the picker again after the rider cancels it", async () => {
  const services = await launchTestServices();
  const pickFile = jest.spyOn(services.fileExchange, "pickFile");
  await importFile(services, null);

  await userEvent.press(screen.getByRole("button", { name: "Import GPX" }));

  await waitFor(() => expect(pickFile).toHaveBeenCalledTimes(2));
  expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
});
