import { randomUUID } from "node:crypto";
import type { Ports } from "../../src/ports/Ports";
import { INITIAL_TIME_MS } from "../drives/buildDrive";
import { createFakeAppLifecycle, type FakeAppLifecycle } from "./fakeAppLifecycle";
import { createFakeClock, type FakeClock } from "./fakeClock";
import { createFakeFileExchange, type FakeFileExchange } from "./fakeFileExchange";
import { createFakeLocationProvider, type FakeLocationProvider } from "./fakeLocationProvider";
import { createFakeLockScreen, type FakeLockScreen } from "./fakeLockScreen";
import { createFakeScreenControl, type FakeScreenControl } from "./fakeScreenControl";
import { createFaultySqlDriver, NO_SQL_FAULTS, type SqlFaults } from "./faultySqlDriver";
import { IRISH_LOCALE } from "./locales";
import { createMemoryFileCache, type MemoryFileCache } from "./memoryFileCache";
import { createNodeSqlDriver } from "./nodeSqlDriver";

export interface NodePorts extends Ports {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  fileCache: MemoryFileCache;
  fileExchange: FakeFileExchange;
  location: FakeLocationProvider;
  lockScreen: FakeLockScreen;
  screen: FakeScreenControl;
  /** Set a field to make sqlDriver fail. */
  sqlFaults: SqlFaults;
}

/** Fakes and real SQLite, for tests and command-line tools. Location access is fully granted. */
export function createNodePorts(sqlDriver: Ports["sqlDriver"] = createNodeSqlDriver()): NodePorts {
  const appLifecycle = createFakeAppLifecycle();
  const sqlFaults = { ...NO_SQL_FAULTS };
  return {
    appLifecycle,
    clock: createFakeClock(INITIAL_TIME_MS),
    createUuid: randomUUID,
    fileCache: createMemoryFileCache(),
    fileExchange: createFakeFileExchange(),
    locale: IRISH_LOCALE,
    location: createFakeLocationProvider(appLifecycle),
    lockScreen: createFakeLockScreen(),
    screen: createFakeScreenControl(),
    sqlDriver: createFaultySqlDriver(sqlDriver, () => sqlFaults),
    sqlFaults,
  };
}
