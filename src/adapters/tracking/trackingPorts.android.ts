import { createSerialQueue } from "../../core/serialQueue";
import { createAndroidFixSource } from "./androidFixSource";
import { createAndroidForegroundService } from "./androidForegroundService";
import { androidPermissions } from "./androidPermissions";
import type { TrackingPorts } from "./trackingPorts";

export function createTrackingPorts(): TrackingPorts {
  const service = createAndroidForegroundService();
  const fixSource = createAndroidFixSource(service);
  // One queue for both ports: a notification update that overlapped a stop would start the service again.
  const enqueue = createSerialQueue();
  return {
    location: {
      ...androidPermissions,
      setFixListener: fixSource.setFixListener,
      setTrackingMode: (mode) => enqueue(() => fixSource.setTrackingMode(mode)),
    },
    lockScreen: {
      show: (content) => enqueue(() => service.updateNotification(content)),
      // The notification belongs to the service. It ends with the "background" mode, and with the process.
      hide: () => Promise.resolve(),
    },
  };
}
