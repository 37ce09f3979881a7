import type { Settings } from "../core/settings";

/** Neither call rejects: the app works the same when the system refuses. */
export interface ScreenControl {
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
  setOrientation: (orientation: Settings["orientation"]) => Promise<void>;
}
