import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import {
  driveLegs,
  getActiveRide,
  launchRecording,
  relaunchServices,
} from "../../../../dev/testing/recording";
import { findInaccessibleControls, renderApp } from "../../../../dev/testing/renderApp";
import {
  driveOnScreen,
  holdButton,
  pressButton,
  renderRecordingSpeedometer,
  renderSpeedometer,
  tapHoldButton,
} from "../../../../dev/testing/speedometer";

const CRUISE = { durationS: 61, speedKmh: 60 };

describe("recording", () => {
  test("waits for GPS after Start", async () => {
    await renderSpeedometer();

    await pressButton("Start");

    expect(await screen.findByText("Waiting for GPS")).toBeOnTheScreen();
  });

  test("shows the riding time, the distance and the badge", async () => {
    await driveOnScreen(await renderRecordingSpeedometer(), CRUISE);

    expect(screen.getByLabelText("Riding time: 1 minute 1 second")).toHaveTextContent(/1:01/);
    expect(screen.getByLabelText("Distance: 1.00 kilometres")).toBeOnTheScreen();
    expect(screen.getByText("Recording")).toBeOnTheScreen();
  });

  test("shows Auto-paused after a stop", async () => {
    await driveOnScreen(await renderRecordingSpeedometer(), { durationS: 61, speedKmh: 0 });

    expect(screen.getByText("Auto-paused")).toBeOnTheScreen();
  });

  test("stays paused after a double tap on Pause", async () => {
    await renderRecordingSpeedometer();

    await pressButton("Pause");
    await pressButton("Resume");

    expect(screen.getByText("Paused")).toBeOnTheScreen();
  });

  test("resumes with Resume", async () => {
    const services = await renderRecordingSpeedometer();
    await pressButton("Pause");
    await driveOnScreen(services, CRUISE);

    await pressButton("Resume");

    expect(screen.getByText("Recording")).toBeOnTheScreen();
  });

  test.each([
    ["idle", renderSpeedometer],
    ["recording", renderRecordingSpeedometer],
  ])("has labelled 64 pt controls while %s", async (_state, renderState) => {
    await renderState();

    expect(findInaccessibleControls()).toEqual([]);
  });
});

describe("Stop", () => {
  test("shows a hint after a tap", async () => {
    await renderRecordingSpeedometer();

    await tapHoldButton("Hold to stop");

    expect(screen.getByText("Keep holding")).toBeOnTheScreen();
  });

  test("opens Ride detail after a hold", async () => {
    await driveOnScreen(await renderRecordingSpeedometer(), CRUISE);

    await holdButton("Hold to stop");

    expect(await screen.findByRole("button", { name: "Export GPX" })).toBeOnTheScreen();
  });

  test("has an action for screen readers", async () => {
    await renderRecordingSpeedometer();

    await fireEvent(screen.getByRole("button", { name: "Hold to stop" }), "accessibilityAction");

    expect(await screen.findByText("Discard this short ride?")).toBeOnTheScreen();
  });

  test.each([
    ["Discard", "Start", 0],
    ["Keep", "Export GPX", 1],
  ])("%s on a short ride leads to %s with %d stored rides", async (choice, nextButton, expectedCount) => {
    const services = await renderRecordingSpeedometer();
    await holdButton("Hold to stop");

    await pressButton(choice);

    expect(await screen.findByRole("button", { name: nextButton })).toBeOnTheScreen();
    expect(await services.database.getAll("SELECT id FROM rides")).toHaveLength(expectedCount);
  });

  test("says when the ride cannot be saved", async () => {
    const services = await renderRecordingSpeedometer();
    services.sqlFaults.isWriteFailing = true;

    await holdButton("Hold to stop");

    expect(await screen.findByText("The ride couldn’t be saved")).toBeOnTheScreen();
  });
});

describe("recovery", () => {
  async function renderAfterKill(path = "/") {
    const killedServices = await launchRecording({ safetyAccepted: true });
    await driveLegs(killedServices, CRUISE);
    await killedServices.recorder.flush();
    const services = await relaunchServices(killedServices);
    await renderApp(services, path);
    return services;
  }

  test("asks with the ride's distance", async () => {
    await renderAfterKill();

    expect(screen.getByText("Resume or finish?")).toBeOnTheScreen();
    expect(screen.getByLabelText("Distance: 1.00 kilometres")).toBeOnTheScreen();
  });

  test("waits until the Speedometer is showing", async () => {
    await renderAfterKill("/safety");
    expect(screen.queryByText("Resume or finish?", { includeHiddenElements: true })).toBeNull();

    await pressButton("Back");

    expect(await screen.findByText("Resume or finish?")).toBeOnTheScreen();
  });

  test("resumes the ride", async () => {
    const services = await renderAfterKill();

    await pressButton("Resume ride");

    expect(getActiveRide(services)).toMatchObject({ status: "recording", movingTimeS: 61 });
  });

  test("finishes the ride into Ride detail", async () => {
    await renderAfterKill();

    await pressButton("Finish ride");

    expect(await screen.findByRole("button", { name: "Export GPX" })).toBeOnTheScreen();
  });
});

describe("touch lock", () => {
  test("leaves the unlock button as the only control", async () => {
    await renderRecordingSpeedometer({}, { isBackgroundGranted: false });

    await pressButton("Lock");

    expect(screen.getAllByRole("button")).toEqual([screen.getByRole("button", { name: "Hold to unlock" })]);
  });

  test("swallows the back gesture", async () => {
    await renderSpeedometer();
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");

    await pressButton("Lock");

    expect(addEventListener.mock.lastCall[1]()).toBe(true);
  });

  test("ends with a hold", async () => {
    await renderSpeedometer();
    await pressButton("Lock");

    await holdButton("Hold to unlock");

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });
});

describe("keep awake", () => {
  test.each([true, false])("follows the setting %s", async (keepAwake) => {
    const services = await renderSpeedometer({ keepAwake });

    expect(services.screen.store.getState().isKeptAwake).toBe(keepAwake);
  });

  test("ends, with GPS, when another screen covers the dial", async () => {
    const services = await renderSpeedometer();

    await pressButton("Settings");
    await act(() => services.tracking.waitUntilIdle());

    expect(services.screen.store.getState().isKeptAwake).toBe(false);
    expect(services.location.store.getState().trackingMode).toBe("off");
  });
});
