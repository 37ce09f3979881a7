import fc from "fast-check";
import { launchServices } from "../../../dev/drives/replayFixes";
import { createNodePorts } from "../../../dev/fakes/nodePorts";
import { createNodeSqlDriver } from "../../../dev/fakes/nodeSqlDriver";
import {
  driveLegs,
  getActiveRide,
  readPoints,
  relaunchServices,
  setAppActive,
  waitUntilSettled,
} from "../../../dev/testing/recording";
import { expectConsistentRides } from "../../../dev/testing/rideInvariants";

const legArbitrary = fc.record(
  {
    durationS: fc.integer({ min: 1, max: 40 }),
    speedKmh: fc.constantFrom(0, 2, 5, 50, 130),
    hasSignal: fc.constantFrom(true, true, false),
    accuracyM: fc.constantFrom(5, 20, 80),
    speedMps: fc.constant(null),
    lat: fc.constant(47),
  },
  { requiredKeys: ["durationS", "speedKmh"] },
);

/** Each command returns the services to continue with, if they are new. */
const COMMANDS = {
  start: (services) => services.startRide(),
  pause: (services) => services.recorder.pause(),
  resume: (services) => services.recorder.resume(),
  recover: (services) => services.recorder.resumeInterruptedRide(),
  stop: (services) => services.recorder.finish().then(ignoreResult, expectWriteFailure),
  toggleLock: (services) => setAppActive(services, !services.appLifecycle.isActive()),
  toggleWriteFailure: ({ sqlFaults }) => void (sqlFaults.isWriteFailing = !sqlFaults.isWriteFailing),
  kill: relaunchServices,
  killAndRecover: async (killedServices) => {
    const services = await relaunchServices(killedServices);
    await services.recorder.resumeInterruptedRide();
    return services;
  },
};

function ignoreResult() {}

function expectWriteFailure(error) {
  expect(error.message).toMatch("SQLITE_FULL");
}

function createSequenceArbitrary(commandNames) {
  return fc.array(fc.oneof(legArbitrary, fc.constantFrom(...commandNames)), { minLength: 6, maxLength: 16 });
}

/** Runs Start and then the steps, and passes the final services to check. */
async function runSequence(steps, check) {
  const sqlDriver = createNodeSqlDriver();
  let services = await launchServices(createNodePorts(sqlDriver), { autoPauseDelayS: 30 });
  for (const step of ["start", ...steps]) {
    services =
      (await (typeof step === "string" ? COMMANDS[step](services) : driveLegs(services, step))) ?? services;
    await waitUntilSettled(services);
  }
  await check(services);
  sqlDriver.close();
}

test("stored rides stay consistent through any sequence of commands, fixes, failures and kills", async () => {
  const property = fc.asyncProperty(createSequenceArbitrary(Object.keys(COMMANDS)), (steps) =>
    runSequence(steps, expectConsistentRides),
  );

  await fc.assert(property, { seed: 20260621, numRuns: 1000 });
}, 600_000);

test("with working storage, a kill at any moment loses less than 10 s of points", async () => {
  const commandNames = Object.keys(COMMANDS).filter((name) => name !== "toggleWriteFailure");

  async function expectBoundedLoss(services) {
    const rideId = getActiveRide(services)?.id ?? "no active ride";
    const storedPointCount = (await readPoints(services, rideId)).length;
    await services.recorder.flush();
    const lostTimes = (await readPoints(services, rideId)).slice(storedPointCount).map((point) => point.t);
    expect(Math.max(...lostTimes) - Math.min(...lostTimes)).toBeLessThan(10_000);
  }

  const property = fc.asyncProperty(createSequenceArbitrary(commandNames), (steps) =>
    runSequence(steps, expectBoundedLoss),
  );

  await fc.assert(property, { seed: 20260622, numRuns: 1000 });
}, 600_000);
