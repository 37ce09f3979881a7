import type { Clock } from "../../ports/Clock";
import type { ServiceContext } from "../serviceContext";
import { refreshLocationAccess } from "./locationAccess";
import type { RideRecorder } from "./rideRecorder";

/** Short enough that the riding time changes at an even pace. */
const DISPLAY_REFRESH_INTERVAL_MS = 250;
/** The quick settings panel switches location services without the app leaving the foreground. */
const ACCESS_POLL_INTERVAL_MS = 3000;

/** Keeps the visible screen current between fixes. Recording does not depend on these timers. */
export function startForegroundTimers(context: ServiceContext, recorder: RideRecorder): void {
  const { appLifecycle, clock, locationStore, recordingStore } = context;
  let cancelFunctions: (() => void)[] = [];

  function pollAccess(): void {
    if (recordingStore.getState().gpsQuality === "none") void refreshLocationAccess(context);
  }

  function updateTimers(): void {
    const { isDialVisible, trackingMode } = locationStore.getState();
    const shouldRun = appLifecycle.isActive() && (isDialVisible || trackingMode !== "off");
    if (!shouldRun) {
      cancelFunctions.splice(0).forEach((cancel) => cancel());
    } else if (cancelFunctions.length === 0) {
      void recorder.refresh();
      cancelFunctions = [
        startInterval(clock, () => void recorder.refresh(), DISPLAY_REFRESH_INTERVAL_MS),
        startInterval(clock, pollAccess, ACCESS_POLL_INTERVAL_MS),
      ];
    }
  }

  appLifecycle.subscribe(updateTimers);
  locationStore.subscribe(updateTimers);
}

function startInterval(clock: Clock, callback: () => void, intervalMs: number): () => void {
  let cancelTimer = clock.setTimer(handleTimer, intervalMs);
  function handleTimer(): void {
    cancelTimer = clock.setTimer(handleTimer, intervalMs);
    callback();
  }
  return () => cancelTimer();
}
