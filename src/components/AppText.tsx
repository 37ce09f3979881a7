import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

/** Layouts are designed for up to this font scale. Running text scrolls, so it may grow further. */
export const MAX_LAYOUT_FONT_SCALE = 1.3;
const MAX_RUNNING_TEXT_FONT_SCALE = 2;

const VARIANT_CLASSES = {
  display: "font-figure text-[48px] leading-[54px]",
  title: "font-heading text-[26px] leading-[32px]",
  heading: "font-heading text-[20px] leading-[26px]",
  subheading: "font-heading text-[18px] leading-[23px]",
  label: "font-label text-[16px] leading-[21px]",
  control: "font-heading text-[13px] leading-[18px]",
  body: "font-body text-[16px] leading-[22px]",
  caption: "font-body text-[14px] leading-[19px]",
  overline: "font-label text-[13px] leading-[17px] uppercase tracking-[1px]",
} as const;

const COLOR_CLASSES = {
  text: "text-text",
  textSecondary: "text-textSecondary",
  danger: "text-danger",
  onPrimary: "text-onPrimary",
  onDanger: "text-onDanger",
  onWarning: "text-onWarning",
  onAlert: "text-onAlert",
  onDisabled: "text-onDisabled",
} as const;

export type TextColor = keyof typeof COLOR_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

/** className is for layout and alignment; variant and color set the type. */
export function AppText({
  variant = "body",
  color = "text",
  className = "",
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={variant === "body" ? MAX_RUNNING_TEXT_FONT_SCALE : MAX_LAYOUT_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
