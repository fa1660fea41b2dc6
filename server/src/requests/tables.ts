import type { Report } from "@maritime/domain/requests/report";
import type { RequestStatus } from "@maritime/domain/requests/request";
import type { BoardMessage } from "@maritime/domain/requests/wire";
import type { ColumnDefinitionBuilder, Migration } from "kysely";
import { type Signature, SIGNATURE_COLUMNS } from "./signature";

declare module "../database/tables" {
  interface Tables {
    /** One row. Every change locks it first, so revisions are issued in the order of commit. */
    boardCounter: { id: number; revision: number };
    /** Every revision issued, by which a device learns that a backup was restored. */
    boardRevisions: { revision: number };
    requests: Signature & {
      id: string;
      authorId: string;
      position: number;
      revision: number;
      /** The revision of the author's last edit. */
      version: number;
      status: RequestStatus | "removed";
      type: string;
      region: string;
      portId: string | null;
      due: string;
      responderCount: number;
      createdAt: string;
      searchText: string;
      /** The author's own fields as JSON, private ones included. */
      post: string;
    };
    threads: {
      requestId: string;
      responderId: string;
      authorId: string;
      authorRead: number;
      responderRead: number;
      chosenQuoteId: string | null;
      revision: number;
    };
    messages: Omit<BoardMessage, "quote"> & { authorId: string; quote: string | null };
    /** A lifted block keeps its row, so that an absent device still learns of the change. */
    blocks: { blockerId: string; blockedId: string; active: number; revision: number };
    reports: Report & {
      reporterId: string;
      reportedId: string;
      /** The words as they stood, which an edit cannot take back. */
      excerpt: string;
      createdAt: string;
      settled: number;
    };
  }
}

const key = (column: ColumnDefinitionBuilder) => column.primaryKey();
const required = (column: ColumnDefinitionBuilder) => column.notNull();

/** Carried by the indexes that order the board, so that a filter rejects rows without reading them. */
const FILTERS = ["type", "region", ...SIGNATURE_COLUMNS];

const INDEXES = {
  requestsByRevision: ["requests", "revision"],
  requestsByAuthor: ["requests", "authorId"],
  requestsNewestByPort: ["requests", "portId", "status", "position"],
  requestsSoonestByPort: ["requests", "portId", "status", "due", "position"],
  requestsNewest: ["requests", "position", "status", ...FILTERS],
  requestsSoonest: ["requests", "due", "position", "status", ...FILTERS],
  requestsNewestByStatus: ["requests", "status", "position", ...FILTERS],
  requestsSoonestByStatus: ["requests", "status", "due", "position", ...FILTERS],
  threadsByAuthor: ["threads", "authorId", "revision"],
  threadsByResponder: ["threads", "responderId", "revision"],
  messagesByThread: ["messages", "requestId", "responderId", "position"],
  messagesByAuthor: ["messages", "authorId", "revision"],
  messagesByResponder: ["messages", "responderId", "revision"],
  blocksByBlocked: ["blocks", "blockedId"],
};

export const boardMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable("boardCounter")
      .addColumn("id", "integer", key)
      .addColumn("revision", "bigint", required)
      .execute();
    await schema.createTable("boardRevisions").addColumn("revision", "bigint", key).execute();
    await schema
      .createTable("requests")
      .addColumn("id", "text", key)
      .addColumn("authorId", "text", required)
      .addColumn("position", "bigint", required)
      .addColumn("revision", "bigint", required)
      .addColumn("version", "bigint", required)
      .addColumn("status", "text", required)
      .addColumn("type", "text", required)
      .addColumn("region", "text", required)
      .addColumn("portId", "text")
      .addColumn("due", "text", required)
      .addColumn("responderCount", "integer", required)
      .addColumn("createdAt", "text", required)
      .$call((table) =>
        SIGNATURE_COLUMNS.reduce((built, name) => built.addColumn(name, "bigint", required), table),
      )
      .addColumn("searchText", "text", required)
      .addColumn("post", "text", required)
      .execute();
    await schema
      .createTable("threads")
      .addColumn("requestId", "text", required)
      .addColumn("responderId", "text", required)
      .addColumn("authorId", "text", required)
      .addColumn("authorRead", "bigint", required)
      .addColumn("responderRead", "bigint", required)
      .addColumn("chosenQuoteId", "text")
      .addColumn("revision", "bigint", required)
      .addPrimaryKeyConstraint("threadsKey", ["requestId", "responderId"])
      .execute();
    await schema
      .createTable("messages")
      .addColumn("id", "text", key)
      .addColumn("requestId", "text", required)
      .addColumn("responderId", "text", required)
      .addColumn("authorId", "text", required)
      .addColumn("senderId", "text", required)
      .addColumn("kind", "text", required)
      .addColumn("body", "text", required)
      .addColumn("quote", "text")
      .addColumn("chosenQuoteId", "text")
      .addColumn("sentAt", "text", required)
      .addColumn("position", "bigint", required)
      .addColumn("revision", "bigint", required)
      .execute();
    await schema
      .createTable("blocks")
      .addColumn("blockerId", "text", required)
      .addColumn("blockedId", "text", required)
      .addColumn("active", "integer", required)
      .addColumn("revision", "bigint", required)
      .addPrimaryKeyConstraint("blocksKey", ["blockerId", "blockedId"])
      .execute();
    await schema
      .createTable("reports")
      .addColumn("id", "text", key)
      .addColumn("reporterId", "text", required)
      .addColumn("reportedId", "text", required)
      .addColumn("targetType", "text", required)
      .addColumn("targetId", "text", required)
      .addColumn("reason", "text", required)
      .addColumn("note", "text", required)
      .addColumn("excerpt", "text", required)
      .addColumn("createdAt", "text", required)
      .addColumn("settled", "integer", required)
      .execute();
    for (const [name, [table, ...columns]] of Object.entries(INDEXES)) {
      await schema.createIndex(name).on(table!).columns(columns).execute();
    }
  },
};
