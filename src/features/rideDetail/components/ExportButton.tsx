import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { OperationSheet } from "../../../components/OperationSheet";
import type { Ride } from "../../../core/ride";
import { useOperation } from "../../../hooks/useOperation";
import { useServices } from "../../../hooks/useServices";
import { exportGpx } from "../../../services/gpx/exportGpx";

/** A shorter ride is written before a progress sheet has opened, and iOS presents one sheet at a time. */
const MIN_PROGRESS_POINT_COUNT = 20_000;

export function ExportButton({ ride }: { ride: Ride }): ReactNode {
  const services = useServices();
  const operation = useOperation((options) =>
    exportGpx(
      services,
      ride.id,
      ride.pointCount >= MIN_PROGRESS_POINT_COUNT ? options : { signal: options.signal },
    ),
  );
  return (
    <>
      <Button
        label="Export GPX"
        icon={Share}
        variant="primary"
        isDisabled={operation.status === "pending"}
        onPress={() => operation.start()}
      />
      <OperationSheet
        operation={operation}
        pendingTitle="Preparing the GPX file"
        errorTitle="The ride couldn’t be exported"
        errorMessage="Check that your phone has free space, then try again."
      />
    </>
  );
}
