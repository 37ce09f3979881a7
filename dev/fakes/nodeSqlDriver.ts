import { statSync } from "node:fs";
import { setImmediate } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import type { SqlDriver, SqlValue } from "../../src/ports/SqlDriver";

export interface NodeSqlDriver extends SqlDriver {
  close: () => void;
}

/** Real SQLite for tests and tools. Like expo-sqlite, it answers each call in a later task of the event loop. */
export function createNodeSqlDriver(path = ":memory:"): NodeSqlDriver {
  let connection: Sqlite.Database | null = null;

  async function getConnection(): Promise<Sqlite.Database> {
    await setImmediate();
    if (!connection) throw new Error(`The database at path ${path} is not open`);
    return connection;
  }

  return {
    async open() {
      connection ??= new Sqlite(path);
      // better-sqlite3 enables foreign keys by default, and expo-sqlite does not.
      connection.pragma("foreign_keys = OFF");
    },
    async execute(sql) {
      (await getConnection()).exec(sql);
    },
    async run(sql, parameters) {
      (await getConnection()).prepare(sql).run(parameters);
    },
    async getAll<Row>(sql: string, parameters: SqlValue[] = []) {
      return (await getConnection()).prepare(sql).all(parameters) as Row[];
    },
    async getSizeBytes() {
      const sizes = ["", "-wal", "-shm"].map(
        (suffix) => statSync(path + suffix, { throwIfNoEntry: false })?.size ?? 0,
      );
      return sizes.reduce((total, size) => total + size);
    },
    close() {
      connection?.close();
      connection = null;
    },
  };
}
