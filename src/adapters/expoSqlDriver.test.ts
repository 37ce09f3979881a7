import { File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { createExpoSqlDriver } from "./expoSqlDriver";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const connection = { databasePath: "/mock/document/tarmark.db", runAsync: jest.fn(), getAllAsync: jest.fn() };

let driver;

beforeEach(() => {
  openDatabaseAsync.mockReset().mockResolvedValue(connection);
  driver = createExpoSqlDriver();
});

test("opens one connection for repeated calls", async () => {
  await driver.open();
  await driver.open();

  expect(openDatabaseAsync.mock.calls).toEqual([["tarmark.db"]]);
});

test("opens after a failed attempt", async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error("unable to open database file"));
  await expect(driver.open()).rejects.toThrow("unable to open");

  await expect(driver.open()).resolves.toBeUndefined();
});

test("rejects a statement before open", async () => {
  await expect(driver.execute("SELECT 1")).rejects.toThrow("tarmark.db is not open");
});

test("binds the parameters of a statement", async () => {
  await driver.open();

  await driver.run("INSERT INTO example VALUES (?, ?)", [1, null]);

  expect(connection.runAsync).toHaveBeenCalledWith("INSERT INTO example VALUES (?, ?)", [1, null]);
});

test("counts the WAL and shared-memory files in the size", async () => {
  await new File(Paths.document, "tarmark.db").write(new Uint8Array(100));
  await new File(Paths.document, "tarmark.db-wal").write(new Uint8Array(20));
  await new File(Paths.document, "tarmark.db-shm").write(new Uint8Array(3));
  await driver.open();

  expect(await driver.getSizeBytes()).toBe(123);
});
