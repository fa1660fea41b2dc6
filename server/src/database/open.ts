import { appendFileSync, existsSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";
import type { Settings } from "../settings";
import { migrate } from "./migrate";
import { openPostgres } from "./postgres";
import { isSqlite, openSqlite } from "./sqlite";
import type { Database } from "./tables";

export function sqlitePath(settings: Settings): string {
  return join(settings.DATA_DIR, "maritime.sqlite");
}

function connect(settings: Settings): Database {
  if (settings.DATABASE_URL) return openPostgres(settings.DATABASE_URL);
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  // The file holds the signing key, and SQLite would let everyone read it.
  if (!existsSync(sqlitePath(settings))) appendFileSync(sqlitePath(settings), "", { mode: 0o600 });
  return openSqlite(sqlitePath(settings));
}

/** Opens the database that the settings name, and brings it up to this build's format. */
export async function openDatabase(settings: Settings): Promise<Database> {
  let db: Database | undefined;
  try {
    db = connect(settings);
    await migrate(db);
    // Only now, because it marks the file, and one of a newer format is left untouched.
    if (isSqlite(db)) await sql`pragma journal_mode = WAL`.execute(db);
    return db;
  } catch (error) {
    await db?.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    const setting = settings.DATABASE_URL ? "DATABASE_URL" : `DATA_DIR ${settings.DATA_DIR}`;
    throw new Error(`The database at ${setting} cannot be used: ${message || code}`, {
      cause: error,
    });
  }
}
