import { createStore, type StoreApi } from "zustand/vanilla";
import type { Settings } from "../../src/core/settings";
import type { ScreenControl } from "../../src/ports/ScreenControl";

export interface FakeScreenState {
  isKeptAwake: boolean;
  orientation: Settings["orientation"];
}

export interface FakeScreenControl extends ScreenControl {
  store: StoreApi<FakeScreenState>;
}

export function createFakeScreenControl(): FakeScreenControl {
  const store = createStore<FakeScreenState>(() => ({ isKeptAwake: false, orientation: "auto" }));
  return {
    store,
    setKeepAwake: async (isKeptAwake) => store.setState({ isKeptAwake }),
    setOrientation: async (orientation) => store.setState({ orientation }),
  };
}
