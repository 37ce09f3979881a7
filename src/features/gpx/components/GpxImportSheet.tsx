import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { OperationSheet } from "../../../components/OperationSheet";
import { SHEET_ACTION_CLASSES, SheetActions, SheetHeading } from "../../../components/Sheet";
import { formatCount, joinMeasurement } from "../../../core/quantityFormat";
import { useFormatter, type Formatter } from "../../../hooks/useFormatter";
import type { Operation } from "../../../hooks/useOperation";
import type { GpxImportResult } from "../../../services/gpx/importGpx";

interface GpxImportSheetProps {
  operation: Operation<void, GpxImportResult>;
  onOpenRide: (rideId: string) => void;
}

function describeImport(
  { ride, isDuplicate, skippedPointCount }: GpxImportResult,
  formatter: Formatter,
): string {
  if (isDuplicate) return `It’s in your rides as “${ride.name}”, so nothing was added.`;
  const distance = joinMeasurement(formatter.formatDistance(ride.distanceM));
  const summary = `“${ride.name}”, ${distance} on ${formatter.formatDate(ride.startedAt)}.`;
  if (skippedPointCount === 0) return summary;
  const skippedPoints = formatCount(skippedPointCount, "point", formatter.formatNumber(skippedPointCount));
  return `${summary} Skipped ${skippedPoints} without a time.`;
}

export function GpxImportSheet({ operation, onOpenRide }: GpxImportSheetProps): ReactNode {
  const formatter = useFormatter();
  const { result, reset } = operation;

  function openRide(rideId: string): void {
    reset();
    onOpenRide(rideId);
  }

  return (
    <OperationSheet
      operation={operation}
      pendingTitle="Importing ride"
      errorTitle="This file couldn’t be imported"
      errorMessage="Check that the file is on your phone and that there is free space, then try again."
    >
      {result && (
        <>
          <SheetHeading
            title={result.isDuplicate ? "You already have this ride" : "Ride imported"}
            message={describeImport(result, formatter)}
          />
          <SheetActions>
            <Button
              label="View ride"
              variant="primary"
              onPress={() => openRide(result.ride.id)}
              className={SHEET_ACTION_CLASSES}
            />
            <Button label="Close" onPress={reset} className={SHEET_ACTION_CLASSES} />
          </SheetActions>
        </>
      )}
    </OperationSheet>
  );
}
