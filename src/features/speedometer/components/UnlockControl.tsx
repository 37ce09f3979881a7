import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useBackAction } from "../hooks/useBackAction";
import { HoldButton } from "./HoldButton";

/** Takes the place of every control while the touch lock is on, and swallows the back gesture. */
export function UnlockControl({ onUnlock }: { onUnlock: () => void }): ReactNode {
  useBackAction();
  return (
    <>
      <View className="flex-1 items-center justify-center rounded-card border border-border bg-surface">
        <AppText variant="heading" color="textSecondary">
          Controls locked
        </AppText>
      </View>
      <View className="h-16">
        <HoldButton label="Hold to unlock" icon={LockOpen} variant="secondary" onHold={onUnlock} />
      </View>
    </>
  );
}
