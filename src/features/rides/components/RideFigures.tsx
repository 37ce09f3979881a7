import type { ReactNode } from "react";
import { View } from "react-native";
import { Figure } from "../../../components/Figure";

const FONT_SIZE_PT = 26;

interface RideFiguresProps {
  distance: string;
  distanceUnit: string;
  duration: string;
}

export function RideFigures({ distance, distanceUnit, duration }: RideFiguresProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-4">
      <Figure value={distance} unit={distanceUnit} fontSizePt={FONT_SIZE_PT} />
      <Figure value={duration} fontSizePt={FONT_SIZE_PT} />
    </View>
  );
}
