import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { OperationSheet } from "../../../components/OperationSheet";
import { ButtonRow } from "../../../components/Row";
import { SheetHeading } from "../../../components/Sheet";
import { formatCount } from "../../../core/quantityFormat";
import { useFormatter } from "../../../hooks/useFormatter";
import { restoreBackup, type RestoreResult } from "../../../services/backup/restoreBackup";
import { useRideFileOperation } from "../../gpx/hooks/useRideFileOperation";

export function RestoreRow({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const restore = useRideFileOperation(restoreBackup);
  return (
    <>
      <ButtonRow
        title="Restore from backup"
        description="Adds missing rides, replaces none"
        icon={ArchiveRestore}
        isDisabled={isDisabled}
        onPress={() => restore.start()}
      />
      <OperationSheet
        operation={restore}
        pendingTitle="Restoring rides"
        errorTitle="The backup couldn’t be restored"
        errorMessage="Check that the file is on your phone and that there is free space, then try again."
      >
        {restore.result && <RestoreSummary {...restore.result} />}
        <Button label="Close" onPress={restore.reset} />
      </OperationSheet>
    </>
  );
}

function RestoreSummary({ restoredCount, skippedCount, areSettingsRestored }: RestoreResult): ReactNode {
  const { formatNumber } = useFormatter();

  function formatRideCount(rideCount: number): string {
    return formatCount(rideCount, "ride", formatNumber(rideCount));
  }

  const skippedText =
    skippedCount > 0 ? `Skipped ${formatRideCount(skippedCount)} already on this phone. ` : "";
  const settingsText = areSettingsRestored ? "Your settings were restored." : "Your settings are unchanged.";
  return (
    <SheetHeading
      title={restoredCount > 0 ? `${formatRideCount(restoredCount)} restored` : "No new rides in this backup"}
      message={skippedText + settingsText}
    />
  );
}
