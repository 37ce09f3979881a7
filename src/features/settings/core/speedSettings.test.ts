import { computeAlertSpeedMps, convertSpeedSettings, getAlertSpeed } from "./speedSettings";

function createSettings(units, { dialMax = 200, alertSpeed = 100 }) {
  return { units, dialMax, speedAlertMps: computeAlertSpeedMps(alertSpeed, units) };
}

test.each([
  [200, "metric", 120, "imperial"],
  [260, "metric", 160, "imperial"],
  [120, "metric", 120, "imperial"],
  [120, "imperial", 200, "metric"],
  [300, "imperial", 300, "metric"],
])("converts dialMax %d %s to %d %s", (dialMax, units, expectedDialMax, newUnits) => {
  expect(convertSpeedSettings(createSettings(units, { dialMax }), newUnits).dialMax).toBe(expectedDialMax);
});

test.each([
  [100, "metric", 60, "imperial"],
  [50, "metric", 30, "imperial"],
  [10, "metric", 10, "imperial"],
  [60, "imperial", 100, "metric"],
  [70, "imperial", 110, "metric"],
  [300, "imperial", 300, "metric"],
])("converts the alert speed %d %s to %d %s", (alertSpeed, units, expectedSpeed, newUnits) => {
  expect(getAlertSpeed(convertSpeedSettings(createSettings(units, { alertSpeed }), newUnits))).toBe(
    expectedSpeed,
  );
});

test("does not round the alert speed when the units stay the same", () => {
  expect(getAlertSpeed(convertSpeedSettings(createSettings("metric", { alertSpeed: 55 }), "metric"))).toBe(
    55,
  );
});
