import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { AppText, type TextColor } from "./AppText";
import { Icon } from "./Icon";

export const BUTTON_CLASSES =
  "min-h-16 min-w-16 flex-row items-center justify-center gap-2 rounded-card border-2 px-1.5";

export const BUTTON_VARIANTS = {
  primary: { className: "border-primary bg-primaryFill", color: "onPrimary" },
  secondary: { className: "border-outline bg-background", color: "text" },
  danger: { className: "border-danger bg-dangerFill", color: "onDanger" },
  dangerOutline: { className: "border-danger bg-background", color: "danger" },
  plain: { className: "border-transparent", color: "text" },
  disabled: { className: "border-disabledFill bg-disabledFill", color: "onDisabled" },
} satisfies Record<string, { className: string; color: TextColor }>;

export type ButtonVariant = Exclude<keyof typeof BUTTON_VARIANTS, "disabled">;

interface ButtonContentProps {
  label: string;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  /** Shows only the icon. Screen readers still get the label. */
  isLabelHidden?: boolean;
  isLabelLarge?: boolean;
}

export function ButtonContent(props: ButtonContentProps & { color: TextColor }): ReactNode {
  const { label, icon, isIconFilled, isLabelHidden, isLabelLarge, color } = props;
  return (
    <>
      {icon && <Icon icon={icon} color={color} isFilled={isIconFilled} sizePt={isLabelHidden ? 28 : 24} />}
      {!isLabelHidden && (
        <AppText
          variant={isLabelLarge ? "title" : "heading"}
          color={color}
          numberOfLines={2}
          className="shrink text-center"
        >
          {label}
        </AppText>
      )}
    </>
  );
}

interface ButtonProps extends ButtonContentProps {
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** For layout only, such as `flex-1`. */
  className?: string;
}

export function Button({
  onPress,
  variant = "secondary",
  isDisabled,
  className = "",
  ...content
}: ButtonProps): ReactNode {
  const appearance = BUTTON_VARIANTS[isDisabled ? "disabled" : variant];
  return (
    <Pressable
      role="button"
      aria-label={content.label}
      disabled={isDisabled}
      onPress={onPress}
      className={`${BUTTON_CLASSES} active:opacity-60 ${appearance.className} ${className}`}
    >
      <ButtonContent {...content} color={appearance.color} />
    </Pressable>
  );
}
