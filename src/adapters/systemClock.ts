import type { Clock } from "../ports/Clock";

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  setTimer(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
