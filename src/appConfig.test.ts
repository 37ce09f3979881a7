import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, readFileSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { createTemporaryPath } from "../dev/testing/temporaryDirectory";
import packageJson from "../package.json";

const SOURCE_DIRECTORY = join(__dirname, "..");
const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "modules", "plugins"];
const projectDirectory = createTemporaryPath("project");

function runCommand(name, ...commandArguments) {
  return execFileSync(join(SOURCE_DIRECTORY, "node_modules/.bin", name), commandArguments, {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      MAPBOX_ACCESS_TOKEN: "pk.test",
    },
    encoding: "utf8",
    stdio: "pipe",
  });
}

function readProjectFile(path) {
  return readFileSync(join(projectDirectory, path), "utf8");
}

beforeAll(() => {
  mkdirSync(projectDirectory);
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(SOURCE_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(join(SOURCE_DIRECTORY, "node_modules"), join(projectDirectory, "node_modules"));
  runCommand("expo", "prebuild", "--no-install");
});

describe("Android", () => {
  let manifest;
  let application;

  beforeAll(async () => {
    const path = join(projectDirectory, "android/app/src/main/AndroidManifest.xml");
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
    application = manifest.application[0];
  });

  function getPermissionNames({ isBlocked }) {
    return manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  }

  function getMetadata(name) {
    return application["meta-data"].find(({ $ }) => $["android:name"] === name).$;
  }

  test("declares only the permissions that the app uses", () => {
    expect(getPermissionNames({ isBlocked: false })).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "VIBRATE",
    ]);
  });

  test("blocks the unused permissions that libraries declare", () => {
    expect(getPermissionNames({ isBlocked: true })).toEqual([
      "READ_EXTERNAL_STORAGE",
      "RECEIVE_BOOT_COMPLETED",
      "SYSTEM_ALERT_WINDOW",
      "USE_LOCATION_BUTTON",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("disables cloud backup", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test("disables over-the-air updates", () => {
    expect(getMetadata("expo.modules.updates.ENABLED")["android:value"]).toBe("false");
  });

  test("gives the foreground service its own icon", () => {
    expect(getMetadata("expo.modules.location.foreground_service_icon")["android:resource"]).toBe(
      "@drawable/location_foreground_service_icon",
    );
  });

  test("allows both orientations", () => {
    expect(application.activity[0].$["android:screenOrientation"]).toBe("unspecified");
  });

  test.each(["splashscreen_background", "activityBackground"])(
    "sets %s to black on a light system",
    (name) => {
      expect(readProjectFile("android/app/src/main/res/values/colors.xml")).toContain(
        `<color name="${name}">#000000</color>`,
      );
    },
  );

  test("draws no scrim behind the navigation bar", () => {
    expect(readProjectFile("android/app/src/main/res/values/styles.xml")).toMatch(
      /"android:enforceNavigationBarContrast"[^>]*>false</,
    );
  });
});

describe("iOS", () => {
  function readPlist(path) {
    return plist.parse(readProjectFile(path));
  }

  test("declares location as the only background mode", () => {
    expect(readPlist("ios/Tarmark/Info.plist").UIBackgroundModes).toEqual(["location"]);
  });

  test("has usage descriptions for location and the development launcher only", () => {
    const keys = Object.keys(readPlist("ios/Tarmark/Info.plist"));

    expect(keys.filter((key) => key.includes("UsageDescription"))).toEqual([
      // A build phase removes this key from release builds.
      "NSLocalNetworkUsageDescription",
      "NSLocationAlwaysAndWhenInUseUsageDescription",
      "NSLocationWhenInUseUsageDescription",
    ]);
  });

  test("does not expose the Documents directory to the Files app", () => {
    expect(readPlist("ios/Tarmark/Info.plist").UIFileSharingEnabled).toBeUndefined();
  });

  test("allows both orientations", () => {
    expect(readPlist("ios/Tarmark/Info.plist").UISupportedInterfaceOrientations).toEqual(
      expect.arrayContaining(["UIInterfaceOrientationPortrait", "UIInterfaceOrientationLandscapeLeft"]),
    );
  });

  test("follows the system appearance", () => {
    expect(readPlist("ios/Tarmark/Info.plist").UIUserInterfaceStyle).toBe("Automatic");
  });

  test("supports live activities", () => {
    expect(readPlist("ios/Tarmark/Info.plist").NSSupportsLiveActivities).toBe(true);
  });

  test("copies the live activity's image into the widget extension", () => {
    const path = join(projectDirectory, "ios/LiveActivity/Assets.xcassets/dial.imageset/dial.png");

    expect(existsSync(path)).toBe(true);
  });

  test("has no entitlement, such as push or complete data protection", () => {
    expect(Object.keys(readPlist("ios/Tarmark/Tarmark.entitlements"))).toEqual([]);
  });

  test("links the module that excludes the database from backups", () => {
    const output = runCommand("expo-modules-autolinking", "resolve", "--platform", "apple", "--json");

    expect(JSON.parse(output).modules).toContainEqual(
      expect.objectContaining({ appDelegateSubscribers: ["BackupExclusion::BackupExclusionSubscriber"] }),
    );
  });
});

test("reads the Mapbox token from MAPBOX_ACCESS_TOKEN", () => {
  const config = JSON.parse(runCommand("expo", "config", "--type", "public", "--json"));

  expect(config.extra.mapboxAccessToken).toBe("pk.test");
});

test("depends on no analytics, crash reporting, update or push library", () => {
  const pattern = /analytics|sentry|bugsnag|firebase|expo-(updates|insights|observe|notifications)/;

  expect(Object.keys(packageJson.dependencies).filter((name) => pattern.test(name))).toEqual([]);
});
