import { existsSync } from "node:fs";
import type { Command } from "commander";
import type { Context } from "../context";
import { readInstall, SERVED_AT } from "../database/install";
import { openDatabase, sqlitePath } from "../database/open";
import { readSettings } from "../settings";
import { createRelay } from "../sockets/relay";

/** Adds a feature's commands to the operator's program. They are listed in commands.ts. */
export type AddCommands = (program: Command) => void;

/** Opens the install for one command. An error thrown by `work` is printed, and the exit code is 1. */
export async function withContext(work: (context: Context) => Promise<void>): Promise<void> {
  const settings = readSettings(process.env);
  // A forgotten setting would otherwise give links that the running server has never heard of.
  if (!settings.DATABASE_URL && !existsSync(sqlitePath(settings))) {
    console.error(
      `Starting a new install in ${settings.DATA_DIR}. If your server keeps its data elsewhere, give this command the same DATA_DIR or DATABASE_URL.`,
    );
  }
  const db = await openDatabase(settings);
  try {
    if (!process.env.PUBLIC_URL)
      settings.PUBLIC_URL = (await readInstall(db, SERVED_AT)) ?? settings.PUBLIC_URL;
    const { io, send } = createRelay(db);
    await work({ db, settings, clock: Date.now, io });
    await send(Date.now());
  } finally {
    await db.destroy();
  }
}
