import type { ReactNode } from "react";
import { AppText } from "../../../components/AppText";
import { describeMeasurement, formatCount, joinMeasurement } from "../../../core/quantityFormat";
import { useFormatter } from "../../../hooks/useFormatter";
import type { MonthTotals } from "../core/rideList";
import { ListColumn } from "./ListColumn";

export function MonthHeader({ month }: { month: MonthTotals }): ReactNode {
  const { formatMonth, formatDistance } = useFormatter();
  const title = formatMonth(month.startT);
  const rideCount = formatCount(month.rideCount, "ride");
  const distance = formatDistance(month.distanceM);
  return (
    <ListColumn
      accessible
      role="heading"
      aria-label={`${title}, ${rideCount}, ${describeMeasurement(distance)}`}
      className="flex-row flex-wrap items-baseline justify-between gap-x-4 pb-2.5 pt-3"
    >
      <AppText variant="overline" color="textSecondary">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {`${rideCount} · ${joinMeasurement(distance)}`}
      </AppText>
    </ListColumn>
  );
}
