import { BRITISH_LOCALE } from "../../dev/fakes/locales";
import { createDateFormatter, describeDuration, formatDuration } from "./timeFormat";

const LOCAL_EVENING_MS = new Date(2026, 5, 18, 17, 42).getTime();

test.each([
  [0, "0:00"],
  [2052.9, "34:12"],
  [7900, "2:11:40"],
  [93_784, "26:03:04"],
])("formats a duration of %d s as %s", (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});

test("describes a duration in words", () => {
  expect(describeDuration(3720)).toBe("1 hour 2 minutes");
});

test("formats a date and time in the order of the locale", () => {
  expect(createDateFormatter(BRITISH_LOCALE).formatDateTime(LOCAL_EVENING_MS)).toBe("18 Jun 2026, 17:42");
});

test("follows the device's 12-hour clock", () => {
  const formatter = createDateFormatter({ ...BRITISH_LOCALE, uses24HourClock: false });

  expect(formatter.formatTime(LOCAL_EVENING_MS)).toMatch(/^5:42\spm$/);
});
