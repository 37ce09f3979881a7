import type { AppLifecycle } from "../../ports/AppLifecycle";
import type { Ports } from "../../ports/Ports";

/** These two ports are created together because Android implements both with one foreground service. */
export type TrackingPorts = Pick<Ports, "location" | "lockScreen">;

/** Metro resolves this module to trackingPorts.ios.ts or trackingPorts.android.ts. */
export function createTrackingPorts(appLifecycle: AppLifecycle): TrackingPorts;
