import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useTheme } from "../../../theme/ThemeScope";
import { useFillFraction } from "../hooks/useFillFraction";

/** The dial's scale as a straight bar, for a small screen on which a banner leaves no room for the ring. */
export function DialBar(): ReactNode {
  const { colors } = useTheme();
  const fraction = useFillFraction();
  const fillStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  return (
    <View className="h-4 self-stretch overflow-hidden rounded-full bg-dialTrack">
      <Animated.View style={[{ height: "100%", backgroundColor: colors.dialFill }, fillStyle]} />
    </View>
  );
}
