import type { SqlDriver } from "../../src/ports/SqlDriver";

export interface SqlFaults {
  isOpenFailing: boolean;
  isReadFailing: boolean;
  /** Reads wait until this is false again, which holds a screen in its loading state. */
  isReadDelayed: boolean;
  isWriteFailing: boolean;
}

export const NO_SQL_FAULTS: SqlFaults = {
  isOpenFailing: false,
  isReadFailing: false,
  isReadDelayed: false,
  isWriteFailing: false,
};

const DELAY_POLL_INTERVAL_MS = 20;

/** Wraps a real driver, and fails as getFaults says at the time of each call. */
export function createFaultySqlDriver(driver: SqlDriver, getFaults: () => SqlFaults): SqlDriver {
  return {
    ...driver,
    async open() {
      if (getFaults().isOpenFailing) throw new Error("SQLITE_CANTOPEN: unable to open database file");
      return driver.open();
    },
    async run(sql, parameters) {
      if (getFaults().isWriteFailing) throw new Error("SQLITE_FULL: database or disk is full");
      return driver.run(sql, parameters);
    },
    async getAll(sql, parameters) {
      while (getFaults().isReadDelayed)
        await new Promise((resolve) => setTimeout(resolve, DELAY_POLL_INTERVAL_MS));
      if (getFaults().isReadFailing) throw new Error("SQLITE_IOERR: disk I/O error");
      return driver.getAll(sql, parameters);
    },
  };
}
