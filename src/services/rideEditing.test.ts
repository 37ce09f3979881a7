import { readFileSync } from "node:fs";
import { createNodePorts } from "../../dev/fakes/nodePorts";
import { createNodeSqlDriver } from "../../dev/fakes/nodeSqlDriver";
import { generateTrackPages } from "../../dev/samples/generateTrack";
import { storeRide } from "../../dev/samples/storeRide";
import { createTestContext } from "../../dev/testing/createTestContext";
import { createTemporaryPath } from "../../dev/testing/temporaryDirectory";
import { getRideThumbnailDirectory } from "./cachePaths";
import { writeGpxFile } from "./gpx/exportGpx";
import { findRide } from "./repositories/rideRepository";
import { deleteRide, renameRide } from "./rideEditing";
import { storeTrack } from "./track/storeTrack";

const ROW_COUNTS_SQL = `SELECT (SELECT count(*) FROM rides) AS rides, (SELECT count(*) FROM trackPoints) AS points,
  (SELECT count(*) FROM stops) AS stops, (SELECT count(*) FROM routes) AS routes`;

function storeRideWithStops(context) {
  return storeTrack(context, {
    name: "Over the pass",
    pages: generateTrackPages({ pointCount: 5000, stopCount: 2 }),
  });
}

describe("renameRide", () => {
  test("stores the trimmed name", async () => {
    const context = await createTestContext();
    const { id } = await storeRide(context);

    await renameRide(context, id, ` A & B <"1/2"> 🏍️ `);

    expect((await findRide(context.database, id)).name).toBe(`A & B <"1/2"> 🏍️`);
  });

  test("refuses a blank name", async () => {
    const context = await createTestContext();
    const { id } = await storeRide(context);

    await expect(renameRide(context, id, " ")).rejects.toThrow("Enter a name for this ride.");
  });
});

describe("deleteRide", () => {
  test("removes the points, stops and route of that ride only", async () => {
    const context = await createTestContext();
    await storeRide(context);
    const { id } = await storeRideWithStops(context);

    await deleteRide(context, id);

    expect(await context.database.getAll(ROW_COUNTS_SQL)).toEqual([
      { rides: 1, points: 60, stops: 0, routes: 1 },
    ]);
  });

  test("removes the exported file and the thumbnail", async () => {
    const context = await createTestContext();
    const { id } = await storeRide(context);
    await writeGpxFile(context, id);
    await context.fileCache.write(`${getRideThumbnailDirectory(id)}/day.png`, "image");

    await deleteRide(context, id);

    expect(context.fileCache.listPaths()).toEqual([]);
  });

  test("shrinks the database to its size before the ride", async () => {
    const context = await createTestContext(
      createNodePorts(createNodeSqlDriver(createTemporaryPath("rides.db"))),
    );
    await context.database.truncateWal();
    const emptySizeBytes = await context.sqlDriver.getSizeBytes();
    const { id } = await storeRideWithStops(context);

    await deleteRide(context, id);

    expect(await context.sqlDriver.getSizeBytes()).toBe(emptySizeBytes);
  });

  test("leaves no trace of the name in the database file", async () => {
    const path = createTemporaryPath("rides.db");
    const context = await createTestContext(createNodePorts(createNodeSqlDriver(path)));
    const { id } = await storeRideWithStops(context);
    await context.database.truncateWal();

    await deleteRide(context, id);

    expect(readFileSync(path).includes("Over the pass")).toBe(false);
  });

  test("refuses the open ride", async () => {
    const context = await createTestContext();
    const { id } = await storeRide(context, { status: "recording" });

    await expect(deleteRide(context, id)).rejects.toThrow("Stop this ride before you delete it.");
  });
});
