import type { ReactNode } from "react";
import { View } from "react-native";

/** Centred on the top left corner of its parent, which the caller moves. */
export function CursorDot(): ReactNode {
  return (
    <View className="absolute -left-2 -top-2 h-4 w-4 rounded-full border-[3px] border-background bg-text" />
  );
}
