import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { useServices } from "./useServices";

/** False while another screen covers this one, or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const { appLifecycle } = useServices();
  const isAppActive = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isActive);
  return useIsFocused() && isAppActive;
}
