import path from "node:path";
import nativeWindPreset from "nativewind/preset";
import { FONT_FAMILIES, THEME_COLORS } from "./src/theme/tokens";

// Tailwind loads this file with its own compiler, which accepts the TypeScript import and defines __dirname.
export default {
  // Absolute, because the preview runs Tailwind from dev/.
  content: [path.join(__dirname, "{app,src}/**/*.{ts,tsx}"), `!${path.join(__dirname, "**/*.test.*")}`],
  darkMode: "class",
  presets: [nativeWindPreset],
  theme: {
    // ThemeScope sets the variables. Replacing Tailwind's palette leaves no colour outside the theme.
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(THEME_COLORS.day).map((token) => [token, `var(--${token})`])),
    },
    fontFamily: FONT_FAMILIES,
    extend: { borderRadius: { card: "20px", sheet: "24px" } },
  },
};
