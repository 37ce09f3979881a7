import { watchPositionAsync, type LocationObject, type LocationSubscription } from "expo-location";
import type { Fix } from "../../core/fix";
import { createSerialQueue } from "../../core/serialQueue";
import type { FixListener, TrackingMode } from "../../ports/LocationProvider";
import {
  LOCATION_OPTIONS,
  setLocationTaskListener,
  startLocationTask,
  stopLocationTask,
} from "./iosLocationTask";
import type { FixSource } from "./locationParts";
import { normalizeFix } from "./normalizeFix";

/** A watcher in "foreground" mode and the location task in "background" mode, never both. */
export function createIosFixSource(): FixSource {
  const enqueue = createSerialQueue();
  let fixListener: FixListener | null = null;
  let watcher: LocationSubscription | null = null;
  let isTaskExpected = false;

  async function emitLocations(locations: LocationObject[]): Promise<void> {
    if (locations.length === 0) return;
    await fixListener?.(locations.map(convertToFix).sort((first, second) => first.t - second.t));
  }

  async function applyTrackingMode(mode: TrackingMode): Promise<void> {
    isTaskExpected = false;
    watcher?.remove();
    watcher = null;
    await stopLocationTask();

    if (mode === "foreground") {
      watcher = await watchPositionAsync(LOCATION_OPTIONS, (location) => emitLocations([location]));
    } else if (mode === "background") {
      await startLocationTask();
      isTaskExpected = true;
    }
  }

  /** Checks isTaskExpected again, because a ride may have started while this waited in the queue. */
  async function stopUnexpectedTask(): Promise<void> {
    if (!isTaskExpected) await stopLocationTask();
  }

  setLocationTaskListener((locations) =>
    isTaskExpected ? emitLocations(locations) : enqueue(stopUnexpectedTask),
  );

  return {
    setFixListener(listener) {
      fixListener = listener;
    },
    setTrackingMode: (mode) => enqueue(() => applyTrackingMode(mode)),
  };
}

function convertToFix({ timestamp, coords }: LocationObject): Fix {
  return normalizeFix({
    t: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    mslAltM: coords.mslAltitude,
    ellipsoidAltM: coords.altitude,
    speedMps: coords.speed,
    accuracyM: coords.accuracy,
  });
}
