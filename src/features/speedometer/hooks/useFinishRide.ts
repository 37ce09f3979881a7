import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { Ride } from "../../../core/ride";
import { useInvalidateRides } from "../../../hooks/useInvalidateRides";
import { useServices } from "../../../hooks/useServices";
import { isShortRide } from "../../recording/core/shortRide";

/** The variable is the interrupted ride, when that is the one being finished. */
export type FinishRideMutation = UseMutationResult<Ride | null, Error, Ride | null>;

export function openRideDetail(ride: Ride): void {
  router.push(`/rides/${ride.id}`);
}

/** Finishes the open ride and shows it, unless it is short enough to be offered for discard first. */
export function useFinishRide(): FinishRideMutation {
  const { recorder } = useServices();
  const invalidateRides = useInvalidateRides();
  return useMutation<Ride | null, Error, Ride | null>({
    mutationFn: recorder.finish,
    onSuccess(ride) {
      void invalidateRides();
      if (ride && !isShortRide(ride)) openRideDetail(ride);
    },
  });
}
