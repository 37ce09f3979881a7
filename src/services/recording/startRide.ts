import { selectCanStartRide } from "../../store/locationStore";
import type { ServiceContext } from "../serviceContext";
import { refreshLocationAccess, requestRecordingAccess } from "./locationAccess";
import type { RideRecorder } from "./rideRecorder";

/** Returns the Start button's action: the permission prompts if any are due, then the ride. */
export function createRideStarter(context: ServiceContext, recorder: RideRecorder): () => Promise<void> {
  let isStarting = false;

  return async () => {
    if (isStarting) return;
    isStarting = true;
    try {
      await refreshLocationAccess(context);
      if (!selectCanStartRide(context.locationStore.getState())) return;
      await requestRecordingAccess(context);
      await recorder.start();
    } finally {
      isStarting = false;
    }
  };
}
