import { screen, userEvent, waitFor } from "@testing-library/react-native";
import {
  findInaccessibleControls,
  launchTestServices,
  renderApp,
  setWindowSize,
} from "../../../../dev/testing/renderApp";
import { findSettings } from "../../../services/repositories/settingsRepository";

jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { version: "2.3.4", scheme: "tarmark" } },
  };
});

async function renderSettings(settings = {}) {
  const services = await launchTestServices(settings);
  jest.spyOn(services.sqlDriver, "getSizeBytes").mockResolvedValue(18_400_000);
  await renderApp(services, "/settings");
  await screen.findByText("18.4 MB");
  return services;
}

function pressControl(role: string, name: string | RegExp) {
  return userEvent.press(screen.getByRole(role, { name }));
}

test.each([
  ["radio", "Units: Miles", { units: "imperial", dialMax: 120 }],
  ["radio", "Dial maximum (km/h): 260", { dialMax: 260 }],
  ["radio", "Theme: Night", { theme: "night" }],
  ["radio", "Orientation: Landscape", { orientation: "landscape" }],
  ["radio", "Pause after: 2 minutes", { autoPauseDelayS: 120 }],
  ["radio", "Save a track point every: 5 seconds", { sampleIntervalS: 5 }],
  ["switch", "Speed alert", { speedAlert: true }],
  ["switch", "Keep screen awake", { keepAwake: false }],
  ["switch", "Auto-pause", { autoPause: false }],
])("stores a press on the %s %s", async (role, name, expectedSettings) => {
  const { database } = await renderSettings();

  await pressControl(role, name);

  expect(await findSettings(database)).toMatchObject(expectedSettings);
});

test("marks the current choice", async () => {
  await renderSettings({ theme: "night" });

  expect(screen.getByRole("radio", { name: /^Theme/, checked: true })).toHaveAccessibleName("Theme: Night");
});

test("hides the delay while auto-pause is off", async () => {
  await renderSettings({ autoPause: false });

  expect(screen.queryByText("Pause after")).toBeNull();
});

test.each([
  ["button", "Raise alert speed", "105 kilometres per hour"],
  ["button", "Lower alert speed", "95 kilometres per hour"],
  ["radio", "Units: Miles", "60 miles per hour"],
])("changes the alert speed with the %s %s", async (role, name, expectedSpeed) => {
  await renderSettings({ speedAlert: true });

  await pressControl(role, name);

  expect(screen.getByLabelText(`Alert above ${expectedSpeed}`)).toBeOnTheScreen();
});

test("stops the alert speed at 10 km/h", async () => {
  await renderSettings({ speedAlert: true, speedAlertMps: 10 / 3.6 });

  expect(screen.getByRole("button", { name: "Lower alert speed" })).toBeDisabled();
});

test("saves again from the banner of a failed save", async () => {
  const { database, sqlFaults } = await renderSettings();
  sqlFaults.isWriteFailing = true;
  await pressControl("radio", "Theme: Night");
  await screen.findByText("Settings not saved");
  sqlFaults.isWriteFailing = false;

  await pressControl("button", /^Settings not saved/);

  await waitFor(() => expect(screen.queryByText("Settings not saved")).toBeNull());
  expect(await findSettings(database)).toMatchObject({ theme: "night" });
});

test.each([
  ["Storage used", "18.4 MB"],
  ["Version", "2.3.4"],
])("shows the row %s", async (title, expectedValue) => {
  await renderSettings();

  expect(screen.getByLabelText(`${title}, ${expectedValue}`)).toBeOnTheScreen();
});

test.each([
  ["Safety notice", "Ride at your own risk"],
  ["Privacy", "What Mapbox receives"],
])("opens the page %s", async (name, expectedHeading) => {
  await renderSettings();

  await pressControl("button", name);

  expect(await screen.findByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});

test("wraps the dial maxima into rows of three on a 320 pt screen", async () => {
  await setWindowSize(320, 568);
  await renderSettings();

  expect(screen.getByRole("radio", { name: "Dial maximum (km/h): 120" })).toHaveStyle({ width: "33%" });
});

test("has labelled 64 pt controls", async () => {
  await renderSettings({ speedAlert: true });

  expect(findInaccessibleControls()).toEqual([]);
});
