import type { ThemeName } from "../../theme/tokens";

export const STYLE_URLS: Record<ThemeName, string> = {
  day: "mapbox://styles/mapbox/outdoors-v12",
  night: "mapbox://styles/mapbox/dark-v11",
};
