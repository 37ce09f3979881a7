import { BRITISH_LOCALE, GERMAN_LOCALE } from "../../dev/fakes/locales";
import { createQuantityFormatter, joinMeasurement } from "./quantityFormat";

const metricFormatter = createQuantityFormatter(BRITISH_LOCALE, "metric");
const imperialFormatter = createQuantityFormatter(BRITISH_LOCALE, "imperial");

test.each([
  [0, "0.00 km"],
  [96_420, "96.42 km"],
  [99_999, "100.0 km"],
  [103_700, "103.7 km"],
  [1_104_400, "1,104 km"],
])("formats a distance of %d m as %s", (distanceM, expectedText) => {
  expect(joinMeasurement(metricFormatter.formatDistance(distanceM))).toBe(expectedText);
});

test("converts distance to miles", () => {
  expect(joinMeasurement(imperialFormatter.formatDistance(16_093.44))).toBe("10.00 mi");
});

test("converts speed to miles per hour", () => {
  expect(joinMeasurement(imperialFormatter.formatSpeed(26.8224))).toBe("60 mph");
});

test("converts elevation to feet", () => {
  expect(joinMeasurement(imperialFormatter.formatElevation(1000))).toBe("3,281 ft");
});

test("uses the separators of the locale", () => {
  expect(createQuantityFormatter(GERMAN_LOCALE, "metric").formatNumber(1234.5, 1)).toBe("1.234,5");
});

test("omits the sign of a negative value that rounds to 0", () => {
  expect(metricFormatter.formatNumber(-0.2)).toBe("0");
});
