import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import BetterSqlite from "better-sqlite3";
import { RESTORE_MARK, writeInstall } from "../database/install";
import { checkFormat, migrate } from "../database/migrate";
import { sqlitePath } from "../database/open";
import { openSqlite } from "../database/sqlite";
import type { Settings } from "../settings";
import { snapshot } from "./snapshot";

const ALL_PAGES = 0x7fffffff;
const MAX_TRIES = 2000;

const isDamage = (error: unknown) =>
  error instanceof BetterSqlite.SqliteError && /^SQLITE_(CORRUPT|NOTADB)/.test(error.code);

/** Checks a working copy of the backup and brings it to this build's format. */
async function prepareCopy(backup: string, copy: string): Promise<void> {
  const notABackup = new Error(`${backup} is damaged, or is not a backup. Nothing was changed.`);
  try {
    snapshot(backup, copy);
  } catch (error) {
    throw isDamage(error) ? notABackup : error;
  }
  const db = openSqlite(copy);
  try {
    if ((await checkFormat(db)) === 0) throw notABackup;
    await migrate(db);
    await writeInstall(db, RESTORE_MARK, randomUUID());
  } finally {
    await db.destroy();
  }
}

function keepCopy(live: string, kept: string): void {
  try {
    snapshot(live, kept);
  } catch (error) {
    if (!isDamage(error)) throw error;
    // SQLite can neither read nor overwrite it, so it is moved aside as it is.
    for (const suffix of ["", "-wal", "-shm"]) {
      if (existsSync(live + suffix)) renameSync(live + suffix, kept + suffix);
    }
  }
}

/** Through SQLite and not over the file, so that a running server's connection stays valid. */
async function overwrite(copy: string, live: string): Promise<void> {
  const source = new BetterSqlite(copy);
  try {
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const { totalPages } = await source.backup(live, { progress: () => ALL_PAGES });
      // When a write holds the lock, the driver reports success with no pages.
      if (totalPages > 0) return;
      await sleep(5);
    }
    throw new Error("The database stayed busy. Nothing was changed. Try again.");
  } finally {
    source.close();
  }
}

/** Replaces the database in one transaction. Gives the path at which the old one is kept. */
export async function restore(
  settings: Settings,
  backup: string,
  now: number,
): Promise<string | null> {
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const work = mkdtempSync(join(settings.DATA_DIR, "restoring-"));
  try {
    const copy = join(work, "copy.sqlite");
    await prepareCopy(backup, copy);

    const live = sqlitePath(settings);
    const stamp = new Date(now).toISOString().replaceAll(":", "-");
    const kept = existsSync(live)
      ? join(settings.DATA_DIR, `before-restore-${stamp}.sqlite`)
      : null;
    if (kept) keepCopy(live, kept);

    await overwrite(copy, live);
    return kept;
  } finally {
    rmSync(work, { recursive: true, force: true });
  }
}
