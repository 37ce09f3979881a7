import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { Icon } from "../../../components/Icon";
import { useFormatter } from "../../../hooks/useFormatter";
import { useRecording } from "../../../hooks/useRecording";

const NO_SPEED_TEXT = "--";
/** The font's own line height. A smaller one clips the digits on iOS. */
const LINE_HEIGHT_RATIO = 1.2;
/** Digits are 0.7 of the font size tall and sit 0.05 below the middle of their line. */
const DIGIT_BOX_RATIO = 0.84;
const DIGIT_OFFSET_RATIO = 0.05;
const UNIT_SIZE_RATIO = 0.17;

interface SpeedReadoutProps {
  numeralSizePt: number;
  isAlertActive: boolean;
}

/** The height of the box whose centre is the centre of the digits. The unit is below it. */
export function getDigitBoxHeightPt(numeralSizePt: number): number {
  return numeralSizePt * DIGIT_BOX_RATIO;
}

export function SpeedReadout({ numeralSizePt, isAlertActive }: SpeedReadoutProps): ReactNode {
  const { formatSpeed } = useFormatter();
  const speedText = useRecording(({ speedMps }) => (speedMps === null ? null : formatSpeed(speedMps).value));
  const { unit, spokenUnit } = formatSpeed(0);
  const spokenSpeed = speedText === null ? "Speed unavailable" : `${speedText} ${spokenUnit}`;
  const unitSizePt = numeralSizePt * UNIT_SIZE_RATIO;

  return (
    <View
      accessible
      role="img"
      aria-label={isAlertActive ? `${spokenSpeed}, above your alert speed` : spokenSpeed}
      className="items-center self-stretch"
    >
      <View className="self-stretch" style={{ height: getDigitBoxHeightPt(numeralSizePt) }}>
        <Text
          testID="speed-numeral"
          allowFontScaling={false}
          numberOfLines={1}
          className={`absolute inset-x-0 text-center font-figure ${isAlertActive ? "text-onAlert" : "text-text"}`}
          style={{
            top: numeralSizePt * ((DIGIT_BOX_RATIO - LINE_HEIGHT_RATIO) / 2 - DIGIT_OFFSET_RATIO),
            fontSize: numeralSizePt,
            lineHeight: numeralSizePt * LINE_HEIGHT_RATIO,
            fontVariant: ["tabular-nums"],
            // Without spacing the two hyphens merge into one bar.
            letterSpacing: speedText === null ? numeralSizePt * 0.08 : 0,
          }}
        >
          {speedText ?? NO_SPEED_TEXT}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        {isAlertActive && <Icon icon={TriangleAlert} color="onAlert" sizePt={unitSizePt} />}
        <Text
          allowFontScaling={false}
          className={`font-heading ${isAlertActive ? "text-onAlert" : "text-textSecondary"}`}
          style={{ fontSize: unitSizePt, lineHeight: unitSizePt * LINE_HEIGHT_RATIO }}
        >
          {unit}
        </Text>
      </View>
    </View>
  );
}
