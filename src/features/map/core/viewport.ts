import { RADIANS_PER_DEGREE, unwrapLongitude, type Position } from "../../../core/geodesy";
import type { MapViewport } from "../../../ports/RouteMap";

const WORLD_SIZE_AT_ZOOM_0_PT = 512;
/** Web Mercator ends here. */
const MAX_LAT = 85.051129;
/** A few streets, for a single point or a very short route. */
const MAX_ZOOM = 16;

export interface Size {
  widthPt: number;
  heightPt: number;
}

export interface Padding {
  topPt: number;
  bottomPt: number;
  horizontalPt: number;
}

/** From 0 at the top of the world to 1 at its bottom. */
function convertLatToWorldY(lat: number): number {
  const radians = Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

function convertWorldYToLat(worldY: number): number {
  return Math.atan(Math.sinh((0.5 - worldY) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** The closest view that shows every position inside padding. positions are in route order. */
export function fitViewport(positions: readonly Position[], size: Size, padding: Padding): MapViewport {
  if (positions.length === 0) return { ...size, center: { lat: 0, lon: 0 }, zoom: 0 };

  let previousLon = 0;
  const lons = positions.map(({ lon }) => (previousLon = unwrapLongitude(lon, previousLon)));
  const lats = positions.map(({ lat }) => lat);
  const [westLon, eastLon] = [Math.min(...lons), Math.max(...lons)];
  const [topY, bottomY] = [convertLatToWorldY(Math.max(...lats)), convertLatToWorldY(Math.min(...lats))];

  const innerWidthPt = Math.max(1, size.widthPt - 2 * padding.horizontalPt);
  const innerHeightPt = Math.max(1, size.heightPt - padding.topPt - padding.bottomPt);
  const fittedWorldSizePt = Math.min(
    (innerWidthPt * 360) / (eastLon - westLon),
    innerHeightPt / (bottomY - topY),
  );
  const zoom = Math.max(0, Math.min(MAX_ZOOM, Math.log2(fittedWorldSizePt / WORLD_SIZE_AT_ZOOM_0_PT)));
  const paddingOffsetY = (padding.bottomPt - padding.topPt) / 2 / getWorldSizePt(zoom);
  const center = {
    lat: convertWorldYToLat((topY + bottomY) / 2 + paddingOffsetY),
    lon: unwrapLongitude((westLon + eastLon) / 2, 0),
  };
  return { ...size, center, zoom };
}

function getWorldSizePt(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0_PT * 2 ** zoom;
}

/** In points from the top left corner of viewport. */
export function projectPosition({ lat, lon }: Position, viewport: MapViewport): { x: number; y: number } {
  const { center, zoom, widthPt, heightPt } = viewport;
  const worldSizePt = getWorldSizePt(zoom);
  return {
    x: widthPt / 2 + ((unwrapLongitude(lon, center.lon) - center.lon) / 360) * worldSizePt,
    y: heightPt / 2 + (convertLatToWorldY(lat) - convertLatToWorldY(center.lat)) * worldSizePt,
  };
}

/** The `d` attribute of an SVG path through positions. */
export function buildPathData(positions: readonly Position[], viewport: MapViewport): string {
  const coordinates = positions.map((position) => {
    const { x, y } = projectPosition(position, viewport);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${coordinates.join("L")}`;
}
