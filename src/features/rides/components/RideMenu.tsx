import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { SheetHeading } from "../../../components/Sheet";
import { joinMeasurement } from "../../../core/quantityFormat";
import type { Ride } from "../../../core/ride";
import { useFormatter } from "../../../hooks/useFormatter";
import { useIsEditingLocked } from "../hooks/useIsEditingLocked";
import { EditingLockNote } from "./EditingLockNote";

interface RideMenuProps {
  ride: Ride;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function RideMenu({ ride, onRename, onDelete, onClose }: RideMenuProps): ReactNode {
  const { formatDate, formatDistance } = useFormatter();
  const isLocked = useIsEditingLocked();
  return (
    <>
      <SheetHeading
        title={ride.name}
        message={`${formatDate(ride.startedAt)} · ${joinMeasurement(formatDistance(ride.distanceM))}`}
      />
      {isLocked && <EditingLockNote />}
      <Button label="Rename" icon={Pencil} isDisabled={isLocked} onPress={onRename} />
      {/* Delete lies where the confirmation has Cancel, so that a double tap cannot delete the ride. */}
      <View className="flex-row gap-4">
        <Button
          label="Delete"
          icon={Trash}
          variant="dangerOutline"
          isDisabled={isLocked}
          onPress={onDelete}
          className="flex-1"
        />
        <Button label="Cancel" onPress={onClose} className="flex-1" />
      </View>
    </>
  );
}
