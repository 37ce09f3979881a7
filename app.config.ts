import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.tarmark";

/** The theme setting is unknown until the database opens, so everything shown before that is black. */
const LAUNCH_BACKGROUND_COLOR = "#000000";

const config: ExpoConfig = {
  name: "Tarmark",
  slug: "tarmark",
  version: "1.0.0",
  scheme: "tarmark",
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  // Both orientations. The rider's orientation setting narrows this at run time.
  orientation: "default",
  userInterfaceStyle: "automatic",
  backgroundColor: LAUNCH_BACKGROUND_COLOR,
  // Android's colorPrimary, which tints the app's card in Recents.
  primaryColor: LAUNCH_BACKGROUND_COLOR,
  extra: { mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN ?? "" },

  // modules/backup-exclusion keeps the database out of iCloud Backup.
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },

  android: {
    package: APPLICATION_ID,
    // Keeps the database out of Google's cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: LAUNCH_BACKGROUND_COLOR,
    },
    // The expo-location plugin below adds the permissions for location and its service.
    permissions: [
      // Map tiles.
      "android.permission.INTERNET",
      // Haptics for the hold gestures and the speed alert.
      "android.permission.VIBRATE",
    ],
    // The template or a library declares each of these.
    blockedPermissions: [
      // Files leave through the share sheet and arrive through the system picker.
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      // Nothing runs after a reboot until the rider opens the app.
      "android.permission.RECEIVE_BOOT_COMPLETED",
      // The app draws over no other app.
      "android.permission.SYSTEM_ALERT_WINDOW",
      // The app shows no system location button.
      "android.permission.USE_LOCATION_BUTTON",
    ],
  },

  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-location",
      {
        // The dial and the track.
        locationWhenInUsePermission:
          "Tarmark uses your location to show your speed and record your rides. Your rides stay on this phone.",
        // Recording with the screen locked. It is requested at the first Start.
        locationAlwaysAndWhenInUsePermission:
          "Tarmark keeps recording your ride while the screen is locked or another app is open, until you stop it.",
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        // The service that keeps fixes arriving, and its notification with riding time and distance.
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/notification-icon.png",
        // The app shows none of these prompts.
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    // The app updates the live activity itself, so it needs no push entitlement.
    ["expo-live-activity", { enablePushNotifications: false }],
    "@rnmapbox/maps",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: LAUNCH_BACKGROUND_COLOR,
        dark: { image: "./assets/splash-icon-night.png", backgroundColor: LAUNCH_BACKGROUND_COLOR },
      },
    ],
    // With enforceContrast, Android draws a light scrim behind three-button navigation, also in Night.
    ["expo-navigation-bar", { enforceContrast: false, style: "light" }],
    // The app's text is English, so its layout is not mirrored on a right-to-left system.
    ["expo-localization", { supportsRTL: false }],
    "./plugins/withoutBackgroundFetch",
  ],
};

export default config;
