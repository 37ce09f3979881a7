import { useMutation } from "@tanstack/react-query";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { ErrorNote } from "../../../components/Note";
import { SHEET_ACTION_CLASSES, SheetActions, SheetHeading } from "../../../components/Sheet";
import type { Ride } from "../../../core/ride";
import { useServices } from "../../../hooks/useServices";
import { deleteRide } from "../../../services/rideEditing";
import { openRideDetail } from "../hooks/useFinishRide";

/** The ride is already stored, so it is kept unless the rider discards it. */
export function ShortRidePrompt({ ride, onClose }: { ride: Ride; onClose: () => void }): ReactNode {
  const services = useServices();
  const discard = useMutation({ mutationFn: () => deleteRide(services, ride.id), onSuccess: onClose });

  function keepRide(): void {
    onClose();
    openRideDetail(ride);
  }

  return (
    <>
      <SheetHeading
        title="Discard this short ride?"
        message="It covered almost no distance, so you may have started it by accident."
      />
      {discard.isError && (
        <ErrorNote text="The ride couldn’t be discarded. Try again, or keep it and delete it later." />
      )}
      <SheetActions>
        <Button
          label="Discard"
          icon={Trash2}
          variant="danger"
          onPress={() => discard.mutate()}
          className={SHEET_ACTION_CLASSES}
        />
        <Button
          label="Keep"
          isDisabled={discard.isPending}
          onPress={keepRide}
          className={SHEET_ACTION_CLASSES}
        />
      </SheetActions>
    </>
  );
}
