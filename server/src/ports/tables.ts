import type { CongestionLevel } from "@maritime/domain/ports/congestion";
import type { Migration } from "kysely";

declare module "../database/tables" {
  interface Tables {
    /** Each import that changed something. A device's cursor names one. */
    portImports: { id: string; importedAt: string };
    /** `record` is an ImportedPort. `revision` rises with every change to any port. */
    importedPorts: { id: string; revision: number; importId: string; record: string };
    /** Each member's latest report on a port. */
    congestionReports: {
      portId: string;
      memberId: string;
      level: CongestionLevel;
      reportedAt: number;
    };
    /** `reading` is a PortConditions. */
    portConditions: { portId: string; reading: string };
  }
}

export const portsMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable("portImports")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("importedAt", "text", (column) => column.notNull())
      .execute();
    await db.schema
      .createTable("importedPorts")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("revision", "integer", (column) => column.notNull().unique())
      .addColumn("importId", "text", (column) => column.notNull())
      .addColumn("record", "text", (column) => column.notNull())
      .execute();
    await db.schema
      .createTable("congestionReports")
      .addColumn("portId", "text", (column) => column.notNull())
      .addColumn("memberId", "text", (column) => column.notNull().references("members.id"))
      .addColumn("level", "text", (column) => column.notNull())
      .addColumn("reportedAt", "bigint", (column) => column.notNull())
      .addPrimaryKeyConstraint("congestionReportsKey", ["portId", "memberId"])
      .execute();
    await db.schema
      .createIndex("congestionReportsByTime")
      .on("congestionReports")
      .column("reportedAt")
      .execute();
    await db.schema
      .createTable("portConditions")
      .addColumn("portId", "text", (column) => column.primaryKey())
      .addColumn("reading", "text", (column) => column.notNull())
      .execute();
  },
};
