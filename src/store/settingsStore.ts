import { createStore, type StoreApi } from "zustand/vanilla";
import { createDefaultSettings, type Settings } from "../core/settings";

/** Mirrors the stored Settings record. Change it through updateSettings. */
export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(regionCode: string | null): SettingsStore {
  return createStore<Settings>(() => createDefaultSettings(regionCode));
}
