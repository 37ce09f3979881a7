import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useSettings } from "../../../hooks/useSettings";
import { useTheme } from "../../../theme/ThemeScope";
import { FirstRunScreen } from "../../safety/components/FirstRunScreen";

export function AppNavigator(): ReactNode {
  const { name, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isSafetyAccepted = useSettings((settings) => settings.safetyAccepted);

  // In place of the navigator, so that no link can open a screen before the notice is accepted.
  if (!isSafetyAccepted) return <FirstRunScreen />;

  // The navigator paints these colours behind a screen in transition.
  const baseTheme = name === "night" ? DarkTheme : DefaultTheme;
  const navigationColors = { ...baseTheme.colors, background: colors.background, card: colors.background };
  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <Stack
        screenOptions={{
          headerShown: false,
          autoHideHomeIndicator: name === "night",
          animation: isMotionReduced ? "none" : "default",
        }}
      />
    </ThemeProvider>
  );
}
