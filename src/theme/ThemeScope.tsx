import { vars } from "nativewind";
import { createContext, useContext, type ReactNode } from "react";
import { View } from "react-native";
import { THEME_COLORS, type ThemeColors, type ThemeName } from "./tokens";

export interface Theme {
  name: ThemeName;
  /** For props that take a colour instead of a class, such as those of icons, SVG and Skia. */
  colors: ThemeColors;
}

function createColorVariables(colors: ThemeColors): ReturnType<typeof vars> {
  return vars(Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--${token}`, color])));
}

const COLOR_VARIABLES = {
  day: createColorVariables(THEME_COLORS.day),
  night: createColorVariables(THEME_COLORS.night),
};

const ThemeNameContext = createContext<ThemeName>("day");

/** Fills its parent, and gives the colour classes and useTheme below it the values of one theme. */
export function ThemeScope({ name, children }: { name: ThemeName; children: ReactNode }): ReactNode {
  return (
    <ThemeNameContext value={name}>
      <View className="flex-1" style={COLOR_VARIABLES[name]}>
        {children}
      </View>
    </ThemeNameContext>
  );
}

export function useTheme(): Theme {
  const name = useContext(ThemeNameContext);
  return { name, colors: THEME_COLORS[name] };
}
