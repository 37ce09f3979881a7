import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Sheet, SHEET_ACTION_CLASSES, SheetActions, SheetHeading } from "../../../components/Sheet";
import type { Ride } from "../../../core/ride";
import { DeleteConfirmation } from "./DeleteConfirmation";
import { RenameForm } from "./RenameForm";
import { RideMenu } from "./RideMenu";

export type RideEditStep = "menu" | "rename" | "delete";

interface RideEditSheetProps {
  ride: Ride;
  initialStep: RideEditStep;
  onClose: () => void;
  /** Runs after onClose, once the ride is gone. */
  onDeleted?: () => void;
}

export function RideEditSheet({ ride, initialStep, onClose, onDeleted }: RideEditSheetProps): ReactNode {
  const [step, setStep] = useState<RideEditStep | "discardName">(initialStep);
  const [name, setName] = useState(ride.name);

  /** A stray tap outside the sheet must not lose a typed name. */
  function dismissSheet(): void {
    if (name === ride.name) onClose();
    else setStep(step === "rename" ? "discardName" : "rename");
  }

  return (
    <Sheet onDismiss={dismissSheet}>
      {step === "menu" && (
        <RideMenu
          ride={ride}
          onRename={() => setStep("rename")}
          onDelete={() => setStep("delete")}
          onClose={onClose}
        />
      )}
      {step === "rename" && (
        <RenameForm rideId={ride.id} name={name} onChangeName={setName} onClose={onClose} />
      )}
      {step === "delete" && <DeleteConfirmation ride={ride} onClose={onClose} onDeleted={onDeleted} />}
      {step === "discardName" && (
        <>
          <SheetHeading title="Discard the new name?" message={`The ride keeps the name “${ride.name}”.`} />
          <SheetActions>
            <Button
              label="Keep editing"
              variant="primary"
              onPress={() => setStep("rename")}
              className={SHEET_ACTION_CLASSES}
            />
            <Button
              label="Discard"
              variant="dangerOutline"
              onPress={onClose}
              className={SHEET_ACTION_CLASSES}
            />
          </SheetActions>
        </>
      )}
    </Sheet>
  );
}
