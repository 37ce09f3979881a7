import { formatCount } from "../../src/core/quantityFormat";
import { importGpx } from "../../src/services/gpx/importGpx";
import { createServiceContext } from "../../src/services/serviceContext";
import { openDiskInputFile } from "../fakes/diskFiles";
import { createNodePorts } from "../fakes/nodePorts";

/** Imports one GPX file into a fresh database, and prints the stored ride as JSON. */
async function runImport(paths: string[]): Promise<void> {
  const [path] = paths;
  if (path === undefined || paths.length > 1) throw new Error("Usage: npm run import-gpx -- FILE.gpx");

  const context = createServiceContext(createNodePorts());
  await context.database.initialize();
  const file = await openDiskInputFile(path);
  const { ride, skippedPointCount } = await importGpx(context, file).finally(file.close);
  if (skippedPointCount > 0) {
    console.error(`Skipped ${formatCount(skippedPointCount, "track point")} without a time.`);
  }
  console.log(JSON.stringify(ride));
}

runImport(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
