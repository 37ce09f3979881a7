import { IRISH_LOCALE } from "../../../../dev/fakes/locales";
import { createQuantityFormatter } from "../../../core/quantityFormat";
import { formatTotalTime } from "./totalTime";

const { formatNumber } = createQuantityFormatter(IRISH_LOCALE, "metric");

test.each([
  [2052, "34", "min"],
  [3590, "1.0", "h"],
  [55_800, "15.5", "h"],
  [4_464_000, "1,240", "h"],
])("formats %d s as %s %s", (durationS, value, unit) => {
  expect(formatTotalTime(durationS, formatNumber)).toEqual({ value, unit });
});
