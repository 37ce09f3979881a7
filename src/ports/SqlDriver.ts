export type SqlValue = string | number | null;

export interface SqlSession {
  /** Runs one or more statements that take no parameters. */
  execute: (sql: string) => Promise<void>;
  run: (sql: string, parameters: SqlValue[]) => Promise<void>;
  /** Returns each row as an object keyed by column name. */
  getAll: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

/** One SQLite connection, with SQLite's default pragmas. */
export interface SqlDriver extends SqlSession {
  /** Precedes every other call. It may be called again after a failure. */
  open: () => Promise<void>;
  /** The size of the database file together with its WAL and shared-memory files. */
  getSizeBytes: () => Promise<number>;
}
