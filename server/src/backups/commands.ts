import { mkdtempSync, rmSync } from "node:fs";
import { join, resolve } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { AddCommands } from "../admin/context";
import { RESTORE_NOTICED_MS } from "../database/install";
import { openDatabase, sqlitePath } from "../database/open";
import { readSettings, type Settings } from "../settings";
import { copyDatabase } from "./move";
import { restore } from "./restore";
import { snapshot } from "./snapshot";

function sqliteSettings(postgresProgram: string): Settings {
  const settings = readSettings(process.env);
  if (!settings.DATABASE_URL) return settings;
  throw new Error(`DATABASE_URL is set. On PostgreSQL use ${postgresProgram}: see docs/server.md.`);
}

async function moveToPostgres(url?: string): Promise<void> {
  const settings = readSettings({ ...process.env, ...(url && { DATABASE_URL: url }) });
  if (!settings.DATABASE_URL) throw new Error("Give the database's address, or set DATABASE_URL.");

  const work = { ...settings, DATA_DIR: mkdtempSync(join(settings.DATA_DIR, "moving-")) };
  try {
    snapshot(sqlitePath(settings), sqlitePath(work));
    const sqlite = await openDatabase({ ...work, DATABASE_URL: undefined });
    const postgres = await openDatabase(settings);
    const count = await copyDatabase(sqlite, postgres).finally(() =>
      Promise.all([sqlite.destroy(), postgres.destroy()]),
    );
    console.log(`Copied ${count} rows. Start the server with DATABASE_URL set to that database.`);
    console.log("The SQLite file is unchanged. Anything written to it from now on is not moved.");
  } finally {
    rmSync(work.DATA_DIR, { recursive: true, force: true });
  }
}

export const backupCommands: AddCommands = (program) => {
  program
    .command("backup")
    .description("copy the SQLite database to a new file, while the server runs")
    .argument("<file>")
    .action((file: string) => {
      snapshot(sqlitePath(sqliteSettings("pg_dump")), resolve(file));
      console.log(`Backed up to ${resolve(file)}`);
    });

  program
    .command("restore")
    .description("replace the SQLite database with a backup, while the server runs")
    .argument("<file>")
    .action(async (file: string) => {
      const kept = await restore(sqliteSettings("pg_restore"), resolve(file), Date.now());
      await sleep(RESTORE_NOTICED_MS);
      console.log(kept ? `Restored. What it replaced is kept as ${kept}` : "Restored.");
    });

  program
    .command("move-to-postgres")
    .description("copy the SQLite install in DATA_DIR into an empty PostgreSQL database")
    .argument("[url]", "the database, if not DATABASE_URL")
    .action(moveToPostgres);
};
