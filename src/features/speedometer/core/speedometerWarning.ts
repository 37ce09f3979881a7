import type { LocationAccess } from "../../../ports/LocationProvider";

export type SpeedometerWarning =
  | "storageFailing"
  | "locationNotRequested"
  | "locationDenied"
  | "servicesOff"
  | "approximateLocation"
  | "backgroundDenied"
  | "backgroundFailed"
  | "notificationsDenied";

export interface WarningConditions {
  access: LocationAccess | null;
  backgroundPermissionRequested: boolean;
  isBackgroundStartFailing: boolean;
  isRideActive: boolean;
  isStorageFailing: boolean;
}

/** The dial has room for one banner, so this returns the problem that costs the rider most. */
export function chooseWarning(conditions: WarningConditions): SpeedometerWarning | null {
  const { access, backgroundPermissionRequested, isBackgroundStartFailing, isRideActive, isStorageFailing } =
    conditions;
  if (isStorageFailing) return "storageFailing";
  if (!access) return null;
  // iOS reports the permission as denied while location services are off.
  if (!access.areServicesEnabled) return "servicesOff";
  if (access.foreground === "requestable") return "locationNotRequested";
  if (access.foreground === "denied") return "locationDenied";
  if (!access.isPrecise) return "approximateLocation";
  if (!isRideActive)
    return backgroundPermissionRequested && !access.isNotificationGranted ? "notificationsDenied" : null;
  if (!access.isBackgroundGranted) return "backgroundDenied";
  return isBackgroundStartFailing ? "backgroundFailed" : null;
}
