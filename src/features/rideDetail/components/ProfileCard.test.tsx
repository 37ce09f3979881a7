import { render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { Profiler } from "react";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { createFakeRouteMap } from "../../../../dev/fakes/fakeRouteMap";
import { storeHillRide } from "../../../../dev/testing/hillRide";
import { launchTestServices, renderApp } from "../../../../dev/testing/renderApp";
import {
  firePan,
  INCLUDE_HIDDEN,
  layOutRideScreen,
  renderRideScreen,
} from "../../../../dev/testing/rideScreens";
import { AppProviders } from "../../../AppProviders";

// expo-router/testing-library installs Reanimated's mock, which neither computes nor updates animated values.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

/** The plot is 300 pt wide and starts at x = 44, so this is 3 km into the ride of 10 km. */
const TOUCH = { x: 134 };

function getStyle(testID: string) {
  return getAnimatedStyle(screen.getByTestId(testID, INCLUDE_HIDDEN));
}

function getReadout(testID: string) {
  return screen.getByTestId(testID, INCLUDE_HIDDEN).props.jestAnimatedProps.value.text;
}

/** Makes each read of track points call readPoints instead. */
async function renderWithPointReads(readPoints) {
  const services = await launchTestServices();
  const ride = await storeHillRide(services);
  const { getAll } = services.database;
  const spy = jest
    .spyOn(services.database, "getAll")
    .mockImplementation((sql, parameters) =>
      sql.includes("trackPoints") ? readPoints() : getAll(sql, parameters),
    );
  await renderApp(services, `/rides/${ride.id}`);
  return spy;
}

test("summarizes each chart for screen readers", async () => {
  await renderRideScreen();

  expect(screen.getAllByLabelText(/ chart over /).map(({ props }) => props["aria-label"])).toEqual([
    "Speed chart over 10.00 kilometres. Highest 72 kilometres per hour at 0.00 kilometres. Lowest 0 kilometres per hour at 6.00 kilometres.",
    "Elevation chart over 10.00 kilometres. Highest 600 metres at 6.00 kilometres. Lowest 500 metres at 0.00 kilometres.",
  ]);
});

test("hides the cursor until the first touch", async () => {
  await renderRideScreen();

  expect(
    ["speed-cursor", "elevation-cursor", "route-cursor"].map((testID) => getStyle(testID).opacity),
  ).toEqual([0, 0, 0]);
});

test("moves the cursor on both charts with a drag on one", async () => {
  await renderRideScreen();

  await firePan("elevation-pan", TOUCH);

  const expectedStyle = { opacity: 1, transform: [{ translateX: expect.closeTo(90, 0) }] };
  await waitFor(() => expect(getStyle("speed-cursor")).toMatchObject(expectedStyle));
  expect(getStyle("elevation-cursor")).toMatchObject(expectedStyle);
});

test("moves the marker along the route", async () => {
  await renderRideScreen();

  await firePan("speed-pan", TOUCH);

  // The route runs from x = 36 to x = 324.
  await waitFor(() => expect(getStyle("route-cursor").transform[0].translateX).toBeCloseTo(122.4, 0));
});

test("reads out the distance, speed and altitude at the cursor", async () => {
  await renderRideScreen();

  await firePan("speed-pan", TOUCH);

  await waitFor(() => expect(getReadout("speed-readout")).toBe("3.00 km · 72 km/h"));
  expect(getReadout("elevation-readout")).toBe("3.00 km · 550 m");
});

test("moves the cursor without a React render", async () => {
  const services = await launchTestServices();
  const ride = await storeHillRide(services);
  const onRender = jest.fn();
  await render(
    <Profiler id="app" onRender={onRender}>
      <AppProviders services={services} routeMap={createFakeRouteMap()}>
        <ExpoRoot context={getMockContext("./app")} location={`/rides/${ride.id}`} />
      </AppProviders>
    </Profiler>,
  );
  await screen.findByText("Hill road");
  await layOutRideScreen();
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();

  await firePan("speed-pan", TOUCH);
  await waitFor(() => expect(getStyle("route-cursor").opacity).toBe(1));

  expect(onRender).toHaveBeenCalledTimes(0);
});

test("leaves a vertical drag to the scroll view", async () => {
  await renderRideScreen();

  expect(getByGestureTestId("speed-pan").config).toMatchObject({ failOffsetYStart: -8, failOffsetYEnd: 8 });
});

test("shows the tiles while the points are still being read", async () => {
  await renderWithPointReads(() => new Promise(() => {}));

  expect(await screen.findByLabelText("Distance, 10.00 kilometres")).toBeOnTheScreen();
  expect(screen.getAllByRole("progressbar", { name: "Loading the chart" })).toHaveLength(2);
});

test("draws the charts after a failed read is tried again", async () => {
  const spy = await renderWithPointReads(() => Promise.reject(new Error("SQLITE_IOERR")));
  await screen.findByText("The ride’s track couldn’t be read.");
  spy.mockRestore();

  await userEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByLabelText(/^Speed chart/)).toBeOnTheScreen();
});
