import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { describeMeasurement, joinMeasurement } from "../../../core/quantityFormat";
import { useFormatter } from "../../../hooks/useFormatter";

export function SpeedLegend({ palette, topSpeedMps }: { palette: string[]; topSpeedMps: number }): ReactNode {
  const topSpeed = useFormatter().formatSpeed(topSpeedMps);
  return (
    <View
      accessible
      role="img"
      aria-label={`Route coloured by speed, from 0 to ${describeMeasurement(topSpeed)}`}
      className="min-h-8 flex-row items-center gap-2 rounded-full border border-border bg-background px-3"
    >
      <AppText variant="caption">0</AppText>
      <View className="h-1.5 flex-row overflow-hidden rounded-full">
        {palette.map((color) => (
          <View key={color} className="w-1.5" style={{ backgroundColor: color }} />
        ))}
      </View>
      <AppText variant="caption">{joinMeasurement(topSpeed)}</AppText>
    </View>
  );
}
