import { appendSpeedSample, computeSmoothedSpeedMps, updateMaxSpeedMps } from "./speedWindow";

function createWindow(speedsMps, accuracyM = 5) {
  return speedsMps.map((speedMps) => ({ speedMps, accuracyM })).reduce(appendSpeedSample, []);
}

test("averages the last 3 speeds", () => {
  expect(computeSmoothedSpeedMps(createWindow([99, 10, 11, 15]))).toBe(12);
});

test("smooths a speed below 1 km/h to 0", () => {
  expect(computeSmoothedSpeedMps(createWindow([0.2, 0.3, 0.2]))).toBe(0);
});

test("raises the top speed to a higher smoothed speed", () => {
  expect(updateMaxSpeedMps(20, createWindow([29, 30, 31]))).toBe(30);
});

test("keeps a higher top speed", () => {
  expect(updateMaxSpeedMps(40, createWindow([29, 30, 31]))).toBe(40);
});

test("takes no top speed from accuracyM above 15", () => {
  expect(updateMaxSpeedMps(null, createWindow([30, 30, 30], 16))).toBeNull();
});

test("takes no top speed from a window with a spike", () => {
  expect(updateMaxSpeedMps(14, createWindow([14, 69, 14]))).toBe(14);
});

test("takes no top speed from fewer than 3 speeds", () => {
  expect(updateMaxSpeedMps(null, createWindow([30, 30]))).toBeNull();
});
