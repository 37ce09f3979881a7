import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Button } from "./Button";

/** A screen opened by a link has no previous screen, and leads to the Speedometer. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function navigateToSpeedometer(): void {
  router.dismissTo("/");
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown at the trailing edge. */
  action?: ReactNode;
}

export function ScreenHeader({ title, subtitle, action }: ScreenHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center pr-4">
      <Button label="Back" icon={ChevronLeft} isLabelHidden variant="plain" onPress={navigateBack} />
      <View className="flex-1 py-2">
        <AppText role="heading" variant={subtitle === undefined ? "title" : "heading"} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}
