import type { Ports } from "../ports/Ports";
import { EXPORTS_DIRECTORY } from "./cachePaths";
import { startForegroundTimers } from "./recording/foregroundTimers";
import { refreshLocationAccess } from "./recording/locationAccess";
import { startLocationTracking, type LocationTracking } from "./recording/locationTracking";
import { startLockScreenUpdates } from "./recording/lockScreenUpdates";
import { createRideRecorder, type RideRecorder } from "./recording/rideRecorder";
import { createRideStarter } from "./recording/startRide";
import { createServiceContext, type ServiceContext } from "./serviceContext";
import { loadSettings } from "./settings";

export interface Services extends ServiceContext {
  recorder: RideRecorder;
  tracking: LocationTracking;
  startRide: () => Promise<void>;
  /** Opens the database and loads the stored state, once. After a rejection the next call tries again. */
  initialize: () => Promise<void>;
}

/** Synchronous, so that the fix listener exists before the system delivers its first event. */
export function createServices(ports: Ports): Services {
  const context = createServiceContext(ports);
  const recorder = createRideRecorder(context);
  const tracking = startLocationTracking(context, recorder);
  startLockScreenUpdates(context);
  startForegroundTimers(context, recorder);

  async function loadState(): Promise<void> {
    await context.database.initialize();
    await loadSettings(context);
    await recorder.loadInterruptedRide();
    await refreshLocationAccess(context);
    // The system also purges the cache, so a failure here must not keep the app from starting.
    await context.fileCache.removeDirectory(EXPORTS_DIRECTORY).catch(() => undefined);
  }

  // Android can recreate the activity, and with it the React tree, while a ride keeps recording.
  let initialization: Promise<void> | null = null;
  function initialize(): Promise<void> {
    initialization ??= loadState().catch((error: unknown) => {
      initialization = null;
      throw error;
    });
    return initialization;
  }

  return { ...context, recorder, tracking, startRide: createRideStarter(context, recorder), initialize };
}
