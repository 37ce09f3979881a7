import Circle from "lucide-react-native/icons/circle";
import Pause from "lucide-react-native/icons/pause";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Pill } from "../../../components/Pill";
import { useRecording } from "../../../hooks/useRecording";
import { getStatusLabel } from "../../recording/core/activeRide";
import type { GpsQuality } from "../../recording/core/fixQuality";

const GPS_INDICATORS: Record<GpsQuality, { label: string; barCount: number }> = {
  good: { label: "GPS good", barCount: 3 },
  fair: { label: "GPS fair", barCount: 2 },
  poor: { label: "GPS poor", barCount: 1 },
  none: { label: "No GPS", barCount: 0 },
};
const BAR_HEIGHT_CLASSES = ["h-2", "h-3.5", "h-5"];

export function StatusRow(): ReactNode {
  return (
    <View className="min-h-10 flex-row items-center justify-between gap-2">
      <GpsIndicator />
      <RideBadge />
    </View>
  );
}

function GpsIndicator(): ReactNode {
  const { label, barCount } = GPS_INDICATORS[useRecording((state) => state.gpsQuality)];
  return (
    // Beside a long badge on a narrow screen, the label wraps out of view and the bars remain.
    <View className="h-7 flex-1 flex-row flex-wrap items-center gap-x-2 overflow-hidden">
      <View aria-hidden className="h-7 flex-row items-end gap-[3px] pb-1">
        {BAR_HEIGHT_CLASSES.map((heightClass, index) => (
          <View
            key={heightClass}
            className={`w-1.5 rounded-sm ${heightClass} ${index < barCount ? "bg-text" : "bg-border"}`}
          />
        ))}
      </View>
      <AppText variant="label">{label}</AppText>
    </View>
  );
}

function RideBadge(): ReactNode {
  const label = useRecording(({ activeRide }) => activeRide && getStatusLabel(activeRide));
  const isRecording = useRecording(({ activeRide }) => activeRide?.status === "recording");
  const isWaitingForGps = useRecording(({ activeRide }) => activeRide?.isWaitingForGps);
  if (label === null) return null;
  if (!isRecording) return <Pill label={label} icon={Pause} isIconFilled variant="warning" />;
  if (isWaitingForGps) return <Pill label={label} icon={SatelliteDish} />;
  return <Pill label={label} icon={Circle} iconColor="danger" isIconFilled />;
}
