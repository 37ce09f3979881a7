import * as LiveActivity from "expo-live-activity";
import { Settings } from "react-native";
import type { AppLifecycle } from "../../ports/AppLifecycle";
import type { LockScreenContent, LockScreenDisplay } from "../../ports/LockScreenDisplay";

/** A UserDefaults key. The library cannot list activities, so only a stored id can end one after a kill. */
const ACTIVITY_ID_KEY = "liveActivityId";

/** A file name in assets/liveActivity/, which prebuild copies into the widget extension. */
const IMAGE_NAME = "dial";

// The style is fixed when the activity starts, so it uses amber on black, which suits day and night.
const ACTIVITY_CONFIG: LiveActivity.LiveActivityConfig = {
  backgroundColor: "#000000",
  titleColor: "#f0a830",
  subtitleColor: "#e08a1e",
  padding: 20,
  imageAlign: "center",
  imageSize: { width: 44, height: 44 },
  contentFit: "contain",
};

export function createIosLiveActivity(appLifecycle: AppLifecycle): LockScreenDisplay {
  /** The activity that this process started, until it ends. */
  let runningId: string | null = null;

  // iOS ends an activity after 8 hours. It stays on the lock screen and ignores updates without an error.
  LiveActivity.addActivityUpdatesListener(({ activityID, activityState }) => {
    if (activityID === runningId && activityState === "ended") runningId = null;
  });

  function updateRunningActivity(state: LiveActivity.LiveActivityState): void {
    if (runningId === null) return;
    try {
      LiveActivity.updateActivity(runningId, state);
    } catch {
      // The activity has been dismissed.
      runningId = null;
    }
  }

  return {
    async show(content) {
      const state = createActivityState(content);
      updateRunningActivity(state);
      // iOS starts an activity only in the foreground.
      if (runningId !== null || !appLifecycle.isActive()) return;
      stopStoredActivity();
      runningId = LiveActivity.startActivity(state, ACTIVITY_CONFIG) ?? null;
      Settings.set({ [ACTIVITY_ID_KEY]: runningId });
    },
    async hide() {
      runningId = null;
      stopStoredActivity();
    },
  };
}

function createActivityState({ title, body }: LockScreenContent): LiveActivity.LiveActivityState {
  return { title, subtitle: body, imageName: IMAGE_NAME, dynamicIslandImageName: IMAGE_NAME };
}

function stopStoredActivity(): void {
  const storedId: unknown = Settings.get(ACTIVITY_ID_KEY);
  if (typeof storedId !== "string") return;
  try {
    // The activity is removed immediately, so this final state is not displayed.
    LiveActivity.stopActivity(storedId, { title: "" });
  } catch {
    // The activity has been dismissed.
  }
  Settings.set({ [ACTIVITY_ID_KEY]: null });
}
