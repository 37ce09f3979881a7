import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppText } from "../../../components/AppText";
import { useTheme } from "../../../theme/ThemeScope";

/** The app icon's drawing in the colours of the theme, with the name. */
export function BrandMark(): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-2">
      <Svg aria-hidden width={44} height={44} viewBox="0 0 44 44" fill="none" strokeLinecap="round">
        <Path d="M10 35A17 17 0 1 1 34 35" stroke={colors.border} strokeWidth={6} />
        <Path d="M10 35A17 17 0 0 1 31.8 9.1" stroke={colors.dialFill} strokeWidth={6} />
        <Path d="M22 17v3M22 26v4M22 36v5" stroke={colors.text} strokeWidth={3} />
      </Svg>
      <AppText variant="title">Tarmark</AppText>
    </View>
  );
}
