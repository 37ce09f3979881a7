import { createSerialQueue } from "../../core/serialQueue";
import { UserFacingError } from "../../core/userFacingError";
import type { SqlDriver, SqlSession } from "../../ports/SqlDriver";
import { MIGRATIONS } from "./migrations";

/**
 * All access goes through one queue, because a statement on the shared connection would join whichever
 * transaction is open. As a SqlSession, the database queues each statement by itself.
 */
export interface Database extends SqlSession {
  /** Opens the file and migrates it. A failure leaves the file as it was. */
  initialize: () => Promise<void>;
  /** The task must use the session that it receives: a call to the database would wait for the task itself. */
  runTransaction: <Result>(task: (sql: SqlSession) => Promise<Result>) => Promise<Result>;
  /** Moves the WAL into the main file and empties it, so that deleted rows leave the disk. */
  truncateWal: () => Promise<void>;
}

// A new file ignores auto_vacuum once WAL is enabled, so the order matters.
const CONNECTION_PRAGMAS = `
  PRAGMA auto_vacuum = FULL;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA busy_timeout = 5000;
`;

export function createDatabase(driver: SqlDriver): Database {
  const enqueue = createSerialQueue();
  return {
    initialize: () => enqueue(() => initializeDatabase(driver)),
    execute: (sql) => enqueue(() => driver.execute(sql)),
    run: (sql, parameters) => enqueue(() => driver.run(sql, parameters)),
    getAll: (sql, parameters) => enqueue(() => driver.getAll(sql, parameters)),
    runTransaction: (task) => enqueue(() => runTransaction(driver, task)),
    truncateWal: () => enqueue(() => driver.execute("PRAGMA wal_checkpoint(TRUNCATE)")),
  };
}

async function initializeDatabase(driver: SqlDriver): Promise<void> {
  await driver.open();
  const [row] = await driver.getAll<{ user_version: number }>("PRAGMA user_version");
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    throw new UserFacingError(
      "Your rides were saved by a newer version of Tarmark. Update the app to open them.",
    );
  }
  await driver.execute(CONNECTION_PRAGMAS);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await runTransaction(driver, (sql) => sql.execute(`${migration}; PRAGMA user_version = ${index + 1}`));
  }
}

async function runTransaction<Result>(
  driver: SqlDriver,
  task: (sql: SqlSession) => Promise<Result>,
): Promise<Result> {
  await driver.execute("BEGIN IMMEDIATE");
  try {
    const result = await task(driver);
    await driver.execute("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on some errors, such as a full disk, and ROLLBACK then fails.
    await driver.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
