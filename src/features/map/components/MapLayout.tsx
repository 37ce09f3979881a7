import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBottomPaddingPt } from "../../../components/Screen";

const MIN_MAP_HEIGHT_PT = 208;
const MIN_CARD_MARGIN_PT = 12;

/** Edge to edge in portrait. In landscape the safe area is narrower than the screen, so the map is a card. */
function useMapFrame(): { isLandscape: boolean; className: string; marginBottom: number } {
  const { width, height } = useWindowDimensions();
  const bottomInsetPt = useSafeAreaInsets().bottom;
  const isLandscape = width > height;
  return {
    isLandscape,
    className: `overflow-hidden border-border bg-surface ${isLandscape ? "ml-4 rounded-card border" : "border-y"}`,
    marginBottom: isLandscape ? Math.max(bottomInsetPt, MIN_CARD_MARGIN_PT) : 0,
  };
}

interface MapLayoutProps {
  map: ReactNode;
  /** Of the window, in portrait. */
  mapHeightFraction?: number;
  children: ReactNode;
}

/**
 * A map above scrolling content, or beside it in landscape. The map does not scroll away, so that its
 * cursor is in view while the rider drags on a chart.
 */
export function MapLayout({ map, mapHeightFraction = 0.31, children }: MapLayoutProps): ReactNode {
  const { isLandscape, className, marginBottom } = useMapFrame();
  const mapHeightPt = Math.max(
    MIN_MAP_HEIGHT_PT,
    Math.round(useWindowDimensions().height * mapHeightFraction),
  );
  const paddingBottom = useBottomPaddingPt();

  return (
    <View className={`flex-1 ${isLandscape ? "flex-row" : ""}`}>
      <View
        className={className}
        style={isLandscape ? { width: "44%", marginBottom } : { height: mapHeightPt }}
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

/** A map in all the remaining space. children receives the height of the map that lies under the home bar. */
export function FullMapLayout({ children }: { children: (bottomInsetPt: number) => ReactNode }): ReactNode {
  const { isLandscape, className, marginBottom } = useMapFrame();
  const bottomInsetPt = useSafeAreaInsets().bottom;
  return (
    <View className={`flex-1 ${className} ${isLandscape ? "mr-4" : ""}`} style={{ marginBottom }}>
      {children(isLandscape ? 0 : bottomInsetPt)}
    </View>
  );
}
