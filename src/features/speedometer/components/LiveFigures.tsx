import type { ReactNode } from "react";
import { View } from "react-native";
import { useFormatter } from "../../../hooks/useFormatter";
import { useRecording } from "../../../hooks/useRecording";
import { DistanceFigure, FigureDivider, RidingTimeFigure } from "./RideFigures";

interface LiveFigureProps {
  fontSizePt: number;
}

/** Each figure subscribes by itself, so that a new second does not render the distance. */
export function LiveFigures({ fontSizePt }: LiveFigureProps): ReactNode {
  return (
    <View className="flex-row">
      <LiveRidingTime fontSizePt={fontSizePt} />
      <FigureDivider />
      <LiveDistance fontSizePt={fontSizePt} />
    </View>
  );
}

function LiveRidingTime({ fontSizePt }: LiveFigureProps): ReactNode {
  const movingTimeS = useRecording(({ activeRide }) => Math.floor(activeRide?.movingTimeS ?? 0));
  return <RidingTimeFigure movingTimeS={movingTimeS} fontSizePt={fontSizePt} />;
}

function LiveDistance({ fontSizePt }: LiveFigureProps): ReactNode {
  const { formatDistance } = useFormatter();
  const value = useRecording(({ activeRide }) => formatDistance(activeRide?.distanceM ?? 0).value);
  return <DistanceFigure distance={{ ...formatDistance(0), value }} fontSizePt={fontSizePt} />;
}
