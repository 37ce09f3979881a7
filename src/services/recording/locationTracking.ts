import { createSerialQueue } from "../../core/serialQueue";
import { chooseTrackingMode } from "../../features/recording/core/trackingPolicy";
import type { TrackingMode } from "../../ports/LocationProvider";
import type { ServiceContext } from "../serviceContext";
import { refreshLocationAccess } from "./locationAccess";
import type { RideRecorder } from "./rideRecorder";

export interface LocationTracking {
  /** Resolves when every change of the fix source that is due has been made. */
  waitUntilIdle: () => Promise<void>;
}

/** Clears an earlier failure. Like any change of the location store, this also updates the tracking mode. */
export function retryBackgroundTracking({ locationStore }: ServiceContext): void {
  locationStore.setState({ isBackgroundStartFailing: false });
}

/** Keeps the fix source in the mode that the dial, the ride and the permissions call for. */
export function startLocationTracking(context: ServiceContext, recorder: RideRecorder): LocationTracking {
  const { appLifecycle, location, locationStore, recordingStore } = context;
  const enqueue = createSerialQueue();
  /** Null makes the next update call the provider even if the mode is unchanged. */
  let requestedMode: TrackingMode | null = null;

  async function requestMode(mode: TrackingMode): Promise<void> {
    requestedMode = mode;
    try {
      await location.setTrackingMode(mode);
      locationStore.setState({ trackingMode: mode });
    } catch {
      locationStore.setState({ trackingMode: "off" });
      if (mode === "background") locationStore.setState({ isBackgroundStartFailing: true });
    }
  }

  async function applyMode(): Promise<void> {
    const state = locationStore.getState();
    const mode = chooseTrackingMode({
      ...state,
      currentMode: state.trackingMode,
      isAppActive: appLifecycle.isActive(),
      isRideActive: recordingStore.getState().activeRide !== null,
    });
    if (mode !== requestedMode) await requestMode(mode);
    void recorder.setSuspended(
      !appLifecycle.isActive() && locationStore.getState().trackingMode !== "background",
    );
  }

  function scheduleUpdate(): void {
    void enqueue(applyMode);
  }

  async function handleForeground(): Promise<void> {
    await refreshLocationAccess(context);
    void recorder.refresh();
    const isStalled = recordingStore.getState().gpsQuality === "none";
    if (isStalled && appLifecycle.isActive()) requestedMode = null;
    retryBackgroundTracking(context);
  }

  location.setFixListener(recorder.handleFixes);
  locationStore.subscribe(scheduleUpdate);
  recordingStore.subscribe(({ activeRide }, previousState) => {
    if (activeRide?.id !== previousState.activeRide?.id) retryBackgroundTracking(context);
  });
  appLifecycle.subscribe((isActive) => {
    if (isActive) void enqueue(handleForeground);
    else void recorder.flush();
    scheduleUpdate();
  });
  // The first update requests "off", which stops a task or service that a killed process left running.
  scheduleUpdate();

  return { waitUntilIdle: () => enqueue(applyMode) };
}
