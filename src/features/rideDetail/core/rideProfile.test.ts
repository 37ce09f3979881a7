import { movePosition } from "../../../../dev/drives/buildDrive";
import { createProfileBuilder } from "./rideProfile";

/** Points 10 m and 1 s apart. overridesBySeq changes single points. */
function createPoints(pointCount: number, overridesBySeq = {}) {
  return Array.from({ length: pointCount }, (_, seq) => ({
    ...movePosition({ lat: 0, lon: 0 }, seq * 10, 90),
    ...{ seq, t: seq * 1000, altM: 500, speedMps: 10, accuracyM: 5, segment: 0 },
    ...overridesBySeq[seq],
  }));
}

function buildProfile(points, maxSpeedMps: number | null = null) {
  const builder = createProfileBuilder({ distanceM: Math.max(0, points.length - 1) * 10, maxSpeedMps });
  points.forEach(builder.addPoint);
  return builder.finish();
}

function getSpeeds(samples) {
  return samples.map(({ speedMps }) => speedMps);
}

test("has no sample without points", () => {
  expect(buildProfile([])).toEqual([]);
});

test("has one sample for one point", () => {
  expect(buildProfile(createPoints(1))).toEqual([{ seq: 0, distanceM: 0, speedMps: 10, altM: 500 }]);
});

test("runs from the first point to the last", () => {
  const samples = buildProfile(createPoints(5001));

  expect([samples[0].distanceM, samples.at(-1).distanceM]).toEqual([0, expect.closeTo(50_000, 3)]);
});

test("reduces 108,000 noisy points to at most 402 samples", () => {
  const points = createPoints(108_000).map((point) => ({
    ...point,
    speedMps: 20 + Math.sin(point.seq / 3),
    altM: Math.cos(point.seq),
  }));

  expect(buildProfile(points).length).toBeLessThanOrEqual(402);
});

test("keeps a short peak of speed in a long ride", () => {
  const points = createPoints(20_000, { 7777: { speedMps: 50 }, 7778: { speedMps: 50 } });

  expect(getSpeeds(buildProfile(points))).toContain(50);
});

test("keeps a short standstill in a long ride", () => {
  const points = createPoints(20_000, { 7777: { speedMps: 0 }, 7778: { speedMps: 0 } });

  expect(getSpeeds(buildProfile(points))).toContain(0);
});

test("keeps a summit and a valley of one point each", () => {
  const points = createPoints(20_000, { 7777: { altM: 900 }, 7790: { altM: 100 } });

  expect(buildProfile(points).map(({ altM }) => altM)).toEqual(expect.arrayContaining([900, 100]));
});

test("removes a speed spike of one point", () => {
  expect(getSpeeds(buildProfile(createPoints(5, { 2: { speedMps: 110 } })))).toEqual([10, 10, 10, 10, 10]);
});

test("limits a longer spike to the ride's top speed", () => {
  const points = createPoints(4, { 1: { speedMps: 110 }, 2: { speedMps: 110 } });

  expect(getSpeeds(buildProfile(points, 12))).toEqual([10, 12, 12, 10]);
});

test("derives the speed of points without one", () => {
  const points = createPoints(4).map((point) => ({ ...point, speedMps: null }));

  expect(buildProfile(points)[2].speedMps).toBeCloseTo(10);
});

test("adds no distance for the gap between segments", () => {
  expect(buildProfile(createPoints(3, { 2: { segment: 1 } })).at(-1).distanceM).toBeCloseTo(10);
});
