import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useBottomPaddingPt } from "../../../components/Screen";
import { ThemeScope } from "../../../theme/ThemeScope";
import { useBackAction } from "../hooks/useBackAction";
import { SpeedReadout } from "./SpeedReadout";

/** The largest sizes at which three digits fit the width, and the digits with their unit fit the height. */
const NUMERAL_WIDTH_RATIO = 0.6;
const NUMERAL_HEIGHT_RATIO = 0.72;

interface WindscreenViewProps {
  isAlertActive: boolean;
  onExit: () => void;
}

/** For a phone that lies on the dashboard with its top edge to the glass, which reflects it upside down. */
export function WindscreenView({ isAlertActive, onExit }: WindscreenViewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const paddingBottom = useBottomPaddingPt();
  const numeralSizePt = Math.min(width * NUMERAL_WIDTH_RATIO, height * NUMERAL_HEIGHT_RATIO);
  useBackAction(onExit);

  return (
    <ThemeScope name="night">
      <StatusBar hidden />
      <Pressable
        role="button"
        aria-label="Exit windscreen mode"
        onPress={onExit}
        className="min-h-16 min-w-16 flex-1 bg-background"
        style={{ paddingBottom }}
      >
        <View
          testID="mirrored-speed"
          className="flex-1 justify-center"
          style={{ transform: [{ scaleY: -1 }] }}
        >
          <SpeedReadout numeralSizePt={numeralSizePt} isAlertActive={isAlertActive} />
        </View>
        <AppText variant="caption" color="textSecondary" className="text-center">
          Tap anywhere to exit
        </AppText>
      </Pressable>
    </ThemeScope>
  );
}
