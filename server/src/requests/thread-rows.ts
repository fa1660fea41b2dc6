import { randomUUID } from "node:crypto";
import type { MessagePost, Quote } from "@maritime/domain/requests/message";
import { type BoardMessage, type BoardThread, threadId } from "@maritime/domain/requests/wire";
import type { Database, Tables } from "../database/tables";
import type { Change } from "./change";
import { namesOf } from "./names";
import { members } from "./rooms";
import { hiddenFrom } from "./visibility";

export type ThreadRow = Tables["threads"];
export type MessageRow = Tables["messages"];

export type ThreadKey = Pick<ThreadRow, "requestId" | "responderId">;
type Parties = Pick<ThreadRow, "authorId" | "responderId">;

export function otherParty({ authorId, responderId }: Parties, memberId: string): string {
  return memberId === authorId ? responderId : authorId;
}

export function viewMessage({ authorId: _authorId, quote, ...row }: MessageRow): BoardMessage {
  return { ...row, quote: quote ? (JSON.parse(quote) as Quote) : null };
}

export async function viewThreads(
  db: Database,
  rows: ThreadRow[],
  memberId: string,
): Promise<BoardThread[]> {
  const nameOf = await namesOf(
    db,
    rows.map((row) => otherParty(row, memberId)),
  );
  return rows.map((row) => {
    const { requestId, responderId, chosenQuoteId, revision } = row;
    const otherId = otherParty(row, memberId);
    const { name, company, isDeleted } = nameOf(otherId);
    return {
      id: threadId(requestId, responderId),
      requestId,
      responderId,
      otherId,
      otherName: name,
      otherCompany: company,
      otherIsDeleted: isDeleted,
      readPosition: memberId === responderId ? row.responderRead : row.authorRead,
      chosenQuoteId,
      revision,
    };
  });
}

export function threadsOn(db: Database, requestId: string): Promise<ThreadRow[]> {
  return db.selectFrom("threads").selectAll().where("requestId", "=", requestId).execute();
}

export function findThread(db: Database, key: ThreadKey): Promise<ThreadRow | undefined> {
  return db
    .selectFrom("threads")
    .selectAll()
    .where("requestId", "=", key.requestId)
    .where("responderId", "=", key.responderId)
    .executeTakeFirst();
}

export function findMessageRow(db: Database, id: string): Promise<MessageRow | undefined> {
  return db.selectFrom("messages").selectAll().where("id", "=", id).executeTakeFirst();
}

export function reviseThread(
  { db, revision }: Change,
  key: ThreadKey,
  columns: Partial<ThreadRow>,
): Promise<ThreadRow> {
  return db
    .updateTable("threads")
    .set({ ...columns, revision })
    .where("requestId", "=", key.requestId)
    .where("responderId", "=", key.responderId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The thread's two members, or nobody while a block stands between them. */
export async function listenersOf(db: Database, thread: Parties): Promise<string[]> {
  const hidden = await hiddenFrom(db, thread.authorId);
  return hidden.includes(thread.responderId) ? [] : [thread.authorId, thread.responderId];
}

export async function announceThread(
  { db, tell }: Change,
  thread: ThreadRow,
  memberIds?: string[],
): Promise<void> {
  for (const memberId of memberIds ?? (await listenersOf(db, thread))) {
    const [view] = await viewThreads(db, [thread], memberId);
    tell(members(memberId), "thread:updated", view!);
  }
}

export async function addMessage(
  { db, revision, now, tell }: Change,
  { requestId, responderId, authorId }: ThreadRow,
  content: Pick<MessagePost, "id" | "body" | "quote" | "chosenQuoteId"> &
    Pick<MessageRow, "senderId" | "kind">,
): Promise<BoardMessage> {
  const row: MessageRow = {
    ...content,
    quote: content.quote && JSON.stringify(content.quote),
    requestId,
    responderId,
    authorId,
    sentAt: new Date(now).toISOString(),
    position: revision,
    revision,
  };
  await db.insertInto("messages").values(row).execute();
  const message = viewMessage(row);
  tell(members(...(await listenersOf(db, row))), "message:new", message);
  return message;
}

export async function addNotice(change: Change, thread: ThreadRow, body: string): Promise<void> {
  await addMessage(change, thread, {
    id: randomUUID(),
    senderId: thread.authorId,
    kind: "notice",
    body,
    quote: null,
    chosenQuoteId: null,
  });
}
