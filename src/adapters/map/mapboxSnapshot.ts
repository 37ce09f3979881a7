import { snapshotManager } from "@rnmapbox/maps";
import { MAP_LOAD_TIMEOUT_MS, type MapViewport } from "../../ports/RouteMap";
import type { ThemeName } from "../../theme/tokens";
import { STYLE_URLS } from "./mapboxStyles";

/**
 * iOS renders one pixel per point, so the same area is rendered at twice the size, one zoom level closer.
 * That also avoids a zoomLevel of 0, which takeSnap replaces with 16.
 */
const ZOOM_OFFSET = 1;
const SIZE_SCALE = 2 ** ZOOM_OFFSET;

/** Resolves to a PNG. takeSnap has no timeout of its own. */
export async function takeSnapshot(viewport: MapViewport, themeName: ThemeName): Promise<Uint8Array> {
  const dataUri = await new Promise<string>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`takeSnap did not settle within ${MAP_LOAD_TIMEOUT_MS} ms`)),
      MAP_LOAD_TIMEOUT_MS,
    );
    snapshotManager
      .takeSnap({
        centerCoordinate: [viewport.center.lon, viewport.center.lat],
        zoomLevel: viewport.zoom + ZOOM_OFFSET,
        width: viewport.widthPt * SIZE_SCALE,
        height: viewport.heightPt * SIZE_SCALE,
        styleURL: STYLE_URLS[themeName],
        // True would leave a file in Documents on iOS, outside the cache.
        writeToDisk: false,
        // The logo would cover half of a thumbnail, which carries a text attribution instead.
        withLogo: false,
      })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
  const base64 = dataUri.slice(dataUri.indexOf(",") + 1);
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
