import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBottomPaddingPt } from "../../../components/Screen";

const MAP_HEIGHT_FRACTION = 0.31;
const MIN_MAP_HEIGHT_PT = 190;

/**
 * A map above scrolling content, or beside it in landscape. The map does not scroll away, so that its
 * cursor is in view while the rider drags on a chart.
 */
export function MapLayout({ map, children }: { map: ReactNode; children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const bottomInsetPt = useSafeAreaInsets().bottom;
  const paddingBottom = useBottomPaddingPt();
  const isLandscape = width > height;

  return (
    <View className={`flex-1 ${isLandscape ? "flex-row" : ""}`}>
      <View
        className={`overflow-hidden border-border bg-surface ${isLandscape ? "ml-4 w-[44%] rounded-card border" : "border-y"}`}
        style={
          isLandscape
            ? { marginBottom: Math.max(bottomInsetPt, 12) }
            : { height: Math.max(MIN_MAP_HEIGHT_PT, Math.round(height * MAP_HEIGHT_FRACTION)) }
        }
      >
        {map}
      </View>
      <ScrollView className="flex-1">
        <View className={`gap-3 px-4 ${isLandscape ? "" : "pt-3"}`} style={{ paddingBottom }}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
