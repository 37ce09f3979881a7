import { act, screen, userEvent } from "@testing-library/react-native";
import { findInaccessibleControls } from "../../../../dev/testing/renderApp";
import { layOutRideScreen, renderRideScreen } from "../../../../dev/testing/rideScreens";

const OFFLINE_NOTE = "Map unavailable offline";

function advanceClock({ clock }, durationMs: number) {
  return act(async () => clock.setTimeMs(clock.getTimeMs() + durationMs));
}

test("colours the route by speed on the loaded map, with a legend", async () => {
  await renderRideScreen();

  expect(screen.getAllByTestId("route-line").length).toBeGreaterThan(1);
  expect(
    screen.getByLabelText("Route coloured by speed, from 0 to 72 kilometres per hour"),
  ).toBeOnTheScreen();
});

test("shows the plain route with its markers and the note when the map fails", async () => {
  await renderRideScreen({ mapOutcome: "failure" });

  expect(screen.getByText(OFFLINE_NOTE)).toBeOnTheScreen();
  expect(screen.getAllByTestId("route-line")).toHaveLength(1);
  expect(screen.getAllByTestId(/-marker$/).map(({ props }) => props.testID)).toEqual([
    "stop-marker",
    "end-marker",
    "start-marker",
  ]);
});

test("shows the plain route without the note while the map loads", async () => {
  const { services } = await renderRideScreen({ mapOutcome: "noEvent" });

  await advanceClock(services, 7999);

  expect(screen.getByLabelText("Outline of the route")).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_NOTE)).toBeNull();
});

test("shows the note after 8 s without an event", async () => {
  const { services } = await renderRideScreen({ mapOutcome: "noEvent" });

  await advanceClock(services, 8000);

  expect(screen.getByText(OFFLINE_NOTE)).toBeOnTheScreen();
});

test("ignores an error after the map has loaded", async () => {
  const { routeMap } = await renderRideScreen();

  await act(async () => routeMap.store.setState({ outcome: "failure" }));

  expect(screen.queryByText(OFFLINE_NOTE)).toBeNull();
});

test("says that a ride without points has no route", async () => {
  await renderRideScreen({ pointCount: 0 });

  expect(screen.getByText("No route recorded")).toBeOnTheScreen();
});

test("marks the position of a ride of one point", async () => {
  await renderRideScreen({ pointCount: 1 });

  expect(screen.getByTestId("start-marker")).toBeOnTheScreen();
});

test("opens the map full screen", async () => {
  await renderRideScreen();

  await userEvent.press(screen.getByRole("button", { name: "Open the map full screen" }));
  await layOutRideScreen();

  expect(screen.getByTestId("loaded-map")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Export GPX" })).toBeNull();
  expect(findInaccessibleControls()).toEqual([]);
});
