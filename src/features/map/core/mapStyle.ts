import type { MapMarker } from "../../../ports/RouteMap";
import { THEME_COLORS, type ThemeName } from "../../../theme/tokens";

export const ROUTE_WIDTH_PT = 4.5;
/** The outline, in the background colour, that sets the route and the markers off from the map. */
export const CASING_WIDTH_PT = 2;
export const MARKER_RADIUS_PT = 10;
/** Stops are smaller, so that several of them leave the route visible. */
export const MARKER_SCALES: Record<MapMarker["kind"], number> = { start: 1, end: 1, stop: 0.7 };

/** A layer of the surface colour, at this opacity, dims and warms the provider's grey night map. */
export const MAP_DIMMING_OPACITY: Record<ThemeName, number> = { day: 0, night: 0.6 };

export function getMarkerColors(
  kind: MapMarker["kind"],
  themeName: ThemeName,
): { fill: string; glyph: string } {
  const colors = THEME_COLORS[themeName];
  if (kind === "end") return { fill: colors.danger, glyph: colors.background };
  if (kind === "stop") return { fill: colors.text, glyph: colors.background };
  return { fill: colors.primary, glyph: themeName === "day" ? colors.onPrimary : colors.background };
}
