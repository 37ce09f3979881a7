import { File } from "expo-file-system";
import { expoFileCache } from "./expoFileCache";

// jest-expo backs expo-file-system with the library's own in-memory file system.
afterEach(() => expoFileCache.removeDirectory("exports"));

async function readText(path) {
  return new File(await expoFileCache.findUri(path)).text();
}

test("creates missing directories", async () => {
  await expoFileCache.write("exports/ride-1/ride.gpx", "first");

  expect(await readText("exports/ride-1/ride.gpx")).toBe("first");
});

test("replaces an existing file", async () => {
  await expoFileCache.write("exports/ride.gpx", "first");

  await expoFileCache.write("exports/ride.gpx", "2nd");

  expect(await readText("exports/ride.gpx")).toBe("2nd");
});

test("appends bytes to a file", async () => {
  await expoFileCache.write("exports/ride.gpx", "a");

  await expoFileCache.append("exports/ride.gpx", Uint8Array.of(0x62, 0x63));

  expect(await readText("exports/ride.gpx")).toBe("abc");
});

test("escapes the characters that Android's URI parser rejects", async () => {
  await expoFileCache.write("exports/Süd ^|{}.gpx", "");

  expect(await expoFileCache.findUri("exports/Süd ^|{}.gpx")).toBe(
    "file:///mock/cache/exports/S%C3%BCd%20%5E%7C%7B%7D.gpx",
  );
});

test("removes a directory with its content", async () => {
  await expoFileCache.write("exports/ride-1/ride.gpx", "first");

  await expoFileCache.removeDirectory("exports");

  expect(await expoFileCache.findUri("exports/ride-1/ride.gpx")).toBeNull();
});

test("ignores a missing directory", async () => {
  await expect(expoFileCache.removeDirectory("missing")).resolves.toBeUndefined();
});
