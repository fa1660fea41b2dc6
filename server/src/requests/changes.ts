import { filterSchema } from "@maritime/domain/requests/search";
import { type BoardChanges, MAX_HELD_REVISIONS } from "@maritime/domain/requests/wire";
import * as z from "zod";
import type { Database } from "../database/tables";
import { listBlocked } from "./blocks";
import { listRequests } from "./feed";
import { viewRequests } from "./request-rows";
import { viewMessage, viewThreads } from "./thread-rows";
import { inOwnThread, noBlock } from "./visibility";

/** Past this many changed requests, a fresh start is the smaller download. */
const MAX_CHANGED_REQUESTS = 500;
const FRESH_START_REQUESTS = 200;

const REVISION_LIST = new RegExp(`^\\d{1,16}(,\\d{1,16}){0,${MAX_HELD_REVISIONS - 1}}$`);

export const catchUpSchema = z.object({
  after: z.coerce.number().int().min(0).optional(),
  held: z.string().regex(REVISION_LIST, "This is not a list of revisions.").optional(),
});

/** A cursor of 0 comes from a board on which nothing had happened yet. */
async function allWereIssued(db: Database, { after, held = "" }: z.output<typeof catchUpSchema>) {
  const revisions = [...new Set([after ?? 0, ...held.split(",").map(Number)])].filter(Boolean);
  if (revisions.length === 0) return true;
  const query = db.selectFrom("boardRevisions").selectAll().where("revision", "in", revisions);
  return (await query.execute()).length === revisions.length;
}

async function blocksChanged(db: Database, memberId: string, after: number) {
  const block = await db
    .selectFrom("blocks")
    .select("revision")
    .where((where) => where.or({ blockerId: memberId, blockedId: memberId }))
    .where("revision", ">", after)
    .limit(1)
    .executeTakeFirst();
  return block !== undefined;
}

/** The newest open requests, and every one that the member wrote or answered. */
async function freshStart(db: Database, memberId: string) {
  const involved = db
    .selectFrom("threads")
    .select("requestId as id")
    .where("responderId", "=", memberId)
    .unionAll(db.selectFrom("requests").select("id").where("authorId", "=", memberId));
  const rows = await db
    .selectFrom("requests")
    .selectAll()
    .where("id", "in", involved)
    .where(noBlock(memberId, "authorId"))
    .execute();
  const page = { ...filterSchema.parse({}), limit: FRESH_START_REQUESTS };
  return { rows, newest: await listRequests(db, memberId, page) };
}

async function requestsAfter(db: Database, memberId: string, after: number) {
  const rows = await db
    .selectFrom("requests")
    .selectAll()
    .where("revision", ">", after)
    .where(noBlock(memberId, "authorId"))
    .orderBy("revision")
    .limit(MAX_CHANGED_REQUESTS + 1)
    .execute();
  return rows.length > MAX_CHANGED_REQUESTS ? null : { rows, newest: [] };
}

async function inboxAfter(db: Database, memberId: string, after: number) {
  const threads = await db
    .selectFrom("threads")
    .selectAll()
    .where(inOwnThread(memberId, "threads"))
    .where("revision", ">", after)
    .execute();
  const messages = await db
    .selectFrom("messages")
    .selectAll()
    .where(inOwnThread(memberId, "messages"))
    .where("revision", ">", after)
    .execute();
  return { threads: await viewThreads(db, threads, memberId), messages: messages.map(viewMessage) };
}

/** Everything that changed for a member after their cursor. */
export async function boardChanges(
  db: Database,
  memberId: string,
  query: z.output<typeof catchUpSchema>,
): Promise<BoardChanges> {
  const { after } = query;
  // Read first: a change that commits during the queries below is then sent again, not skipped.
  const counter = await db.selectFrom("boardCounter").select("revision").executeTakeFirst();
  const restored = !(await allWereIssued(db, query));
  const startsOver = after === undefined || restored || (await blocksChanged(db, memberId, after));
  const changed = startsOver ? null : await requestsAfter(db, memberId, after);
  const found = changed ?? (await freshStart(db, memberId));

  const standing = found.rows.filter((row) => row.status !== "removed");
  const requests = [...found.newest, ...(await viewRequests(db, standing, memberId))];
  return {
    cursor: counter?.revision ?? 0,
    replaces: startsOver ? "all" : changed ? null : "requests",
    restored,
    requests: [...new Map(requests.map((request) => [request.id, request])).values()],
    removed: found.rows
      .filter((row) => row.status === "removed")
      .map(({ id, revision }) => ({ id, revision })),
    ...(await inboxAfter(db, memberId, startsOver ? 0 : after)),
    blocked: await listBlocked(db, memberId),
  };
}
