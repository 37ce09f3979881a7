import { IRISH_LOCALE } from "../../../../dev/fakes/locales";
import { createQuantityFormatter } from "../../../core/quantityFormat";
import { UNIT_SYSTEMS } from "../../../core/units";
import { buildElevationSeries, buildSpeedSeries } from "./chartSeries";

const { formatNumber } = createQuantityFormatter(IRISH_LOCALE, "metric");
const METRIC = { formatNumber, unitSystem: UNIT_SYSTEMS.metric };
const IMPERIAL = { formatNumber, unitSystem: UNIT_SYSTEMS.imperial };

function createSamples(start = {}, end = {}) {
  return [
    { seq: 0, distanceM: 0, speedMps: 10, altM: 620, ...start },
    { seq: 1, distanceM: 142_300, speedMps: 32, altM: 1870, ...end },
  ];
}

function getLabels(ticks) {
  return ticks.map(({ label }) => label);
}

test("labels the speed axis from 0 in round steps", () => {
  expect(getLabels(buildSpeedSeries(createSamples(), METRIC).yTicks)).toEqual(["0", "40", "80", "120"]);
});

test("labels the distance axis, with the unit at the last tick", () => {
  expect(getLabels(buildSpeedSeries(createSamples(), METRIC).xTicks)).toEqual(["0", "40", "80", "120 km"]);
});

test("labels the distance axis in miles", () => {
  expect(getLabels(buildSpeedSeries(createSamples(), IMPERIAL).xTicks)).toEqual(["0", "30", "60 mi"]);
});

test("labels a short distance with fraction digits", () => {
  const samples = createSamples({}, { distanceM: 700 });

  expect(getLabels(buildSpeedSeries(samples, METRIC).xTicks)).toEqual(["0", "0.2", "0.4", "0.6 km"]);
});

test("positions each sample as a fraction of the axes", () => {
  expect(buildSpeedSeries(createSamples(), METRIC).points).toEqual([
    { x: 0, y: expect.closeTo(0.3) },
    { x: 1, y: expect.closeTo(0.96) },
  ]);
});

test("starts the elevation axis near the lowest altitude", () => {
  expect(getLabels(buildElevationSeries(createSamples(), METRIC).yTicks)).toEqual([
    "500",
    "1,000",
    "1,500",
    "2,000",
  ]);
});

test("spans at least 50 m of elevation, also below sea level", () => {
  const samples = createSamples({ altM: -20 }, { altM: -20 });

  expect(getLabels(buildElevationSeries(samples, METRIC).yTicks)).toEqual(["−20", "0", "20", "40"]);
});

test("has no elevation series without altitude", () => {
  expect(buildElevationSeries(createSamples({ altM: null }, { altM: null }), METRIC)).toBeNull();
});

test("has no series without distance", () => {
  expect(buildSpeedSeries(createSamples({}, { distanceM: 0 }), METRIC)).toBeNull();
});
