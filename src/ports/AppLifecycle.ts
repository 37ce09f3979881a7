export interface AppLifecycle {
  /** False only in the background. iOS's "inactive" state, as under a system prompt, counts as active. */
  isActive: () => boolean;
  /** The listener runs when isActive changes. Returns a function that unsubscribes. */
  subscribe: (listener: (isActive: boolean) => void) => () => void;
}
