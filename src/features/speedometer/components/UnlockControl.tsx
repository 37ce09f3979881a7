import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { useBackAction } from "../hooks/useBackAction";
import { HoldButton } from "./HoldButton";

/** Takes the place of every control while the touch lock is on, and swallows the back gesture. */
export function UnlockControl({ onUnlock }: { onUnlock: () => void }): ReactNode {
  useBackAction();
  return (
    <>
      <View className="flex-1 flex-row items-center justify-center gap-2 rounded-card border border-border bg-surface">
        <Icon icon={Lock} color="textSecondary" />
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
