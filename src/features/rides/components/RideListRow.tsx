import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import type { Ride } from "../../../core/ride";
import type { ListedRide } from "../core/rideList";
import { ListColumn } from "./ListColumn";
import type { RideEditStep } from "./RideEditSheet";
import { RideListCard } from "./RideListCard";
import { SwipeActions } from "./SwipeActions";

interface RideListRowProps extends ListedRide {
  onOpen: (rideId: string) => void;
  onEdit: (ride: Ride, step: RideEditStep) => void;
  onSwipeOpen: (row: SwipeableMethods | null) => void;
}

/** A ride's card, which a swipe to the left moves aside for Rename and Delete. */
export function RideListRow({
  ride,
  thumbnailRoute,
  onOpen,
  onEdit,
  onSwipeOpen,
}: RideListRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function editRide(step: RideEditStep): void {
    swipeableRef.current?.close();
    onEdit(ride, step);
  }

  function openRide(): void {
    if (!isSwiped) onOpen(ride.id);
  }

  // The buttons exist only during a swipe, so that a screen reader does not find them behind the card.
  // Swipeable measures their width as the swipe starts, so their container is always there.
  function renderActions(): ReactNode {
    return <View className="w-48">{isSwiped && <SwipeActions onEdit={editRide} />}</View>;
  }

  return (
    <ListColumn className="pb-3">
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableWillOpen={() => onSwipeOpen(swipeableRef.current)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <RideListCard ride={ride} thumbnailRoute={thumbnailRoute} onPress={openRide} onEdit={editRide} />
      </Swipeable>
    </ListColumn>
  );
}
