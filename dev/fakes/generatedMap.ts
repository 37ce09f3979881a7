import type { MapViewport } from "../../src/ports/RouteMap";
import type { ThemeName } from "../../src/theme/tokens";
import { createRandom } from "../drives/random";

/** Like the provider's styles: pale terrain by day, and greys at night, which the app dims. */
const PALETTES = {
  day: { land: "#eef0e6", forest: "#dbe8cf", water: "#b9dcf2", minorRoad: "#ffffff", majorRoad: "#f7e3b5" },
  night: { land: "#292929", forest: "#232523", water: "#161718", minorRoad: "#3d3d3d", majorRoad: "#505050" },
};

/** A filled shape, or a line if it has a strokeWidth. */
export interface MapShape {
  pathData: string;
  color: string;
  strokeWidth?: number;
}

type Point = [x: number, y: number];

/** Curves through the midpoints between points. */
function buildCurve(points: readonly Point[]): string {
  const commands = points.slice(1).map(([x, y], index) => {
    const [previousX, previousY] = points[index] ?? [x, y];
    const midpoint = `${(previousX + x) / 2} ${(previousY + y) / 2}`;
    return index === 0 ? `M${midpoint}` : `Q${previousX} ${previousY} ${midpoint}`;
  });
  return commands.join("");
}

/** Invented woods, lakes, a river and roads, from back to front. The same viewport gives the same shapes. */
export function generateMapShapes(
  { center, widthPt, heightPt }: MapViewport,
  themeName: ThemeName,
): MapShape[] {
  const palette = PALETTES[themeName];
  const random = createRandom(Math.round(Math.abs(center.lat * 997 + center.lon * 131) * 10));
  const extentPt = Math.max(widthPt, heightPt);
  const lineScale = Math.min(1, extentPt / 200);

  function generateArea(color: string, radiusFraction: number): MapShape {
    const [centerX, centerY] = [random() * widthPt, random() * heightPt];
    const corners = Array.from({ length: 11 }, (_, index): Point => {
      const angle = (index / 11) * 2 * Math.PI;
      const radiusPt = extentPt * radiusFraction * (0.4 + random());
      return [centerX + radiusPt * Math.cos(angle), centerY + radiusPt * Math.sin(angle) * 0.7];
    });
    return { color, pathData: buildCurve([...corners, ...corners.slice(0, 2)]) };
  }

  function generateLine(color: string, strokeWidth: number, windingFraction: number): MapShape {
    const [centerX, centerY, angle] = [random() * widthPt, random() * heightPt, random() * Math.PI];
    const points = Array.from({ length: 31 }, (_, index): Point => {
      const alongPt = ((index - 15) / 10) * extentPt;
      const acrossPt = (random() - 0.5) * extentPt * windingFraction;
      return [
        centerX + alongPt * Math.cos(angle) - acrossPt * Math.sin(angle),
        centerY + alongPt * Math.sin(angle) + acrossPt * Math.cos(angle),
      ];
    });
    return { color, strokeWidth: strokeWidth * lineScale, pathData: buildCurve(points) };
  }

  return [
    { color: palette.land, pathData: `M0 0H${widthPt}V${heightPt}H0Z` },
    ...Array.from({ length: 9 }, () => generateArea(palette.forest, 0.15)),
    ...Array.from({ length: 2 }, () => generateArea(palette.water, 0.05)),
    generateLine(palette.water, 3, 0.16),
    ...Array.from({ length: 9 }, () => generateLine(palette.minorRoad, 1.5, 0.07)),
    ...Array.from({ length: 2 }, () => generateLine(palette.majorRoad, 2.5, 0.04)),
  ];
}
