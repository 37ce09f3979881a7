import type { LocationAccess, TrackingMode } from "../../../ports/LocationProvider";

export interface TrackingConditions {
  access: LocationAccess | null;
  currentMode: TrackingMode;
  isAppActive: boolean;
  isBackgroundStartFailing: boolean;
  isDialVisible: boolean;
  isRideActive: boolean;
}

/** GPS is on only while the dial or a ride needs it. */
export function chooseTrackingMode(conditions: TrackingConditions): TrackingMode {
  const { access, currentMode, isAppActive, isBackgroundStartFailing, isDialVisible, isRideActive } =
    conditions;
  if (access?.foreground !== "granted") return "off";

  const isBackgroundRequired = isRideActive && access.isBackgroundGranted;
  // A running source could not be started again from the background, so it outlasts location services being off.
  if (isBackgroundRequired && currentMode === "background") return "background";
  if (!isAppActive || !access.areServicesEnabled) return "off";
  if (isBackgroundRequired && !isBackgroundStartFailing) return "background";
  return isRideActive || isDialVisible ? "foreground" : "off";
}
