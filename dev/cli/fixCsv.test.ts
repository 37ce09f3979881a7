import { parseFixCsv } from "./fixCsv";

const HEADER = "timestamp_ms,latitude,longitude,altitude_m,speed_mps,accuracy_m";

test("reads a row as a fix", () => {
  expect(parseFixCsv(`${HEADER}\n1000,47.5,-11.25,500,12.5,8\n`)).toEqual([
    { t: 1000, lat: 47.5, lon: -11.25, mslAltM: 500, ellipsoidAltM: null, speedMps: 12.5, accuracyM: 8 },
  ]);
});

test("reads empty cells as unknown altitude, unknown speed and 5 m accuracy", () => {
  expect(parseFixCsv(`${HEADER}\n1000,47,11,,,`)).toMatchObject([
    { mslAltM: null, speedMps: null, accuracyM: 5 },
  ]);
});

test("reads a file with a BOM, CRLF and quoted cells", () => {
  expect(parseFixCsv(`\uFEFF${HEADER}\r\n"1000","47","11","","",""\r\n\r\n`)).toMatchObject([
    { t: 1000, lat: 47 },
  ]);
});

test.each([
  ["time,lat,lon\n1,2,3", "line 1: expected the header"],
  [HEADER, "line 2: expected at least one row"],
  [`${HEADER}\n1000,47,11`, "line 2: expected 6 cells, found 3"],
  [`${HEADER}\n1000,47,11,,,\n2000,north,11,,,`, 'line 3: latitude is "north", expected a number'],
])("names the line of a malformed file (%#)", (text, expectedMessage) => {
  expect(() => parseFixCsv(text)).toThrow(expectedMessage);
});
