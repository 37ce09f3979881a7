import { Location } from "expo-location/next";
import type { LockScreenContent } from "../../ports/LockScreenDisplay";

/** The service that keeps the watcher running in the background. Calls must not overlap. */
export interface ForegroundService {
  /** Leaves a running service and its notification as they are. */
  start: () => Promise<void>;
  /** Does nothing unless the service has been started. */
  updateNotification: (content: LockScreenContent) => Promise<void>;
  stop: () => Promise<void>;
}

const INITIAL_CONTENT: LockScreenContent = { title: "Tarmark", body: "Recording your ride" };

export function createAndroidForegroundService(): ForegroundService {
  /** Null while the service is stopped. */
  let currentContent: LockScreenContent | null = null;

  return {
    async start() {
      const content = currentContent ?? INITIAL_CONTENT;
      // The start fails while a previous service is still stopping, or if it takes more than 4 s.
      await ensureSessionStarted(content).catch(() => ensureSessionStarted(content));
      currentContent = content;
    },
    async updateNotification(content) {
      if (currentContent === null) return;
      currentContent = content;
      await ensureSessionStarted(content);
    },
    stop() {
      currentContent = null;
      // This also clears the stored options, from which the library would restart the service.
      return Location.stopBackgroundSession();
    },
  };
}

/** Starts the service, or replaces the notification of a running one. Only the latter works in the background. */
function ensureSessionStarted({ title, body }: LockScreenContent): Promise<void> {
  return Location.ensureBackgroundSessionStarted({
    notificationTitle: title,
    notificationBody: body,
    // A swipe from Recents must not end the ride.
    stopOnTaskRemoved: false,
  });
}
