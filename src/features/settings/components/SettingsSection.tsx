import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import type { Settings } from "../../../core/settings";

/** The props of a section that changes settings. */
export interface SectionProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export function SettingsSection({
  icon,
  title,
  children,
}: {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="gap-3.5 pb-2 pt-2">
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} sizePt={18} color="textSecondary" />
        <AppText role="heading" variant="overline" color="textSecondary">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}
