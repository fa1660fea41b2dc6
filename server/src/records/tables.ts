import type { Migration } from "kysely";

export interface RecordRow {
  ownerId: string;
  collection: string;
  id: string;
  counter: number;
  version: string;
  /** JSON. Null is a tombstone. */
  value: string | null;
  /** The length of `value`, so that a page can be sized without reading it. */
  size: number;
  /** The one reference that is looked up backwards: see `linkOf`. */
  linkId: string | null;
}

declare module "../database/tables" {
  interface Tables {
    /** Every write updates its owner's row first, so commit order is counter order. */
    recordCounters: { ownerId: string; counter: number };
    records: RecordRow;
    /** Every version ever issued. A device that holds another has outlived a restore. */
    recordVersions: { ownerId: string; version: string };
  }
}

export const recordsMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable("recordCounters")
      .addColumn("ownerId", "text", (column) => column.primaryKey())
      .addColumn("counter", "bigint", (column) => column.notNull())
      .execute();
    await db.schema
      .createTable("records")
      .addColumn("ownerId", "text", (column) => column.notNull())
      .addColumn("collection", "text", (column) => column.notNull())
      .addColumn("id", "text", (column) => column.notNull())
      .addColumn("counter", "bigint", (column) => column.notNull())
      .addColumn("version", "text", (column) => column.notNull())
      .addColumn("size", "integer", (column) => column.notNull())
      .addColumn("linkId", "text")
      .addColumn("value", "text")
      .addPrimaryKeyConstraint("recordsKey", ["ownerId", "collection", "id"])
      .execute();
    await db.schema
      .createIndex("recordsByCounter")
      .on("records")
      .columns(["ownerId", "counter"])
      .execute();
    await db.schema
      .createIndex("recordsByLink")
      .on("records")
      .columns(["ownerId", "collection", "linkId"])
      .where("linkId", "is not", null)
      .execute();
    await db.schema
      .createTable("recordVersions")
      .addColumn("ownerId", "text", (column) => column.notNull())
      .addColumn("version", "text", (column) => column.notNull())
      .addPrimaryKeyConstraint("recordVersionsKey", ["ownerId", "version"])
      .execute();
  },
};
