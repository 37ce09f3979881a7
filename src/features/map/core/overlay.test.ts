import { buildMarkers, buildPlainSegments, removeCrowdedStops } from "./overlay";

const FIRST = { lat: 1, lon: 1, speedMps: 0, distanceM: 0 };
const LAST = { lat: 2, lon: 2, speedMps: 0, distanceM: 100 };
const STOP = { id: "stop", rideId: "ride", startT: 0, endT: 1000, lat: 3, lon: 3, auto: true };

test("draws no line for a segment of one point", () => {
  expect(buildPlainSegments([[FIRST], [FIRST, LAST]], "red")).toEqual([
    [{ color: "red", positions: [FIRST, LAST] }],
  ]);
});

test("marks the stops, the end and the start", () => {
  expect(buildMarkers([[FIRST], [LAST]], [STOP])).toEqual([
    { kind: "stop", lat: 3, lon: 3 },
    { kind: "end", lat: 2, lon: 2 },
    { kind: "start", lat: 1, lon: 1 },
  ]);
});

test("marks nothing on an empty route", () => {
  expect(buildMarkers([], [STOP])).toEqual([]);
});

test("skips a stop without a position", () => {
  expect(buildMarkers([[FIRST]], [{ ...STOP, lat: null, lon: null }])).toHaveLength(2);
});

test("marks only the 30 longest stops", () => {
  const stops = Array.from({ length: 40 }, (_, index) => ({ ...STOP, endT: index, lat: index }));

  const stopMarkers = buildMarkers([[FIRST]], stops).filter(({ kind }) => kind === "stop");

  expect(stopMarkers).toHaveLength(30);
  expect(stopMarkers.at(-1).lat).toBe(10);
});

test("drops a stop within 32 pt of an earlier stop", () => {
  // One degree is about 1.4 pt at zoom 0.
  const viewport = { center: { lat: 0, lon: 0 }, zoom: 0, widthPt: 512, heightPt: 512 };
  const markers = [0, 20, 30].map((lon) => ({ kind: "stop", lat: 0, lon }));

  expect(removeCrowdedStops({ segments: [], markers }, viewport).markers.map(({ lon }) => lon)).toEqual([
    0, 30,
  ]);
});
