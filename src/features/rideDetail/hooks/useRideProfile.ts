import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import type { Ride } from "../../../core/ride";
import { UNIT_SYSTEMS } from "../../../core/units";
import { useFormatter } from "../../../hooks/useFormatter";
import { RIDES_QUERY_KEY } from "../../../hooks/useInvalidateRides";
import { useServices } from "../../../hooks/useServices";
import { useSettings } from "../../../hooks/useSettings";
import { loadRideProfile } from "../../../services/rideDetail";
import { buildElevationSeries, buildSpeedSeries, type ChartSeries } from "../core/chartSeries";
import type { ProfileSample } from "../core/rideProfile";

export interface RideProfile {
  samples: ProfileSample[];
  speed: ChartSeries | null;
  elevation: ChartSeries | null;
}

export interface RideProfileQuery {
  /** Null while loading and after an error. */
  profile: RideProfile | null;
  isError: boolean;
  retry: () => void;
}

export function useRideProfile(ride: Ride): RideProfileQuery {
  const services = useServices();
  const unitSystem = UNIT_SYSTEMS[useSettings((settings) => settings.units)];
  const { formatNumber } = useFormatter();
  const {
    data: samples,
    isError,
    refetch,
  } = useQuery({
    queryKey: [RIDES_QUERY_KEY, "profile", ride.id, ride.pointCount],
    queryFn: ({ signal }) => loadRideProfile(services, ride, { signal }),
    // Only a trim changes the points, and it changes the key. A rename must not read them all again.
    staleTime: "static",
  });

  const profile = useMemo(() => {
    if (!samples) return null;
    const format = { unitSystem, formatNumber };
    return {
      samples,
      speed: buildSpeedSeries(samples, format),
      elevation: buildElevationSeries(samples, format),
    };
  }, [samples, unitSystem, formatNumber]);

  return { profile, isError, retry: () => void refetch() };
}
