import { buildDrive, INITIAL_TIME_MS } from "../../../../dev/drives/buildDrive";
import { createResumeDetector, createSlowPeriodTracker } from "./stopRules";

/** The second at which the slow period that lasts until the final fix began. */
function findSlowPeriodStartS(...legs) {
  const periodStart = buildDrive(legs).map(createSlowPeriodTracker()).at(-1);
  return periodStart && (periodStart.t - INITIAL_TIME_MS) / 1000;
}

function detectResume(...legs) {
  const [stopFix, ...fixes] = buildDrive(legs);
  return fixes.map(createResumeDetector(stopFix)).at(-1);
}

const MOVING_LEG = { durationS: 5, speedKmh: 60 };

test("starts a slow period at the first fix below 3 km/h", () => {
  expect(findSlowPeriodStartS(MOVING_LEG, { durationS: 5, speedKmh: 2.9 })).toBe(6);
});

test("finds no slow period at 3.1 km/h", () => {
  expect(findSlowPeriodStartS({ durationS: 5, speedKmh: 3.1 })).toBeNull();
});

test.each([
  [1, 0],
  [2, 8],
])(
  "after %d fixes at 5 km/h in a standstill, the slow period starts at second %d",
  (durationS, expectedStartS) => {
    const stop = { durationS: 5, speedKmh: 0 };

    expect(findSlowPeriodStartS(stop, { durationS, speedKmh: 5 }, stop)).toBe(expectedStartS);
  },
);

test("counts a gap without displacement as slow", () => {
  const gap = { durationS: 600, speedKmh: 0, hasSignal: false };

  expect(findSlowPeriodStartS(MOVING_LEG, gap, { durationS: 1, speedKmh: 60 })).toBe(5);
});

test("ends a slow period at a gap with displacement", () => {
  const stop = { durationS: 5, speedKmh: 0 };

  expect(findSlowPeriodStartS(stop, { durationS: 60, speedKmh: 60, hasSignal: false }, stop)).toBe(66);
});

test("counts fixes without device speed as slow within 15 m of one position", () => {
  expect(findSlowPeriodStartS(MOVING_LEG, { durationS: 9, speedKmh: 5, speedMps: null })).toBe(6);
});

test("resumes after 3 consecutive fixes above 6 km/h", () => {
  expect(detectResume({ durationS: 3, speedKmh: 6.1 })).toHaveLength(3);
});

test("does not resume when a slow fix interrupts the fast ones", () => {
  const fastLeg = { durationS: 2, speedKmh: 20 };

  expect(detectResume(fastLeg, { durationS: 1, speedKmh: 5 }, fastLeg)).toBeNull();
});

test("does not resume on derived speed within the drift radius", () => {
  expect(detectResume({ durationS: 5, speedKmh: 8, speedMps: null })).toBeNull();
});

test("returns every fast fix once derived speed leaves twice the drift radius", () => {
  expect(detectResume({ durationS: 8, speedKmh: 18, speedMps: null })).toHaveLength(7);
});
