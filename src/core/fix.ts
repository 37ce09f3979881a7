import type { Position } from "./geodesy";

/** One location reading. An adapter maps every value that the device does not know to null. */
export interface Fix extends Position {
  /** Epoch milliseconds, as an integer. */
  t: number;
  /** Height above mean sea level. */
  mslAltM: number | null;
  /** Height above the WGS 84 ellipsoid, which differs from mslAltM by up to about 100 m. */
  ellipsoidAltM: number | null;
  speedMps: number | null;
  accuracyM: number | null;
}
