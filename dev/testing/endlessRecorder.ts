// A process that records into the database file named by its argument until it is killed.
import { buildDrive } from "../drives/buildDrive";
import { feedFixes, launchServices } from "../drives/replayFixes";
import { createNodePorts } from "../fakes/nodePorts";
import { createNodeSqlDriver } from "../fakes/nodeSqlDriver";

const LEGS = [
  { durationS: 100, speedKmh: 80 },
  { durationS: 65, speedKmh: 0 },
];

async function recordUntilKilled(databasePath: string) {
  const services = await launchServices(createNodePorts(createNodeSqlDriver(databasePath)));
  services.clock.areTimersFrozen = true;
  await services.recorder.resumeInterruptedRide();
  await services.startRide();
  await services.tracking.waitUntilIdle();
  for (let lastFix = buildDrive([])[0]; ;) {
    const fixes = buildDrive(LEGS, lastFix);
    await feedFixes(services, fixes);
    lastFix = fixes.at(-1);
    process.send("recording");
  }
}

void recordUntilKilled(process.argv[2]);
