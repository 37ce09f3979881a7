import { computeDistanceM, isPositionValid, unwrapLongitude } from "./geodesy";

test("measures one degree of latitude as 111,195 m", () => {
  expect(computeDistanceM({ lat: 47, lon: 11 }, { lat: 48, lon: 11 })).toBeCloseTo(111_195, 0);
});

test("measures the short way across the antimeridian", () => {
  expect(computeDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});

test.each([
  { lat: 90.1, lon: 0 },
  { lat: 0, lon: -180.1 },
  { lat: NaN, lon: 0 },
  { lat: 0, lon: Infinity },
])("rejects the position $lat, $lon", (position) => {
  expect(isPositionValid(position)).toBe(false);
});

test("unwraps a longitude across the antimeridian", () => {
  expect(unwrapLongitude(-179, 179)).toBe(181);
});
