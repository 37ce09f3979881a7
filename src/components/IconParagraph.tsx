import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function IconParagraph({
  icon,
  title,
  text,
}: {
  icon: LucideIcon;
  title: string;
  text: string;
}): ReactNode {
  return (
    <View className="flex-row gap-4 py-1">
      <View className="h-[52px] w-[52px] items-center justify-center rounded-2xl border border-border bg-surface">
        <Icon icon={icon} />
      </View>
      <View className="flex-1">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{text}</AppText>
      </View>
    </View>
  );
}
