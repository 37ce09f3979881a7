import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ThemeScope, useTheme } from "../theme/ThemeScope";
import { AppText } from "./AppText";
import { useBottomPaddingPt } from "./Screen";

interface SheetProps {
  /** Runs on a tap outside the sheet and on the system's back action. Without it the sheet needs an answer. */
  onDismiss?: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet, shown while it is mounted. iOS cannot present one modal while another is closing,
 * so a flow with several steps keeps one Sheet mounted and changes its children.
 */
export function Sheet({ onDismiss, children }: SheetProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPaddingPt();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={() => onDismiss?.()}
    >
      {/* A modal is a separate root, so it needs the theme's variables again. */}
      <ThemeScope name={theme.name}>
        <View
          className="flex-1 bg-scrim"
          style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
        >
          <KeyboardAvoidingView behavior="padding" className="flex-1">
            <Pressable
              accessible={false}
              focusable={false}
              onPress={onDismiss}
              className="min-h-2 flex-1"
              style={{ outlineStyle: "solid", outlineWidth: 0 }}
            />
            <View
              accessibilityViewIsModal
              onAccessibilityEscape={onDismiss}
              className="w-full max-w-xl shrink self-center overflow-hidden rounded-t-sheet border border-b-0 border-border bg-background"
            >
              <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
                <View className="gap-4 px-4 pt-6" style={{ paddingBottom }}>
                  {children}
                </View>
              </ScrollView>
            </View>
          </KeyboardAvoidingView>
        </View>
      </ThemeScope>
    </Modal>
  );
}

export function SheetHeading({ title, message }: { title: string; message?: string }): ReactNode {
  return (
    <View className="gap-1" aria-live="polite">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
    </View>
  );
}

/** Stacks its buttons on a narrow sheet, and sets them side by side in landscape. */
export function SheetActions({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-4 sm:flex-row-reverse">{children}</View>;
}

/** The className of a button in SheetActions. */
export const SHEET_ACTION_CLASSES = "sm:flex-1";
