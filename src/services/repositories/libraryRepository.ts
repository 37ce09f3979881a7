import type { Ride } from "../../core/ride";
import type { SqlSession } from "../../ports/SqlDriver";

/** About 1 m, which absorbs the rounding of any exporter. */
const POSITION_TOLERANCE_DEGREES = 0.00001;

/** Oldest first. */
export function listRideSizes(sql: SqlSession): Promise<Pick<Ride, "id" | "pointCount">[]> {
  return sql.getAll("SELECT id, pointCount FROM rides ORDER BY startedAt, id");
}

export async function hasRides(sql: SqlSession): Promise<boolean> {
  return (await sql.getAll("SELECT 1 FROM rides LIMIT 1")).length > 0;
}

/** Finds another ride whose points have the same positions, and the same times to within a second. */
export async function findRideWithSameTrack(
  sql: SqlSession,
  rideId: string,
  pointCount: number,
): Promise<Ride | null> {
  // The upper bound on the longitude difference makes 180° equal to -180°.
  const [ride] = await sql.getAll<Ride>(
    `SELECT * FROM rides WHERE pointCount = ? AND id <> ? AND NOT EXISTS (
       SELECT 1 FROM trackPoints AS point
       LEFT JOIN trackPoints AS other ON other.rideId = rides.id AND other.seq = point.seq
       WHERE point.rideId = ? AND (
         other.t IS NULL
         OR abs(point.t - other.t) >= 1000
         OR abs(point.lat - other.lat) > ${POSITION_TOLERANCE_DEGREES}
         OR abs(point.lon - other.lon) BETWEEN ${POSITION_TOLERANCE_DEGREES} AND ${360 - POSITION_TOLERANCE_DEGREES}
       )
     ) LIMIT 1`,
    [pointCount, rideId, rideId],
  );
  return ride ?? null;
}
