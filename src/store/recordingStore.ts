import { createStore, type StoreApi } from "zustand/vanilla";
import type { Ride } from "../core/ride";
import type { ActiveRide } from "../features/recording/core/activeRide";
import type { GpsQuality } from "../features/recording/core/fixQuality";

/** What the recorder publishes. Only the recorder writes to this store. */
export interface RecordingState {
  /** The smoothed speed, or null without a current fix. */
  speedMps: number | null;
  gpsQuality: GpsQuality;
  activeRide: ActiveRide | null;
  /** A ride that a killed process left open, until the rider resumes or finishes it. */
  interruptedRide: Ride | null;
  /** True above 10 km/h during a ride, when Rename and Delete are unavailable. */
  isEditingLocked: boolean;
  isStorageFailing: boolean;
}

export type RecordingStore = StoreApi<RecordingState>;

export function createRecordingStore(): RecordingStore {
  return createStore<RecordingState>(() => ({
    speedMps: null,
    gpsQuality: "none",
    activeRide: null,
    interruptedRide: null,
    isEditingLocked: false,
    isStorageFailing: false,
  }));
}

export function selectIsRideOpen(state: RecordingState): boolean {
  return state.activeRide !== null || state.interruptedRide !== null;
}
