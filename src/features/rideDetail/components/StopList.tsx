import Pause from "lucide-react-native/icons/pause";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Figure } from "../../../components/Figure";
import { Icon } from "../../../components/Icon";
import type { Ride, Stop } from "../../../core/ride";
import { describeDuration, formatDuration } from "../../../core/timeFormat";
import { MS_PER_S } from "../../../core/units";
import { useFormatter } from "../../../hooks/useFormatter";
import { getStopDurationMs } from "../../map/core/overlay";
import { formatTimeInRide } from "../core/rideTimeText";

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

export function StopList({ ride, stops }: { ride: Ride; stops: Stop[] }): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (stops.length === 0) return null;
  return (
    <Card className="px-4 pb-1 pt-3">
      <AppText role="heading" variant="subheading" className="pb-2">
        Stops
      </AppText>
      {stops.slice(0, rowCount).map((stop) => (
        <StopRow key={stop.id} ride={ride} stop={stop} />
      ))}
      {stops.length > rowCount && (
        <Button
          label="Show more stops"
          variant="plain"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}

function StopRow({ ride, stop }: { ride: Ride; stop: Stop }): ReactNode {
  const time = formatTimeInRide(stop.startT, ride, useFormatter());
  const durationS = getStopDurationMs(stop) / MS_PER_S;
  const kind = stop.auto ? "Auto-paused" : "Paused";
  return (
    <View
      accessible
      aria-label={`${kind} at ${time} for ${describeDuration(durationS)}`}
      className="flex-row items-center gap-3 border-t border-border py-2"
    >
      <View className="h-6 w-6 items-center justify-center rounded-full bg-text">
        <Icon icon={Pause} sizePt={12} color="background" isFilled />
      </View>
      <View className="flex-1">
        <AppText variant="label">{time}</AppText>
        <AppText variant="caption" color="textSecondary">
          {kind}
        </AppText>
      </View>
      <Figure value={formatDuration(durationS)} unit={durationS < 3600 ? "min" : "h"} fontSizePt={22} />
    </View>
  );
}
