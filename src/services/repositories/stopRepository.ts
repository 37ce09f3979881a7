import type { Stop } from "../../core/ride";
import type { SqlSession } from "../../ports/SqlDriver";

type StopRow = Omit<Stop, "auto"> & { auto: number };

/** Inserts each stop, or replaces the one with the same id. */
export async function saveStops(sql: SqlSession, stops: readonly Stop[]): Promise<void> {
  for (const { id, rideId, startT, endT, lat, lon, auto } of stops) {
    await sql.run(
      "INSERT OR REPLACE INTO stops (id, rideId, startT, endT, lat, lon, auto) VALUES (?, ?, ?, ?, ?, ?, ?)",
      [id, rideId, startT, endT, lat, lon, Number(auto)],
    );
  }
}

/** Oldest first. */
export async function listStops(sql: SqlSession, rideId: string): Promise<Stop[]> {
  const rows = await sql.getAll<StopRow>("SELECT * FROM stops WHERE rideId = ? ORDER BY startT", [rideId]);
  return rows.map((row) => ({ ...row, auto: row.auto === 1 }));
}

export function deleteStops(sql: SqlSession, rideId: string): Promise<void> {
  return sql.run("DELETE FROM stops WHERE rideId = ?", [rideId]);
}
