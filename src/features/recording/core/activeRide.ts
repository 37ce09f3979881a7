import { joinMeasurement, type QuantityFormatter } from "../../../core/quantityFormat";
import type { OpenRideStatus } from "../../../core/ride";
import { formatDuration } from "../../../core/timeFormat";
import type { LockScreenContent } from "../../../ports/LockScreenDisplay";

/** The ride that the recorder is running, as the dial and the lock screen show it. */
export interface ActiveRide {
  id: string;
  status: OpenRideStatus;
  distanceM: number;
  movingTimeS: number;
  /** True from Start until the ride's first accepted fix. */
  isWaitingForGps: boolean;
  isPausedWhileMoving: boolean;
}

export function getStatusLabel({ status, isWaitingForGps, isPausedWhileMoving }: ActiveRide): string {
  switch (status) {
    case "recording":
      return isWaitingForGps ? "Waiting for GPS" : "Recording";
    case "autoPaused":
      return "Auto-paused";
    case "paused":
      return isPausedWhileMoving ? "Paused while moving" : "Paused";
  }
}

export function createLockScreenContent(ride: ActiveRide, formatter: QuantityFormatter): LockScreenContent {
  const distance = joinMeasurement(formatter.formatDistance(ride.distanceM));
  return { title: `${formatDuration(ride.movingTimeS)} · ${distance}`, body: getStatusLabel(ride) };
}
