import { createStore, type StoreApi } from "zustand/vanilla";
import type { LockScreenContent, LockScreenDisplay } from "../../src/ports/LockScreenDisplay";

export interface FakeLockScreenState {
  content: LockScreenContent | null;
  updateCount: number;
  isFailing: boolean;
}

export interface FakeLockScreen extends LockScreenDisplay {
  store: StoreApi<FakeLockScreenState>;
}

export function createFakeLockScreen(): FakeLockScreen {
  const store = createStore<FakeLockScreenState>(() => ({ content: null, updateCount: 0, isFailing: false }));
  return {
    store,
    async show(content) {
      if (store.getState().isFailing) throw new Error("Live activities are disabled");
      store.setState(({ updateCount }) => ({ content, updateCount: updateCount + 1 }));
    },
    hide: async () => store.setState({ content: null }),
  };
}
