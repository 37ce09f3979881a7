import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import Scissors from "lucide-react-native/icons/scissors";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "../../../components/Button";
import { Note } from "../../../components/Note";
import { navigateBack } from "../../../components/ScreenHeader";
import type { Ride } from "../../../core/ride";
import { EditingLockNote } from "../../rides/components/EditingLockNote";
import { RideEditSheet, type RideEditStep } from "../../rides/components/RideEditSheet";
import { useIsEditingLocked } from "../../rides/hooks/useIsEditingLocked";
import { useTrimRestriction } from "../../trim/hooks/useTrimRestriction";
import { ExportButton } from "./ExportButton";

/** In a narrower window, or with larger text, the labels of Rename and Delete do not fit side by side. */
const MIN_ROW_WINDOW_WIDTH_PT = 280;

export function RideActions({ ride }: { ride: Ride }): ReactNode {
  const isEditingLocked = useIsEditingLocked();
  const trimRestriction = useTrimRestriction(ride);
  const [editStep, setEditStep] = useState<RideEditStep | null>(null);
  const { width, fontScale } = useWindowDimensions();
  const isRowLayout = width >= MIN_ROW_WINDOW_WIDTH_PT * fontScale;
  const buttonClassName = isRowLayout ? "flex-1" : "";

  return (
    <View className="gap-4 pt-1">
      <ExportButton ride={ride} />
      {trimRestriction !== "tooShort" && (
        <Button
          label="Trim ride"
          icon={Scissors}
          isDisabled={trimRestriction === "rideOpen"}
          onPress={() => router.navigate(`/rides/${ride.id}/trim`)}
        />
      )}
      {trimRestriction === "rideOpen" && (
        <Note icon={Lock} text="Finish your current ride to trim this one" />
      )}
      <View className={`gap-4 ${isRowLayout ? "flex-row" : ""}`}>
        <Button
          label="Rename"
          icon={Pencil}
          isDisabled={isEditingLocked}
          onPress={() => setEditStep("rename")}
          className={buttonClassName}
        />
        <Button
          label="Delete"
          icon={Trash}
          variant="dangerOutline"
          isDisabled={isEditingLocked}
          onPress={() => setEditStep("delete")}
          className={buttonClassName}
        />
      </View>
      {isEditingLocked && <EditingLockNote />}
      {editStep !== null && (
        <RideEditSheet
          ride={ride}
          initialStep={editStep}
          onClose={() => setEditStep(null)}
          onDeleted={navigateBack}
        />
      )}
    </View>
  );
}
