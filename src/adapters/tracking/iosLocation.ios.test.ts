import { setImmediate } from "node:timers/promises";
import { openSettings } from "expo-linking";
import { Accuracy, ActivityType } from "expo-location";
import { createFakeAppLifecycle } from "../../../dev/fakes/fakeAppLifecycle";
import {
  createLocation,
  emitTaskEvent,
  emitWatcherLocation,
  locationModule,
  nativeState,
  resetNativeState,
} from "../../../dev/testing/expoLocationMock";
import { createTrackingPorts } from "./trackingPorts";

jest.mock("expo-location", () => jest.requireActual("../../../dev/testing/expoLocationMock").locationModule);
jest.mock(
  "expo-task-manager",
  () => jest.requireActual("../../../dev/testing/expoLocationMock").taskManagerModule,
);
jest.mock(
  "expo-live-activity",
  () => jest.requireActual("../../../dev/testing/expoLiveActivityMock").liveActivityModule,
);
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

let location;
let fixListener;

beforeEach(() => {
  // The adapter must work without timers.
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetNativeState();
  ({ location } = createTrackingPorts(createFakeAppLifecycle()));
  fixListener = jest.fn(async () => undefined);
  location.setFixListener(fixListener);
});

function getSources() {
  return { watcherCount: nativeState.watchers.size, isTaskRunning: nativeState.taskOptions !== null };
}

function getEmittedTimestamps() {
  return fixListener.mock.calls.map(([fixes]) => fixes.map((fix) => fix.t));
}

describe("tracking modes", () => {
  test.each([
    ["off", "foreground", { watcherCount: 1, isTaskRunning: false }],
    ["foreground", "foreground", { watcherCount: 1, isTaskRunning: false }],
    ["foreground", "background", { watcherCount: 0, isTaskRunning: true }],
    ["foreground", "off", { watcherCount: 0, isTaskRunning: false }],
    ["background", "foreground", { watcherCount: 1, isTaskRunning: false }],
    ["background", "off", { watcherCount: 0, isTaskRunning: false }],
  ])("overlapping calls with %s then %s leave %j", async (firstMode, secondMode, expectedSources) => {
    await Promise.all([location.setTrackingMode(firstMode), location.setTrackingMode(secondMode)]);

    expect(getSources()).toEqual(expectedSources);
  });

  test("watches at navigation accuracy with no distance filter", async () => {
    await location.setTrackingMode("foreground");

    expect([...nativeState.watchers][0].options).toEqual({
      accuracy: Accuracy.BestForNavigation,
      distanceInterval: 0,
    });
  });

  test("starts the task with no pausing and no deferred updates", async () => {
    await location.setTrackingMode("background");

    expect(nativeState.taskOptions).toEqual({
      accuracy: Accuracy.BestForNavigation,
      distanceInterval: 0,
      activityType: ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });
  });

  test("restarts the task when the mode is repeated", async () => {
    await location.setTrackingMode("background");
    await location.setTrackingMode("background");

    expect(nativeState.taskStartCount).toBe(2);
  });

  test("stops a task that a killed process left registered", async () => {
    nativeState.taskOptions = {};

    await location.setTrackingMode("off");

    expect(nativeState.taskOptions).toBeNull();
  });

  test("rejects when the task cannot start", async () => {
    nativeState.areServicesEnabled = false;

    await expect(location.setTrackingMode("background")).rejects.toThrow("Location services are disabled");
  });
});

describe("fixes", () => {
  test("converts a watcher's location and rounds its timestamp", async () => {
    await location.setTrackingMode("foreground");

    emitWatcherLocation(createLocation({ timestamp: 1000.6 }));

    expect(fixListener).toHaveBeenCalledWith([
      { t: 1001, lat: 46, lon: 8, mslAltM: 500, ellipsoidAltM: 550, speedMps: 20, accuracyM: 5 },
    ]);
  });

  test("maps negative speed and accuracy to null", async () => {
    await location.setTrackingMode("foreground");

    emitWatcherLocation(createLocation({ speed: -1, accuracy: -1 }));

    expect(fixListener).toHaveBeenCalledWith([expect.objectContaining({ speedMps: null, accuracyM: null })]);
  });

  test("keeps a zero speed and a negative altitude", async () => {
    await location.setTrackingMode("foreground");

    emitWatcherLocation(createLocation({ speed: 0, mslAltitude: -80 }));

    expect(fixListener).toHaveBeenCalledWith([expect.objectContaining({ speedMps: 0, mslAltM: -80 })]);
  });
});

