import { unwrapLongitude, type Position } from "../../core/geodesy";
import { getMarkerColors, MARKER_RADIUS_PT, MARKER_SCALES } from "../../features/map/core/mapStyle";
import type { MapMarker, MapStroke } from "../../ports/RouteMap";
import type { ThemeName } from "../../theme/tokens";

const MARKER_GLYPHS: Record<MapMarker["kind"], string> = { start: "▶", end: "■", stop: "II" };

/** Longitudes stay within 180° of centerLon, so that a line crosses the antimeridian instead of the world. */
function convertToCoordinate({ lat, lon }: Position, centerLon: number): GeoJSON.Position {
  return [unwrapLongitude(lon, centerLon), lat];
}

export function buildStrokeShape(
  strokes: readonly MapStroke[],
  centerLon: number,
): GeoJSON.FeatureCollection {
  return {
    type: "FeatureCollection",
    features: strokes.map(({ color, positions }) => ({
      type: "Feature",
      properties: { color },
      geometry: {
        type: "LineString",
        coordinates: positions.map((position) => convertToCoordinate(position, centerLon)),
      },
    })),
  };
}

export function buildMarkerShape(
  markers: readonly MapMarker[],
  centerLon: number,
  themeName: ThemeName,
): GeoJSON.FeatureCollection {
  return {
    type: "FeatureCollection",
    features: markers.map((marker, index) => ({
      type: "Feature",
      properties: {
        ...getMarkerColors(marker.kind, themeName),
        text: MARKER_GLYPHS[marker.kind],
        radius: MARKER_RADIUS_PT * MARKER_SCALES[marker.kind],
        index,
        reverseIndex: -index,
      },
      geometry: { type: "Point", coordinates: convertToCoordinate(marker, centerLon) },
    })),
  };
}
