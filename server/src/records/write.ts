import type { Collection } from "@maritime/domain/records/collections";
import { isLive, isSameJson } from "@maritime/domain/records/content";
import type { Content } from "@maritime/domain/records/wire";
import { sql } from "kysely";
import { turnAway } from "../accounts/standing";
import type { Standing } from "../accounts/tables";
import type { Database } from "../database/tables";
import type { Refused } from "../http/refused";
import { type StoredRecord, valueOf } from "./read";
import { linkOf, refuseByRules, refuseOverLimit } from "./rules";
import type { RecordRow } from "./tables";
import { newVersion, restored } from "./versions";

export interface Write {
  ownerId: string;
  collection: Collection;
  id: string;
  /** Null deletes. */
  value: Content | null;
  base: string | null;
  /** The newest version that the caller holds. */
  known: string | null;
}

export type Outcome =
  | { is: "written"; row: RecordRow }
  | { is: "unchanged" | "conflict"; row: StoredRecord }
  | { is: "refused"; refusal: Refused };

/** What a write meets, read after its owner's counter is locked. */
interface Found {
  ownerId: string;
  standing: Standing;
  issued: string | null;
  version: string | null;
  value: string | null;
}

/** Locks each owner's counter until the commit, always in one order, so batches cannot deadlock. */
export async function advanceCounters(
  transaction: Database,
  ownerIds: string[],
): Promise<Map<string, number>> {
  const values = sql.join([...ownerIds].sort().map((ownerId) => sql`(${ownerId}, 1)`));
  const { rows } = await sql<{ ownerId: string; counter: number }>`
    insert into "recordCounters" ("ownerId", counter) values ${values}
    on conflict ("ownerId") do update set counter = "recordCounters".counter + 1
    returning "ownerId", counter`.execute(transaction);
  return new Map(rows.map(({ ownerId, counter }) => [ownerId, counter]));
}

async function findAll(transaction: Database, writes: Write[]): Promise<Map<string, Found>> {
  const values = sql.join(
    writes.map((w) => sql`(${w.ownerId}, ${w.collection}, ${w.id}, ${w.known})`),
  );
  const row = sql.raw(`from records r
    where r."ownerId" = w."ownerId" and r.collection = w.collection and r.id = w.id`);
  // Subqueries, not joins: a join planned while the tables were small goes on scanning them whole.
  const { rows } = await sql<Found>`
    with w ("ownerId", collection, id, known) as (values ${values})
    select w."ownerId",
      (select standing from members m where m.id = w."ownerId") as standing,
      (select version from "recordVersions" v
        where v."ownerId" = w."ownerId" and v.version = w.known) as issued,
      (select version ${row}) as version,
      (select value ${row}) as value
    from w`.execute(transaction);
  return new Map(rows.map((found) => [found.ownerId, found]));
}

async function store(transaction: Database, rows: RecordRow[]): Promise<void> {
  const records = rows.map(
    (r) =>
      sql`(${r.ownerId}, ${r.collection}, ${r.id}, ${r.counter}, ${r.version}, ${r.size}, ${r.linkId}, ${r.value})`,
  );
  await sql`
    insert into records ("ownerId", collection, id, counter, version, size, "linkId", value)
    values ${sql.join(records)}
    on conflict ("ownerId", collection, id) do update set counter = excluded.counter,
      version = excluded.version, size = excluded.size, "linkId" = excluded."linkId",
      value = excluded.value`.execute(transaction);
  const versions = rows.map(({ ownerId, version }) => sql`(${ownerId}, ${version})`);
  await sql`
    insert into "recordVersions" ("ownerId", version) values ${sql.join(versions)}
  `.execute(transaction);
}

/** Deleting a vessel only marks her, so that saved work still opens. */
function valueAfter({ collection, value }: Write, held: Content | null, now: number) {
  if (value || collection !== "vessels" || !held) return value;
  return isLive(held) ? { ...held, deletedAt: new Date(now).toISOString() } : held;
}

async function decide(
  transaction: Database,
  write: Write,
  found: Found | undefined,
  counter: number,
  now: number,
): Promise<Outcome> {
  const { ownerId, collection, id } = write;
  // The account may have been deleted since the call was let in.
  if (!found || found.standing === "deleted") {
    return { is: "refused", refusal: turnAway("ACCOUNT_DELETED") };
  }
  if (write.known && !found.issued) return { is: "refused", refusal: restored() };

  const held = valueOf(found);
  const value = valueAfter(write, held, now);
  if (found.version) {
    const row = { ownerId, collection, id, version: found.version, value: found.value };
    // Before every refusal, so that the retry of a write that has landed always succeeds.
    if (isSameJson(held, value)) return { is: "unchanged", row };
    if (write.base !== found.version) return { is: "conflict", row };
  }
  const refusal =
    (await refuseByRules(transaction, write, value)) ??
    (value && !held ? await refuseOverLimit(transaction, ownerId, counter) : null);
  if (refusal) return { is: "refused", refusal };

  const text = value && JSON.stringify(value);
  const stored = { value: text, size: text?.length ?? 0, linkId: linkOf(collection, value) };
  const row = { ownerId, collection, id, counter, version: newVersion(counter), ...stored };
  return { is: "written", row };
}

/** Decides and stores writes of different owners in one transaction. */
export function commitWrites(db: Database, writes: Write[], now: number): Promise<Outcome[]> {
  return db.transaction().execute(async (transaction) => {
    const ownerIds = writes.map(({ ownerId }) => ownerId);
    const counters = await advanceCounters(transaction, ownerIds);
    const found = await findAll(transaction, writes);
    const outcomes: Outcome[] = [];
    for (const write of writes) {
      const counter = counters.get(write.ownerId) ?? 0;
      outcomes.push(await decide(transaction, write, found.get(write.ownerId), counter, now));
    }
    const rows = outcomes.flatMap((outcome) => (outcome.is === "written" ? [outcome.row] : []));
    if (rows.length > 0) await store(transaction, rows);
    return outcomes;
  });
}
