import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { MIN_TOUCH_TARGET_PT, SCREEN_MARGIN_PT } from "../theme/tokens";
import { AppText } from "./AppText";
import { CARD_CLASSES } from "./Card";
import { Icon } from "./Icon";

const BORDER_WIDTH_PT = 1;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** For a label that a screen reader would mispronounce. */
  spokenLabel?: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Spans the screen between its margins, in two rows where one row would make the segments too narrow. */
export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const { label, options, value, onChange } = props;
  const innerWidthPt = useWindowDimensions().width - 2 * (SCREEN_MARGIN_PT + BORDER_WIDTH_PT);
  const rowCount = options.length * MIN_TOUCH_TARGET_PT > innerWidthPt ? 2 : 1;
  const segmentPercent = Math.floor(100 / Math.ceil(options.length / rowCount));
  return (
    <View className="gap-2">
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} className={`${CARD_CLASSES} flex-row flex-wrap`}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? "onPrimary" : "text";
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={`${label}: ${option.spokenLabel ?? option.label}`}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className={`min-h-16 min-w-16 grow items-center justify-center gap-0.5 rounded-[19px] border-2 py-1.5 active:opacity-60 ${isSelected ? "border-primary bg-primaryFill" : "border-transparent bg-transparent"}`}
              style={{ width: `${segmentPercent}%` }}
            >
              {option.icon && <Icon icon={option.icon} sizePt={20} color={color} />}
              <AppText
                variant={option.icon ? "label" : "subheading"}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
