import {
  BackgroundLayer,
  Camera,
  CircleLayer,
  LineLayer,
  MapView,
  ShapeSource,
  SymbolLayer,
} from "@rnmapbox/maps";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CASING_WIDTH_PT, MAP_DIMMING_OPACITY, ROUTE_WIDTH_PT } from "../../features/map/core/mapStyle";
import type { RouteMapViewProps } from "../../ports/RouteMap";
import { useTheme } from "../../theme/ThemeScope";
import { buildMarkerShape, buildStrokeShape } from "./mapboxShapes";
import { STYLE_URLS } from "./mapboxStyles";

const ORNAMENT_MARGIN_PT = 8;
const GLYPH_SIZE_RATIO = 1.2;
const MARKER_LAYER_ID = "tarmark-marker-circles";
const ROUND_LINE_STYLE = { lineCap: "round", lineJoin: "round" } as const;

export function MapboxView(props: RouteMapViewProps): ReactNode {
  const { overlay, viewport, isInteractive, bottomInsetPt, onLoad, onError } = props;
  const { name: themeName, colors } = useTheme();
  const { center, zoom } = viewport;
  const camera = { centerCoordinate: [center.lon, center.lat], zoomLevel: zoom };
  const ornamentBottomPt = bottomInsetPt + ORNAMENT_MARGIN_PT;

  return (
    <MapView
      // A new view for a new style, so that the layers below are added in order again.
      key={themeName}
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URLS[themeName]}
      // These styles default to a globe, on which the app's own drawing would not line up.
      projection="mercator"
      // Android's SurfaceView does not follow a screen transition.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      logoPosition={{ bottom: ornamentBottomPt, left: ORNAMENT_MARGIN_PT }}
      attributionEnabled
      attributionPosition={{ bottom: ornamentBottomPt, right: ORNAMENT_MARGIN_PT }}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={onError}
    >
      <Camera defaultSettings={camera} {...camera} animationMode="none" animationDuration={0} />
      <BackgroundLayer
        id="tarmark-dimming"
        style={{ backgroundColor: colors.surface, backgroundOpacity: MAP_DIMMING_OPACITY[themeName] }}
      />
      {/* The default tolerance drops strokes that are shorter than a pixel, which leaves gaps in the line. */}
      <ShapeSource
        id="tarmark-casing"
        tolerance={0}
        shape={buildStrokeShape(overlay.segments.flat(), center.lon)}
      >
        <LineLayer
          id="tarmark-casing-line"
          style={{
            ...ROUND_LINE_STYLE,
            lineColor: colors.background,
            lineWidth: ROUTE_WIDTH_PT + 2 * CASING_WIDTH_PT,
          }}
        />
      </ShapeSource>
      <ShapeSource id="tarmark-markers" shape={buildMarkerShape(overlay.markers, center.lon, themeName)}>
        <CircleLayer
          id={MARKER_LAYER_ID}
          style={{
            circleSortKey: ["get", "index"],
            circleRadius: ["get", "radius"],
            circleColor: ["get", "fill"],
            circleStrokeColor: colors.background,
            circleStrokeWidth: CASING_WIDTH_PT,
          }}
        />
        <SymbolLayer
          id="tarmark-marker-glyphs"
          style={{
            // Where glyphs collide, the lowest key is shown: that of the circle on top.
            symbolSortKey: ["get", "reverseIndex"],
            textField: ["get", "text"],
            textFont: ["DIN Pro Bold", "Arial Unicode MS Bold"],
            textSize: ["*", ["get", "radius"], GLYPH_SIZE_RATIO],
            textColor: ["get", "glyph"],
          }}
        />
      </ShapeSource>
      {overlay.segments.map((strokes, index) => (
        <ShapeSource
          key={`segment-${index}`}
          id={`tarmark-segment-${index}`}
          tolerance={0}
          shape={buildStrokeShape(strokes, center.lon)}
        >
          <LineLayer
            id={`tarmark-segment-line-${index}`}
            belowLayerID={MARKER_LAYER_ID}
            style={{ ...ROUND_LINE_STYLE, lineColor: ["get", "color"], lineWidth: ROUTE_WIDTH_PT }}
          />
        </ShapeSource>
      ))}
    </MapView>
  );
}
