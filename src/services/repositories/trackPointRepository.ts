import type { TrackPoint } from "../../core/ride";
import type { SqlSession, SqlValue } from "../../ports/SqlDriver";

/** Bounds both memory and the length of one JavaScript task. */
const READ_PAGE_POINT_COUNT = 2000;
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

/** Yields the ride's points in seq order, in pages that are never empty. */
export async function* readTrackPointPages(sql: SqlSession, rideId: string): AsyncGenerator<TrackPoint[]> {
  let lastSeq = -1;
  while (true) {
    const page = await sql.getAll<TrackPoint>(
      `SELECT ${COLUMNS} FROM trackPoints WHERE rideId = ? AND seq > ? ORDER BY seq LIMIT ${READ_PAGE_POINT_COUNT}`,
      [rideId, lastSeq],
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
