import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View, type AccessibilityActionEvent } from "react-native";
import { AppText } from "../../../components/AppText";
import { CARD_CLASSES } from "../../../components/Card";
import { describeMeasurement } from "../../../core/quantityFormat";
import { describeDuration, formatDuration } from "../../../core/timeFormat";
import { useFormatter } from "../../../hooks/useFormatter";
import { RouteThumbnail } from "../../map/components/RouteThumbnail";
import type { ListedRide } from "../core/rideList";
import type { RideEditStep } from "./RideEditSheet";
import { RideFigures } from "./RideFigures";

const NARROW_WINDOW_WIDTH_PT = 360;
const ACCESSIBILITY_ACTIONS = [
  { name: "rename", label: "Rename" },
  { name: "delete", label: "Delete" },
];

export const LIST_CARD_CLASSES = `${CARD_CLASSES} flex-row items-center gap-3 p-2.5`;

export function useThumbnailSizePt(): number {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH_PT ? 72 : 88;
}

interface RideListCardProps extends ListedRide {
  onPress: () => void;
  onEdit: (step: RideEditStep) => void;
}

export function RideListCard({ ride, thumbnailRoute, onPress, onEdit }: RideListCardProps): ReactNode {
  const { formatDay, formatTime, formatDistance } = useFormatter();
  const thumbnailSizePt = useThumbnailSizePt();
  const day = formatDay(ride.startedAt);
  const time = formatTime(ride.startedAt);
  const distance = formatDistance(ride.distanceM);

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === "rename" || actionName === "delete") onEdit(actionName);
  }

  return (
    <Pressable
      role="button"
      aria-label={[
        ride.name,
        day,
        time,
        describeMeasurement(distance),
        describeDuration(ride.movingTimeS),
      ].join(", ")}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={onPress}
      onLongPress={() => onEdit("menu")}
      className={`${LIST_CARD_CLASSES} min-h-16 min-w-16 active:bg-border`}
    >
      <RouteThumbnail rideId={ride.id} route={thumbnailRoute} sizePt={thumbnailSizePt} />
      <View className="flex-1 sm:flex-row sm:items-center sm:gap-4 sm:pr-3">
        <View className="sm:flex-1">
          <AppText variant="subheading" numberOfLines={2}>
            {ride.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" className="mb-0.5">
            {`${day} · ${time}`}
          </AppText>
        </View>
        <RideFigures
          distance={distance.value}
          distanceUnit={distance.unit}
          duration={formatDuration(ride.movingTimeS)}
        />
      </View>
    </Pressable>
  );
}
