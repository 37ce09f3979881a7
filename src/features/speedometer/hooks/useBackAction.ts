import { useEffect } from "react";
import { BackHandler } from "react-native";

/** While the component is mounted, Android's back gesture calls onBack, if given, and does nothing else. */
export function useBackAction(onBack?: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack?.();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
