import { settingsSchema, type Settings } from "../../core/settings";
import type { SqlSession } from "../../ports/SqlDriver";

/** Null until the first change is saved. */
export async function findSettings(sql: SqlSession): Promise<Settings | null> {
  const [row] = await sql.getAll<{ json: string }>("SELECT json FROM settings");
  return row ? settingsSchema.parse(JSON.parse(row.json)) : null;
}

export function saveSettings(sql: SqlSession, settings: Settings): Promise<void> {
  return sql.run("INSERT OR REPLACE INTO settings (id, json) VALUES (1, ?)", [JSON.stringify(settings)]);
}
