import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { RouteMapContext } from "./hooks/useRouteMap";
import { ServicesContext } from "./hooks/useServices";
import type { RouteMap } from "./ports/RouteMap";
import type { Services } from "./services/createServices";

export interface AppDependencies {
  services: Services;
  routeMap: RouteMap;
}

/** Queries read the local database: they run offline, and a retry would fail the same way. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false, gcTime: 0 },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export function AppProviders({
  services,
  routeMap,
  children,
}: AppDependencies & { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <RouteMapContext value={routeMap}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </RouteMapContext>
    </ServicesContext>
  );
}
