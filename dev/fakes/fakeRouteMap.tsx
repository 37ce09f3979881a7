import { PaintStyle, Skia } from "@shopify/react-native-skia";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";
import { AppText } from "../../src/components/AppText";
import { OverlayDrawing } from "../../src/features/map/components/OverlayDrawing";
import { MAP_DIMMING_OPACITY } from "../../src/features/map/core/mapStyle";
import type { MapViewport, RouteMap, RouteMapViewProps } from "../../src/ports/RouteMap";
import { useTheme } from "../../src/theme/ThemeScope";
import type { ThemeName } from "../../src/theme/tokens";
import { generateMapShapes } from "./generatedMap";

const SNAPSHOT_SCALE = 2;

export interface FakeRouteMapState {
  /** "noEvent" is how Mapbox fails on Android: it reports neither success nor an error. */
  outcome: "success" | "failure" | "noEvent";
}

export interface FakeRouteMap extends RouteMap {
  store: StoreApi<FakeRouteMapState>;
}

export function createFakeRouteMap(): FakeRouteMap {
  const store = createStore<FakeRouteMapState>(() => ({ outcome: "success" }));

  function MapView(props: RouteMapViewProps): ReactNode {
    const { onLoad, onError } = props;
    const outcome = useStore(store, (state) => state.outcome);
    useEffect(() => {
      if (outcome === "success") onLoad();
      if (outcome === "failure") onError();
    }, [outcome, onLoad, onError]);
    return outcome === "success" ? <GeneratedMap {...props} /> : null;
  }

  return {
    store,
    MapView,
    async renderSnapshot(viewport, themeName) {
      const { outcome } = store.getState();
      if (outcome !== "success") throw new Error(`No snapshot with outcome ${outcome}`);
      return encodeGeneratedMap(viewport, themeName);
    },
  };
}

function GeneratedMap({ overlay, viewport, bottomInsetPt }: RouteMapViewProps): ReactNode {
  const { name: themeName, colors } = useTheme();
  return (
    <View testID="loaded-map" style={StyleSheet.absoluteFill}>
      <Svg width={viewport.widthPt} height={viewport.heightPt}>
        {generateMapShapes(viewport, themeName).map(({ pathData, color, strokeWidth }, index) => (
          <Path
            key={index}
            d={pathData}
            fill={strokeWidth ? "none" : color}
            stroke={color}
            strokeWidth={strokeWidth ?? 0}
          />
        ))}
        <Rect width="100%" height="100%" fill={colors.surface} opacity={MAP_DIMMING_OPACITY[themeName]} />
      </Svg>
      <View style={StyleSheet.absoluteFill}>
        <OverlayDrawing overlay={overlay} viewport={viewport} />
      </View>
      <View style={{ position: "absolute", left: 12, bottom: bottomInsetPt + 6 }}>
        <AppText variant="caption" color="textSecondary">
          Simulated map
        </AppText>
      </View>
    </View>
  );
}

function encodeGeneratedMap(viewport: MapViewport, themeName: ThemeName): Uint8Array {
  const surface = Skia.Surface.Make(viewport.widthPt * SNAPSHOT_SCALE, viewport.heightPt * SNAPSHOT_SCALE);
  if (!surface) throw new Error("Skia.Surface.Make returned null");
  const canvas = surface.getCanvas();
  canvas.scale(SNAPSHOT_SCALE, SNAPSHOT_SCALE);
  const paint = Skia.Paint();
  for (const { pathData, color, strokeWidth } of generateMapShapes(viewport, themeName)) {
    const path = Skia.Path.MakeFromSVGString(pathData);
    if (!path) throw new Error(`Invalid pathData ${pathData}`);
    paint.setColor(Skia.Color(color));
    paint.setStyle(strokeWidth ? PaintStyle.Stroke : PaintStyle.Fill);
    paint.setStrokeWidth(strokeWidth ?? 0);
    canvas.drawPath(path, paint);
    path.dispose();
  }
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBytes();
  for (const resource of [image, paint, surface]) resource.dispose();
  return png;
}
