import { skipToken, useQuery } from "@tanstack/react-query";
import { RIDES_QUERY_KEY } from "../../../hooks/useInvalidateRides";
import { useRouteMap } from "../../../hooks/useRouteMap";
import { useServices } from "../../../hooks/useServices";
import { loadThumbnailUri, type ThumbnailRequest } from "../../../services/thumbnails";

/** Null while the image loads, if the map is unavailable, and for a null request. */
export function useThumbnailUri(request: ThumbnailRequest | null): string | null {
  const services = useServices();
  const routeMap = useRouteMap();
  const { data } = useQuery({
    queryKey: [RIDES_QUERY_KEY, "thumbnail", request],
    queryFn: request ? ({ signal }) => loadThumbnailUri(services, routeMap, request, signal) : skipToken,
    // The key determines the image, and an invalidation must not wait for the network.
    staleTime: "static",
  });
  return data ?? null;
}
