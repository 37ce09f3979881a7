import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { RIDES_QUERY_KEY } from "../../../hooks/useInvalidateRides";
import { useServices } from "../../../hooks/useServices";
import { loadRidePage } from "../../../services/rideList";
import {
  buildListItems,
  type RideCursor,
  type RideListItem,
  type RidePage,
  type RideTotals,
} from "../core/rideList";

export interface RideListData {
  items: RideListItem[];
  allTimeTotals: RideTotals | null;
}

function selectListData({ pages }: InfiniteData<RidePage>): RideListData {
  return { items: buildListItems(pages), allTimeTotals: pages[0]?.allTimeTotals ?? null };
}

export function useRideList(): UseInfiniteQueryResult<RideListData> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: [RIDES_QUERY_KEY, "list"],
    queryFn: ({ pageParam }) => loadRidePage(services, pageParam),
    initialPageParam: null as RideCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectListData,
  });
}
