import type { Fix } from "../../src/core/fix";
import type { Ride } from "../../src/core/ride";
import type { Settings } from "../../src/core/settings";
import { createServices, type Services } from "../../src/services/createServices";
import { findRide } from "../../src/services/repositories/rideRepository";
import { updateSettings } from "../../src/services/settings";
import { createNodePorts, type NodePorts } from "../fakes/nodePorts";

/** The app's services, whose ports expose the controls of their fakes. */
export type NodeServices = Services & NodePorts;

export async function launchServices(
  ports = createNodePorts(),
  settings?: Partial<Settings>,
): Promise<NodeServices> {
  const services = createServices(ports) as NodeServices;
  await services.initialize();
  if (settings) await updateSettings(services, settings);
  await services.tracking.waitUntilIdle();
  return services;
}

export async function startRideAt(
  services: NodeServices,
  timeMs = services.clock.getTimeMs(),
): Promise<void> {
  services.clock.setTimeMs(timeMs);
  await services.startRide();
  await services.tracking.waitUntilIdle();
}

/** Delivers the fixes one by one, with the clock following their timestamps. */
export async function feedFixes({ clock, location }: NodeServices, fixes: readonly Fix[]): Promise<void> {
  for (const fix of fixes) {
    clock.setTimeMs(fix.t);
    await location.emitFixes([fix]);
  }
}

/** Returns the ride as it is stored. */
export async function finishRide({ database, recorder }: NodeServices): Promise<Ride> {
  const finishedRide = await recorder.finish();
  const storedRide = finishedRide && (await findRide(database, finishedRide.id));
  if (!storedRide) throw new Error("No ride was open");
  return storedRide;
}

/** Records one ride from the first fix to the last, with timers frozen as on a locked Android phone. */
export async function replayFixes(services: NodeServices, fixes: readonly Fix[]): Promise<Ride> {
  services.clock.areTimersFrozen = true;
  await startRideAt(services, fixes[0]?.t);
  await feedFixes(services, fixes);
  return finishRide(services);
}
