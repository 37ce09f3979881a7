import type { ReactNode } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";
import type { MapMarker, MapOverlay, MapViewport } from "../../../ports/RouteMap";
import { useTheme } from "../../../theme/ThemeScope";
import {
  CASING_WIDTH_PT,
  getMarkerColors,
  MARKER_RADIUS_PT,
  MARKER_SCALES,
  ROUTE_WIDTH_PT,
} from "../core/mapStyle";
import { buildPathData, projectPosition } from "../core/viewport";

const COMPACT_ROUTE_WIDTH_PT = 2.5;
const COMPACT_MARKER_SCALE = 0.4;

/** Play, stop and pause symbols around the origin. */
const GLYPH_PATHS: Record<MapMarker["kind"], string> = {
  start: "M-3 -5L5.5 0L-3 5Z",
  end: "M-4 -4h8v8h-8Z",
  stop: "M-4 -4.5h3v9h-3ZM1 -4.5h3v9h-3Z",
};

interface OverlayDrawingProps {
  overlay: MapOverlay;
  viewport: MapViewport;
  /** A thin line and dots for markers, for a thumbnail. */
  isCompact?: boolean;
}

export function OverlayDrawing({ overlay, viewport, isCompact = false }: OverlayDrawingProps): ReactNode {
  const { name: themeName, colors } = useTheme();
  const routeWidthPt = isCompact ? COMPACT_ROUTE_WIDTH_PT : ROUTE_WIDTH_PT;

  // One path per colour bounds the number of native views.
  const pathDataByColor = new Map<string, string>();
  for (const { color, positions } of overlay.segments.flat()) {
    pathDataByColor.set(color, (pathDataByColor.get(color) ?? "") + buildPathData(positions, viewport));
  }

  return (
    <Svg width={viewport.widthPt} height={viewport.heightPt}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={[...pathDataByColor.values()].join("")}
          stroke={colors.background}
          strokeWidth={routeWidthPt + (isCompact ? 1 : 2) * CASING_WIDTH_PT}
        />
        {[...pathDataByColor].map(([color, pathData]) => (
          <Path key={color} testID="route-line" d={pathData} stroke={color} strokeWidth={routeWidthPt} />
        ))}
      </G>
      {overlay.markers.map((marker, index) => {
        const { x, y } = projectPosition(marker, viewport);
        const { fill, glyph } = getMarkerColors(marker.kind, themeName);
        const scale = isCompact ? COMPACT_MARKER_SCALE : MARKER_SCALES[marker.kind];
        const transform = `translate(${x.toFixed(1)} ${y.toFixed(1)}) scale(${scale})`;
        return (
          <G key={index} testID={`${marker.kind}-marker`} transform={transform}>
            <Circle r={MARKER_RADIUS_PT + CASING_WIDTH_PT} fill={colors.background} />
            <Circle r={MARKER_RADIUS_PT} fill={fill} />
            {!isCompact && <Path d={GLYPH_PATHS[marker.kind]} fill={glyph} />}
          </G>
        );
      })}
    </Svg>
  );
}
