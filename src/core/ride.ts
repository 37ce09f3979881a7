import type { Position } from "./geodesy";

export const MAX_RIDE_NAME_LENGTH = 60;

export type OpenRideStatus = "recording" | "paused" | "autoPaused";
export type RideStatus = OpenRideStatus | "finished";

/** Every field is null for a ride without track points. */
export interface BoundingBox {
  minLat: number | null;
  minLon: number | null;
  maxLat: number | null;
  maxLon: number | null;
}

/** Times are epoch milliseconds and quantities are in SI units. */
export interface Ride extends BoundingBox {
  id: string;
  name: string;
  startedAt: number;
  endedAt: number | null;
  status: RideStatus;
  distanceM: number;
  movingTimeS: number;
  /** For an open ride, the time from startedAt to its last write. */
  elapsedTimeS: number;
  stopCount: number;
  avgSpeedMps: number;
  /** Null when no fix was accurate enough to set it. */
  maxSpeedMps: number | null;
  /** gainM and lossM are null while the ride is open, and when no point has an altitude. */
  gainM: number | null;
  lossM: number | null;
  pointCount: number;
}

/** The stored record also has a rideId, which the repository takes once per call. */
export interface TrackPoint extends Position {
  /** Counts from 0, without gaps. */
  seq: number;
  t: number;
  altM: number | null;
  speedMps: number | null;
  /** 0 for an imported point, which counts as accurate. */
  accuracyM: number;
  segment: number;
}

export interface Stop {
  id: string;
  rideId: string;
  startT: number;
  endT: number | null;
  /** lat and lon are null for a pause before the ride's first fix. */
  lat: number | null;
  lon: number | null;
  auto: boolean;
}
