import { useColorScheme } from "react-native";
import { useSettings } from "../../../hooks/useSettings";
import type { ThemeName } from "../../../theme/tokens";

export function useThemeName(): ThemeName {
  const theme = useSettings((settings) => settings.theme);
  const systemColorScheme = useColorScheme();
  if (theme !== "auto") return theme;
  return systemColorScheme === "dark" ? "night" : "day";
}
