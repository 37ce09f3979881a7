import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { createExpoFileExchange } from "./expoFileExchange";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PICKED_URI = "file:///mock/document/picked.gpx";

let fileExchange;

beforeEach(async () => {
  const pickedFile = new File(PICKED_URI);
  await pickedFile.write(Uint8Array.of(0, 1, 2, 3, 4));
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ result: pickedFile, canceled: false });
  fileExchange = createExpoFileExchange();
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ["gpx", { mimeType: "application/gpx+xml", UTI: "com.topografix.gpx" }],
  ["zip", { mimeType: "application/zip", UTI: "public.zip-archive" }],
])("shares a %s file with its own type", async (type, expectedOptions) => {
  await fileExchange.shareFile("exports/My ride", type);

  expect(shareAsync).toHaveBeenLastCalledWith("file:///mock/cache/exports/My%20ride", expectedOptions);
});

test("resolves to null when the picker is cancelled", async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });

  expect(await fileExchange.pickFile()).toBeNull();
});

test("reports the picked file's size", async () => {
  expect((await fileExchange.pickFile()).sizeBytes).toBe(5);
});

test("reads overlapping requests from their own offsets", async () => {
  const file = await fileExchange.pickFile();

  const chunks = await Promise.all([file.read(3, 1), file.read(0, 2)]);

  expect(chunks.map((chunk) => [...chunk])).toEqual([[3], [0, 1]]);
});

test("reads fewer bytes at the end of the file", async () => {
  const file = await fileExchange.pickFile();

  expect([...(await file.read(3, 10))]).toEqual([3, 4]);
});

test("removes its copy on close", async () => {
  const file = await fileExchange.pickFile();

  await file.close();

  expect(Paths.cache.list()).toEqual([]);
});

test("removes its copy when the file cannot be opened", async () => {
  jest.spyOn(File.prototype, "open").mockImplementation(() => {
    throw new Error("Unable to open the file");
  });

  await expect(fileExchange.pickFile()).rejects.toThrow("Unable to open");

  expect(Paths.cache.list()).toEqual([]);
});

test("removes a copy that a killed process left behind", async () => {
  await fileExchange.pickFile();

  createExpoFileExchange();

  expect(Paths.cache.list()).toEqual([]);
});

test("keeps the rider's document on Android, and removes the picker's copy on iOS", async () => {
  const file = await fileExchange.pickFile();

  await file.close();

  expect(new File(PICKED_URI).exists).toBe(Platform.select({ android: true, ios: false }));
});
