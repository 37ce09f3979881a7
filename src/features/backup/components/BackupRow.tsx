import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { OperationSheet } from "../../../components/OperationSheet";
import { ButtonRow } from "../../../components/Row";
import { SheetHeading } from "../../../components/Sheet";
import { formatCount } from "../../../core/quantityFormat";
import { useFormatter } from "../../../hooks/useFormatter";
import { useOperation } from "../../../hooks/useOperation";
import { useServices } from "../../../hooks/useServices";
import { useSettings } from "../../../hooks/useSettings";
import { createBackup } from "../../../services/backup/createBackup";

export function BackupRow({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const services = useServices();
  const { formatDateTime, formatNumber } = useFormatter();
  const lastBackupAt = useSettings((settings) => settings.lastBackupAt);
  const backup = useOperation((options) => createBackup(services, options));
  const rideCount = backup.result?.rideCount ?? 0;
  return (
    <>
      <ButtonRow
        title="Back up rides"
        description={
          lastBackupAt === null ? "No backup made yet" : `Last made ${formatDateTime(lastBackupAt)}`
        }
        icon={Archive}
        isDisabled={isDisabled}
        onPress={() => backup.start()}
      />
      <OperationSheet
        operation={backup}
        pendingTitle="Making backup"
        errorTitle="The backup couldn’t be made"
        errorMessage="Your rides are unchanged. Free up some space on your phone and try again."
      >
        {/* The system does not say whether the rider saved the file or closed the share sheet. */}
        <SheetHeading
          title="Keep the file somewhere safe"
          message={`The backup holds ${formatCount(rideCount, "ride", formatNumber(rideCount))} and your settings. If you didn’t save or send it, back up again.`}
        />
        <Button label="Close" onPress={backup.reset} />
      </OperationSheet>
    </>
  );
}
