import { useStore } from "zustand";
import type { Settings } from "../core/settings";
import { useServices } from "./useServices";

export function useSettings<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(useServices().settingsStore, selectValue);
}
