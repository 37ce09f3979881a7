import type { ReactNode } from "react";
import { View } from "react-native";
import { ListColumn } from "./ListColumn";
import { LIST_CARD_CLASSES, useThumbnailSizePt } from "./RideListCard";

/** The shapes of cardCount cards, shown while rides load. */
export function RideListSkeleton({ cardCount }: { cardCount: number }): ReactNode {
  const sizePt = useThumbnailSizePt();
  return (
    <ListColumn
      accessible
      role="progressbar"
      aria-label="Loading rides"
      className="shrink gap-3 overflow-hidden"
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} className={LIST_CARD_CLASSES}>
          <View className="rounded-2xl bg-dialTrack" style={{ width: sizePt, height: sizePt }} />
          <View className="flex-1 gap-2.5">
            <View className="h-4 w-3/5 rounded-full bg-dialTrack" />
            <View className="h-3 w-2/5 rounded-full bg-dialTrack" />
            <View className="h-5 w-4/5 rounded-full bg-dialTrack" />
          </View>
        </View>
      ))}
    </ListColumn>
  );
}
