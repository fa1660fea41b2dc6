import type { Report } from "@maritime/domain/requests/report";
import type { Context } from "../context";
import type { Database, Tables } from "../database/tables";
import { Refused } from "../http/refused";
import { countAgainstLimit } from "./guards";
import { nameOfMember } from "./names";
import { findRequestRow, postIn } from "./request-rows";
import { findMessageRow } from "./thread-rows";

/** Whose words they are and what they say, if the reporter could have seen them. */
async function findReported(db: Database, reporterId: string, { targetType, targetId }: Report) {
  if (targetType === "request") {
    const row = await findRequestRow(db, targetId);
    if (!row) return null;
    const { title, description } = postIn(row);
    return { reportedId: row.authorId, excerpt: `${title}\n${description}`.trim() };
  }
  if (targetType === "message") {
    const row = await findMessageRow(db, targetId);
    if (!row || ![row.authorId, row.responderId].includes(reporterId)) return null;
    return { reportedId: row.senderId, excerpt: `${row.body}\n${row.quote ?? ""}`.trim() };
  }
  const { name, company, isDeleted } = await nameOfMember(db, targetId);
  if (isDeleted) return null;
  return { reportedId: targetId, excerpt: company ? `${name}, ${company}` : name };
}

export async function fileReport(
  { db, clock, settings }: Context,
  reporterId: string,
  report: Report,
): Promise<void> {
  const reported = await findReported(db, reporterId, report);
  if (!reported) {
    throw new Refused(404, "NOT_FOUND", "There is nothing to report.", { field: "targetId" });
  }
  const now = clock();
  await countAgainstLimit({ db, now }, settings, "reports", reporterId);
  const createdAt = new Date(now).toISOString();
  await db
    .insertInto("reports")
    .values({ ...report, ...reported, reporterId, createdAt, settled: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Oldest first. */
export function listReports(db: Database, withSettled: boolean): Promise<Tables["reports"][]> {
  return db
    .selectFrom("reports")
    .selectAll()
    .$if(!withSettled, (query) => query.where("settled", "=", 0))
    .orderBy("createdAt")
    .execute();
}

/** Takes reports off the operator's list, and says how many. */
export async function settleReports(
  db: Database,
  by: "id" | "targetId",
  value: string,
): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable("reports")
    .set({ settled: 1 })
    .where(by, "=", value)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
