import { screen, userEvent } from "@testing-library/react-native";
import { startRideAt } from "../../../../dev/drives/replayFixes";
import { storeHillRide } from "../../../../dev/testing/hillRide";
import { findInaccessibleControls, launchTestServices, renderApp } from "../../../../dev/testing/renderApp";
import { layOutRideScreen } from "../../../../dev/testing/rideScreens";
import { findOpenRide } from "../../../services/repositories/rideRepository";

async function renderWithFault(fault: string) {
  const services = await launchTestServices();
  const ride = await storeHillRide(services);
  services.sqlFaults[fault] = true;
  await renderApp(services, `/rides/${ride.id}`);
  return services;
}

test("shows a skeleton until the ride is read", async () => {
  const services = await renderWithFault("isReadDelayed");
  expect(screen.getByRole("progressbar", { name: "Loading the ride" })).toBeOnTheScreen();

  services.sqlFaults.isReadDelayed = false;
  await layOutRideScreen();

  expect(screen.getByText("Hill road")).toBeOnTheScreen();
});

test("shows the ride after a failed read is tried again", async () => {
  const services = await renderWithFault("isReadFailing");
  await screen.findByText("This ride couldn’t be opened");
  services.sqlFaults.isReadFailing = false;

  await userEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Hill road")).toBeOnTheScreen();
});

test("says that an unknown ride is not on the phone", async () => {
  await renderApp(await launchTestServices(), "/rides/unknown");

  expect(await screen.findByText("This ride isn’t on this phone")).toBeOnTheScreen();
  expect(findInaccessibleControls()).toEqual([]);
});

test("leads from an open ride to the Speedometer", async () => {
  const services = await launchTestServices();
  await startRideAt(services);
  await renderApp(services, `/rides/${(await findOpenRide(services.database)).id}`);

  await userEvent.press(await screen.findByRole("button", { name: "Go to speedometer" }));

  expect(await screen.findByRole("button", { name: "Pause" })).toBeOnTheScreen();
});
