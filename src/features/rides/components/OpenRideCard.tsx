import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import Pause from "lucide-react-native/icons/pause";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Pill } from "../../../components/Pill";
import { navigateToSpeedometer } from "../../../components/ScreenHeader";
import { formatDuration } from "../../../core/timeFormat";
import { useFormatter } from "../../../hooks/useFormatter";
import { useRecording } from "../../../hooks/useRecording";
import type { RecordingState } from "../../../store/recordingStore";
import { getStatusLabel } from "../../recording/core/activeRide";
import { RideFigures } from "./RideFigures";

function selectOpenRide(state: RecordingState): { distanceM: number; movingTimeS: number } {
  return state.activeRide ?? state.interruptedRide ?? { distanceM: 0, movingTimeS: 0 };
}

/** The ride in progress, with its live figures. It leads back to the Speedometer. */
export function OpenRideCard(): ReactNode {
  const { formatDistance } = useFormatter();
  const isRecording = useRecording(({ activeRide }) => activeRide?.status === "recording");
  const statusLabel = useRecording(({ activeRide }) =>
    activeRide ? getStatusLabel(activeRide) : "Interrupted",
  );
  const distance = useRecording((state) => formatDistance(selectOpenRide(state).distanceM).value);
  const duration = useRecording((state) => formatDuration(selectOpenRide(state).movingTimeS));
  return (
    <Pressable
      role="button"
      aria-label={`Ride in progress, ${statusLabel}`}
      accessibilityHint="Goes to the speedometer"
      onPress={navigateToSpeedometer}
      className="min-h-16 min-w-16 flex-row items-center gap-2 rounded-card border-2 border-primary bg-surface py-3 pl-4 pr-3 active:bg-border"
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <AppText variant="subheading">Ride in progress</AppText>
          <RideFigures distance={distance} distanceUnit={formatDistance(0).unit} duration={duration} />
        </View>
        <Pill
          label={statusLabel}
          icon={isRecording ? Circle : Pause}
          iconColor={isRecording ? "danger" : "text"}
          isIconFilled
          variant="subtle"
        />
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Pressable>
  );
}
