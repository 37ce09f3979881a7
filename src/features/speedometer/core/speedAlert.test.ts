import { UNIT_SYSTEMS } from "../../../core/units";
import { isSpeedAlertActive } from "./speedAlert";

test.each([
  { wasActive: false, speedKmh: 100.4, expected: false },
  { wasActive: false, speedKmh: 101, expected: true },
  { wasActive: true, speedKmh: 99, expected: true },
  { wasActive: true, speedKmh: 98, expected: false },
])(
  "at $speedKmh km/h with limit 100 and wasActive $wasActive, is $expected",
  ({ wasActive, speedKmh, expected }) => {
    expect(isSpeedAlertActive(wasActive, speedKmh / 3.6, 100 / 3.6, UNIT_SYSTEMS.metric.speed)).toBe(
      expected,
    );
  },
);

test("is inactive without a speed", () => {
  expect(isSpeedAlertActive(true, null, 10, UNIT_SYSTEMS.metric.speed)).toBe(false);
});
