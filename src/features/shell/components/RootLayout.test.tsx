import { act, screen } from "@testing-library/react-native";
import { createNodePorts } from "../../../../dev/fakes/nodePorts";
import { getActiveRide } from "../../../../dev/testing/recording";
import { launchTestServices, renderApp } from "../../../../dev/testing/renderApp";
import { driveOnScreen, pressButton, renderRecordingSpeedometer } from "../../../../dev/testing/speedometer";
import { createServices } from "../../../services/createServices";
import { updateSettings } from "../../../services/settings";
import * as settingsScreen from "../../settings/components/SettingsScreen";

const SettingsScreen = jest.spyOn(settingsScreen, "SettingsScreen");

describe("a database that fails to open", () => {
  async function renderWithOpenFailure() {
    const ports = createNodePorts();
    ports.sqlFaults.isOpenFailing = true;
    await renderApp(createServices(ports));
    return ports;
  }

  test("shows the error screen", async () => {
    await renderWithOpenFailure();

    expect(screen.getByText("Your rides couldn’t be opened")).toBeOnTheScreen();
  });

  test("opens with Try again once the cause is gone", async () => {
    const ports = await renderWithOpenFailure();
    ports.sqlFaults.isOpenFailing = false;

    await pressButton("Try again");

    expect(await screen.findByRole("button", { name: "I understand" })).toBeOnTheScreen();
  });
});

describe("a screen that throws", () => {
  async function openBrokenScreen() {
    const services = await renderRecordingSpeedometer();
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    SettingsScreen.mockImplementation(() => {
      throw new Error("render failed");
    });
    await pressButton("Settings");
    await screen.findByText("This screen ran into a problem");
    return services;
  }

  test("does not stop the recording", async () => {
    const services = await openBrokenScreen();

    await driveOnScreen(services, { durationS: 11, speedKmh: 36 });

    expect(getActiveRide(services).distanceM).toBeCloseTo(100);
  });

  test("leads back to the Speedometer", async () => {
    await openBrokenScreen();

    await pressButton("Go to speedometer");

    expect(await screen.findByRole("button", { name: "Hold to stop" })).toBeOnTheScreen();
  });
});

test("an unknown link leads back to the Speedometer", async () => {
  await renderApp(await launchTestServices(), "/unknown");

  await pressButton("Go to speedometer");

  expect(await screen.findByRole("button", { name: "Start" })).toBeOnTheScreen();
});

test("applies the orientation setting at once", async () => {
  const services = await launchTestServices();
  await renderApp(services);

  await act(() => updateSettings(services, { orientation: "landscape" }));

  expect(services.screen.store.getState().orientation).toBe("landscape");
});
