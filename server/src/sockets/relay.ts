import { Server } from "socket.io";
import type { Context } from "../context";
import type { Database } from "../database/tables";

interface RelayedEvent {
  data: [name: string, ...values: unknown[]];
  rooms: string[];
  except: string[];
}

/** For the operator's command, which has no sockets: `send` leaves its events for the servers. */
export function createRelay(db: Database): { io: Server; send(now: number): Promise<void> } {
  const io = new Server();
  const events: RelayedEvent[] = [];
  io.sockets.adapter.broadcast = ({ data }, { rooms, except = [] }) =>
    void events.push({ data, rooms: [...rooms], except: [...except] });

  async function send(now: number): Promise<void> {
    if (events.length === 0) return;
    const position = Math.max(now, (await lastPosition(db)) + 1);
    await db
      .insertInto("relayedEvents")
      .values({ position, event: JSON.stringify(events) })
      .execute();
  }
  return { io, send };
}

async function lastPosition(db: Database): Promise<number> {
  const { last } = await db
    .selectFrom("relayedEvents")
    .select(({ fn }) => fn.max<number | null>("position").as("last"))
    .executeTakeFirstOrThrow();
  return last ?? 0;
}

/** A chore that gives this process's sockets the events relayed from now on. */
export async function relayWatch({ db, io }: Context): Promise<() => Promise<void>> {
  let seen = await lastPosition(db);
  return async () => {
    const rows = await db
      .selectFrom("relayedEvents")
      .selectAll()
      .where("position", ">", seen)
      .orderBy("position")
      .execute();
    for (const { position, event } of rows) {
      seen = position;
      for (const { data, rooms, except } of JSON.parse(event) as RelayedEvent[]) {
        io.local
          .to(rooms)
          .except(except)
          .emit(...data);
      }
    }
  };
}
