import { openSettings, sendIntent } from "expo-linking";
import { Location, LocationAccuracy, LocationScope } from "expo-location/next";
import { getForegroundAccess } from "./foregroundAccess";
import type { LocationPermissions } from "./locationParts";

export const androidPermissions: LocationPermissions = {
  async getAccess() {
    const permission = await Location.getForegroundPermissions();
    const notificationPermission = await Location.getNotificationPermissions();
    return {
      foreground: getForegroundAccess(permission),
      isBackgroundGranted: permission.scope === LocationScope.ALWAYS,
      isPrecise: permission.accuracy !== LocationAccuracy.REDUCED,
      areServicesEnabled: Location.hasLocationServicesEnabled(),
      isNotificationGranted: notificationPermission.granted,
    };
  },
  async requestForegroundPermission() {
    await Location.requestForegroundPermissions();
  },
  // Android 11 and later show a settings page instead of a prompt. This resolves when the rider returns.
  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissions();
  },
  async requestNotificationPermission() {
    await Location.requestNotificationPermissions();
  },
  openSystemSettings: (page) =>
    page === "app" ? openSettings() : sendIntent("android.settings.LOCATION_SOURCE_SETTINGS"),
};
