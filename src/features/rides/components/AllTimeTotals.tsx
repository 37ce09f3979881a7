import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Figure } from "../../../components/Figure";
import { describeMeasurement, formatCount } from "../../../core/quantityFormat";
import { describeDuration } from "../../../core/timeFormat";
import { useFormatter } from "../../../hooks/useFormatter";
import type { RideTotals } from "../core/rideList";
import { formatTotalTime } from "../core/totalTime";

export function AllTimeTotals({ totals }: { totals: RideTotals }): ReactNode {
  const { formatDistance, formatNumber } = useFormatter();
  const distance = formatDistance(totals.distanceM);
  const ridingTime = formatTotalTime(totals.movingTimeS, formatNumber);
  const spokenTotals = [
    formatCount(totals.rideCount, "ride"),
    describeMeasurement(distance),
    describeDuration(totals.movingTimeS),
  ];
  return (
    <View
      accessible
      role="summary"
      aria-label={`All time: ${spokenTotals.join(", ")}`}
      className="gap-1 border-b border-border pb-4 pt-1"
    >
      <AppText variant="overline" color="textSecondary">
        All time
      </AppText>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
        <Figure value={distance.value} unit={distance.unit} fontSizePt={36} />
        <Figure
          value={formatNumber(totals.rideCount)}
          unit={totals.rideCount === 1 ? "ride" : "rides"}
          fontSizePt={36}
        />
        <Figure value={ridingTime.value} unit={ridingTime.unit} fontSizePt={36} />
      </View>
    </View>
  );
}
