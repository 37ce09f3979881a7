import { createGpxFileName } from "./gpxFileName";

test.each([
  ["Coast road", "Coast road.gpx"],
  ["21 Jun 2026, 08:14", "21 Jun 2026, 08_14.gpx"],
  ['A & B <"1/2"> 🏍️', "A & B __1_2__ 🏍️.gpx"],
  ["../x", "___x.gpx"],
  ["a\\b|c*d?e%f#g\nh", "a_b_c_d_e_f_g_h.gpx"],
  ["Großglockner 峠 جاده", "Großglockner 峠 جاده.gpx"],
  [" ", "Ride.gpx"],
])("names the ride %j %j", (rideName, expectedFileName) => {
  expect(createGpxFileName(rideName)).toBe(expectedFileName);
});

test("cuts a name to 200 bytes at a code point", () => {
  expect(createGpxFileName(`a${"🏍".repeat(59)}`)).toBe(`a${"🏍".repeat(49)}.gpx`);
});
