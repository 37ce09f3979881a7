import { useMutation } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { SheetHeading } from "../../../components/Sheet";
import { TextField } from "../../../components/TextField";
import { MAX_RIDE_NAME_LENGTH } from "../../../core/ride";
import { useInvalidateRides } from "../../../hooks/useInvalidateRides";
import { useServices } from "../../../hooks/useServices";
import { renameRide } from "../../../services/rideEditing";
import { countNameCharacters, findNameError } from "../core/rideName";
import { useIsEditingLocked } from "../hooks/useIsEditingLocked";
import { EditingLockNote } from "./EditingLockNote";

const SAVE_ERROR_TEXT = "The name couldn’t be saved. Free up some space on your phone and try again.";

interface RenameFormProps {
  rideId: string;
  name: string;
  onChangeName: (name: string) => void;
  onClose: () => void;
}

export function RenameForm({ rideId, name, onChangeName, onClose }: RenameFormProps): ReactNode {
  const services = useServices();
  const invalidateRides = useInvalidateRides();
  const isLocked = useIsEditingLocked();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const renaming = useMutation({
    mutationFn: () => renameRide(services, rideId, name),
    onSuccess: () => invalidateRides().then(onClose),
  });

  const characterCount = countNameCharacters(name);
  const nameError = findNameError(name);
  // Clearing the field is the usual way to start a new name, so that is an error only after Save.
  const visibleNameError = characterCount > 0 || hasSubmitted ? nameError : null;
  const isSaveDisabled = isLocked || renaming.isPending;

  function submitName(): void {
    setHasSubmitted(true);
    if (nameError === null && !isSaveDisabled) renaming.mutate();
  }

  return (
    <>
      <SheetHeading title="Rename ride" />
      <TextField
        label="Name"
        hint={`${characterCount} / ${MAX_RIDE_NAME_LENGTH}`}
        error={visibleNameError ?? (renaming.isError ? SAVE_ERROR_TEXT : null)}
        value={name}
        onChangeText={onChangeName}
        onSubmitEditing={submitName}
        readOnly={isLocked}
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
      />
      {isLocked && <EditingLockNote />}
      {/* Side by side at every width, so that both fit above the keyboard. */}
      <View className="flex-row gap-4">
        <Button label="Cancel" onPress={onClose} className="flex-1" />
        <Button
          label="Save"
          icon={Check}
          variant="primary"
          isDisabled={isSaveDisabled}
          onPress={submitName}
          className="flex-1"
        />
      </View>
    </>
  );
}
