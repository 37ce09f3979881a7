import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { ScreenScrollView } from "./Screen";

interface MessageViewProps {
  icon?: LucideIcon;
  /** Shown in place of icon. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** The buttons, at the bottom of the screen. */
  children?: ReactNode;
}

/** The body of a screen in its empty or error state. */
export function MessageView({ icon, illustration, title, message, children }: MessageViewProps): ReactNode {
  return (
    <ScreenScrollView>
      <View className="grow items-center justify-center gap-2 px-4 py-2">
        <Card className="mb-2 items-center justify-center p-5">
          {icon ? <Icon icon={icon} sizePt={48} /> : illustration}
        </Card>
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" className="text-center">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </ScreenScrollView>
  );
}
