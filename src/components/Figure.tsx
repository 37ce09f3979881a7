import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { AppText, MAX_LAYOUT_FONT_SCALE } from "./AppText";

const LINE_HEIGHT_RATIO = 1.2;

interface FigureProps {
  value: string;
  unit?: string;
  fontSizePt: number;
  /** 1 where fontSizePt is already as large as the space allows. */
  maxFontScale?: number;
}

/** A number in the figure font, with its unit on the same baseline. */
export function Figure({
  value,
  unit,
  fontSizePt,
  maxFontScale = MAX_LAYOUT_FONT_SCALE,
}: FigureProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-baseline gap-1">
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScale}
        className="shrink font-figure text-text"
        style={{
          fontSize: fontSizePt,
          lineHeight: fontSizePt * LINE_HEIGHT_RATIO,
          fontVariant: ["tabular-nums"],
        }}
      >
        {value}
      </Text>
      {unit !== undefined && (
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
          {unit}
        </AppText>
      )}
    </View>
  );
}
