import { sliceRoute } from "./sliceRoute";

function createPoint(lon: number, distanceM: number) {
  return { lat: 0, lon, speedMps: 10, distanceM };
}

const ROUTE = [
  [createPoint(0, 0), createPoint(1, 100)],
  [createPoint(5, 100), createPoint(6, 200)],
];

test("returns the whole route for an open range", () => {
  expect(sliceRoute(ROUTE, 0, Infinity)).toEqual(ROUTE);
});

test("interpolates both ends, and drops a segment outside the range", () => {
  expect(sliceRoute(ROUTE, 25, 75)).toEqual([[createPoint(0.25, 25), createPoint(0.75, 75)]]);
});

test("keeps the gap between segments", () => {
  expect(sliceRoute(ROUTE, 50, 150)).toEqual([
    [createPoint(0.5, 50), createPoint(1, 100)],
    [createPoint(5, 100), createPoint(5.5, 150)],
  ]);
});

test("interpolates across the antimeridian", () => {
  const route = [[createPoint(179, 0), createPoint(-179, 100)]];

  expect(sliceRoute(route, 75, 100)[0][0].lon).toBe(-179.5);
});
