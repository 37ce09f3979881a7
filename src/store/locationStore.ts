import { createStore, type StoreApi } from "zustand/vanilla";
import type { LocationAccess, TrackingMode } from "../ports/LocationProvider";

export interface LocationState {
  /** Null until it has been read from the system. */
  access: LocationAccess | null;
  isDialVisible: boolean;
  /** The mode that is running, which may be lower than the one requested. */
  trackingMode: TrackingMode;
  isBackgroundStartFailing: boolean;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore(): LocationStore {
  return createStore<LocationState>(() => ({
    access: null,
    isDialVisible: false,
    trackingMode: "off",
    isBackgroundStartFailing: false,
  }));
}

export function selectCanStartRide({ access }: LocationState): boolean {
  return access?.foreground === "granted" && access.areServicesEnabled;
}