describe("task events", () => {
  function emitTimestamps(...timestamps) {
    return emitTaskEvent({
      data: { locations: timestamps.map((timestamp) => createLocation({ timestamp })) },
    });
  }

  test("sorts a batch by timestamp", async () => {
    await location.setTrackingMode("background");

    await emitTimestamps(3000, 1000, 2000);

    expect(getEmittedTimestamps()).toEqual([[1000, 2000, 3000]]);
  });

  test("delivers an event while the previous event's write is pending", async () => {
    await location.setTrackingMode("background");
    fixListener.mockReturnValueOnce(new Promise(() => undefined));

    emitTimestamps(1000);
    await emitTimestamps(2000);

    expect(getEmittedTimestamps()).toEqual([[1000], [2000]]);
  });

  test("finishes an event only after the listener's write", async () => {
    await location.setTrackingMode("background");
    let isWritten = false;
    fixListener.mockImplementation(() => setImmediate().then(() => (isWritten = true)));

    await emitTimestamps(1000);

    expect(isWritten).toBe(true);
  });

  test("continues after an error event without locations", async () => {
    await location.setTrackingMode("background");

    await emitTaskEvent({ data: {}, error: { code: 0, message: "kCLErrorLocationUnknown" } });
    await emitTimestamps(1000);

    expect(getEmittedTimestamps()).toEqual([[1000]]);
  });

  test("discards an event that arrives with no ride", async () => {
    nativeState.taskOptions = {};

    await emitTimestamps(1000);

    expect(fixListener).not.toHaveBeenCalled();
  });

  test("stops the task once when overlapping events arrive with no ride", async () => {
    nativeState.taskOptions = {};

    await Promise.all([emitTimestamps(1000), emitTimestamps(2000)]);

    expect(nativeState.taskOptions).toBeNull();
  });

  test("keeps the task when an event arrives during its start", async () => {
    await Promise.all([location.setTrackingMode("background"), emitTimestamps(1000)]);

    expect(getSources().isTaskRunning).toBe(true);
  });
});

describe("access", () => {
  test("reports full access", async () => {
    expect(await location.getAccess()).toEqual({
      foreground: "granted",
      isBackgroundGranted: true,
      isPrecise: true,
      areServicesEnabled: true,
      isNotificationGranted: true,
    });
  });

  test.each([
    [{ granted: false, canAskAgain: true }, { foreground: "requestable" }],
    [{ granted: false, canAskAgain: false }, { foreground: "denied" }],
    [{ ios: { scope: "whenInUse", accuracy: "full" } }, { isBackgroundGranted: false }],
    [{ ios: { scope: "always", accuracy: "reduced" } }, { isPrecise: false }],
  ])("maps permission %j to %j", async (permission, expectedAccess) => {
    Object.assign(nativeState.permission, permission);

    expect(await location.getAccess()).toMatchObject(expectedAccess);
  });

  test("reports that location services are off", async () => {
    nativeState.areServicesEnabled = false;

    expect(await location.getAccess()).toMatchObject({ areServicesEnabled: false });
  });

  test.each([
    ["requestForegroundPermission", "requestForegroundPermissionsAsync"],
    ["requestBackgroundPermission", "requestBackgroundPermissionsAsync"],
  ])("%s calls %s", async (portMethod, libraryFunction) => {
    await location[portMethod]();

    expect(locationModule[libraryFunction]).toHaveBeenCalledTimes(1);
  });

  test("opens the app's settings for location services", async () => {
    await location.openSystemSettings("locationServices");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
