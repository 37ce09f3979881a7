import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const BANNER_CLASSES =
  "min-h-16 flex-row items-center gap-2 rounded-card border border-warningBorder bg-warningFill px-3 py-2";

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Makes the whole banner a button that leads to the fix. */
  onPress?: () => void;
}

export function Banner({ icon, title, message, onPress }: BannerProps): ReactNode {
  const content = (
    <>
      <Icon icon={icon} color="onWarning" />
      <View className="flex-1">
        <AppText variant="subheading" color="onWarning">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color="onWarning">
            {message}
          </AppText>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="alert" className={BANNER_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={message === undefined ? title : `${title}. ${message}`}
      onPress={onPress}
      className={`${BANNER_CLASSES} min-w-16 active:opacity-60`}
    >
      {content}
      <Icon icon={ChevronRight} color="onWarning" sizePt={20} />
    </Pressable>
  );
}
