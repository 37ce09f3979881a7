export interface LockScreenContent {
  title: string;
  body: string;
}

/** The live activity on iOS, and the foreground service's notification on Android. Both calls may reject. */
export interface LockScreenDisplay {
  /** Starts or updates the display. While the app is active it also renews a display that the system ended. */
  show: (content: LockScreenContent) => Promise<void>;
  /** Ends the display, including one that a killed process left behind. */
  hide: () => Promise<void>;
}
