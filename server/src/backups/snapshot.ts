import { randomUUID } from "node:crypto";
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from "node:fs";
import { dirname } from "node:path";
import BetterSqlite from "better-sqlite3";

/** Copies a SQLite database as it is at one moment, while others go on writing to it. */
export function snapshot(source: string, target: string): void {
  if (!existsSync(source)) throw new Error(`There is no database at ${source}.`);
  if (existsSync(target)) throw new Error(`${target} exists already. Choose another name.`);
  if (!existsSync(dirname(target))) throw new Error(`There is no folder ${dirname(target)}.`);

  // Under another name until it is whole, so that a failure leaves nothing that looks like a backup.
  const partial = `${target}.${randomUUID()}.partial`;
  const descriptor = openSync(partial, "wx", 0o600);
  const file = new BetterSqlite(source, { fileMustExist: true });
  try {
    file.prepare("vacuum into ?").run(partial);
    fsyncSync(descriptor);
    renameSync(partial, target);
  } finally {
    file.close();
    closeSync(descriptor);
    rmSync(partial, { force: true });
  }
}
