export interface Clock {
  /** Epoch milliseconds. */
  getTimeMs: () => number;
  /** Returns a function that cancels the timer. Android does not fire timers while the app is in the background. */
  setTimer: (callback: () => void, delayMs: number) => () => void;
}
