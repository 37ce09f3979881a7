import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { startRideAt } from "../../../../dev/drives/replayFixes";
import { findInaccessibleControls } from "../../../../dev/testing/renderApp";
import { firePan, layOutRideScreen, renderRideScreen } from "../../../../dev/testing/rideScreens";
import { findRide } from "../../../services/repositories/rideRepository";

// expo-router/testing-library installs Reanimated's mock, which neither computes nor updates animated values.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

/** The plot is 296 pt wide for the 10 km of the ride. */
const PT_PER_KM = 29.6;

function renderTrimScreen(options = {}) {
  return renderRideScreen({ subpath: "/trim", ...options });
}

function getButton(name: string) {
  return screen.getByRole("button", { name });
}

async function confirmHalfTrim() {
  await firePan("end-handle-pan", { translationX: -5 * PT_PER_KM });
  await waitFor(() => expect(getButton("Trim ride")).toBeEnabled());
  await userEvent.press(getButton("Trim ride"));
}

test("has nothing to confirm until a handle moves", async () => {
  await renderTrimScreen();

  expect(getButton("Trim ride")).toBeDisabled();
});

test("previews the figures after a drag", async () => {
  await renderTrimScreen();

  await firePan("start-handle-pan", { translationX: 2 * PT_PER_KM });

  expect(await screen.findByLabelText(/^Distance, (7\.98|8\.00) kilometres$/)).toBeOnTheScreen();
});

test("draws the kept part of the route after a drag", async () => {
  await renderTrimScreen();
  const originalPathData = screen.getAllByTestId("route-line").at(-1).props.d;

  await firePan("start-handle-pan", { translationX: 5 * PT_PER_KM });

  expect(originalPathData).toMatch(/^M36\.0 /);
  await waitFor(() => expect(screen.getAllByTestId("route-line").at(-1).props.d).toMatch(/^M180\.0 /));
});

test("stops a handle before it reaches the other", async () => {
  await renderTrimScreen({ legs: [{ durationS: 1005, speedKmh: 36 }] });
  await firePan("end-handle-pan", { translationX: -4 * PT_PER_KM });
  await screen.findByLabelText("Cut from end, 4.00 kilometres");

  await firePan("start-handle-pan", { translationX: 1000 });

  expect(await screen.findByLabelText("Cut from start, 5.90 kilometres")).toBeOnTheScreen();
});

test.each([
  ["100 m", {}, "0.10 kilometres"],
  ["10 m on a short ride", { pointCount: 50 }, "0.01 kilometres"],
  ["a tenth of a mile", { settings: { units: "imperial" } }, "0.10 miles"],
])("steps by %s", async (_, options, expectedCut) => {
  await renderTrimScreen(options);

  await userEvent.press(getButton("Cut more from the start"));

  expect(screen.getByLabelText(`Cut from start, ${expectedCut}`)).toBeOnTheScreen();
});

test("lets a screen reader adjust a handle", async () => {
  await renderTrimScreen({ legs: [{ durationS: 990, speedKmh: 36 }] });
  const handle = screen.getByRole("slider", { name: "New end" });

  await fireEvent(handle, "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(handle).toHaveAccessibilityValue({ text: "0.20 kilometres cut" });
});

test("changes nothing when the rider cancels", async () => {
  const { services, ride } = await renderTrimScreen();
  await confirmHalfTrim();

  await userEvent.press(getButton("Cancel"));

  expect(await findRide(services.database, ride.id)).toEqual(ride);
});

test("returns to Ride detail with the trimmed figures", async () => {
  await renderRideScreen();
  await userEvent.press(getButton("Trim ride"));
  await layOutRideScreen();
  await confirmHalfTrim();

  await userEvent.press(getButton("Trim"));

  expect(await screen.findByLabelText("Stops, 0")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Distance, (4\.98|5\.00) kilometres$/)).toBeOnTheScreen();
});

test("says when the trim cannot be saved", async () => {
  const { services } = await renderTrimScreen();
  await confirmHalfTrim();
  services.sqlFaults.isWriteFailing = true;

  await userEvent.press(getButton("Trim"));

  expect(await screen.findByText(/^The ride couldn’t be trimmed/)).toBeOnTheScreen();
});

test("says when too little would be left", async () => {
  await renderTrimScreen({ legs: [{ durationS: 100, speedKmh: 100 }] });

  await firePan("start-handle-pan", { translationX: 1000 });

  expect(await screen.findByText(/^Too little of the ride would be left/)).toBeOnTheScreen();
  expect(getButton("Trim ride")).toBeDisabled();
});

test("is unavailable while a ride is open", async () => {
  const { services } = await renderTrimScreen();

  await act(() => startRideAt(services));

  expect(screen.getByText("Finish your current ride first")).toBeOnTheScreen();
});

test("is unavailable for a ride of one point", async () => {
  await renderTrimScreen({ pointCount: 1 });

  expect(screen.getByText("This ride is too short to trim")).toBeOnTheScreen();
});

test("has labelled 64 pt controls", async () => {
  await renderTrimScreen();

  expect(findInaccessibleControls()).toEqual([]);
});
