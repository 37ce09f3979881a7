import { setImmediate } from "node:timers/promises";
import { OrientationLock } from "expo-screen-orientation";
import { createFakeAppLifecycle } from "../../dev/fakes/fakeAppLifecycle";
import { createExpoScreenControl } from "./expoScreenControl";

// These mocks follow Android, where the flag and the lock belong to the activity and the tags to the process.
let mockActivity;
const mockTags = new Set();

function mockGetActivity() {
  if (mockActivity === null) throw new Error("The current activity is no longer available");
  return mockActivity;
}

jest.mock("expo-keep-awake", () => ({
  async activateKeepAwakeAsync(tag) {
    const activity = mockGetActivity();
    if (mockTags.size === 0) activity.isKeptAwake = true;
    mockTags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    const activity = mockGetActivity();
    if (mockTags.size === 1 && mockTags.has(tag)) activity.isKeptAwake = false;
    mockTags.delete(tag);
  },
}));
jest.mock("expo-screen-orientation", () => ({
  ...jest.requireActual("expo-screen-orientation"),
  async lockAsync(lock) {
    mockGetActivity().lock = lock;
  },
}));

let appLifecycle;
let screen;

beforeEach(() => {
  mockActivity = { isKeptAwake: false };
  mockTags.clear();
  appLifecycle = createFakeAppLifecycle();
  screen = createExpoScreenControl(appLifecycle);
});

async function recreateActivity() {
  appLifecycle.setActive(false);
  mockActivity = { isKeptAwake: false };
  appLifecycle.setActive(true);
  await setImmediate();
}

test("keeps the screen awake", async () => {
  await screen.setKeepAwake(true);

  expect(mockActivity.isKeptAwake).toBe(true);
});

test("applies the last of two overlapping keep-awake calls", async () => {
  await Promise.all([screen.setKeepAwake(true), screen.setKeepAwake(false)]);

  expect(mockActivity.isKeptAwake).toBe(false);
});

test("keeps the screen of a recreated activity awake", async () => {
  await screen.setKeepAwake(true);

  await recreateActivity();

  expect(mockActivity.isKeptAwake).toBe(true);
});

test.each([
  ["auto", OrientationLock.DEFAULT],
  ["portrait", OrientationLock.PORTRAIT_UP],
  ["landscape", OrientationLock.LANDSCAPE],
])("applies the %s orientation", async (orientation, expectedLock) => {
  await screen.setOrientation(orientation);

  expect(mockActivity.lock).toBe(expectedLock);
});

test("locks the orientation of a recreated activity", async () => {
  await screen.setOrientation("landscape");

  await recreateActivity();

  expect(mockActivity.lock).toBe(OrientationLock.LANDSCAPE);
});

test("does not reject without an activity", async () => {
  mockActivity = null;

  await expect(screen.setKeepAwake(true)).resolves.toBeUndefined();
  await expect(screen.setOrientation("portrait")).resolves.toBeUndefined();
});
