import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import type { Clock } from "../../src/context";
import { startServer } from "../../src/server";
import { type Environment, readSettings } from "../../src/settings";
import { memberMaker } from "./callers";
import { freePort } from "./ports";
import { createDatabase } from "./postgres";

export type DatabaseKind = "SQLite" | "PostgreSQL";

/** Node's arguments for the operator's command, run from the source. */
export const MARITIME = [
  "--import",
  "tsx",
  fileURLToPath(new URL("../../src/main.ts", import.meta.url)),
];

/** The settings of a new, empty install on a free port. */
export async function newInstall(database: DatabaseKind, given: Environment = {}) {
  const environment: Environment = {
    PORT: String(await freePort()),
    DATA_DIR: given.DATA_DIR ?? mkdtempSync(join(tmpdir(), "maritime-data-")),
    DATABASE_URL:
      database === "PostgreSQL" ? await createDatabase(process.env.TEST_POSTGRES_URL!) : "",
    LOG_LEVEL: "error",
    ...given,
  };
  const remove = () => {
    if (!given.DATA_DIR) rmSync(environment.DATA_DIR!, { recursive: true, force: true });
  };
  return { environment, settings: readSettings(environment), remove };
}

export function runAdmin(environment: Environment, ...words: string[]) {
  return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
    const env = { ...process.env, ...environment };
    execFile(process.execPath, [...MARITIME, ...words], { env }, (error, stdout, stderr) =>
      resolve({ code: error ? Number(error.code) : 0, stdout, stderr }),
    );
  });
}

export interface TestServerOptions {
  environment?: Environment;
  clock?: Clock;
}

/** The real server, in this process. */
export async function startTestServer(
  database: DatabaseKind = "SQLite",
  options: TestServerOptions = {},
) {
  const { environment, settings, remove } = await newInstall(database, options.environment);
  const { http, context, routes, close } = await startServer(settings, options.clock);
  return {
    ...context,
    http,
    context,
    routes,
    environment,
    url: settings.PUBLIC_URL,
    member: await memberMaker(context.db, settings),
    admin: (...words: string[]) => runAdmin(environment, ...words),
    close: () => close().finally(remove),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
