import { fork } from "node:child_process";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";
import { createRandom } from "../../../dev/drives/random";
import { launchServices } from "../../../dev/drives/replayFixes";
import { createNodePorts } from "../../../dev/fakes/nodePorts";
import { createNodeSqlDriver } from "../../../dev/fakes/nodeSqlDriver";
import { expectConsistentRides } from "../../../dev/testing/rideInvariants";
import { createTemporaryPath } from "../../../dev/testing/temporaryDirectory";

const KILL_COUNT = 20;
const MAX_KILL_DELAY_MS = 40;

async function killRecorderAfter(databasePath, delayMs) {
  const recorder = fork("dev/testing/endlessRecorder.ts", [databasePath], {
    execArgv: ["--require", "tsx/cjs"],
  });
  await once(recorder, "message");
  await setTimeout(delayMs);
  recorder.kill("SIGKILL");
  await once(recorder, "exit");
}

test("a recorder process recovers from SIGKILL at 20 random moments", async () => {
  const databasePath = createTemporaryPath("rides.db");
  const getRandom = createRandom(7);
  let previousPointCount = 0;

  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    await killRecorderAfter(databasePath, getRandom() * MAX_KILL_DELAY_MS);
    const sqlDriver = createNodeSqlDriver(databasePath);
    const services = await launchServices(createNodePorts(sqlDriver));
    const { pointCount } = services.recordingStore.getState().interruptedRide;

    expect(await services.database.getAll("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
    expect(pointCount).toBeGreaterThan(previousPointCount);
    await expectConsistentRides(services);
    previousPointCount = pointCount;
    sqlDriver.close();
  }
}, 600_000);
