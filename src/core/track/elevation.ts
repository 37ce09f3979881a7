import type { Ride, TrackPoint } from "../ride";
import { createAltitudeSmoother } from "./altitudeSmoother";

const HYSTERESIS_M = 3;

export type ElevationTotals = Pick<Ride, "gainM" | "lossM">;

export interface ElevationAccumulator {
  addPoint: (point: TrackPoint) => void;
  finish: () => ElevationTotals;
}

/** Sums climbs and descents between turning points. A change between two segments counts as neither. */
export function createElevationAccumulator(): ElevationAccumulator {
  let gainM = 0;
  let lossM = 0;
  let segment: number | null = null;
  /** The altitude up to which changes have been counted. */
  let countedAltM: number | null = null;
  /** The last counted change: positive on a climb, negative on a descent. */
  let lastChangeM = 0;

  const smoother = createAltitudeSmoother((altM) => {
    countedAltM ??= altM;
    const changeM = altM - countedAltM;
    const isSameDirection = changeM * lastChangeM > 0;
    if (!isSameDirection && Math.abs(changeM) < HYSTERESIS_M) return;
    if (changeM > 0) gainM += changeM;
    else lossM -= changeM;
    countedAltM = altM;
    lastChangeM = changeM;
  });

  return {
    addPoint(point) {
      if (point.altM === null) return;
      if (point.segment !== segment) {
        smoother.flush();
        segment = point.segment;
        countedAltM = null;
        lastChangeM = 0;
      }
      smoother.addAltitude(point.altM, point.t);
    },
    finish() {
      smoother.flush();
      return segment === null ? { gainM: null, lossM: null } : { gainM, lossM };
    },
  };
}
