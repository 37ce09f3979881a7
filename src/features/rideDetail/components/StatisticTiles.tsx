import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { CARD_CLASSES } from "../../../components/Card";
import { Figure } from "../../../components/Figure";
import type { Ride } from "../../../core/ride";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatRideStatistics, type Statistic } from "../core/rideStatistics";

export function StatisticFigure({
  statistic,
  className,
}: {
  statistic: Statistic;
  className: string;
}): ReactNode {
  const { label, value, unit, spokenValue } = statistic;
  return (
    <View accessible aria-label={`${label}, ${spokenValue}`} className={`justify-between ${className}`}>
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
      <Figure value={value} unit={unit} fontSizePt={32} />
    </View>
  );
}

export function StatisticTiles({ ride }: { ride: Ride }): ReactNode {
  const statistics = formatRideStatistics(ride, useFormatter());
  return (
    <View className="flex-row flex-wrap gap-3">
      {Object.values(statistics).map((statistic) => (
        <StatisticFigure
          key={statistic.label}
          statistic={statistic}
          className={`${CARD_CLASSES} w-2/5 grow py-3 pl-3.5 pr-1.5`}
        />
      ))}
    </View>
  );
}
