import { type ChangesPage, counterOf } from "@maritime/domain/records/wire";
import type { Database } from "../database/tables";
import { valueOf } from "./read";

/** A page ends once it holds this much text, so that it crosses a slow link before a timeout. */
const MAX_PAGE_SIZE = 512 * 1024;

/** The owner's rows that changed after a cursor, oldest change first, tombstones included. */
export async function readChanges(
  db: Database,
  ownerId: string,
  after: string | null,
  limit: number,
): Promise<ChangesPage> {
  const since = (counter: number) =>
    db.selectFrom("records").where("ownerId", "=", ownerId).where("counter", ">", counter);
  const ahead = since(counterOf(after)).orderBy("counter");

  const sizes = await ahead
    .select(["counter", "version", "size"])
    .limit(limit + 1)
    .execute();
  let room = MAX_PAGE_SIZE;
  const fitting = sizes.slice(0, limit).filter(({ size }) => (room -= size) + size > 0);
  const last = fitting.at(-1);
  if (!last) return { changes: [], cursor: after, remaining: sizes.length };

  const rows = await ahead
    .select(["collection", "id", "version", "value"])
    .where("counter", "<=", last.counter)
    .execute();
  // A row that was written again between the two reads has moved beyond this page.
  const isLastPage = rows.length === sizes.length;
  const { remaining } = isLastPage
    ? { remaining: 0 }
    : await since(last.counter)
        .select(({ fn }) => fn.countAll<number>().as("remaining"))
        .executeTakeFirstOrThrow();
  const changes = rows.map((row) => ({ ...row, value: valueOf(row) }));
  return { changes, cursor: last.version, remaining };
}
