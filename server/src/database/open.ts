import { mkdirSync } from "node:fs";
import { join } from "node:path";
import type { Settings } from "../settings";
import { migrate } from "./migrate";
import { openPostgres } from "./postgres";
import { openSqlite } from "./sqlite";
import type { Database } from "./tables";

export function sqlitePath(settings: Settings): string {
  return join(settings.DATA_DIR, "maritime.sqlite");
}

/** Opens the database that the settings name, and brings it up to this build's format. */
export async function openDatabase(settings: Settings): Promise<Database> {
  if (!settings.DATABASE_URL) mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const db = settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL)
    : openSqlite(sqlitePath(settings));
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
