import { type Migration, sql } from "kysely";
import { isSqlite } from "./sqlite";

declare module "./tables" {
  interface Tables {
    rateLimits: { key: string; used: number; resetsAt: number };
    /** Socket events from the operator's command, on their way to the running servers. */
    relayedEvents: { position: number; event: string };
  }
}

export const coreMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable("install")
      .addColumn("name", "text", (column) => column.primaryKey())
      .addColumn("value", "text", (column) => column.notNull())
      .execute();
    await db.schema
      .createTable("rateLimits")
      .addColumn("key", "text", (column) => column.primaryKey())
      .addColumn("used", "integer", (column) => column.notNull())
      .addColumn("resetsAt", "bigint", (column) => column.notNull())
      .execute();
    await db.schema
      .createTable("relayedEvents")
      .addColumn("position", "bigint", (column) => column.primaryKey())
      .addColumn("event", "text", (column) => column.notNull())
      .execute();
    if (!isSqlite(db)) {
      // Without it, Socket.IO's adapter silently drops every event over 8 KB.
      await sql`create table socket_io_attachments (
        id bigserial primary key, created_at timestamptz default now(), payload bytea
      )`.execute(db);
    }
  },
};
