import { useRef } from "react";
import { useServices } from "../../../hooks/useServices";

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns a function that runs its action unless it ran one just before. Pause appears where Start was,
 * and Resume where Pause was, so the second half of a double tap would otherwise undo the first.
 */
export function useDebouncedPress(): (action: () => void) => void {
  const { clock } = useServices();
  const lastPressTimeMsRef = useRef(-Infinity);
  return (action) => {
    if (Math.abs(clock.getTimeMs() - lastPressTimeMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTimeMsRef.current = clock.getTimeMs();
    action();
  };
}
