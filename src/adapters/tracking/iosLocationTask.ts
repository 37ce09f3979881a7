import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";

type TaskListener = (locations: Location.LocationObject[]) => Promise<void>;

const TASK_NAME = "tarmark-ride-location";

/** A distance filter would stop fixes at a standstill, where auto-pause needs them. */
export const LOCATION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
};

let taskListener: TaskListener | null = null;

// iOS restores the task at launch and delivers its events before React renders, so it is defined on import.
// An event that reports a Core Location error has no locations, and updates continue after it.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) =>
  taskListener?.(data?.locations ?? []),
);

export function setLocationTaskListener(listener: TaskListener): void {
  taskListener = listener;
}

export function startLocationTask(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    ...LOCATION_OPTIONS,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
}

export async function stopLocationTask(): Promise<void> {
  // Stopping a task that is not registered throws.
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}
