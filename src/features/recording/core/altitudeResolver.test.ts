import { createFix } from "../../../../dev/drives/buildDrive";
import { createAltitudeResolver } from "./altitudeResolver";

function resolveAltitudes(...altitudePairs) {
  return altitudePairs
    .map(([mslAltM, ellipsoidAltM]) => createFix({ mslAltM, ellipsoidAltM }))
    .map(createAltitudeResolver());
}

test("prefers the altitude above sea level", () => {
  expect(resolveAltitudes([500, 548])).toEqual([500]);
});

test("applies the last known offset when the sea-level altitude goes missing", () => {
  expect(resolveAltitudes([500, 548], [null, 550])).toEqual([500, 502]);
});

test("stays on the ellipsoid when the sea-level altitude appears later", () => {
  expect(resolveAltitudes([null, 548], [501, 549])).toEqual([548, 549]);
});

test("chooses the reference at the first fix that has an altitude", () => {
  expect(resolveAltitudes([null, null], [500, 548])).toEqual([null, 500]);
});
