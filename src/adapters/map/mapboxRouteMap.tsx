import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import Constants from "expo-constants";
import { useEffect, useState, type ReactNode } from "react";
import { throwIfCancelled } from "../../core/operation";
import { createSerialQueue } from "../../core/serialQueue";
import type { RouteMap, RouteMapViewProps } from "../../ports/RouteMap";
import { MapboxView } from "./MapboxView";
import { takeSnapshot } from "./mapboxSnapshot";

/** Android crashes on a map without a token, and creates a map to change the telemetry setting. */
async function configureMapbox(): Promise<void> {
  const accessToken = Constants.expoConfig?.extra?.mapboxAccessToken as string | undefined;
  if (!accessToken) throw new Error("expoConfig.extra.mapboxAccessToken is empty");
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

/** Calls nothing in Mapbox until the first map or snapshot is needed, and nothing at all without a token. */
export function createMapboxRouteMap(): RouteMap {
  const enqueueSnapshot = createSerialQueue();
  let configuration: Promise<void> | undefined;

  function configureOnce(): Promise<void> {
    return (configuration ??= configureMapbox());
  }

  function MapView(props: RouteMapViewProps): ReactNode {
    const { onError } = props;
    const [isConfigured, setIsConfigured] = useState(false);
    useEffect(() => {
      configureOnce().then(() => setIsConfigured(true), onError);
    }, [onError]);
    return isConfigured ? <MapboxView {...props} /> : null;
  }

  return {
    MapView,
    // Each snapshot starts a renderer of its own and cannot be cancelled, so they run one at a time.
    renderSnapshot: (viewport, themeName, signal) =>
      enqueueSnapshot(async () => {
        throwIfCancelled(signal);
        await configureOnce();
        return takeSnapshot(viewport, themeName);
      }),
  };
}
