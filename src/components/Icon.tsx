import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "../theme/ThemeScope";
import type { ColorToken } from "../theme/tokens";

interface IconProps {
  icon: LucideIcon;
  sizePt?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, sizePt = 24, color = "text", isFilled = false }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={sizePt}
        color={colors[color]}
        fill={isFilled ? colors[color] : "none"}
        strokeWidth={2.25}
      />
    </View>
  );
}
