import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Screen, useBottomPaddingPt } from "../../../components/Screen";
import type { PanelLayout } from "../core/panelLayout";

interface SpeedometerLayoutProps {
  layout: PanelLayout;
  status: ReactNode;
  dial: ReactNode;
  /** The figures and the banner. */
  details: ReactNode;
  controls: ReactNode;
}

export function SpeedometerLayout({
  layout,
  status,
  dial,
  details,
  controls,
}: SpeedometerLayoutProps): ReactNode {
  const { isLandscape, widthPt, marginPt, gapPt } = layout;
  const paddingBottom = useBottomPaddingPt();

  if (isLandscape) {
    return (
      <Screen>
        <View className="flex-1 flex-row">
          {dial}
          <View
            className="pt-2"
            style={{ width: widthPt, paddingHorizontal: marginPt, paddingBottom, gap: gapPt }}
          >
            {status}
            <ScrollView bounces={false} contentContainerClassName="grow">
              <View className="grow justify-center" style={{ gap: gapPt }}>
                {details}
              </View>
            </ScrollView>
            {controls}
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={{ paddingHorizontal: marginPt, paddingTop: gapPt / 2 }}>{status}</View>
      {dial}
      <View style={{ paddingHorizontal: marginPt, paddingBottom, gap: gapPt }}>
        {details}
        {controls}
      </View>
    </Screen>
  );
}
