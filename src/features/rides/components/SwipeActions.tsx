import type { LucideIcon } from "lucide-react-native";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { BUTTON_VARIANTS, type ButtonVariant } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { useIsEditingLocked } from "../hooks/useIsEditingLocked";
import { EDITING_LOCK_TEXT } from "./EditingLockNote";
import type { RideEditStep } from "./RideEditSheet";

export function SwipeActions({ onEdit }: { onEdit: (step: RideEditStep) => void }): ReactNode {
  const isLocked = useIsEditingLocked();
  return (
    <View className="flex-1 gap-1 pl-2">
      <View className="flex-1 flex-row gap-2">
        <SwipeButton
          label="Rename"
          icon={Pencil}
          variant="secondary"
          isDisabled={isLocked}
          onPress={() => onEdit("rename")}
        />
        <SwipeButton
          label="Delete"
          icon={Trash}
          variant="danger"
          isDisabled={isLocked}
          onPress={() => onEdit("delete")}
        />
      </View>
      {isLocked && (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="text-center"
        >
          {EDITING_LOCK_TEXT}
        </AppText>
      )}
    </View>
  );
}

interface SwipeButtonProps {
  label: string;
  icon: LucideIcon;
  variant: ButtonVariant;
  isDisabled: boolean;
  onPress: () => void;
}

function SwipeButton({ label, icon, variant, isDisabled, onPress }: SwipeButtonProps): ReactNode {
  const { className, color } = BUTTON_VARIANTS[isDisabled ? "disabled" : variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-16 min-w-16 flex-1 items-center justify-center gap-1 rounded-card border-2 active:opacity-60 ${className}`}
    >
      <Icon icon={icon} color={color} />
      <AppText variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Pressable>
  );
}
