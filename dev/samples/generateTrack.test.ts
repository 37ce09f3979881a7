import { generateTrackPages, generateTrackPoints } from "./generateTrack";

test("repeats a track for the same seed", () => {
  expect([...generateTrackPoints({ seed: 7, pointCount: 50 })]).toEqual([
    ...generateTrackPoints({ seed: 7, pointCount: 50 }),
  ]);
});

test("starts a segment after each stop", () => {
  expect([...generateTrackPoints({ pointCount: 600, stopCount: 2 })].at(-1).segment).toBe(2);
});

test("splits the points into pages of 2,000", () => {
  expect([...generateTrackPages({ pointCount: 4001 })].map((page) => page.length)).toEqual([2000, 2000, 1]);
});
