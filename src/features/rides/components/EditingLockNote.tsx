import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { Note } from "../../../components/Note";

export const EDITING_LOCK_TEXT = "Available when stopped";

export function EditingLockNote(): ReactNode {
  return <Note icon={Lock} text={EDITING_LOCK_TEXT} />;
}
