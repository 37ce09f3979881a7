import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorToken } from "../theme/tokens";
import { AppText, type TextColor } from "./AppText";
import { Icon } from "./Icon";

const VARIANTS = {
  outline: { className: "border-outline bg-background", color: "text" },
  subtle: { className: "border-border bg-background", color: "text" },
  warning: { className: "border-warningBorder bg-warningFill", color: "onWarning" },
} satisfies Record<string, { className: string; color: TextColor }>;

interface PillProps {
  label: string;
  icon: LucideIcon;
  iconColor?: ColorToken;
  isIconFilled?: boolean;
  variant?: keyof typeof VARIANTS;
}

export function Pill({ label, icon, iconColor, isIconFilled, variant = "outline" }: PillProps): ReactNode {
  const { className, color } = VARIANTS[variant];
  return (
    <View className={`min-h-9 shrink flex-row items-center gap-2 rounded-full border-2 px-3 ${className}`}>
      <Icon icon={icon} sizePt={isIconFilled ? 14 : 18} color={iconColor ?? color} isFilled={isIconFilled} />
      <AppText variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit className="shrink">
        {label}
      </AppText>
    </View>
  );
}
