import Import from "lucide-react-native/icons/import";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";

/** Sized for a screen's header: lighter than a Button, with the same touch target. */
export function GpxImportButton({
  isDisabled,
  onPress,
}: {
  isDisabled: boolean;
  onPress: () => void;
}): ReactNode {
  const color = isDisabled ? "onDisabled" : "text";
  return (
    <Pressable
      role="button"
      aria-label="Import GPX"
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-16 min-w-16 flex-row items-center gap-2 pl-4 active:opacity-60"
    >
      <Icon icon={Import} color={color} sizePt={22} />
      <AppText variant="label" color={color}>
        Import GPX
      </AppText>
    </Pressable>
  );
}
