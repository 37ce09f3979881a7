import type { Fix } from "../../../core/fix";

/** Takes a ride's fixes in order, and returns each one's altitude in one fixed reference. */
export type AltitudeResolver = (fix: Fix) => number | null;

/**
 * The first fix with an altitude chooses the reference, preferring sea level. Switching between the two
 * references from fix to fix would count their difference as elevation gain.
 */
export function createAltitudeResolver(): AltitudeResolver {
  let reference: "seaLevel" | "ellipsoid" | null = null;
  let seaLevelOffsetM: number | null = null;

  return ({ mslAltM, ellipsoidAltM }) => {
    if (mslAltM === null && ellipsoidAltM === null) return null;
    reference ??= mslAltM === null ? "ellipsoid" : "seaLevel";
    if (reference === "ellipsoid") return ellipsoidAltM;
    if (ellipsoidAltM === null) return mslAltM;
    if (mslAltM === null) return seaLevelOffsetM === null ? null : ellipsoidAltM + seaLevelOffsetM;
    seaLevelOffsetM = mslAltM - ellipsoidAltM;
    return mslAltM;
  };
}
