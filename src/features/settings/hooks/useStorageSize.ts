import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { RIDES_QUERY_KEY } from "../../../hooks/useInvalidateRides";
import { useServices } from "../../../hooks/useServices";

/** The size of the database in bytes. */
export function useStorageSize(): UseQueryResult<number> {
  const { sqlDriver } = useServices();
  return useQuery({ queryKey: [RIDES_QUERY_KEY, "storageSize"], queryFn: () => sqlDriver.getSizeBytes() });
}
