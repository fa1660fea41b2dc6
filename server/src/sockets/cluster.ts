import { EventEmitter, once } from "node:events";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { FastifyBaseLogger } from "fastify";
import pg from "pg";
import type { Server } from "socket.io";
import { createPool } from "../database/postgres";

/**
 * Shares socket events with the other processes on this database. Resolves once this process
 * hears them, with the way to leave.
 */
export async function joinCluster(
  io: Server,
  databaseUrl: string,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  // One connection keeps events in the order in which they were emitted.
  const sender = createPool(databaseUrl, 1);
  const sending = new Set<Promise<unknown>>();
  const listener = new EventEmitter();

  function query(text: string, values?: unknown[]) {
    const sent = sender.query(text, values);
    const settled: Promise<unknown> = sent.catch(() => {}).then(() => sending.delete(settled));
    sending.add(settled);
    return sent;
  }

  /** The adapter's listener. It is no pool's, because the adapter never gives a broken one back. */
  async function connect() {
    const client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on("error", (error) => log.warn({ err: error }, "lost the events of other processes"));
    await client.connect();
    client.once("drain", () => {
      listener.emit("ready");
      // Events were missed while there was no listener. Clients catch up when they reconnect.
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
    });
    return Object.assign(client, { release: () => void client.end() });
  }

  const errorHandler = (error: Error) => log.warn({ err: error }, "an event was not shared");
  io.adapter(createAdapter({ query, connect } as unknown as pg.Pool, { errorHandler }));
  await once(listener, "ready");

  return async () => {
    await io.sockets.adapter.close();
    await Promise.all(sending);
    await sender.end();
  };
}
