import { createStore } from "zustand/vanilla";
import type { AppLifecycle } from "../../src/ports/AppLifecycle";

export interface FakeAppLifecycle extends AppLifecycle {
  setActive: (isActive: boolean) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const store = createStore(() => true);
  return {
    isActive: store.getState,
    subscribe: (listener) => store.subscribe((isActive) => listener(isActive)),
    setActive: (isActive) => store.setState(isActive),
  };
}
