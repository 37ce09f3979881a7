import { createDefaultSettings } from "./settings";

test.each(["US", "GB"])("defaults to a 120 mph dial in region %s", (regionCode) => {
  expect(createDefaultSettings(regionCode)).toMatchObject({ units: "imperial", dialMax: 120 });
});

test.each(["DE", null])("defaults to a 200 km/h dial in region %s", (regionCode) => {
  expect(createDefaultSettings(regionCode)).toMatchObject({ units: "metric", dialMax: 200 });
});

test("defaults to auto-pause after 60 s and one point per second", () => {
  expect(createDefaultSettings("DE")).toMatchObject({
    autoPause: true,
    autoPauseDelayS: 60,
    sampleIntervalS: 1,
  });
});
