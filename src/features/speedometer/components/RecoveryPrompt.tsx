import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { SHEET_ACTION_CLASSES, SheetActions, SheetHeading } from "../../../components/Sheet";
import type { Ride } from "../../../core/ride";
import { useFormatter } from "../../../hooks/useFormatter";
import { useServices } from "../../../hooks/useServices";
import { DistanceFigure, FigureDivider, RidingTimeFigure } from "./RideFigures";

const FIGURE_SIZE_PT = 36;

interface RecoveryPromptProps {
  ride: Ride;
  isFinishing: boolean;
  onFinish: () => void;
}

export function RecoveryPrompt({ ride, isFinishing, onFinish }: RecoveryPromptProps): ReactNode {
  const { recorder } = useServices();
  const { formatDay, formatTime, formatDistance } = useFormatter();
  return (
    <>
      <SheetHeading
        title="Resume or finish?"
        message={`Tarmark closed during the ride you started on ${formatDay(ride.startedAt)} at ${formatTime(ride.startedAt)}.`}
      />
      <Card className="flex-row py-3">
        <RidingTimeFigure movingTimeS={ride.movingTimeS} fontSizePt={FIGURE_SIZE_PT} />
        <FigureDivider />
        <DistanceFigure distance={formatDistance(ride.distanceM)} fontSizePt={FIGURE_SIZE_PT} />
      </Card>
      <SheetActions>
        <Button
          label="Resume ride"
          icon={Play}
          isIconFilled
          variant="primary"
          isDisabled={isFinishing}
          onPress={() => void recorder.resumeInterruptedRide()}
          className={SHEET_ACTION_CLASSES}
        />
        <Button
          label="Finish ride"
          icon={Square}
          isIconFilled
          isDisabled={isFinishing}
          onPress={onFinish}
          className={SHEET_ACTION_CLASSES}
        />
      </SheetActions>
    </>
  );
}
