import { readFileSync, writeFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { SAMPLE_INTERVAL_OPTIONS_S } from "../../src/core/settings";
import { writeGpxFile } from "../../src/services/gpx/exportGpx";
import { launchServices, replayFixes } from "../drives/replayFixes";
import { createNodePorts } from "../fakes/nodePorts";
import { parseFixCsv } from "./fixCsv";

const USAGE =
  "usage: npm run replay -- FILE.csv [--gpx OUTPUT.gpx] [--sample-interval 1|2|5] [--no-auto-pause]";

async function runReplay(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      gpx: { type: "string" },
      "sample-interval": { type: "string", default: "1" },
      "no-auto-pause": { type: "boolean", default: false },
    },
  });
  const [csvPath] = positionals;
  const sampleIntervalS = SAMPLE_INTERVAL_OPTIONS_S.find(
    (option) => String(option) === values["sample-interval"],
  );
  if (!csvPath || positionals.length > 1 || !sampleIntervalS) throw new Error(USAGE);

  const fixes = parseFixCsv(readFileSync(csvPath, "utf8"));
  const services = await launchServices(createNodePorts(), {
    sampleIntervalS,
    autoPause: !values["no-auto-pause"],
  });
  const ride = await replayFixes(services, fixes);
  if (values.gpx)
    writeFileSync(values.gpx, services.fileCache.readBytes(await writeGpxFile(services, ride.id)));
  console.log(JSON.stringify(ride));
}

runReplay().catch((error: Error) => {
  console.error(`replay: ${error.message}`);
  process.exitCode = 1;
});
