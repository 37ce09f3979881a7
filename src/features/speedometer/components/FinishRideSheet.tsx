import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Sheet, SheetHeading } from "../../../components/Sheet";
import { useRecording } from "../../../hooks/useRecording";
import { isShortRide } from "../../recording/core/shortRide";
import type { FinishRideMutation } from "../hooks/useFinishRide";
import { RecoveryPrompt } from "./RecoveryPrompt";
import { ShortRidePrompt } from "./ShortRidePrompt";

/** The questions around the end of a ride. One leads to the next, so they share one sheet. */
export function FinishRideSheet({ finishRide }: { finishRide: FinishRideMutation }): ReactNode {
  const { data: finishedRide, isError, isPending, mutate, reset, variables } = finishRide;
  const interruptedRide = useRecording((state) => state.interruptedRide) ?? (isPending ? variables : null);

  // A link can open another screen over the Speedometer, and a modal would cover that screen too.
  if (!useIsFocused()) return null;
  if (isError) {
    return (
      <Sheet onDismiss={reset}>
        <SheetHeading
          title="The ride couldn’t be saved"
          message="It’s still open, and nothing is lost while Tarmark keeps running. Free up some space on your phone, then try again."
        />
        <Button label="Close" onPress={reset} />
      </Sheet>
    );
  }
  if (finishedRide && isShortRide(finishedRide)) {
    return (
      <Sheet onDismiss={reset}>
        <ShortRidePrompt ride={finishedRide} onClose={reset} />
      </Sheet>
    );
  }
  if (!interruptedRide) return null;
  return (
    <Sheet>
      <RecoveryPrompt
        ride={interruptedRide}
        isFinishing={isPending}
        onFinish={() => mutate(interruptedRide)}
      />
    </Sheet>
  );
}
