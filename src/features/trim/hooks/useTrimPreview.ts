import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { Ride } from "../../../core/ride";
import { RIDES_QUERY_KEY } from "../../../hooks/useInvalidateRides";
import { useServices } from "../../../hooks/useServices";
import { previewTrim } from "../../../services/track/trimRide";
import type { TrimSelection } from "./useTrimSelection";

export interface TrimPreview {
  /** The ride as the trim would leave it. While isCurrent is false, that of an earlier selection. */
  trimmedRide: Ride;
  isCurrent: boolean;
  error: Error | null;
}

export function useTrimPreview(ride: Ride, { range, hasCut }: TrimSelection): TrimPreview {
  const services = useServices();
  const { data, isPlaceholderData, error } = useQuery({
    queryKey: [RIDES_QUERY_KEY, "trimPreview", ride.id, ride.pointCount, range],
    queryFn: ({ signal }) => (hasCut ? previewTrim(services, ride.id, range, { signal }) : ride),
    placeholderData: keepPreviousData,
    staleTime: "static",
  });
  return { trimmedRide: data ?? ride, isCurrent: data !== undefined && !isPlaceholderData, error };
}
