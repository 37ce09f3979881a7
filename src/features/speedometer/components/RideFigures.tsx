import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Figure } from "../../../components/Figure";
import { describeMeasurement, type Measurement } from "../../../core/quantityFormat";
import { describeDuration, formatDuration } from "../../../core/timeFormat";

export function RidingTimeFigure({
  movingTimeS,
  fontSizePt,
}: {
  movingTimeS: number;
  fontSizePt: number;
}): ReactNode {
  return (
    <LabelledFigure label="Riding time" spokenValue={describeDuration(movingTimeS)}>
      <Figure value={formatDuration(movingTimeS)} fontSizePt={fontSizePt} maxFontScale={1} />
    </LabelledFigure>
  );
}

export function DistanceFigure({
  distance,
  fontSizePt,
}: {
  distance: Measurement;
  fontSizePt: number;
}): ReactNode {
  return (
    <LabelledFigure label="Distance" spokenValue={describeMeasurement(distance)}>
      <Figure value={distance.value} unit={distance.unit} fontSizePt={fontSizePt} maxFontScale={1} />
    </LabelledFigure>
  );
}

export function FigureDivider(): ReactNode {
  return <View className="my-2 w-px bg-border" />;
}

function LabelledFigure(props: { label: string; spokenValue: string; children: ReactNode }): ReactNode {
  const { label, spokenValue, children } = props;
  return (
    <View accessible role="img" aria-label={`${label}: ${spokenValue}`} className="flex-1 items-center">
      {children}
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}
