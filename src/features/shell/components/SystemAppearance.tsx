import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme } from "nativewind";
import { useEffect, type ReactNode } from "react";
import { useServices } from "../../../hooks/useServices";
import { useSettings } from "../../../hooks/useSettings";
import { useTheme } from "../../../theme/ThemeScope";

const COLOR_SCHEMES = { day: "light", night: "dark", auto: "system" } as const;

/** Applies the rider's settings to what the system draws: the window, its bars, the keyboard and the share sheet. */
export function SystemAppearance(): ReactNode {
  const { screen } = useServices();
  const { name, colors } = useTheme();
  const themeSetting = useSettings((settings) => settings.theme);
  const orientation = useSettings((settings) => settings.orientation);

  useEffect(() => colorScheme.set(COLOR_SCHEMES[themeSetting]), [themeSetting]);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  useEffect(() => void screen.setOrientation(orientation), [screen, orientation]);

  // The bars' icons can only be black or white, and Night shows no white.
  const isNight = name === "night";
  return (
    <>
      <StatusBar style={isNight ? "light" : "dark"} hidden={isNight} />
      <NavigationBar style="auto" />
    </>
  );
}
