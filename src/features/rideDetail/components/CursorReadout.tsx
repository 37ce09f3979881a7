import type { ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import Animated, { useAnimatedProps, type SharedValue } from "react-native-reanimated";
import { MAX_LAYOUT_FONT_SCALE } from "../../../components/AppText";
import { useTheme } from "../../../theme/ThemeScope";
import { FONT_FAMILIES } from "../../../theme/tokens";

/** The text of a TextInput is a native prop, which the UI thread can set. That of a Text is not. */
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const styles = StyleSheet.create({
  text: {
    fontFamily: FONT_FAMILIES.label,
    fontSize: 15,
    fontVariant: ["tabular-nums"],
    padding: 0,
    textAlign: "right",
  },
});

interface CursorReadoutProps {
  testID: string;
  /** One per sample. */
  texts: string[];
  /** Shown until the first touch. */
  hint: string;
  sampleIndex: SharedValue<number | null>;
}

export function CursorReadout({ testID, texts, hint, sampleIndex }: CursorReadoutProps): ReactNode {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => {
    const text = texts[sampleIndex.get() ?? texts.length] ?? hint;
    return { text, defaultValue: text };
  });
  return (
    <View aria-hidden className="pointer-events-none flex-1">
      <AnimatedTextInput
        testID={testID}
        readOnly
        underlineColorAndroid="transparent"
        maxFontSizeMultiplier={MAX_LAYOUT_FONT_SCALE}
        animatedProps={animatedProps}
        style={[styles.text, { color: colors.textSecondary }]}
      />
    </View>
  );
}
