import type { Profile } from "@maritime/domain/accounts/profile";
import type { Migration } from "kysely";

export type Standing = "active" | "suspended" | "deleted";

declare module "../database/tables" {
  interface Tables {
    /** A deleted member keeps this row and no other, so that their devices can be told. */
    members: { id: string; standing: Standing };
    /** One device's sign-in. Removing the row revokes it. */
    signIns: { id: string; memberId: string };
    profiles: Profile;
  }
}

export const accountsMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable("members")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("standing", "text", (column) => column.notNull())
      .execute();
    await db.schema
      .createTable("signIns")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("memberId", "text", (column) => column.notNull().references("members.id"))
      .execute();
    await db.schema.createIndex("signInsByMember").on("signIns").column("memberId").execute();
    await db.schema
      .createTable("profiles")
      .addColumn("id", "text", (column) => column.primaryKey().references("members.id"))
      .addColumn("displayName", "text", (column) => column.notNull())
      .addColumn("company", "text")
      .addColumn("roleTag", "text", (column) => column.notNull())
      .addColumn("createdAt", "text", (column) => column.notNull())
      .execute();
  },
};
