import type { Fix } from "../../src/core/fix";
import { listStops } from "../../src/services/repositories/stopRepository";
import { readTrackPointPages } from "../../src/services/repositories/trackPointRepository";
import { buildDrive, type DriveLeg } from "../drives/buildDrive";
import {
  feedFixes,
  launchServices,
  replayFixes,
  startRideAt,
  type NodeServices,
} from "../drives/replayFixes";
import { createNodePorts } from "../fakes/nodePorts";

const lastFixByPorts = new WeakMap<object, Fix>();

/** Feeds the legs from the current time, continuing from where the last call left the vehicle. */
export async function driveLegs(services: NodeServices, ...legs: DriveLeg[]) {
  const { lat, lon } = lastFixByPorts.get(services.clock) ?? buildDrive([])[0];
  const start = { lat, lon, t: services.clock.getTimeMs() };
  const endFix = buildDrive(
    legs.map(({ durationS, speedKmh }) => ({ durationS, speedKmh })),
    start,
  ).at(-1);
  lastFixByPorts.set(services.clock, endFix);
  for (const fix of buildDrive(legs, start).slice(1)) {
    await feedFixes(services, [fix]);
    await waitForWrites(services);
  }
  services.clock.setTimeMs(endFix.t);
  await waitForWrites(services);
}

/** The database runs its tasks in order, so this includes a write that a timer started. */
async function waitForWrites({ database }: NodeServices) {
  await database.execute("SELECT 1");
}

export async function launchRecording(settings = {}, ports = createNodePorts()) {
  const services = await launchServices(ports, settings);
  await startRideAt(services);
  return services;
}

/** Replays the fixes on a fresh install and returns the stored ride. */
export async function recordFixes(fixes: Fix[], settings = {}) {
  return replayFixes(await launchServices(createNodePorts(), settings), fixes);
}

/** New services on the same database and at the same time. Whatever the old ones held in memory is lost. */
export function relaunchServices({ clock, sqlDriver, sqlFaults }: NodeServices) {
  const ports = { ...createNodePorts(), sqlDriver, sqlFaults };
  ports.clock.setTimeMs(clock.getTimeMs());
  if (lastFixByPorts.has(clock)) lastFixByPorts.set(ports.clock, lastFixByPorts.get(clock));
  return launchServices(ports);
}

export async function setAppActive(services: NodeServices, isActive: boolean) {
  services.clock.areTimersFrozen = !isActive;
  services.appLifecycle.setActive(isActive);
  await waitUntilSettled(services);
}

/** Waits for pending changes of the fix source, and for the writes that they cause. */
export async function waitUntilSettled(services: NodeServices) {
  await services.tracking.waitUntilIdle();
  await services.tracking.waitUntilIdle();
  await waitForWrites(services);
}

export function getActiveRide(services: NodeServices) {
  return services.recordingStore.getState().activeRide;
}

export async function readPoints(services: NodeServices, rideId = getActiveRide(services).id) {
  const points = [];
  for await (const page of readTrackPointPages(services.database, rideId)) points.push(...page);
  return points;
}

export function readStops(services: NodeServices, rideId = getActiveRide(services).id) {
  return listStops(services.database, rideId);
}
