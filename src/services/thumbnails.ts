import { throwIfCancelled } from "../core/operation";
import type { MapViewport, RouteMap } from "../ports/RouteMap";
import type { ThemeName } from "../theme/tokens";
import { getRideThumbnailDirectory } from "./cachePaths";
import type { ServiceContext } from "./serviceContext";
import { getExistingRide } from "./track/trackOperation";

export interface ThumbnailRequest {
  rideId: string;
  viewport: MapViewport;
  themeName: ThemeName;
}

/** Image caches by URI, so the name must change with the viewport, which a trim moves. */
function getThumbnailPath({ rideId, viewport, themeName }: ThumbnailRequest): string {
  const { center, zoom, widthPt, heightPt } = viewport;
  const nameParts = [
    themeName,
    widthPt,
    heightPt,
    center.lat.toFixed(5),
    center.lon.toFixed(5),
    zoom.toFixed(3),
  ];
  return `${getRideThumbnailDirectory(rideId)}/${nameParts.join("_")}.png`;
}

/** Returns the URI of the map behind a ride's thumbnail, rendering it on first use. A failure caches nothing. */
export async function loadThumbnailUri(
  { database, fileCache }: ServiceContext,
  routeMap: Pick<RouteMap, "renderSnapshot">,
  request: ThumbnailRequest,
  signal?: AbortSignal,
): Promise<string | null> {
  const path = getThumbnailPath(request);
  const cachedUri = await fileCache.findUri(path);
  if (cachedUri !== null) return cachedUri;

  const png = await routeMap.renderSnapshot(request.viewport, request.themeName, signal);
  // The ride may have been deleted or trimmed meanwhile, and the image would show where it was.
  await getExistingRide(database, request.rideId);
  throwIfCancelled(signal);
  try {
    await fileCache.write(path, png);
  } catch (error) {
    await fileCache.removeDirectory(getRideThumbnailDirectory(request.rideId));
    throw error;
  }
  return fileCache.findUri(path);
}
