import { randomInt } from "node:crypto";
import type { BoardEvents } from "@maritime/domain/requests/wire";
import { sql } from "kysely";
import type { Context } from "../context";
import type { Database } from "../database/tables";

/** Revisions follow the clock in random steps, so that none repeats after a backup is restored. */
const REVISIONS_PER_MS = 1000;

export interface Audience {
  rooms: string[];
  except?: string[];
}

/** One change to the board, inside its transaction. */
export interface Change {
  db: Database;
  revision: number;
  now: number;
  /** Queues an event, which goes out only if the change commits. */
  tell<Name extends keyof BoardEvents>(to: Audience, name: Name, data: BoardEvents[Name]): void;
}

/** Takes the board's lock and the next revision. Call `announce` after the commit. */
export async function beginChange(
  transaction: Database,
  { io, clock }: Context,
): Promise<{ change: Change; announce: () => void }> {
  const now = clock();
  const step = randomInt(1, REVISIONS_PER_MS);
  const stepped = sql<number>`"boardCounter".revision + ${step}`;
  const { revision } = await transaction
    .insertInto("boardCounter")
    .values({ id: 1, revision: Math.floor(now) * REVISIONS_PER_MS + step })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet({
        revision: sql`case when excluded.revision > "boardCounter".revision
          then excluded.revision else ${stepped} end`,
      }),
    )
    .returning("revision")
    .executeTakeFirstOrThrow();
  await transaction.insertInto("boardRevisions").values({ revision }).execute();

  const events: (() => void)[] = [];
  const tell: Change["tell"] = ({ rooms, except = [] }, name, data) => {
    // To Socket.IO, no rooms means everyone.
    if (rooms.length > 0) events.push(() => io.to(rooms).except(except).emit<string>(name, data));
  };
  return {
    change: { db: transaction, revision, now, tell },
    announce: () => events.forEach((emit) => emit()),
  };
}

export async function changeBoard<Result>(
  context: Context,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  const { result, announce } = await context.db.transaction().execute(async (transaction) => {
    const { change, announce } = await beginChange(transaction, context);
    return { result: await work(change), announce };
  });
  announce();
  return result;
}
