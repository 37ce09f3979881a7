import { buildPathData, fitViewport, projectPosition } from "./viewport";

const SIZE = { widthPt: 300, heightPt: 200 };
const PADDING = { topPt: 50, bottomPt: 30, horizontalPt: 20 };

test("fits a wide route between the horizontal paddings", () => {
  const positions = [
    { lat: 46, lon: 11 },
    { lat: 46, lon: 12 },
  ];

  const viewport = fitViewport(positions, SIZE, PADDING);

  expect(buildPathData(positions, viewport)).toBe("M20.0 110.0L280.0 110.0");
});

test("fits a tall route between the top and the bottom padding, north up", () => {
  const positions = [
    { lat: 60, lon: 11 },
    { lat: 40, lon: 11 },
  ];

  const viewport = fitViewport(positions, SIZE, PADDING);

  expect(buildPathData(positions, viewport)).toBe("M150.0 50.0L150.0 170.0");
});

test("fits a route across the antimeridian, not the rest of the world", () => {
  const positions = [
    { lat: 0, lon: 179.5 },
    { lat: 0, lon: -179 },
  ];

  const viewport = fitViewport(positions, SIZE, PADDING);

  expect(viewport.center.lon).toBe(-179.75);
  expect(buildPathData(positions, viewport)).toBe("M20.0 110.0L280.0 110.0");
});

test("shows a single point at zoom 16", () => {
  expect(fitViewport([{ lat: 46, lon: 11 }], SIZE, PADDING).zoom).toBe(16);
});

test("keeps a pole inside the projection", () => {
  expect(fitViewport([{ lat: 90, lon: 0 }], SIZE, PADDING).center.lat).toBeCloseTo(85.05, 2);
});

test("projects as Mapbox does, with a world of 512 pt at zoom 0", () => {
  const viewport = { center: { lat: 0, lon: 0 }, zoom: 0, widthPt: 512, heightPt: 512 };

  expect(projectPosition({ lat: 66.51326, lon: 90 }, viewport)).toEqual({
    x: 384,
    y: expect.closeTo(128, 3),
  });
});
