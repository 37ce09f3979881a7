import { movePosition } from "../../../dev/drives/buildDrive";
import { generateTrackPoints } from "../../../dev/samples/generateTrack";
import { buildTrack, createTrackPoint, splitTrack } from "../../../dev/testing/trackFixtures";
import { computeDistanceM } from "../geodesy";
import type { TrackPoint } from "../ride";
import { createRouteBuilder } from "./routeBuilder";

function buildRoutes(points: Iterable<TrackPoint>) {
  const builder = createRouteBuilder();
  for (const point of points) builder.addPoint(point);
  return builder.finish();
}

/** 20 steps of 10 m on each heading, at constant speed. */
function buildPath(headingsDegrees: number[]) {
  let point = createTrackPoint({ speedMps: 10 });
  const steps = headingsDegrees.flatMap((heading) => Array<number>(20).fill(heading));
  return [
    point,
    ...steps.map((heading) => (point = movePosition({ ...point, seq: point.seq + 1 }, 10, heading))),
  ];
}

function listDistancesM(points: TrackPoint[]) {
  return buildRoutes(points).mapRoute.map((segment) => segment.map((point) => Math.round(point.distanceM)));
}

test("returns empty routes without points", () => {
  expect(buildRoutes([])).toEqual({ mapRoute: [], thumbnailRoute: [] });
});

test("keeps a single point", () => {
  expect(buildRoutes([createTrackPoint()]).mapRoute).toEqual([
    [{ lat: 46.5, lon: 11.5, speedMps: 0, distanceM: 0 }],
  ]);
});

test("keeps only the ends and the corner of two straight roads", () => {
  expect(listDistancesM(buildPath([0, 90]))).toEqual([[0, 200, 400]]);
});

test("keeps the turn of an out-and-back ride", () => {
  expect(listDistancesM(buildPath([0, 0, 180]))).toEqual([[0, 400, 600]]);
});

test("keeps both ends of each segment", () => {
  expect(listDistancesM(splitTrack(buildPath([0]), 11, 60))).toEqual([
    [0, 100],
    [100, 190],
  ]);
});

test("keeps a change of speed on a straight road", () => {
  const points = buildTrack([
    { durationS: 20, speedKmh: 36 },
    { durationS: 20, speedKmh: 108 },
  ]);

  expect(listDistancesM(points)).toEqual([[0, 200, 230, 800]]);
});

test("keeps a straight road straight across the antimeridian", () => {
  const points = buildTrack([{ durationS: 60, speedKmh: 72 }], { lat: 0, lon: 179.995 });

  expect(listDistancesM(points)).toEqual([[0, 1200]]);
});

describe("a ten-hour ride", () => {
  const points = [...generateTrackPoints({ pointCount: 36_000 })];
  const routes = buildRoutes(points);

  test.each([
    ["mapRoute", 1400, 2000],
    ["thumbnailRoute", 32, 64],
  ] as const)("has a %s of %d to %d points", (routeName, minCount, maxCount) => {
    expect(routes[routeName].flat().length).toBeGreaterThanOrEqual(minCount);
    expect(routes[routeName].flat().length).toBeLessThanOrEqual(maxCount);
  });

  test("has a mapRoute that cuts off under 2% of the distance", () => {
    const route = routes.mapRoute.flat();
    const lengthM = route.reduce(
      (sum, point, index) => sum + computeDistanceM(route[index - 1] ?? point, point),
      0,
    );

    expect(lengthM / (route.at(-1)?.distanceM ?? NaN)).toBeGreaterThan(0.98);
  });
});

test.each([
  ["mapRoute", 2000],
  ["thumbnailRoute", 64],
] as const)("limits the %s of a ride with 5,000 segments to %d points", (routeName, maxCount) => {
  const points = [...generateTrackPoints({ pointCount: 10_000 })].map((point) => ({
    ...point,
    segment: Math.floor(point.seq / 2),
  }));

  expect(buildRoutes(points)[routeName].flat().length).toBeLessThanOrEqual(maxCount);
});
