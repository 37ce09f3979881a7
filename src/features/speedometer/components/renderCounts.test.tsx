import { act } from "@testing-library/react-native";
import { setAppActive } from "../../../../dev/testing/recording";
import { driveOnScreen, pressButton, renderRecordingSpeedometer } from "../../../../dev/testing/speedometer";
import * as dialRing from "./DialRing";
import * as rideControls from "./RideControls";
import * as rideFigures from "./RideFigures";
import * as speedometerLayout from "./SpeedometerLayout";
import * as speedReadout from "./SpeedReadout";

const renderSpies = {
  SpeedometerLayout: jest.spyOn(speedometerLayout, "SpeedometerLayout"),
  DialRing: jest.spyOn(dialRing, "DialRing"),
  RideControls: jest.spyOn(rideControls, "RideControls"),
  SpeedReadout: jest.spyOn(speedReadout, "SpeedReadout"),
  RidingTimeFigure: jest.spyOn(rideFigures, "RidingTimeFigure"),
  DistanceFigure: jest.spyOn(rideFigures, "DistanceFigure"),
};

/** The render count of each component that rendered during one fix. */
async function countRendersOfFix(services, speedKmh) {
  Object.values(renderSpies).forEach((spy) => spy.mockClear());
  await driveOnScreen(services, { durationS: 1, speedKmh });
  const counts = Object.entries(renderSpies).map(([name, spy]) => [name, spy.mock.calls.length]);
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

async function renderAtSpeed(speedKmh) {
  const services = await renderRecordingSpeedometer();
  await driveOnScreen(services, { durationS: 4, speedKmh });
  return services;
}

test("a fix at a standstill renders only the riding time", async () => {
  expect(await countRendersOfFix(await renderAtSpeed(0), 0)).toEqual({ RidingTimeFigure: 1 });
});

test("a fix at a new speed renders the numeral and the figures, but not the arc", async () => {
  expect(await countRendersOfFix(await renderAtSpeed(60), 90)).toEqual({
    SpeedReadout: 1,
    RidingTimeFigure: 1,
    DistanceFigure: 1,
  });
});

test("a fix renders nothing while the app is in the background", async () => {
  const services = await renderAtSpeed(60);
  await act(() => setAppActive(services, false));

  expect(await countRendersOfFix(services, 90)).toEqual({});
});

test("a fix renders nothing while another screen covers the Speedometer", async () => {
  const services = await renderAtSpeed(60);
  await pressButton("Settings");

  expect(await countRendersOfFix(services, 90)).toEqual({});
});
