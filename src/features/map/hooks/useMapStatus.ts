import { useCallback, useEffect, useState } from "react";
import { useServices } from "../../../hooks/useServices";
import { MAP_LOAD_TIMEOUT_MS } from "../../../ports/RouteMap";

type MapStatus = "loading" | "loaded" | "unavailable";

/** The first of success, an error and the timeout decides: iOS also reports a single failed tile as an error. */
export function useMapStatus(): { status: MapStatus; onLoad: () => void; onError: () => void } {
  const { clock } = useServices();
  const [outcome, setOutcome] = useState<MapStatus | null>(null);
  const onLoad = useCallback(() => setOutcome((current) => current ?? "loaded"), []);
  const onError = useCallback(() => setOutcome((current) => current ?? "unavailable"), []);

  useEffect(() => clock.setTimer(onError, MAP_LOAD_TIMEOUT_MS), [clock, onError]);

  return { status: outcome ?? "loading", onLoad, onError };
}
