import { storeTrack } from "../../src/services/track/storeTrack";
import { buildDrive } from "../drives/buildDrive";

/** 6 km at 72 km/h with 100 m of climb, a stop of 2 minutes, then 4 km at 36 km/h with 40 m of descent. */
const HILL_LEGS = [
  { durationS: 300, speedKmh: 72, climbM: 100 },
  { durationS: 120, speedKmh: 0 },
  { durationS: 400, speedKmh: 36, climbM: -40 },
];

/** Stores a finished ride named "Hill road". pointOverrides changes every point. */
export function storeHillRide(
  context,
  { legs = HILL_LEGS, pointCount = Infinity, pointOverrides = {} } = {},
) {
  const points = buildDrive(legs)
    .slice(0, pointCount)
    .map(({ t, lat, lon, mslAltM, speedMps }, seq) => ({
      ...{ seq, t, lat, lon, altM: mslAltM, speedMps, accuracyM: 5, segment: 0 },
      ...pointOverrides,
    }));
  return storeTrack(context, { name: "Hill road", pages: [points] });
}
