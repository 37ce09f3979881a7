import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { LucideIcon } from "lucide-react-native";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, useLongPressGesture } from "react-native-gesture-handler";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import {
  BUTTON_CLASSES,
  BUTTON_VARIANTS,
  ButtonContent,
  type ButtonVariant,
} from "../../../components/Button";
import { useTheme } from "../../../theme/ThemeScope";

const HOLD_DURATION_MS = 1000;
const HINT_DURATION_MS = 2000;
/** A gloved finger on a vibrating handlebar slides this far without meaning to. */
const MAX_FINGER_TRAVEL_PT = 120;
/** The fill says how long to keep holding, so it also runs with reduced motion on. */
const FILL_ANIMATION = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface HoldButtonProps {
  label: string;
  icon: LucideIcon;
  isIconFilled?: boolean;
  variant: ButtonVariant;
  onHold: () => void;
}

/** Acts after a 1 s hold, and fills its parent. A screen reader's activation is deliberate, so it acts at once. */
export function HoldButton({ label, icon, isIconFilled, variant, onHold }: HoldButtonProps): ReactNode {
  const { colors } = useTheme();
  const { className, color } = BUTTON_VARIANTS[variant];
  const [isHintShown, setIsHintShown] = useState(false);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  useEffect(() => {
    if (!isHintShown) return;
    const timeoutId = setTimeout(() => setIsHintShown(false), HINT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isHintShown]);

  function completeHold(): void {
    void impactAsync(ImpactFeedbackStyle.Heavy);
    onHold();
  }

  const gesture = useLongPressGesture({
    testID: label,
    minDuration: HOLD_DURATION_MS,
    maxDistance: MAX_FINGER_TRAVEL_PT,
    shouldCancelWhenOutside: false,
    disableReanimated: true,
    onBegin: () => progress.set(withTiming(1, FILL_ANIMATION)),
    onActivate: completeHold,
    onFinalize: ({ canceled }) => {
      progress.set(0);
      setIsHintShown(canceled);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={completeHold}
        className={`${BUTTON_CLASSES} flex-1 select-none overflow-hidden ${className}`}
      >
        <View style={StyleSheet.absoluteFill}>
          <Animated.View
            style={[{ height: "100%", opacity: 0.3, backgroundColor: colors[color] }, fillStyle]}
          />
        </View>
        <ButtonContent
          label={isHintShown ? "Keep holding" : label}
          icon={icon}
          isIconFilled={isIconFilled}
          color={color}
        />
      </View>
    </GestureDetector>
  );
}
