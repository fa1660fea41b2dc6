import { sql } from "kysely";
import { type App, buildApp } from "./app";
import type { Clock } from "./context";
import { openDatabase } from "./database/open";
import type { Settings } from "./settings";
import { openTokens } from "./sign-in/tokens";

export interface RunningServer extends App {
  /** Finishes the calls under way, then closes the database. */
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  clock: Clock = Date.now,
): Promise<RunningServer> {
  const db = await openDatabase(settings);
  const tokens = await openTokens(db);
  const { http, context } = buildApp({
    db,
    settings,
    clock,
    readToken: tokens.read,
    fastify: { logger: { level: settings.LOG_LEVEL } },
  });
  http.get("/health", async () => {
    await sql`select 1`.execute(db);
    return { status: "ok" };
  });
  await http.listen({ port: settings.PORT, host: settings.HOST });

  async function close(): Promise<void> {
    await http.close();
    await db.destroy();
  }
  return { http, context, close };
}
