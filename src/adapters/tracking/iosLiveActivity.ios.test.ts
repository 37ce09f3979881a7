import { createFakeAppLifecycle } from "../../../dev/fakes/fakeAppLifecycle";
import {
  expireActivities,
  getDisplayedTexts,
  nativeState,
  resetNativeState,
} from "../../../dev/testing/expoLiveActivityMock";
import { createIosLiveActivity } from "./iosLiveActivity";

jest.mock(
  "expo-live-activity",
  () => jest.requireActual("../../../dev/testing/expoLiveActivityMock").liveActivityModule,
);
jest.mock("react-native/Libraries/Settings/NativeSettingsManager", () => ({
  __esModule: true,
  default: { getConstants: () => ({ settings: {} }), setValues: jest.fn() },
}));

const FIRST_CONTENT = { title: "0:05 · 0.10 km", body: "Recording" };
const SECOND_CONTENT = { title: "0:10 · 0.20 km", body: "Paused" };

let appLifecycle;
let lockScreen;

beforeEach(() => {
  resetNativeState();
  appLifecycle = createFakeAppLifecycle();
  lockScreen = createIosLiveActivity(appLifecycle);
});

test("starts an activity with the content", async () => {
  await lockScreen.show(FIRST_CONTENT);

  expect(getDisplayedTexts()).toEqual(["0:05 · 0.10 km | Recording"]);
});

test("updates the activity in the background", async () => {
  await lockScreen.show(FIRST_CONTENT);
  appLifecycle.setActive(false);

  await lockScreen.show(SECOND_CONTENT);

  expect(getDisplayedTexts()).toEqual(["0:10 · 0.20 km | Paused"]);
});

test("starts one activity for overlapping calls", async () => {
  await Promise.all([lockScreen.show(FIRST_CONTENT), lockScreen.show(SECOND_CONTENT)]);

  expect(nativeState.startCount).toBe(1);
});

test("starts no activity in the background", async () => {
  appLifecycle.setActive(false);

  await lockScreen.show(FIRST_CONTENT);

  expect(nativeState.startCount).toBe(0);
});

test("ends the activity on hide", async () => {
  await lockScreen.show(FIRST_CONTENT);

  await lockScreen.hide();

  expect(getDisplayedTexts()).toEqual([]);
});

test("ends an activity that a killed process left behind", async () => {
  await lockScreen.show(FIRST_CONTENT);

  await createIosLiveActivity(appLifecycle).hide();

  expect(getDisplayedTexts()).toEqual([]);
});

test("replaces an expired activity in the foreground", async () => {
  await lockScreen.show(FIRST_CONTENT);
  expireActivities();

  await lockScreen.show(SECOND_CONTENT);

  expect(getDisplayedTexts()).toEqual(["0:10 · 0.20 km | Paused"]);
});

test("removes an expired activity on hide", async () => {
  await lockScreen.show(FIRST_CONTENT);
  expireActivities();

  await lockScreen.hide();

  expect(getDisplayedTexts()).toEqual([]);
});

test("replaces a dismissed activity in the foreground", async () => {
  await lockScreen.show(FIRST_CONTENT);
  nativeState.activities.clear();

  await lockScreen.show(SECOND_CONTENT);

  expect(getDisplayedTexts()).toEqual(["0:10 · 0.20 km | Paused"]);
});

test("resolves hide after the activity was dismissed", async () => {
  await lockScreen.show(FIRST_CONTENT);
  nativeState.activities.clear();

  await expect(lockScreen.hide()).resolves.toBeUndefined();
});

test("rejects instead of throwing when live activities are disabled", async () => {
  nativeState.areActivitiesEnabled = false;

  await expect(lockScreen.show(FIRST_CONTENT)).rejects.toThrow("disabled");
});
