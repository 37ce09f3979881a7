import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import Lock from "lucide-react-native/icons/lock";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useCallback, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { ErrorNote, Note } from "../../../components/Note";
import { useBottomPaddingPt } from "../../../components/Screen";
import type { Ride } from "../../../core/ride";
import type { RideListItem } from "../core/rideList";
import type { RideListData } from "../hooks/useRideList";
import { useSingleOpenRow } from "../hooks/useSingleOpenRow";
import { AllTimeTotals } from "./AllTimeTotals";
import { ListColumn } from "./ListColumn";
import { MonthHeader } from "./MonthHeader";
import { OpenRideCard } from "./OpenRideCard";
import type { RideEditStep } from "./RideEditSheet";
import { RideListRow } from "./RideListRow";
import { RideListSkeleton } from "./RideListSkeleton";

interface RideListProps {
  query: UseInfiniteQueryResult<RideListData>;
  isRideOpen: boolean;
  onOpen: (rideId: string) => void;
  onEdit: (ride: Ride, step: RideEditStep) => void;
}

export function RideList({ query, isRideOpen, onOpen, onEdit }: RideListProps): ReactNode {
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const paddingBottom = useBottomPaddingPt();
  const setOpenRow = useSingleOpenRow();
  const totals = data?.allTimeTotals;

  const renderItem = useCallback<ListRenderItem<RideListItem>>(
    ({ item }) =>
      item.type === "month" ? (
        <MonthHeader month={item} />
      ) : (
        <RideListRow
          ride={item.ride}
          thumbnailRoute={item.thumbnailRoute}
          onOpen={onOpen}
          onEdit={onEdit}
          onSwipeOpen={setOpenRow}
        />
      ),
    [onEdit, onOpen, setOpenRow],
  );

  /** Cancelling a running refetch would leave the loaded pages stale, so the first call only waits for it. */
  async function loadNextPage(): Promise<void> {
    if (isFetching) await fetchNextPage({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  function renderFooter(): ReactNode {
    if (!isFetchNextPageError) return hasNextPage && <RideListSkeleton cardCount={1} />;
    return (
      <ListColumn className="gap-3">
        <ErrorNote text="Older rides couldn’t be loaded." />
        <Button label="Try again" icon={RefreshCw} onPress={() => void loadNextPage()} />
      </ListColumn>
    );
  }

  return (
    <FlashList
      data={data?.items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1}
      // The list reuses a row for another ride once it has scrolled away, so no row may stay open.
      onScroll={() => setOpenRow(null)}
      // Otherwise an imported ride would be inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <ListColumn className="gap-4 pb-1 pt-2">
          {isRideOpen && <OpenRideCard />}
          {isRideOpen && <Note icon={Lock} text="Finish this ride to import GPX files" />}
          {totals && totals.rideCount > 0 && <AllTimeTotals totals={totals} />}
        </ListColumn>
      }
      ListFooterComponent={<>{renderFooter()}</>}
    />
  );
}
