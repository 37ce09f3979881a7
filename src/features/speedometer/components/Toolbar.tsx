import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import FlipVertical2 from "lucide-react-native/icons/flip-vertical-2";
import Lock from "lucide-react-native/icons/lock";
import Route from "lucide-react-native/icons/route";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";

interface ToolbarProps {
  onLock: () => void;
  onMirror: () => void;
}

export function Toolbar({ onLock, onMirror }: ToolbarProps): ReactNode {
  return (
    <View className="flex-row gap-4">
      <ToolbarButton label="Rides" icon={Route} onPress={() => router.navigate("/rides")} />
      <ToolbarButton label="Lock" hint="Ignores touches until you hold Unlock" icon={Lock} onPress={onLock} />
      <ToolbarButton
        label="Mirror"
        hint="Shows the speed for the windscreen"
        icon={FlipVertical2}
        onPress={onMirror}
      />
      <ToolbarButton label="Settings" icon={Settings} onPress={() => router.navigate("/settings")} />
    </View>
  );
}

function ToolbarButton(props: {
  label: string;
  hint?: string;
  icon: LucideIcon;
  onPress: () => void;
}): ReactNode {
  const { label, hint, icon, onPress } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      className="min-h-16 min-w-16 flex-1 items-center justify-center rounded-card border-2 border-outline px-0.5 active:opacity-60"
    >
      <Icon icon={icon} />
      <AppText variant="control" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Pressable>
  );
}
