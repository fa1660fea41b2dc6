import type { Migration } from "kysely";

declare module "./tables" {
  interface Tables {
    rateLimits: { key: string; used: number; resetsAt: number };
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
  },
};
