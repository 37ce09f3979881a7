import type { Ports } from "../ports/Ports";
import { createLocationStore, type LocationStore } from "../store/locationStore";
import { createRecordingStore, type RecordingStore } from "../store/recordingStore";
import { createSettingsStore, type SettingsStore } from "../store/settingsStore";
import { createDatabase, type Database } from "./database/database";

/** The first argument of every service function. */
export interface ServiceContext extends Ports {
  database: Database;
  settingsStore: SettingsStore;
  locationStore: LocationStore;
  recordingStore: RecordingStore;
}

export function createServiceContext(ports: Ports): ServiceContext {
  return {
    ...ports,
    database: createDatabase(ports.sqlDriver),
    settingsStore: createSettingsStore(ports.locale.regionCode),
    locationStore: createLocationStore(),
    recordingStore: createRecordingStore(),
  };
}
