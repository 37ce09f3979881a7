import type { Ride } from "../../core/ride";
import type {
  ListedRide,
  MonthTotals,
  RideCursor,
  RideTotals,
  TimeRange,
} from "../../features/rides/core/rideList";
import type { SqlSession } from "../../ports/SqlDriver";
import { decodeRoute } from "./routeRepository";

/** Compares ids, not each ride's status, so that the totals need only the index ridesByStart. */
const IS_FINISHED = "rides.id IS NOT (SELECT id FROM rides WHERE status <> 'finished')";
const TOTAL_COLUMNS =
  "count(*) AS rideCount, total(distanceM) AS distanceM, total(movingTimeS) AS movingTimeS";
const FIRST_CURSOR: RideCursor = { startedAt: Number.MAX_SAFE_INTEGER, id: "" };

/** Up to limit finished rides that follow cursor, newest first. A null cursor starts at the newest. */
export async function listFinishedRides(
  sql: SqlSession,
  cursor: RideCursor | null,
  limit: number,
): Promise<ListedRide[]> {
  const { startedAt, id } = cursor ?? FIRST_CURSOR;
  const rows = await sql.getAll<Ride & { thumbnailRoute: string }>(
    `SELECT rides.*, coalesce(thumbnailRoute, '[]') AS thumbnailRoute
     FROM rides LEFT JOIN routes ON routes.rideId = rides.id
     WHERE (startedAt, id) < (?, ?) AND ${IS_FINISHED}
     ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [startedAt, id, limit],
  );
  return rows.map(({ thumbnailRoute, ...ride }) => ({ ride, thumbnailRoute: decodeRoute(thumbnailRoute) }));
}

export async function getAllTimeTotals(sql: SqlSession): Promise<RideTotals> {
  const [totals] = await sql.getAll<RideTotals>(`SELECT ${TOTAL_COLUMNS} FROM rides WHERE ${IS_FINISHED}`);
  return totals ?? { rideCount: 0, distanceM: 0, movingTimeS: 0 };
}

/** The totals of each month that has a finished ride, newest first. */
export async function listMonthTotals(sql: SqlSession, months: readonly TimeRange[]): Promise<MonthTotals[]> {
  if (months.length === 0) return [];
  // CROSS JOIN keeps months as the outer loop, so that each month is one range of the index.
  return sql.getAll<MonthTotals>(
    `WITH months (startT, endT) AS (VALUES ${months.map(() => "(?, ?)").join(", ")})
     SELECT startT, endT, ${TOTAL_COLUMNS}
     FROM months CROSS JOIN rides
     WHERE startedAt >= startT AND startedAt < endT AND ${IS_FINISHED}
     GROUP BY startT ORDER BY startT DESC`,
    months.flatMap(({ startT, endT }) => [startT, endT]),
  );
}
