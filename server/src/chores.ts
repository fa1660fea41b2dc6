import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyBaseLogger } from "fastify";
import { finishDeletions } from "./accounts/erase";
import type { Context } from "./context";
import { readInstall, RESTORE_MARK } from "./database/install";
import { HOUR_MS } from "./http/rate-limit";
import type { SignInService } from "./sign-in/service";
import { relayWatch } from "./sockets/relay";
import { standingWatch } from "./sockets/standing-watch";

const WATCH_MS = 250;
const TIDY_MS = 60_000;

/** Removes what has expired. Any number of processes may run it at once. */
export async function tidyUp(context: Context): Promise<void> {
  const { db } = context;
  const now = context.clock();
  const iso = (time: number) => new Date(time).toISOString();
  await finishDeletions(context);
  await db.deleteFrom("rateLimits").where("resetsAt", "<", now).execute();
  await db.deleteFrom("oneTimeLinks").where("expiresAt", "<", now).execute();
  await db
    .deleteFrom("relayedEvents")
    .where("position", "<", now - TIDY_MS)
    .execute();
  await db.deleteFrom("verification").where("expiresAt", "<", iso(now)).execute();
  await db.deleteFrom("oauthAccessToken").where("expiresAt", "<", iso(now)).execute();
  await db.deleteFrom("oauthRefreshToken").where("expiresAt", "<", iso(now)).execute();
  // Sign-ins that were abandoned half way, or whose device stayed away too long.
  await db
    .deleteFrom("signIns")
    .where("createdAt", "<", iso(now - 24 * HOUR_MS))
    .where("id", "not in", db.selectFrom("oauthRefreshToken").select("sessionId"))
    .execute();
}

async function restoreWatch({ db, io }: Context, signIn: SignInService) {
  let seen = await readInstall(db, RESTORE_MARK);
  return async () => {
    const mark = await readInstall(db, RESTORE_MARK);
    if (mark === seen) return;
    await signIn.reload();
    seen = mark;
    // On reconnecting, each device finds what the backup lacks and sends it again.
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  };
}

/** Starts the server's background work, and gives the way to stop it. */
export async function startChores(
  context: Context,
  signIn: SignInService,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  const stopping = new AbortController();

  async function repeat(chore: () => Promise<void>, everyMs: number): Promise<void> {
    let isFailing = false;
    while (await sleep(everyMs, true, { signal: stopping.signal }).catch(() => false)) {
      try {
        await chore();
        isFailing = false;
      } catch (error) {
        // One line for an outage, however long it lasts.
        if (!isFailing) log.warn({ err: error }, "background work failed");
        isFailing = true;
      }
    }
  }

  const running = [
    repeat(await relayWatch(context), WATCH_MS),
    repeat(await restoreWatch(context, signIn), WATCH_MS),
    repeat(standingWatch(context), WATCH_MS),
    repeat(() => tidyUp(context), TIDY_MS),
  ];
  return async () => {
    stopping.abort();
    await Promise.all(running);
  };
}
