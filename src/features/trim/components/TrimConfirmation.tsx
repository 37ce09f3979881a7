import Scissors from "lucide-react-native/icons/scissors";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { ErrorNote } from "../../../components/Note";
import { Sheet, SHEET_ACTION_CLASSES, SheetActions, SheetHeading } from "../../../components/Sheet";
import { joinMeasurement } from "../../../core/quantityFormat";
import type { Ride } from "../../../core/ride";
import { getUserMessage } from "../../../core/userFacingError";
import { useFormatter } from "../../../hooks/useFormatter";
import { useInvalidateRides } from "../../../hooks/useInvalidateRides";
import { useOperation } from "../../../hooks/useOperation";
import { useServices } from "../../../hooks/useServices";
import { trimRide } from "../../../services/track/trimRide";
import type { TrimRange } from "../core/trimRules";

interface TrimConfirmationProps {
  ride: Ride;
  trimmedRide: Ride;
  range: TrimRange;
  onClose: () => void;
  onTrimmed: () => void;
}

/** Shows the progress and any failure in the same sheet, because iOS cannot swap one for another. */
export function TrimConfirmation({
  ride,
  trimmedRide,
  range,
  onClose,
  onTrimmed,
}: TrimConfirmationProps): ReactNode {
  const services = useServices();
  const invalidateRides = useInvalidateRides();
  const { formatDistance } = useFormatter();
  const operation = useOperation(async (options) => {
    await trimRide(services, ride.id, range, options);
    onClose();
    onTrimmed();
    await invalidateRides();
  });
  const isPending = operation.status === "pending";
  const cutDistance = joinMeasurement(formatDistance(ride.distanceM - trimmedRide.distanceM));
  const keptDistance = joinMeasurement(formatDistance(trimmedRide.distanceM));

  return (
    <Sheet onDismiss={isPending ? undefined : onClose}>
      <SheetHeading
        title={`Cut ${cutDistance} from this ride?`}
        message={`“${ride.name}” keeps ${keptDistance}. The rest is removed from this phone. This can’t be undone.`}
      />
      {operation.status === "error" && (
        <ErrorNote
          text={getUserMessage(
            operation.error,
            "The ride couldn’t be trimmed. Check that your phone has free space, then try again.",
          )}
        />
      )}
      <SheetActions>
        <Button
          label={isPending ? `Trimming… ${Math.round((operation.progress ?? 0) * 100)}%` : "Trim"}
          icon={Scissors}
          variant="danger"
          isDisabled={isPending}
          onPress={() => operation.start()}
          className={SHEET_ACTION_CLASSES}
        />
        <Button
          label="Cancel"
          onPress={isPending ? operation.cancel : onClose}
          className={SHEET_ACTION_CLASSES}
        />
      </SheetActions>
    </Sheet>
  );
}
