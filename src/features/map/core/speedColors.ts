import type { Route, RoutePoint } from "../../../core/route";
import type { MapStroke } from "../../../ports/RouteMap";
import type { ThemeColors } from "../../../theme/tokens";

/** The number of colours from one speed token up to the next. */
const BLEND_STEP_COUNT = 4;

/** Both colours are "#rrggbb". */
function blendColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const fromValue = parseInt(from.slice(offset, offset + 2), 16);
    const toValue = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(fromValue + (toValue - fromValue) * fraction)
      .toString(16)
      .padStart(2, "0");
  });
  return `#${channels.join("")}`;
}

function blendRange(from: string, to: string): string[] {
  return Array.from({ length: BLEND_STEP_COUNT }, (_, step) =>
    blendColors(from, to, step / BLEND_STEP_COUNT),
  );
}

/** The colours of equal speed bands, from standstill to the top speed. */
export function buildSpeedPalette({
  speedSlow,
  speedModerate,
  speedBrisk,
  speedFast,
}: ThemeColors): string[] {
  return [
    ...blendRange(speedSlow, speedModerate),
    ...blendRange(speedModerate, speedBrisk),
    ...blendRange(speedBrisk, speedFast),
    speedFast,
  ];
}

/** Splits each segment into strokes of one speed band. Speeds above topSpeedMps get the last colour. */
export function buildSpeedSegments(
  route: Route,
  palette: readonly string[],
  topSpeedMps: number,
): MapStroke[][] {
  function getEdgeColor(from: RoutePoint, to: RoutePoint): string {
    const fraction = (from.speedMps + to.speedMps) / 2 / topSpeedMps;
    return palette[Math.min(palette.length - 1, Math.floor(fraction * palette.length))] as string;
  }

  function splitSegment(segment: readonly RoutePoint[]): MapStroke[] {
    const strokes: MapStroke[] = [];
    for (const [index, point] of segment.entries()) {
      const previousPoint = segment[index - 1];
      if (!previousPoint) continue;
      const color = getEdgeColor(previousPoint, point);
      const lastStroke = strokes.at(-1);
      if (lastStroke?.color === color) lastStroke.positions.push(point);
      else strokes.push({ color, positions: [previousPoint, point] });
    }
    return strokes;
  }

  return route.map(splitSegment).filter((strokes) => strokes.length > 0);
}
