import { render, screen, waitFor } from "@testing-library/react-native";
import { createFakeRouteMap } from "../../../../dev/fakes/fakeRouteMap";
import { storeHillRide } from "../../../../dev/testing/hillRide";
import { launchTestServices } from "../../../../dev/testing/renderApp";
import { INCLUDE_HIDDEN } from "../../../../dev/testing/rideScreens";
import { AppProviders } from "../../../AppProviders";
import { getMapRoute } from "../../../services/repositories/routeRepository";
import { RouteThumbnail } from "./RouteThumbnail";

async function renderThumbnail(outcome = "success", rideOptions = {}) {
  const services = await launchTestServices();
  const ride = await storeHillRide(services, rideOptions);
  const route = await getMapRoute(services.database, ride.id);
  const routeMap = createFakeRouteMap();
  routeMap.store.setState({ outcome });
  jest.spyOn(routeMap, "renderSnapshot");
  await render(<RouteThumbnail rideId={ride.id} route={route} sizePt={88} />, {
    wrapper: ({ children }) => (
      <AppProviders services={services} routeMap={routeMap}>
        {children}
      </AppProviders>
    ),
  });
  return { route, routeMap };
}

test("draws the route over the map image, with the attribution", async () => {
  await renderThumbnail();

  expect(await screen.findByTestId("thumbnail-map", INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(screen.getByTestId("route-line", INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(screen.getByText("© Mapbox © OSM", INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test("draws the route alone when the map fails", async () => {
  const { routeMap } = await renderThumbnail("failure");
  await waitFor(() => expect(routeMap.renderSnapshot).toHaveBeenCalled());

  expect(screen.getByTestId("route-line", INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByTestId("thumbnail-map", INCLUDE_HIDDEN)).toBeNull();
});

test("drops the previous image when it is recycled for another ride", async () => {
  const { route, routeMap } = await renderThumbnail();
  await screen.findByTestId("thumbnail-map", INCLUDE_HIDDEN);
  routeMap.renderSnapshot.mockReturnValue(new Promise(() => {}));

  await screen.rerender(<RouteThumbnail rideId="other" route={route} sizePt={88} />);

  expect(screen.queryByTestId("thumbnail-map", INCLUDE_HIDDEN)).toBeNull();
});

test("requests no map for a ride without points", async () => {
  const { routeMap } = await renderThumbnail("success", { pointCount: 0 });

  expect(routeMap.renderSnapshot).not.toHaveBeenCalled();
});
