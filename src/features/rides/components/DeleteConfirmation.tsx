import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { ErrorNote } from "../../../components/Note";
import { SHEET_ACTION_CLASSES, SheetActions, SheetHeading } from "../../../components/Sheet";
import type { Ride } from "../../../core/ride";
import { getUserMessage } from "../../../core/userFacingError";
import { useInvalidateRides } from "../../../hooks/useInvalidateRides";
import { useServices } from "../../../hooks/useServices";
import { deleteRide } from "../../../services/rideEditing";
import { useIsEditingLocked } from "../hooks/useIsEditingLocked";
import { EditingLockNote } from "./EditingLockNote";

interface DeleteConfirmationProps {
  ride: Ride;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteConfirmation({ ride, onClose, onDeleted }: DeleteConfirmationProps): ReactNode {
  const services = useServices();
  const invalidateRides = useInvalidateRides();
  const isLocked = useIsEditingLocked();
  const deletion = useMutation({
    mutationFn: () => deleteRide(services, ride.id),
    onSettled: () => void invalidateRides(),
  });

  function confirmDeletion(): void {
    // A callback of mutate runs only while this is mounted, so it cannot navigate after the rider has left.
    deletion.mutate(undefined, {
      onSuccess() {
        onClose();
        onDeleted?.();
      },
    });
  }

  return (
    <>
      <SheetHeading
        title={`Delete “${ride.name}”?`}
        message="Its route and statistics are removed from this phone. This can’t be undone."
      />
      {deletion.isError && (
        <ErrorNote text={getUserMessage(deletion.error, "The ride couldn’t be deleted. Try again.")} />
      )}
      {isLocked && <EditingLockNote />}
      <SheetActions>
        <Button
          label="Delete"
          icon={Trash}
          variant="danger"
          isDisabled={isLocked || deletion.isPending}
          onPress={confirmDeletion}
          className={SHEET_ACTION_CLASSES}
        />
        <Button
          label="Cancel"
          isDisabled={deletion.isPending}
          onPress={onClose}
          className={SHEET_ACTION_CLASSES}
        />
      </SheetActions>
    </>
  );
}
