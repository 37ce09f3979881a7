import { File } from "expo-file-system";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type { SqlDriver } from "../ports/SqlDriver";

const DATABASE_NAME = "tarmark.db";
const DATABASE_FILE_SUFFIXES = ["", "-wal", "-shm"];

export function createExpoSqlDriver(): SqlDriver {
  let connection: SQLiteDatabase | null = null;

  function getConnection(): SQLiteDatabase {
    if (!connection) throw new Error(`The database ${DATABASE_NAME} is not open`);
    return connection;
  }

  return {
    async open() {
      connection ??= await openDatabaseAsync(DATABASE_NAME);
    },
    execute: async (sql) => getConnection().execAsync(sql),
    async run(sql, parameters) {
      await getConnection().runAsync(sql, parameters);
    },
    getAll: async (sql, parameters = []) => getConnection().getAllAsync(sql, parameters),
    async getSizeBytes() {
      // databasePath is a plain path, and File takes a URI. The size of a missing file is 0.
      const databaseUri = `file://${getConnection().databasePath}`;
      return DATABASE_FILE_SUFFIXES.reduce((total, suffix) => total + new File(databaseUri + suffix).size, 0);
    },
  };
}
