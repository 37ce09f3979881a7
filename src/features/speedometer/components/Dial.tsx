import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { computeDialLayout } from "../core/dialLayout";
import { DialBar } from "./DialBar";
import { DialRing } from "./DialRing";
import { getDigitBoxHeightPt, SpeedReadout } from "./SpeedReadout";

/** Takes all the space that the other parts of the Speedometer leave. */
export function Dial({ isAlertActive }: { isAlertActive: boolean }): ReactNode {
  const windowSize = useWindowDimensions();
  const [areaSize, setAreaSize] = useState<{ width: number; height: number }>(windowSize);
  const shortSidePt = Math.min(windowSize.width, windowSize.height);
  const { numeralSizePt, ptPerUnit, viewBox, hasLabels } = computeDialLayout(shortSidePt, areaSize);
  const readout = <SpeedReadout numeralSizePt={numeralSizePt} isAlertActive={isAlertActive} />;

  return (
    <View
      testID="dial-area"
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setAreaSize(nativeEvent.layout)}
    >
      {viewBox ? (
        <View>
          <DialRing
            viewBox={viewBox}
            ptPerUnit={ptPerUnit}
            hasLabels={hasLabels}
            isAlertActive={isAlertActive}
          />
          <View
            className="absolute inset-x-0"
            style={{ top: -viewBox.y * ptPerUnit - getDigitBoxHeightPt(numeralSizePt) / 2 }}
          >
            {readout}
          </View>
        </View>
      ) : (
        <View className="gap-1 self-stretch px-4">
          <View className={`rounded-card ${isAlertActive ? "bg-alertFill" : "bg-background"}`}>
            {readout}
          </View>
          <DialBar />
        </View>
      )}
    </View>
  );
}
