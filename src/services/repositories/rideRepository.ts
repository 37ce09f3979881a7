import type { Ride } from "../../core/ride";
import type { SqlSession } from "../../ports/SqlDriver";
import { deleteStops } from "./stopRepository";

/** Every column except id and name. */
const STATISTIC_COLUMNS = [
  "startedAt",
  "endedAt",
  "status",
  "distanceM",
  "movingTimeS",
  "elapsedTimeS",
  "stopCount",
  "avgSpeedMps",
  "maxSpeedMps",
  "gainM",
  "lossM",
  "minLat",
  "minLon",
  "maxLat",
  "maxLon",
  "pointCount",
] as const;
const COLUMNS = ["id", "name", ...STATISTIC_COLUMNS] as const;

const UPSERT_SQL = `
  INSERT INTO rides (${COLUMNS.join(", ")}) VALUES (${COLUMNS.map(() => "?").join(", ")})
  ON CONFLICT (id) DO UPDATE SET ${STATISTIC_COLUMNS.map((column) => `${column} = excluded.${column}`).join(", ")}`;

/** Inserts or updates the ride. An update keeps the stored name, so that a flush cannot undo a rename. */
export function saveRide(sql: SqlSession, ride: Ride): Promise<void> {
  return sql.run(
    UPSERT_SQL,
    COLUMNS.map((column) => ride[column]),
  );
}

export function updateRideName(sql: SqlSession, rideId: string, name: string): Promise<void> {
  return sql.run("UPDATE rides SET name = ? WHERE id = ?", [name, rideId]);
}

export async function findRide(sql: SqlSession, rideId: string): Promise<Ride | null> {
  const [ride] = await sql.getAll<Ride>("SELECT * FROM rides WHERE id = ?", [rideId]);
  return ride ?? null;
}

export async function findOpenRide(sql: SqlSession): Promise<Ride | null> {
  const [ride] = await sql.getAll<Ride>("SELECT * FROM rides WHERE status <> 'finished'");
  return ride ?? null;
}

/** Deletes the ride with its points, stops and route. Call it in a transaction. */
export async function deleteRideRecords(sql: SqlSession, rideId: string): Promise<void> {
  await sql.run("DELETE FROM trackPoints WHERE rideId = ?", [rideId]);
  await deleteStops(sql, rideId);
  await sql.run("DELETE FROM routes WHERE rideId = ?", [rideId]);
  await sql.run("DELETE FROM rides WHERE id = ?", [rideId]);
}
