import { formatRidePeriod } from "./rideTimeText";

const FORMATTER = {
  formatDate: (t) => `date ${new Date(t).getDate()}`,
  formatDay: (t) => `day ${new Date(t).getDate()}`,
  formatTime: (t) => `${new Date(t).getHours()}h`,
};
const START_T = new Date(2026, 5, 21, 8).getTime();

test("names the date once for a ride within one day", () => {
  const ride = { startedAt: START_T, endedAt: new Date(2026, 5, 21, 11).getTime() };

  expect(formatRidePeriod(ride, FORMATTER)).toBe("date 21 · 8h – 11h");
});

test("names the day of an end after midnight", () => {
  const ride = { startedAt: START_T, endedAt: new Date(2026, 5, 22, 1).getTime() };

  expect(formatRidePeriod(ride, FORMATTER)).toBe("date 21 · 8h – day 22 1h");
});
