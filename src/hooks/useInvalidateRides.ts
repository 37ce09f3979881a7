import { useQueryClient } from "@tanstack/react-query";

/** The first element of the key of every query that depends on the stored rides. */
export const RIDES_QUERY_KEY = "rides";

/** Returns the function to call after any change to the stored rides. */
export function useInvalidateRides(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [RIDES_QUERY_KEY] });
}
