import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { createSerialQueue } from "../core/serialQueue";
import type { Settings } from "../core/settings";
import type { AppLifecycle } from "../ports/AppLifecycle";
import type { ScreenControl } from "../ports/ScreenControl";

const KEEP_AWAKE_TAG = "speedometer";

const ORIENTATION_LOCKS: Record<Settings["orientation"], OrientationLock> = {
  auto: OrientationLock.DEFAULT,
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
};

export function createExpoScreenControl(appLifecycle: AppLifecycle): ScreenControl {
  const enqueue = createSerialQueue();
  let isKeepAwakeEnabled = false;
  let orientation: Settings["orientation"] = "auto";

  /** Android rejects every call while the app has no activity. The next return to the foreground repeats it. */
  function applyIgnoringErrors(apply: () => Promise<void>): Promise<void> {
    return enqueue(apply).catch(() => undefined);
  }

  async function applyKeepAwake(): Promise<void> {
    // Android sets the window flag only when no tag is held, and a tag outlives the window.
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
    if (isKeepAwakeEnabled) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  }

  function applyOrientation(): Promise<void> {
    return lockAsync(ORIENTATION_LOCKS[orientation]);
  }

  // On Android both settings belong to the activity, which is recreated after a swipe from Recents.
  appLifecycle.subscribe((isActive) => {
    if (!isActive) return;
    void applyIgnoringErrors(applyKeepAwake);
    void applyIgnoringErrors(applyOrientation);
  });

  return {
    setKeepAwake(isEnabled) {
      isKeepAwakeEnabled = isEnabled;
      return applyIgnoringErrors(applyKeepAwake);
    },
    setOrientation(newOrientation) {
      orientation = newOrientation;
      return applyIgnoringErrors(applyOrientation);
    },
  };
}
