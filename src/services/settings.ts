import type { Settings } from "../core/settings";
import { findSettings, saveSettings } from "./repositories/settingsRepository";
import type { ServiceContext } from "./serviceContext";

export async function loadSettings({ database, settingsStore }: ServiceContext): Promise<void> {
  const settings = await findSettings(database);
  if (settings) settingsStore.setState(settings);
}

/** Applies the changes at once, then stores them. If the write rejects, they last until the app closes. */
export function updateSettings(
  { database, settingsStore }: ServiceContext,
  changes: Partial<Settings>,
): Promise<void> {
  settingsStore.setState(changes);
  return saveSettings(database, settingsStore.getState());
}
