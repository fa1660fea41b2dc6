import type { Profile } from "@maritime/domain/accounts/profile";
import type { Generated, Migration } from "kysely";

export type Standing = "active" | "suspended" | "deleted";

declare module "../database/tables" {
  interface Tables {
    /** A deleted member keeps this row and no other, so that their devices can be told. */
    members: { id: string; standing: Standing; eraseAgainAt: Generated<number | null> };
    profiles: Profile;
    /** Links that work once. `subject` is the member to reset, or the only address invited. */
    oneTimeLinks: {
      tokenHash: string;
      purpose: "invitation" | "reset";
      subject: string | null;
      expiresAt: number;
    };
  }
}

export const accountsMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable("members")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("standing", "text", (column) => column.notNull())
      .addColumn("eraseAgainAt", "bigint")
      .execute();
    await db.schema
      .createTable("profiles")
      .addColumn("id", "text", (column) => column.primaryKey().references("members.id"))
      .addColumn("displayName", "text", (column) => column.notNull())
      .addColumn("company", "text")
      .addColumn("roleTag", "text", (column) => column.notNull())
      .addColumn("createdAt", "text", (column) => column.notNull())
      .execute();
    await db.schema
      .createTable("oneTimeLinks")
      .addColumn("tokenHash", "text", (column) => column.primaryKey())
      .addColumn("purpose", "text", (column) => column.notNull())
      .addColumn("subject", "text")
      .addColumn("expiresAt", "bigint", (column) => column.notNull())
      .execute();
  },
};
