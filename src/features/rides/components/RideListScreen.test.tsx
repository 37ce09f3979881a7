import "@shopify/flash-list/jestSetup";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { buildDrive } from "../../../../dev/drives/buildDrive";
import { feedFixes, startRideAt } from "../../../../dev/drives/replayFixes";
import { storeRide } from "../../../../dev/samples/storeRide";
import { relaunchServices } from "../../../../dev/testing/recording";
import { findInaccessibleControls, launchTestServices, renderApp } from "../../../../dev/testing/renderApp";

const EMPTY_TEXT = "No rides yet — press Start on the speedometer.";
const RIDE_FIELDS = {
  startedAt: new Date(2026, 5, 6, 9, 30).getTime(),
  distanceM: 98_100,
  movingTimeS: 5885,
};

async function renderListWithRide(settings = {}) {
  const services = await launchTestServices(settings);
  const ride = await storeRide(services, RIDE_FIELDS);
  await renderApp(services, "/rides");
  return { services, ride, card: await screen.findByRole("button", { name: /^Coast road/ }) };
}

async function renderListDuringRide() {
  const services = await launchTestServices();
  await startRideAt(services);
  await feedFixes(services, buildDrive([{ durationS: 10, speedKmh: 36 }]));
  await renderApp(services, "/rides");
  return { services, card: await screen.findByRole("button", { name: "Ride in progress, Recording" }) };
}

afterEach(() => jest.restoreAllMocks());

describe("without rides", () => {
  beforeEach(async () => {
    await renderApp(await launchTestServices(), "/rides");
    await screen.findByText(EMPTY_TEXT);
  });

  test("leads to the Speedometer", async () => {
    await userEvent.press(screen.getByRole("button", { name: "Go to speedometer" }));

    expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
  });

  test("has labelled 64 pt controls", () => {
    expect(findInaccessibleControls()).toEqual([]);
  });
});

describe("with a ride", () => {
  test("shows its date, start time, distance and riding time", async () => {
    const { card } = await renderListWithRide();

    expect(card).toHaveTextContent(/Coast roadSat,? 6 Jun · 09:3098\.10km1:38:05$/);
  });

  test("shows the totals of its month", async () => {
    await renderListWithRide();

    expect(screen.getByRole("heading", { name: "June 2026, 1 ride, 98.10 kilometres" })).toBeOnTheScreen();
  });

  test("shows the all-time totals in the rider's units", async () => {
    await renderListWithRide({ units: "imperial" });

    expect(screen.getByLabelText("All time: 1 ride, 60.96 miles, 1 hour 38 minutes")).toBeOnTheScreen();
  });

  test("opens it on a press", async () => {
    const { card, ride } = await renderListWithRide();
    const navigate = jest.spyOn(router, "navigate").mockImplementation();

    await userEvent.press(card);

    expect(navigate).toHaveBeenCalledWith(`/rides/${ride.id}`);
  });

  test.each([
    ["rename", "Rename ride"],
    ["delete", "Delete “Coast road”?"],
  ])("offers the screen reader action %s", async (actionName, expectedTitle) => {
    const { card } = await renderListWithRide();

    await fireEvent(card, "accessibilityAction", { nativeEvent: { actionName } });

    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });

  test("shows Rename and Delete during a swipe, as labelled 64 pt controls", async () => {
    const { card } = await renderListWithRide();

    await fireEvent(card, "swipeableOpenStartDrag");

    expect(screen.getAllByRole("button", { name: /^(Rename|Delete)$/ })).toHaveLength(2);
    expect(findInaccessibleControls()).toEqual([]);
  });

  test("disables the swipe's buttons while editing is locked", async () => {
    const { card, services } = await renderListWithRide();
    await act(async () => services.recordingStore.setState({ isEditingLocked: true }));

    await fireEvent(card, "swipeableOpenStartDrag");

    expect(screen.getAllByRole("button", { name: /^(Rename|Delete)$/, disabled: true })).toHaveLength(2);
    expect(screen.getByText("Available when stopped")).toBeOnTheScreen();
  });
});

describe("during a ride", () => {
  test("shows its figures in place of the empty state", async () => {
    const { card } = await renderListDuringRide();

    expect(card).toHaveTextContent(/0\.10km0:10/);
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  });

  test("leads back to the Speedometer", async () => {
    const { card } = await renderListDuringRide();

    await userEvent.press(card);

    expect(await screen.findByRole("button", { name: "Pause" })).toBeOnTheScreen();
  });

  test("disables Import GPX, with a note", async () => {
    await renderListDuringRide();

    expect(screen.getByRole("button", { name: "Import GPX" })).toBeDisabled();
    expect(screen.getByText("Finish this ride to import GPX files")).toBeOnTheScreen();
  });
});

test("shows placeholders while the rides load", async () => {
  const services = await launchTestServices();
  services.sqlFaults.isReadDelayed = true;
  await renderApp(services, "/rides");

  expect(screen.getByRole("progressbar", { name: "Loading rides" })).toBeOnTheScreen();

  services.sqlFaults.isReadDelayed = false;
  await screen.findByText(EMPTY_TEXT);
});

test("loads again after a failed read", async () => {
  const services = await launchTestServices();
  services.sqlFaults.isReadFailing = true;
  await renderApp(services, "/rides");
  await screen.findByText("Your rides couldn’t be loaded");
  services.sqlFaults.isReadFailing = false;

  await userEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test("marks a ride that a killed process left open", async () => {
  const killedServices = await launchTestServices();
  await startRideAt(killedServices);
  await renderApp(await relaunchServices(killedServices), "/rides");

  expect(await screen.findByRole("button", { name: "Ride in progress, Interrupted" })).toBeOnTheScreen();
});

test("offers to try again when a later page fails to load", async () => {
  const services = await launchTestServices();
  await Promise.all(Array.from({ length: 20 }, () => storeRide(services, RIDE_FIELDS)));
  await renderApp(services, "/rides");
  const totals = await screen.findByLabelText(/^All time/);
  services.sqlFaults.isReadFailing = true;

  await fireEvent(totals, "endReached");

  expect(await screen.findByText("Older rides couldn’t be loaded.")).toBeOnTheScreen();
});
