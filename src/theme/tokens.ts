export type ThemeName = "day" | "night";

const DAY_COLORS = {
  background: "#ffffff",
  surface: "#f8fafc",
  border: "#e2e8f0",
  outline: "#000000",
  text: "#000000",
  textSecondary: "#475569",
  primary: "#22c55e",
  primaryFill: "#22c55e",
  onPrimary: "#000000",
  danger: "#b00000",
  dangerFill: "#b00000",
  onDanger: "#ffffff",
  warningFill: "#ffc400",
  warningBorder: "#ffc400",
  onWarning: "#000000",
  disabledFill: "#e2e8f0",
  onDisabled: "#64748b",
  scrim: "#00000080",
  dialFill: "#009933",
  dialTrack: "#e2e8f0",
  alertFill: "#b00000",
  onAlert: "#ffffff",
  route: "#009933",
  elevation: "#0047d6",
  speedSlow: "#0047d6",
  speedModerate: "#009933",
  speedBrisk: "#e08a00",
  speedFast: "#d00000",
};

export type ColorToken = keyof typeof DAY_COLORS;
export type ThemeColors = Record<ColorToken, string>;

/** Amber and red only, and outlines in place of bright fills, so that the rider keeps their night vision. */
const NIGHT_COLORS: ThemeColors = {
  background: "#000000",
  surface: "#140a02",
  border: "#33200a",
  outline: "#7f5014",
  text: "#e08a1e",
  textSecondary: "#b8701c",
  primary: "#c87814",
  primaryFill: "#33200a",
  onPrimary: "#e08a1e",
  danger: "#e5402a",
  dangerFill: "#000000",
  onDanger: "#e5402a",
  warningFill: "#33200a",
  warningBorder: "#7f5014",
  onWarning: "#e08a1e",
  disabledFill: "#140a02",
  onDisabled: "#7f5014",
  scrim: "#000000bf",
  dialFill: "#c8321e",
  dialTrack: "#24120a",
  alertFill: "#5c1208",
  onAlert: "#f0a830",
  route: "#c8321e",
  elevation: "#c8321e",
  speedSlow: "#7a1e10",
  speedModerate: "#c8321e",
  speedBrisk: "#c87814",
  speedFast: "#f0a830",
};

/** Each token is also a Tailwind colour: `bg-surface`, `text-textSecondary`, `border-outline`. */
export const THEME_COLORS: Record<ThemeName, ThemeColors> = { day: DAY_COLORS, night: NIGHT_COLORS };

/** One family name per weight, as Android requires. Each is also a Tailwind class, such as `font-figure`. */
export const FONT_FAMILIES = {
  body: "Barlow_500Medium",
  label: "Barlow_600SemiBold",
  heading: "Barlow_700Bold",
  figure: "BarlowCondensed_700Bold",
} as const;

export const SCREEN_MARGIN_PT = 16;
/** Large enough for a gloved finger. In Tailwind it is `min-h-16 min-w-16`. */
export const MIN_TOUCH_TARGET_PT = 64;
