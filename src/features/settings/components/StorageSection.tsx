import Lock from "lucide-react-native/icons/lock";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { AppText } from "../../../components/AppText";
import { Note } from "../../../components/Note";
import { ValueRow } from "../../../components/Row";
import { useFormatter } from "../../../hooks/useFormatter";
import { useRecording } from "../../../hooks/useRecording";
import { selectIsRideOpen } from "../../../store/recordingStore";
import { BackupRow } from "../../backup/components/BackupRow";
import { RestoreRow } from "../../backup/components/RestoreRow";
import { formatStorageSize } from "../core/storageFormat";
import { useStorageSize } from "../hooks/useStorageSize";
import { SettingsSection } from "./SettingsSection";

export function StorageSection(): ReactNode {
  const formatter = useFormatter();
  const isRideOpen = useRecording(selectIsRideOpen);
  const { data: sizeBytes, isError } = useStorageSize();
  const placeholder = isError ? "Unavailable" : "…";
  return (
    <SettingsSection icon={Smartphone} title="On this phone">
      <AppText color="textSecondary">
        Your rides are only on this phone, and not in its cloud backup. Back them up to keep them if you lose
        or change it.
      </AppText>
      {isRideOpen && <Note icon={Lock} text="Finish your ride to back up or restore" />}
      <BackupRow isDisabled={isRideOpen} />
      <RestoreRow isDisabled={isRideOpen} />
      <ValueRow
        title="Storage used"
        value={sizeBytes === undefined ? placeholder : formatStorageSize(sizeBytes, formatter)}
      />
    </SettingsSection>
  );
}
