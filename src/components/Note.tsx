import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface NoteProps {
  icon: LucideIcon;
  text: string;
  color?: "textSecondary" | "danger";
}

/** A short remark beside a control, such as why it is unavailable. */
export function Note({ icon, text, color = "textSecondary" }: NoteProps): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-2">
      <Icon icon={icon} sizePt={20} color={color} />
      <AppText variant="label" color={color} className="shrink">
        {text}
      </AppText>
    </View>
  );
}

/** Also speaks its text, because a screen reader's focus stays on the control that failed. */
export function ErrorNote({ text }: { text: string }): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return <Note icon={CircleAlert} text={text} color="danger" />;
}
