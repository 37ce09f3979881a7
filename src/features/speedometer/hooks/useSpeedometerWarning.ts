import { useStore } from "zustand";
import { useRecording } from "../../../hooks/useRecording";
import { useServices } from "../../../hooks/useServices";
import { useSettings } from "../../../hooks/useSettings";
import { chooseWarning, type SpeedometerWarning } from "../core/speedometerWarning";

export function useSpeedometerWarning(): SpeedometerWarning | null {
  const { locationStore } = useServices();
  return chooseWarning({
    access: useStore(locationStore, (state) => state.access),
    isBackgroundStartFailing: useStore(locationStore, (state) => state.isBackgroundStartFailing),
    backgroundPermissionRequested: useSettings((settings) => settings.backgroundPermissionRequested),
    isRideActive: useRecording((state) => state.activeRide !== null),
    isStorageFailing: useRecording((state) => state.isStorageFailing),
  });
}
