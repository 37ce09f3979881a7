import { isShortRide } from "./shortRide";

test.each([
  { pointCount: 1, distanceM: 500, expected: true },
  { pointCount: 20, distanceM: 49, expected: true },
  { pointCount: 2, distanceM: 50, expected: false },
])("isShortRide is $expected for $pointCount points and $distanceM m", ({ expected, ...ride }) => {
  expect(isShortRide(ride)).toBe(expected);
});
