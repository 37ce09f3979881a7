import { useCallback, useSyncExternalStore } from "react";
import type { RecordingState } from "../store/recordingStore";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useServices } from "./useServices";

/**
 * Renders when the selected value changes, and never while the screen is hidden. The state changes with
 * every fix, so select the text or flag that is shown, not the number behind it.
 */
export function useRecording<Value>(selectValue: (state: RecordingState) => Value): Value {
  const { recordingStore } = useServices();
  const isVisible = useIsScreenVisible();
  const subscribe = useCallback(
    (onChange: () => void) => (isVisible ? recordingStore.subscribe(onChange) : () => undefined),
    [isVisible, recordingStore],
  );
  return useSyncExternalStore(subscribe, () => selectValue(recordingStore.getState()));
}
