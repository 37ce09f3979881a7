import type { Clock } from "../../src/ports/Clock";

export interface FakeClock extends Clock {
  /** Sets the time, also backward, and fires the timers that are due. */
  setTimeMs: (timeMs: number) => void;
  fireDueTimers: () => void;
  /** While true setTimeMs fires no timer, as on Android in the background. */
  areTimersFrozen: boolean;
}

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

export function createFakeClock(initialTimeMs: number): FakeClock {
  let currentTimeMs = initialTimeMs;
  const timers = new Set<Timer>();

  const clock: FakeClock = {
    areTimersFrozen: false,
    getTimeMs: () => currentTimeMs,
    setTimer(callback, delayMs) {
      const timer = { dueTimeMs: currentTimeMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    setTimeMs(timeMs) {
      currentTimeMs = timeMs;
      if (!clock.areTimersFrozen) clock.fireDueTimers();
    },
    fireDueTimers() {
      for (const timer of [...timers]) {
        if (timer.dueTimeMs <= currentTimeMs && timers.delete(timer)) timer.callback();
      }
    },
  };
  return clock;
}
