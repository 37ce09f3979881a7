import type { ReactNode } from "react";
import { View } from "react-native";
import { getUserMessage } from "../core/userFacingError";
import type { Operation } from "../hooks/useOperation";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet, SheetHeading } from "./Sheet";

interface OperationSheetProps {
  operation: Omit<Operation<never, unknown>, "start">;
  pendingTitle: string;
  errorTitle: string;
  /** Shown for an error that has no message for the rider. */
  errorMessage: string;
  /** The content after success. Without it the sheet closes. */
  children?: ReactNode;
}

/**
 * The progress, failure or result of an operation. It stays closed until the operation reports progress,
 * so that it is not open while the system's file picker is.
 */
export function OperationSheet(props: OperationSheetProps): ReactNode {
  const { operation, pendingTitle, errorTitle, errorMessage, children } = props;
  const { status, progress, error, cancel, reset } = operation;

  if (status === "pending" && progress !== null) {
    return (
      <Sheet>
        <SheetHeading title={pendingTitle} />
        <ProgressBar label={pendingTitle} percent={Math.round(progress * 100)} />
        <Button label="Cancel" onPress={cancel} />
      </Sheet>
    );
  }
  if (status === "error") {
    return (
      <Sheet onDismiss={reset}>
        <SheetHeading title={errorTitle} message={getUserMessage(error, errorMessage)} />
        <Button label="Close" onPress={reset} />
      </Sheet>
    );
  }
  return status === "success" && children ? <Sheet onDismiss={reset}>{children}</Sheet> : null;
}

function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="flex-row items-center gap-3"
    >
      <View className="h-3 flex-1 overflow-hidden rounded-full bg-dialTrack">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
      <AppText variant="label" color="textSecondary" className="min-w-12 text-right">
        {percent}%
      </AppText>
    </View>
  );
}
