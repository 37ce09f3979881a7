import { setImmediate } from "node:timers/promises";

/** expo-location/next, as its Android source behaves. */

function createInitialState() {
  return {
    permission: { granted: true, canAskAgain: true, scope: "always", accuracy: "full" },
    isNotificationGranted: true,
    areServicesEnabled: true,
    isForegrounded: true,
    watchers: new Set(),
    /** Null while the service is not running. */
    notification: null,
    /** While these exist, the library starts the service on the next return to the foreground. */
    persistedOptions: null,
    serviceStartCount: 0,
    /** The number of upcoming service starts that fail. */
    failingStartCount: 0,
  };
}

export const nativeState = createInitialState();

export function resetNativeState() {
  Object.assign(nativeState, createInitialState());
}

/** A watcher runs in the background only while the service does. */
export function emitPosition(overrides = {}) {
  if (!nativeState.isForegrounded && nativeState.notification === null) return;
  const position = {
    timestamp: 1000,
    coordinates: { latitude: 46, longitude: 8 },
    altitude: 550,
    mslAltitude: 500,
    horizontalAccuracy: 5,
    speed: 20,
    ...overrides,
  };
  nativeState.watchers.forEach(({ onPosition }) => onPosition(position));
}

function assertPermission() {
  if (!nativeState.permission.granted) throw new Error("Foreground location permissions are not granted");
}

function startService() {
  if (!nativeState.isForegrounded) throw new Error("The session must start in the foreground");
  if (nativeState.failingStartCount > 0) {
    nativeState.failingStartCount -= 1;
    throw new Error("The previous session is stopping");
  }
  nativeState.serviceStartCount += 1;
}

export const locationNextModule = {
  LocationProfile: { AUTOMOTIVE_NAVIGATION: "automotiveNavigation" },
  LocationScope: { ALWAYS: "always" },
  LocationAccuracy: { REDUCED: "reduced" },
  Location: {
    getForegroundPermissions: async () => nativeState.permission,
    getNotificationPermissions: async () => ({ granted: nativeState.isNotificationGranted }),
    requestForegroundPermissions: jest.fn(),
    requestBackgroundPermissions: jest.fn(),
    requestNotificationPermissions: jest.fn(),
    hasLocationServicesEnabled: () => nativeState.areServicesEnabled,
    watchPosition(watcher) {
      assertPermission();
      nativeState.watchers.add(watcher);
      return { dispose: () => nativeState.watchers.delete(watcher) };
    },
    async ensureBackgroundSessionStarted(options) {
      await setImmediate();
      assertPermission();
      nativeState.persistedOptions = options;
      if (nativeState.notification === null) startService();
      nativeState.notification = { title: options.notificationTitle, body: options.notificationBody };
    },
    async stopBackgroundSession() {
      nativeState.persistedOptions = null;
      nativeState.notification = null;
    },
  },
};
