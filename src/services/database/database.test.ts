import { readFileSync, writeFileSync } from "node:fs";
import { createNodeSqlDriver } from "../../../dev/fakes/nodeSqlDriver";
import { createTemporaryPath } from "../../../dev/testing/temporaryDirectory";
import { createDatabase } from "./database";

const INSERT_RIDE_SQL = `
  INSERT INTO rides (id, name, startedAt, status, distanceM, movingTimeS, elapsedTimeS, stopCount, avgSpeedMps, pointCount)
  VALUES (?, 'Ride', 0, ?, 0, 0, 0, 0, 0, 0)`;

async function openDatabase(path = createTemporaryPath("rides.db")) {
  const database = createDatabase(createNodeSqlDriver(path));
  await database.initialize();
  return database;
}

test.each([
  ["auto_vacuum", 1],
  ["journal_mode", "wal"],
  ["foreign_keys", 1],
  ["secure_delete", 1],
  ["user_version", 1],
])("sets %s to %s", async (pragma, expectedValue) => {
  const database = await openDatabase();

  expect(await database.getAll(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: expectedValue }]);
});

test("keeps its rows when opened again", async () => {
  const path = createTemporaryPath("rides.db");
  await (await openDatabase(path)).run(INSERT_RIDE_SQL, ["a", "finished"]);

  const database = await openDatabase(path);

  expect(await database.getAll("SELECT id FROM rides")).toEqual([{ id: "a" }]);
});

test("rejects a second open ride", async () => {
  const database = await openDatabase();
  await database.run(INSERT_RIDE_SQL, ["a", "recording"]);

  await expect(database.run(INSERT_RIDE_SQL, ["b", "paused"])).rejects.toMatchObject({
    code: "SQLITE_CONSTRAINT_UNIQUE",
  });
});

test("rolls back a transaction whose task throws", async () => {
  const database = await openDatabase();

  const transaction = database.runTransaction(async (sql) => {
    await sql.run(INSERT_RIDE_SQL, ["a", "finished"]);
    throw new Error("task failed");
  });

  await expect(transaction).rejects.toThrow("task failed");
  expect(await database.getAll("SELECT id FROM rides")).toEqual([]);
});

test("keeps a concurrent statement out of a transaction that rolls back", async () => {
  const database = await openDatabase();

  await Promise.allSettled([
    database.runTransaction((sql) => sql.execute("SELECT missingColumn")),
    database.run(INSERT_RIDE_SQL, ["a", "finished"]),
  ]);

  expect(await database.getAll("SELECT id FROM rides")).toEqual([{ id: "a" }]);
});

test("leaves a corrupt file unchanged", async () => {
  const path = createTemporaryPath("rides.db");
  writeFileSync(path, "not a database");

  await expect(openDatabase(path)).rejects.toMatchObject({ code: "SQLITE_NOTADB" });
  expect(readFileSync(path, "utf8")).toBe("not a database");
});

test("refuses a schema version from a newer release", async () => {
  const path = createTemporaryPath("rides.db");
  await (await openDatabase(path)).execute("PRAGMA user_version = 99");

  await expect(openDatabase(path)).rejects.toThrow("newer version of Tarmark");
});
