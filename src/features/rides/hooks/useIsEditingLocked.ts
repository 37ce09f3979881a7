import { useRecording } from "../../../hooks/useRecording";

export function useIsEditingLocked(): boolean {
  return useRecording((state) => state.isEditingLocked);
}
