import { createStore, type StoreApi } from "zustand/vanilla";
import type { Fix } from "../../src/core/fix";
import type { AppLifecycle } from "../../src/ports/AppLifecycle";
import type {
  FixListener,
  LocationAccess,
  LocationProvider,
  TrackingMode,
} from "../../src/ports/LocationProvider";

export const FULL_ACCESS: LocationAccess = {
  foreground: "granted",
  isBackgroundGranted: true,
  isPrecise: true,
  areServicesEnabled: true,
  isNotificationGranted: true,
};

export const FRESH_INSTALL_ACCESS: LocationAccess = {
  ...FULL_ACCESS,
  foreground: "requestable",
  isBackgroundGranted: false,
  isNotificationGranted: false,
};

export interface FakeLocationState {
  access: LocationAccess;
  /** The answer to every permission prompt. */
  promptAnswer: "allow" | "deny";
  isBackgroundStartFailing: boolean;
  trackingMode: TrackingMode;
  /** Every prompt and system settings page that the app has opened, in order. */
  requests: string[];
}

export interface FakeLocationProvider extends LocationProvider {
  store: StoreApi<FakeLocationState>;
  /** Passes the fixes to the app only if a phone would, given the access, the tracking mode and the app state. */
  emitFixes: (fixes: Fix[]) => Promise<void>;
}

export function createFakeLocationProvider(appLifecycle: AppLifecycle): FakeLocationProvider {
  let fixListener: FixListener | null = null;
  const store = createStore<FakeLocationState>(() => ({
    access: FULL_ACCESS,
    promptAnswer: "allow",
    isBackgroundStartFailing: false,
    trackingMode: "off",
    requests: [],
  }));

  function recordRequest(request: string): void {
    store.setState(({ requests }) => ({ requests: [...requests, request] }));
  }

  function answerPrompt(request: string, getChanges: (isAllowed: boolean) => Partial<LocationAccess>): void {
    recordRequest(request);
    store.setState(({ access, promptAnswer }) => ({
      access: { ...access, ...getChanges(promptAnswer === "allow") },
    }));
  }

  return {
    store,
    getAccess: async () => store.getState().access,
    requestForegroundPermission: async () =>
      answerPrompt("foreground", (isAllowed) => ({ foreground: isAllowed ? "granted" : "denied" })),
    requestBackgroundPermission: async () =>
      answerPrompt("background", (isAllowed) => ({ isBackgroundGranted: isAllowed })),
    requestNotificationPermission: async () =>
      answerPrompt("notification", (isAllowed) => ({ isNotificationGranted: isAllowed })),
    openSystemSettings: async (page) => recordRequest(`settings:${page}`),
    setFixListener(listener) {
      fixListener = listener;
    },
    async setTrackingMode(mode) {
      const isRejected =
        mode === "background" && (!appLifecycle.isActive() || store.getState().isBackgroundStartFailing);
      store.setState({ trackingMode: isRejected ? "off" : mode });
      if (isRejected) throw new Error('Tracking mode "background" cannot start');
    },
    async emitFixes(fixes) {
      const { access, trackingMode } = store.getState();
      const isPermitted = access.foreground === "granted" && access.areServicesEnabled;
      const isTracking =
        trackingMode === "background" || (trackingMode === "foreground" && appLifecycle.isActive());
      if (isPermitted && isTracking) await fixListener?.(fixes);
    },
  };
}
