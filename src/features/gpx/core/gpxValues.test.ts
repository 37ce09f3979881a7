import { normalizeGpxName, parseGpxTime } from "./gpxValues";

test.each([
  ["2026-06-21T08:00:00Z", "2026-06-21T08:00:00.000Z"],
  ["2026-06-21T08:00:00.5Z", "2026-06-21T08:00:00.500Z"],
  ["2026-06-21T08:00:00.1234567Z", "2026-06-21T08:00:00.123Z"],
  ["2026-06-21T08:00:00,250Z", "2026-06-21T08:00:00.250Z"],
  ["2026-06-21T10:00:00+02:00", "2026-06-21T08:00:00.000Z"],
  ["2026-06-21T04:30:00-0330", "2026-06-21T08:00:00.000Z"],
  ["2026-06-21T10:00+02", "2026-06-21T08:00:00.000Z"],
  ["2026-06-21T08:00:00", "2026-06-21T08:00:00.000Z"],
  ["2026-06-21 08:00:00 UTC", "2026-06-21T08:00:00.000Z"],
])("reads the time %s as %s", (text, expectedTime) => {
  expect(new Date(parseGpxTime(text)).toISOString()).toBe(expectedTime);
});

test.each(["01/02/2026 08:00", "2026-13-01T08:00:00Z", "2026-06-21", "1782028800"])(
  "rejects the time %s",
  (text) => {
    expect(parseGpxTime(text)).toBeNaN();
  },
);

test("joins the lines of a name", () => {
  expect(normalizeGpxName("\n  Coast\r\n\troad ")).toBe("Coast road");
});

test("cuts a name to 60 code points", () => {
  expect(normalizeGpxName(`a${"🏍".repeat(100)}`)).toBe(`a${"🏍".repeat(59)}`);
});

test("returns null for a blank name", () => {
  expect(normalizeGpxName(" \n")).toBeNull();
});
