import { RADIANS_PER_DEGREE } from "../../src/core/geodesy";

/** The sideways acceleration that a relaxed rider accepts in a bend. */
const CORNERING_MPS2 = 2.2;
const CURVATURE_STEP_M = 10;

export interface RoadOptions {
  lengthM: number;
  /** The general direction at the start, clockwise from north. */
  headingDegrees: number;
  /** How far the general direction turns over lengthM. 360 makes a loop. */
  turnDegrees: number;
  /** The height of the middle of the road above its ends. */
  climbM: number;
  cruiseSpeedMps: number;
}

/** Each function takes the distance from the start of the road. */
export interface Road {
  getHeadingDegrees: (distanceM: number) => number;
  getHeightM: (distanceM: number) => number;
  getSpeedMps: (distanceM: number) => number;
}

/** A sum of sine waves with random phases, each given as its wavelength and amplitude. */
function createWaves(
  random: () => number,
  waves: [wavelengthM: number, amplitude: number][],
): (distanceM: number) => number {
  const phasedWaves = waves.map(([wavelengthM, amplitude]) => ({ wavelengthM, amplitude, phase: random() }));
  return (distanceM) =>
    phasedWaves.reduce(
      (sum, { wavelengthM, amplitude, phase }) =>
        sum + amplitude * Math.sin(2 * Math.PI * (distanceM / wavelengthM + phase)),
      0,
    );
}

export function generateRoad(random: () => number, options: RoadOptions): Road {
  const { lengthM, headingDegrees, turnDegrees, climbM, cruiseSpeedMps } = options;
  const getValleyDegrees = createWaves(random, [
    [lengthM / 1.7, 30],
    [lengthM / 4.3, 34],
    [lengthM / 11, 28],
  ]);
  const getBendDegrees = createWaves(random, [
    [2300, 42],
    [870, 30],
    [390, 16],
  ]);
  const getTwistiness = createWaves(random, [
    [19_000, 0.55],
    [7100, 0.25],
  ]);
  const getHillHeightM = createWaves(random, [
    [lengthM / 3.4, climbM / 12],
    [9700, 18],
    [2900, 5],
  ]);
  const getSpeedVariation = createWaves(random, [
    [lengthM / 2.6, 0.16],
    [8300, 0.12],
    [2100, 0.05],
  ]);

  function getHeadingDegrees(distanceM: number): number {
    const generalDegrees = headingDegrees + (turnDegrees * distanceM) / lengthM + getValleyDegrees(distanceM);
    return generalDegrees + getBendDegrees(distanceM) * Math.max(0.1, 0.4 + getTwistiness(distanceM));
  }

  return {
    getHeadingDegrees,
    getHeightM: (distanceM) =>
      climbM * Math.sin((Math.PI * distanceM) / lengthM) ** 4 + getHillHeightM(distanceM),
    getSpeedMps(distanceM) {
      const turnAngleDegrees = getHeadingDegrees(distanceM + CURVATURE_STEP_M) - getHeadingDegrees(distanceM);
      const radiusM = CURVATURE_STEP_M / Math.abs(turnAngleDegrees * RADIANS_PER_DEGREE);
      return Math.min(
        cruiseSpeedMps * (1 + getSpeedVariation(distanceM)),
        Math.sqrt(CORNERING_MPS2 * radiusM),
      );
    },
  };
}
