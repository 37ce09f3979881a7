import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createFakeRouteMap } from "../fakes/fakeRouteMap";
import { storeHillRide } from "./hillRide";
import { launchTestServices, renderApp } from "./renderApp";

export const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Waits for the ride and its charts, then gives each measured view a size, as the native layout would. */
export async function layOutRideScreen() {
  await waitFor(() => expect(screen.queryAllByRole("progressbar")).toHaveLength(0));
  for (const view of screen.queryAllByTestId("measured-view")) {
    await fireEvent(view, "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 260 } } });
  }
}

/** Stores the hill ride and renders one of its screens. subpath is "", "/map" or "/trim". */
export async function renderRideScreen({
  subpath = "",
  mapOutcome = "success",
  settings = {},
  ...rideOptions
} = {}) {
  const services = await launchTestServices(settings);
  const ride = await storeHillRide(services, rideOptions);
  const routeMap = createFakeRouteMap();
  routeMap.store.setState({ outcome: mapOutcome });
  await renderApp(services, `/rides/${ride.id}${subpath}`, routeMap);
  await layOutRideScreen();
  return { services, ride, routeMap };
}

/** Runs a whole pan whose last update has the fields of event. */
export function firePan(testID: string, event) {
  const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END];
  return act(async () =>
    fireGestureHandler(
      getByGestureTestId(testID),
      states.map((state) => ({ state, ...event })),
    ),
  );
}
