import { useState, type ReactNode } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import type { Size } from "../core/viewport";

/** Fills its parent, and renders children once its size is known. */
export function MeasuredView({ children }: { children: (size: Size) => ReactNode }): ReactNode {
  const [widthPt, setWidthPt] = useState(0);
  const [heightPt, setHeightPt] = useState(0);

  function storeSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can be laid out with no size. Its children keep their state.
    if (layout.width === 0) return;
    setWidthPt(layout.width);
    setHeightPt(layout.height);
  }

  return (
    <View testID="measured-view" className="absolute inset-0" onLayout={storeSize}>
      {widthPt > 0 && children({ widthPt, heightPt })}
    </View>
  );
}
