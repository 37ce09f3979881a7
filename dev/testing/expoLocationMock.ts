import { setImmediate } from "node:timers/promises";

/** expo-location's classic API and expo-task-manager, as their iOS source behaves. */

function createInitialState() {
  return {
    permission: { granted: true, canAskAgain: true, ios: { scope: "always", accuracy: "full" } },
    areServicesEnabled: true,
    watchers: new Set(),
    /** Null while the task is not registered. Registration outlives the process. */
    taskOptions: null,
    taskStartCount: 0,
  };
}

export const nativeState = createInitialState();
let taskExecutor;

export function resetNativeState() {
  Object.assign(nativeState, createInitialState());
}

export function createLocation({ timestamp = 1000, ...coords } = {}) {
  return {
    timestamp,
    coords: {
      latitude: 46,
      longitude: 8,
      altitude: 550,
      mslAltitude: 500,
      accuracy: 5,
      speed: 20,
      ...coords,
    },
  };
}

export function emitWatcherLocation(location) {
  nativeState.watchers.forEach(({ callback }) => callback(location));
}

/** Nothing waits for the previous event's executor. */
export function emitTaskEvent(event) {
  return taskExecutor({ error: null, ...event });
}

function assertPermission() {
  if (!nativeState.permission.granted) throw new Error("Location permission is required");
}

export const taskManagerModule = {
  defineTask(_name, executor) {
    taskExecutor = executor;
  },
};

export const locationModule = {
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: async () => nativeState.permission,
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: async () => nativeState.areServicesEnabled,
  async watchPositionAsync(options, callback) {
    await setImmediate();
    assertPermission();
    const watcher = { options, callback };
    nativeState.watchers.add(watcher);
    return { remove: () => nativeState.watchers.delete(watcher) };
  },
  async startLocationUpdatesAsync(_name, options) {
    await setImmediate();
    if (!nativeState.areServicesEnabled) throw new Error("Location services are disabled");
    assertPermission();
    nativeState.taskOptions = options;
    nativeState.taskStartCount += 1;
  },
  hasStartedLocationUpdatesAsync: async () => nativeState.taskOptions !== null,
  async stopLocationUpdatesAsync() {
    await setImmediate();
    if (nativeState.taskOptions === null) throw new Error("Task not found");
    nativeState.taskOptions = null;
  },
};
