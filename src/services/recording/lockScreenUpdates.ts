import { shallow } from "zustand/vanilla/shallow";
import { createQuantityFormatter } from "../../core/quantityFormat";
import { createLockScreenContent } from "../../features/recording/core/activeRide";
import type { LockScreenContent } from "../../ports/LockScreenDisplay";
import type { ServiceContext } from "../serviceContext";

const MIN_UPDATE_INTERVAL_MS = 5000;

/** Mirrors the active ride on the lock screen. A failure there is ignored, so it cannot affect recording. */
export function startLockScreenUpdates(context: ServiceContext): void {
  const { appLifecycle, clock, locale, locationStore, lockScreen, recordingStore, settingsStore } = context;
  let isShown = true;
  /** Null when the system may no longer be showing the last content. */
  let shownContent: LockScreenContent | null = null;
  let lastUpdateTimeMs = -Infinity;
  let cancelTimer: (() => void) | null = null;

  function getContent(): LockScreenContent | null {
    const { activeRide } = recordingStore.getState();
    const { access, trackingMode } = locationStore.getState();
    if (!activeRide || trackingMode !== "background" || !access?.isNotificationGranted) return null;
    return createLockScreenContent(
      activeRide,
      createQuantityFormatter(locale, settingsStore.getState().units),
    );
  }

  function showContent(content: LockScreenContent): void {
    isShown = true;
    shownContent = content;
    lastUpdateTimeMs = clock.getTimeMs();
    lockScreen.show(content).catch(() => (shownContent = null));
  }

  function hideContent(): void {
    isShown = false;
    shownContent = null;
    lastUpdateTimeMs = -Infinity;
    lockScreen.hide().catch(() => undefined);
  }

  /** A change that comes too early is sent by the next fix or by the timer, whichever is first. */
  function updateDisplay(): void {
    cancelTimer?.();
    const content = getContent();
    if (!content) {
      if (isShown) hideContent();
      return;
    }
    if (shallow(content, shownContent)) return;
    const remainingMs = MIN_UPDATE_INTERVAL_MS - Math.abs(clock.getTimeMs() - lastUpdateTimeMs);
    if (remainingMs <= 0) showContent(content);
    else cancelTimer = clock.setTimer(updateDisplay, remainingMs);
  }

  /** iOS may have ended the activity, and a restarted Android service has its initial text. */
  function renewDisplay(): void {
    shownContent = null;
    updateDisplay();
  }

  /** Timers are about to freeze and no fix may follow, so a pending change of state cannot wait. */
  function sendPendingStatus(): void {
    const content = getContent();
    if (content && content.body !== shownContent?.body) showContent(content);
  }

  recordingStore.subscribe(updateDisplay);
  settingsStore.subscribe(updateDisplay);
  locationStore.subscribe(renewDisplay);
  appLifecycle.subscribe((isActive) => (isActive ? renewDisplay() : sendPendingStatus()));
  // isShown starts true, so this ends a live activity that a killed process left behind.
  updateDisplay();
}
