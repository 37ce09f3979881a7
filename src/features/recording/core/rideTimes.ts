import type { Ride, Stop } from "../../../core/ride";
import { MS_PER_S } from "../../../core/units";

export type RideTimes = Pick<Ride, "elapsedTimeS" | "movingTimeS" | "avgSpeedMps">;

/** An open stop counts until endT. */
export function sumStopDurationMs(stops: readonly Pick<Stop, "startT" | "endT">[], endT: number): number {
  return stops.reduce((sum, stop) => sum + (stop.endT ?? endT) - stop.startT, 0);
}

export function computeRideTimes(elapsedMs: number, stopDurationMs: number, distanceM: number): RideTimes {
  const movingTimeS = (elapsedMs - stopDurationMs) / MS_PER_S;
  return {
    elapsedTimeS: elapsedMs / MS_PER_S,
    movingTimeS,
    avgSpeedMps: movingTimeS > 0 ? distanceM / movingTimeS : 0,
  };
}
