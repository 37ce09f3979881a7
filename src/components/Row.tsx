import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "./AppText";
import { CARD_CLASSES } from "./Card";
import { Icon } from "./Icon";

const ROW_CLASSES = `${CARD_CLASSES} min-h-16 min-w-16 flex-row items-center gap-3 px-4 py-3`;
const PRESSABLE_ROW_CLASSES = `${ROW_CLASSES} active:bg-border`;

interface RowTextProps {
  title: string;
  description?: string;
  isDisabled?: boolean;
}

function RowText({ title, description, isDisabled }: RowTextProps): ReactNode {
  return (
    <View className="flex-1">
      <AppText variant="label" color={isDisabled ? "onDisabled" : "text"}>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant="caption" color={isDisabled ? "onDisabled" : "textSecondary"}>
          {description}
        </AppText>
      )}
    </View>
  );
}

export function ValueRow({ title, value }: { title: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${title}, ${value}`} className={ROW_CLASSES}>
      <RowText title={title} />
      <AppText color="textSecondary" className="shrink text-right">
        {value}
      </AppText>
    </View>
  );
}

interface ButtonRowProps extends RowTextProps {
  /** At the trailing edge. The default suits a row that opens a screen. */
  icon?: LucideIcon;
  onPress: () => void;
}

export function ButtonRow({ icon = ChevronRight, onPress, ...text }: ButtonRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={text.title}
      accessibilityHint={text.description}
      disabled={text.isDisabled}
      onPress={onPress}
      className={PRESSABLE_ROW_CLASSES}
    >
      <RowText {...text} />
      <Icon icon={icon} color={text.isDisabled ? "onDisabled" : "textSecondary"} />
    </Pressable>
  );
}

interface ToggleRowProps {
  title: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. The system's own is too small for a glove, and is white or grey in Night. */
export function ToggleRow({ title, description, isOn, onChange }: ToggleRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={PRESSABLE_ROW_CLASSES}
    >
      <RowText title={title} description={description} />
      <View
        className={`h-9 w-[60px] justify-center rounded-full border-2 ${isOn ? "items-end border-primary bg-primary px-0.5" : "items-start border-textSecondary bg-background px-1.5"}`}
      >
        <View
          className={`items-center justify-center rounded-full ${isOn ? "h-7 w-7 bg-background" : "h-5 w-5 bg-textSecondary"}`}
        >
          {isOn && <Icon icon={Check} sizePt={16} />}
        </View>
      </View>
    </Pressable>
  );
}
