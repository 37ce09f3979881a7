import type { Fix } from "../core/fix";

export interface LocationAccess {
  /** "requestable" while the system can still show its prompt; "denied" once only system settings can grant it. */
  foreground: "requestable" | "granted" | "denied";
  isBackgroundGranted: boolean;
  isPrecise: boolean;
  areServicesEnabled: boolean;
  /** Always true on iOS, where the live activity needs no permission. */
  isNotificationGranted: boolean;
}

/** "foreground" delivers fixes only while the app is visible; "background" also while it is not. */
export type TrackingMode = "off" | "foreground" | "background";

/** The promise settles when any write that the batch caused has finished. It never rejects. */
export type FixListener = (fixes: Fix[]) => Promise<void>;

export interface LocationProvider {
  getAccess: () => Promise<LocationAccess>;
  /** Each request resolves once the rider has answered. Read the outcome with getAccess. */
  requestForegroundPermission: () => Promise<void>;
  requestBackgroundPermission: () => Promise<void>;
  requestNotificationPermission: () => Promise<void>;
  /** "app" is the app's own page; "locationServices" is the device-wide switch, where the system allows a link. */
  openSystemSettings: (page: "app" | "locationServices") => Promise<void>;
  /** Fixes arrive at about 1 Hz, in batches sorted by t. */
  setFixListener: (listener: FixListener) => void;
  /**
   * Replaces the current fix source, so repeating a mode restarts it. Any call also stops a task or
   * service that a killed process left behind. Rejects if the source cannot start.
   * "background" can start only while the app is active.
   */
  setTrackingMode: (mode: TrackingMode) => Promise<void>;
}
