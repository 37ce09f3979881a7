import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/** Keeps a row of the list inside the screen margins, and of a readable width in landscape. */
export function ListColumn({ className = "", ...viewProps }: ViewProps): ReactNode {
  return <View className={`w-full max-w-2xl self-center px-4 ${className}`} {...viewProps} />;
}
