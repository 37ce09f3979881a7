import { Location, LocationProfile, type Position, type PositionWatchHandle } from "expo-location/next";
import type { Fix } from "../../core/fix";
import type { FixListener } from "../../ports/LocationProvider";
import type { ForegroundService } from "./androidForegroundService";
import type { FixSource } from "./locationParts";
import { normalizeFix } from "./normalizeFix";

/** One watcher, with the foreground service added in "background" mode. Mode changes must not overlap. */
export function createAndroidFixSource(service: ForegroundService): FixSource {
  let fixListener: FixListener | null = null;
  /** The watcher stops when this handle is garbage-collected. */
  let watcher: PositionWatchHandle | null = null;

  function startWatcher(): void {
    watcher = Location.watchPosition({
      // High accuracy at 1 Hz. The default profile is balanced power at 0.2 Hz.
      profile: LocationProfile.AUTOMOTIVE_NAVIGATION,
      onPosition: (position) => void fixListener?.([convertToFix(position)]),
    });
  }

  function stopWatcher(): void {
    watcher?.dispose();
    watcher = null;
  }

  async function startBackgroundTracking(): Promise<void> {
    try {
      // The watcher comes first, so that fixes keep arriving during the service's start.
      startWatcher();
      await service.start();
    } catch (error) {
      stopWatcher();
      await service.stop();
      throw error;
    }
  }

  return {
    setFixListener(listener) {
      fixListener = listener;
    },
    async setTrackingMode(mode) {
      stopWatcher();
      if (mode === "background") return startBackgroundTracking();
      await service.stop();
      if (mode === "foreground") startWatcher();
    },
  };
}

function convertToFix(position: Position): Fix {
  return normalizeFix({
    t: position.timestamp,
    lat: position.coordinates.latitude,
    lon: position.coordinates.longitude,
    mslAltM: position.mslAltitude,
    ellipsoidAltM: position.altitude,
    speedMps: position.speed,
    accuracyM: position.horizontalAccuracy,
  });
}
