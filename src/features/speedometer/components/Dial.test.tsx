import { screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { StyleSheet } from "react-native";
import { setWindowSize } from "../../../../dev/testing/renderApp";
import { driveOnScreen, pressButton, renderSpeedometer } from "../../../../dev/testing/speedometer";

jest.mock("expo-haptics");

const ALERT_AT_100_KMH = { speedAlert: true, speedAlertMps: 100 / 3.6 };

function getNumeral() {
  return screen.getByTestId("speed-numeral");
}

test("shows -- before the first fix", async () => {
  await renderSpeedometer();

  expect(getNumeral()).toHaveTextContent("--");
});

test("speaks the speed in the rider's units", async () => {
  const services = await renderSpeedometer({ units: "imperial" });

  await driveOnScreen(services, { durationS: 3, speedKmh: 96.6 });

  expect(screen.getByLabelText("60 miles per hour")).toBeOnTheScreen();
});

test("keeps counting above the dial maximum", async () => {
  const services = await renderSpeedometer({ dialMax: 120 });

  await driveOnScreen(services, { durationS: 3, speedKmh: 143 });

  expect(getNumeral()).toHaveTextContent("143");
});

test("shows the GPS quality", async () => {
  const services = await renderSpeedometer();

  await driveOnScreen(services, { durationS: 1, speedKmh: 50, accuracyM: 20 });

  expect(screen.getByText("GPS fair")).toBeOnTheScreen();
});

test.each([
  [320, 568, 131.2],
  [430, 932, 176.3],
  [844, 390, 159.9],
])("at %d × %d the numeral is at least %d pt", async (width, height, minSizePt) => {
  await setWindowSize(width, height);
  await renderSpeedometer();

  expect(StyleSheet.flatten(getNumeral().props.style).fontSize).toBeGreaterThanOrEqual(minSizePt);
});

test.each([
  ["day", "#000000"],
  ["night", "#e08a1e"],
])("in the %s theme the numeral is %s", async (theme, color) => {
  await renderSpeedometer({ theme });

  expect(getNumeral()).toHaveStyle({ color });
});

describe("speed alert", () => {
  test("marks its speed on the dial", async () => {
    await renderSpeedometer(ALERT_AT_100_KMH);

    expect(screen.getByTestId("speed-limit-marker", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("says when the speed is above it", async () => {
    const services = await renderSpeedometer(ALERT_AT_100_KMH);

    await driveOnScreen(services, { durationS: 3, speedKmh: 112 });

    expect(screen.getByLabelText("112 kilometres per hour, above your alert speed")).toBeOnTheScreen();
  });

  test("gives one haptic while the speed hovers around it", async () => {
    const services = await renderSpeedometer(ALERT_AT_100_KMH);
    notificationAsync.mockClear();

    await driveOnScreen(services, ...[102, 99, 102].map((speedKmh) => ({ durationS: 3, speedKmh })));

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });
});

describe("windscreen mode", () => {
  test("mirrors the numeral", async () => {
    await renderSpeedometer();

    await pressButton("Mirror");

    expect(screen.getByTestId("mirrored-speed")).toHaveStyle({ transform: [{ scaleY: -1 }] });
  });

  test("ends with one tap", async () => {
    await renderSpeedometer();
    await pressButton("Mirror");

    await pressButton("Exit windscreen mode");

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });
});
