import type { TrackPoint } from "../../core/ride";
import type { SeqRange } from "../../core/track/segmentList";
import type { SqlSession, SqlValue } from "../../ports/SqlDriver";

/** Bounds both memory and the length of one JavaScript task. */
const READ_PAGE_POINT_COUNT = 500;
/** Keeps one statement far below SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_POINT_COUNT = 500;

const COLUMNS = "seq, t, lat, lon, altM, speedMps, accuracyM, segment";

/** Idempotent on (rideId, seq), so that a write can be retried. */
export async function saveTrackPoints(
  sql: SqlSession,
  rideId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  for (let offset = 0; offset < points.length; offset += INSERT_BATCH_POINT_COUNT) {
    const batch = points.slice(offset, offset + INSERT_BATCH_POINT_COUNT);
    const parameters: SqlValue[] = [];
    for (const { seq, t, lat, lon, altM, speedMps, accuracyM, segment } of batch) {
      parameters.push(rideId, seq, t, lat, lon, altM, speedMps, accuracyM, segment);
    }
    const placeholders = batch.map(() => "(?, ?, ?, ?, ?, ?, ?, ?, ?)").join(", ");
    await sql.run(
      `INSERT OR REPLACE INTO trackPoints (rideId, ${COLUMNS}) VALUES ${placeholders}`,
      parameters,
    );
  }
}

/** Saves each page, then yields it, so that a caller can derive figures in the same pass. */
export async function* saveTrackPointPages(
  sql: SqlSession,
  rideId: string,
  pages: AsyncIterable<TrackPoint[]> | Iterable<TrackPoint[]>,
): AsyncGenerator<TrackPoint[]> {
  for await (const page of pages) {
    await saveTrackPoints(sql, rideId, page);
    yield page;
  }
}

/** Yields the ride's points in seq order, in pages that are never empty. */
export async function* readTrackPointPages(
  sql: SqlSession,
  rideId: string,
  pagePointCount = READ_PAGE_POINT_COUNT,
): AsyncGenerator<TrackPoint[]> {
  let lastSeq = -1;
  while (true) {
    const page = await sql.getAll<TrackPoint>(
      `SELECT ${COLUMNS} FROM trackPoints WHERE rideId = ? AND seq > ? ORDER BY seq LIMIT ?`,
      [rideId, lastSeq, pagePointCount],
    );
    const lastPoint = page.at(-1);
    if (!lastPoint) return;
    lastSeq = lastPoint.seq;
    yield page;
  }
}

export async function findLastTrackPoint(sql: SqlSession, rideId: string): Promise<TrackPoint | null> {
  const [point] = await sql.getAll<TrackPoint>(
    `SELECT ${COLUMNS} FROM trackPoints WHERE rideId = ? ORDER BY seq DESC LIMIT 1`,
    [rideId],
  );
  return point ?? null;
}

/** Makes the ranges the ride's segments, in the given order, and deletes every other point. Call it in a transaction. */
export async function rearrangeTrackPoints(
  sql: SqlSession,
  rideId: string,
  ranges: readonly SeqRange[],
): Promise<void> {
  // The kept points pass through negative seq values, where they collide with no other point.
  const keptPointCount = ranges.reduce((sum, range) => sum + range.lastSeq - range.firstSeq + 1, 0);
  let temporarySeq = -keptPointCount;
  for (const [segment, { firstSeq, lastSeq }] of ranges.entries()) {
    await sql.run(
      "UPDATE trackPoints SET seq = seq + ?, segment = ? WHERE rideId = ? AND seq BETWEEN ? AND ?",
      [temporarySeq - firstSeq, segment, rideId, firstSeq, lastSeq],
    );
    temporarySeq += lastSeq - firstSeq + 1;
  }
  await sql.run("DELETE FROM trackPoints WHERE rideId = ? AND seq >= 0", [rideId]);
  await sql.run("UPDATE trackPoints SET seq = seq + ? WHERE rideId = ?", [keptPointCount, rideId]);
}
