import { AppState } from "react-native";
import type { AppLifecycle } from "../ports/AppLifecycle";

function isActive(): boolean {
  return AppState.currentState !== "background";
}

export const deviceAppLifecycle: AppLifecycle = {
  isActive,
  subscribe(listener) {
    let wasActive = isActive();
    const subscription = AppState.addEventListener("change", () => {
      if (isActive() === wasActive) return;
      wasActive = isActive();
      listener(wasActive);
    });
    return () => subscription.remove();
  },
};
