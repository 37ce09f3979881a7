import { act, screen, userEvent } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { FULL_ACCESS } from "../fakes/fakeLocationProvider";
import { createNodePorts } from "../fakes/nodePorts";
import { driveLegs, waitUntilSettled } from "./recording";
import { launchTestServices, renderApp } from "./renderApp";

/** Every permission prompt is refused, so the access stays as given. */
export async function renderSpeedometer(settings = {}, accessChanges = {}) {
  const ports = createNodePorts();
  ports.location.store.setState({ access: { ...FULL_ACCESS, ...accessChanges }, promptAnswer: "deny" });
  const services = await launchTestServices(settings, ports);
  await renderApp(services);
  await act(() => waitUntilSettled(services));
  return services;
}

export async function renderRecordingSpeedometer(settings = {}, accessChanges = {}) {
  const services = await renderSpeedometer(settings, accessChanges);
  await act(async () => {
    await services.startRide();
    await waitUntilSettled(services);
  });
  return services;
}

export function driveOnScreen(services, ...legs) {
  return act(() => driveLegs(services, ...legs));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export function holdButton(label: string) {
  const gesture = createGestureController(label);
  return act(async () => {
    gesture.begin();
    gesture.activate();
    gesture.end();
  });
}

export function tapHoldButton(label: string) {
  const gesture = createGestureController(label);
  return act(async () => {
    gesture.begin();
    gesture.fail();
  });
}
