import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import { getForegroundAccess } from "./foregroundAccess";
import type { LocationPermissions } from "./locationParts";

export const iosPermissions: LocationPermissions = {
  async getAccess() {
    const permission = await Location.getForegroundPermissionsAsync();
    return {
      foreground: getForegroundAccess(permission),
      isBackgroundGranted: permission.ios?.scope === "always",
      isPrecise: permission.ios?.accuracy !== "reduced",
      areServicesEnabled: await Location.hasServicesEnabledAsync(),
      isNotificationGranted: true,
    };
  },
  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },
  requestNotificationPermission: () => Promise.resolve(),
  // iOS has no public link to the Location Services switch, so both pages open the app's own.
  openSystemSettings: () => openSettings(),
};
