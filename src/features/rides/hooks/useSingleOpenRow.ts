import { useCallback, useRef } from "react";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

/** Returns a function that closes the row that was swiped open, and remembers row, or none for null, as open. */
export function useSingleOpenRow(): (row: SwipeableMethods | null) => void {
  const openRowRef = useRef<SwipeableMethods | null>(null);
  return useCallback((row) => {
    if (openRowRef.current !== row) openRowRef.current?.close();
    openRowRef.current = row;
  }, []);
}
