import { type RawBuilder, sql } from "kysely";
import type { Database } from "../database/tables";

function blockedEitherWay(memberId: string) {
  return sql<{ id: string }>`
    select "blockedId" as id from blocks where "blockerId" = ${memberId} and active = 1
    union all select "blockerId" from blocks where "blockedId" = ${memberId} and active = 1`;
}

/** Everyone whom the member has blocked or is blocked by. */
export async function hiddenFrom(db: Database, memberId: string): Promise<string[]> {
  const { rows } = await blockedEitherWay(memberId).execute(db);
  return rows.map(({ id }) => id);
}

/** True in a query where no block stands between the member and the one in `column`. */
export function noBlock(memberId: string, column: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} not in (${blockedEitherWay(memberId)})`;
}

/** The rule of privacy: a thread and its messages are for its author and its responder alone. */
export function inOwnThread(memberId: string, table: "threads" | "messages"): RawBuilder<boolean> {
  const [author, responder] = [`${table}.authorId`, `${table}.responderId`];
  return sql`(
    (${sql.ref(author)} = ${memberId} and ${noBlock(memberId, responder)}) or
    (${sql.ref(responder)} = ${memberId} and ${noBlock(memberId, author)})
  ) and exists (
    select 1 from requests
    where requests.id = ${sql.ref(`${table}.requestId`)} and requests.status <> 'removed'
  )`;
}
