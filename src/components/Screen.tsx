import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_MARGIN_PT } from "../theme/tokens";

/** Stays clear of the status bar and of a notch at the side. Content scrolls under the home bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

/** The padding that keeps the end of a screen's content above the home bar. */
export function useBottomPaddingPt(): number {
  return Math.max(useSafeAreaInsets().bottom + SCREEN_MARGIN_PT / 2, SCREEN_MARGIN_PT);
}

/** One scrolling column inside the screen margins, of a readable width in landscape too. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomPaddingPt();
  return (
    <ScrollView contentContainerClassName="grow">
      <View className="w-full max-w-2xl grow gap-4 self-center px-4" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
