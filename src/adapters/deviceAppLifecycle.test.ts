import { AppState } from "react-native";
import { deviceAppLifecycle } from "./deviceAppLifecycle";

const stateListeners = new Set();

function setAppState(state) {
  AppState.currentState = state;
  stateListeners.forEach((listener) => listener(state));
}

beforeEach(() => {
  stateListeners.clear();
  setAppState("active");
  jest.spyOn(AppState, "addEventListener").mockImplementation((_event, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  });
});

test.each([
  ["active", true],
  ["inactive", true],
  ["background", false],
])("in the %s state isActive is %s", (state, expectedIsActive) => {
  setAppState(state);

  expect(deviceAppLifecycle.isActive()).toBe(expectedIsActive);
});

test("notifies only when isActive changes", () => {
  const listener = jest.fn();
  deviceAppLifecycle.subscribe(listener);

  ["inactive", "background", "inactive", "active"].forEach(setAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("does not notify after unsubscribing", () => {
  const listener = jest.fn();
  const unsubscribe = deviceAppLifecycle.subscribe(listener);

  unsubscribe();
  setAppState("background");

  expect(listener).not.toHaveBeenCalled();
});
