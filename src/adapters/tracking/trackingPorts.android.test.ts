import { openSettings, sendIntent } from "expo-linking";
import {
  emitPosition,
  locationNextModule,
  nativeState,
  resetNativeState,
} from "../../../dev/testing/expoLocationNextMock";
import { createTrackingPorts } from "./trackingPorts";

jest.mock(
  "expo-location/next",
  () => jest.requireActual("../../../dev/testing/expoLocationNextMock").locationNextModule,
);
jest.mock("expo-linking", () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));

const CONTENT = { title: "0:05 · 0.10 km", body: "Recording" };

let location;
let lockScreen;
let fixListener;

beforeEach(() => {
  // Android freezes timers in the background, so the adapter must work without them.
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetNativeState();
  ({ location, lockScreen } = createTrackingPorts());
  fixListener = jest.fn(async () => undefined);
  location.setFixListener(fixListener);
});

function getSources() {
  return { watcherCount: nativeState.watchers.size, isServiceRunning: nativeState.notification !== null };
}

describe("tracking modes", () => {
  test.each([
    ["off", "foreground", { watcherCount: 1, isServiceRunning: false }],
    ["foreground", "foreground", { watcherCount: 1, isServiceRunning: false }],
    ["foreground", "background", { watcherCount: 1, isServiceRunning: true }],
    ["foreground", "off", { watcherCount: 0, isServiceRunning: false }],
    ["background", "foreground", { watcherCount: 1, isServiceRunning: false }],
    ["background", "off", { watcherCount: 0, isServiceRunning: false }],
  ])("overlapping calls with %s then %s leave %j", async (firstMode, secondMode, expectedSources) => {
    await Promise.all([location.setTrackingMode(firstMode), location.setTrackingMode(secondMode)]);

    expect(getSources()).toEqual(expectedSources);
  });

  test("watches with the automotive profile", async () => {
    await location.setTrackingMode("foreground");

    expect([...nativeState.watchers][0].profile).toBe("automotiveNavigation");
  });

  test("replaces the watcher when the background mode is repeated", async () => {
    await location.setTrackingMode("background");
    const [firstWatcher] = nativeState.watchers;

    await location.setTrackingMode("background");

    expect(nativeState.watchers.size).toBe(1);
    expect(nativeState.watchers.has(firstWatcher)).toBe(false);
  });

  test("keeps the service and its text when the background mode is repeated", async () => {
    await location.setTrackingMode("background");
    await lockScreen.show(CONTENT);

    await location.setTrackingMode("background");

    expect(nativeState).toMatchObject({ serviceStartCount: 1, notification: CONTENT });
  });

  test("keeps the service running after a swipe from Recents", async () => {
    await location.setTrackingMode("background");

    expect(nativeState.persistedOptions.stopOnTaskRemoved).toBe(false);
  });

  test("clears the service options that a killed process left behind", async () => {
    nativeState.persistedOptions = {};

    await location.setTrackingMode("off");

    expect(nativeState.persistedOptions).toBeNull();
  });

  test("retries a failed service start", async () => {
    nativeState.failingStartCount = 1;

    await location.setTrackingMode("background");

    expect(getSources().isServiceRunning).toBe(true);
  });

  test("rejects after the second failed service start", async () => {
    nativeState.failingStartCount = 2;

    await expect(location.setTrackingMode("background")).rejects.toThrow("stopping");
  });

  test("leaves no watcher or service options after a start in the background", async () => {
    nativeState.isForegrounded = false;

    await expect(location.setTrackingMode("background")).rejects.toThrow("foreground");

    expect(nativeState).toMatchObject({ persistedOptions: null, watchers: new Set() });
  });

  test("rejects without location permission", async () => {
    nativeState.permission.granted = false;

    await expect(location.setTrackingMode("foreground")).rejects.toThrow("not granted");
  });
});

describe("fixes", () => {
  test("delivers a position while the screen is locked", async () => {
    await location.setTrackingMode("background");
    nativeState.isForegrounded = false;

    emitPosition();

    expect(fixListener).toHaveBeenCalledWith([
      { t: 1000, lat: 46, lon: 8, mslAltM: 500, ellipsoidAltM: 550, speedMps: 20, accuracyM: 5 },
    ]);
  });

  test("maps unknown and non-finite values to null", async () => {
    await location.setTrackingMode("foreground");

    emitPosition({ speed: null, horizontalAccuracy: Infinity, altitude: NaN, mslAltitude: null });

    expect(fixListener).toHaveBeenCalledWith([
      expect.objectContaining({ speedMps: null, accuracyM: null, ellipsoidAltM: null, mslAltM: null }),
    ]);
  });
});

describe("notification", () => {
  test("is updated in the background", async () => {
    await location.setTrackingMode("background");
    nativeState.isForegrounded = false;

    await lockScreen.show(CONTENT);

    expect(nativeState.notification).toEqual(CONTENT);
  });

  test("starts no service in the foreground mode", async () => {
    await location.setTrackingMode("foreground");

    await lockScreen.show(CONTENT);

    expect(nativeState.serviceStartCount).toBe(0);
  });

  test("an update that precedes a stop does not outlive it", async () => {
    await location.setTrackingMode("background");

    await Promise.all([lockScreen.show(CONTENT), location.setTrackingMode("off")]);

    expect(nativeState).toMatchObject({ notification: null, persistedOptions: null });
  });

  test("an update that follows a stop does not start the service again", async () => {
    await location.setTrackingMode("background");

    await Promise.all([location.setTrackingMode("off"), lockScreen.show(CONTENT)]);

    expect(nativeState).toMatchObject({ notification: null, persistedOptions: null });
  });

  test("does not show the previous ride's text", async () => {
    await location.setTrackingMode("background");
    await lockScreen.show(CONTENT);
    await location.setTrackingMode("foreground");

    await location.setTrackingMode("background");

    expect(nativeState.notification).toEqual({ title: "Tarmark", body: "Recording your ride" });
  });

  test("hide does not interrupt recording", async () => {
    await location.setTrackingMode("background");

    await lockScreen.hide();

    expect(getSources()).toEqual({ watcherCount: 1, isServiceRunning: true });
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
    [{ scope: "whenInUse" }, { isBackgroundGranted: false }],
    [{ accuracy: "reduced" }, { isPrecise: false }],
  ])("maps permission %j to %j", async (permission, expectedAccess) => {
    Object.assign(nativeState.permission, permission);

    expect(await location.getAccess()).toMatchObject(expectedAccess);
  });

  test.each(["areServicesEnabled", "isNotificationGranted"])("reports %s as false", async (field) => {
    nativeState[field] = false;

    expect((await location.getAccess())[field]).toBe(false);
  });

  test.each([
    ["requestForegroundPermission", "requestForegroundPermissions"],
    ["requestBackgroundPermission", "requestBackgroundPermissions"],
    ["requestNotificationPermission", "requestNotificationPermissions"],
  ])("%s calls %s", async (portMethod, libraryFunction) => {
    await location[portMethod]();

    expect(locationNextModule.Location[libraryFunction]).toHaveBeenCalledTimes(1);
  });

  test("opens the app's settings", async () => {
    await location.openSystemSettings("app");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test("opens the device's location switch", async () => {
    await location.openSystemSettings("locationServices");

    expect(sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");
  });
});
