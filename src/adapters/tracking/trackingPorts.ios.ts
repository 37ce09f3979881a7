import type { AppLifecycle } from "../../ports/AppLifecycle";
import { createIosFixSource } from "./iosFixSource";
import { createIosLiveActivity } from "./iosLiveActivity";
import { iosPermissions } from "./iosPermissions";
import type { TrackingPorts } from "./trackingPorts";

export function createTrackingPorts(appLifecycle: AppLifecycle): TrackingPorts {
  return {
    location: { ...iosPermissions, ...createIosFixSource() },
    lockScreen: createIosLiveActivity(appLifecycle),
  };
}
