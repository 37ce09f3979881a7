import { createContext, useContext } from "react";
import type { RouteMap } from "../ports/RouteMap";

export const RouteMapContext = createContext<RouteMap | null>(null);

export function useRouteMap(): RouteMap {
  const routeMap = useContext(RouteMapContext);
  if (!routeMap) throw new Error("useRouteMap requires a RouteMapContext provider");
  return routeMap;
}
