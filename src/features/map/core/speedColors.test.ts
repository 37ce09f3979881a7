import { THEME_COLORS } from "../../../theme/tokens";
import { buildSpeedPalette, buildSpeedSegments } from "./speedColors";

function createSegment(speedsMps: number[]) {
  return speedsMps.map((speedMps, index) => ({ lat: index, lon: 0, speedMps, distanceM: index }));
}

test("blends from the slow token to the fast one", () => {
  const palette = buildSpeedPalette(THEME_COLORS.day);

  expect([palette[0], palette[2], palette[4], palette[12]]).toEqual([
    "#0047d6",
    "#007085",
    "#009933",
    "#d00000",
  ]);
});

test("splits a segment where its speed band changes, without a gap", () => {
  const segment = createSegment([2, 4, 6, 18, 20]);

  expect(buildSpeedSegments([segment], ["slow", "fast"], 20)).toEqual([
    [
      { color: "slow", positions: segment.slice(0, 3) },
      { color: "fast", positions: segment.slice(2) },
    ],
  ]);
});

test("gives a speed above topSpeedMps the last colour", () => {
  expect(buildSpeedSegments([createSegment([90, 90])], ["slow", "fast"], 20)[0][0].color).toBe("fast");
});

test("draws no line for a segment of one point", () => {
  expect(buildSpeedSegments([createSegment([5])], ["slow", "fast"], 20)).toEqual([]);
});
