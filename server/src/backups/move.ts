import { type Kysely, sql } from "kysely";
import type { Database } from "../database/tables";

type AnyTables = Kysely<Record<string, Record<string, unknown>>>;

/** Well under PostgreSQL's 65,535 parameters a statement, and little memory for large records. */
const ROWS_A_STATEMENT = 200;

/** The tables of a SQLite database, each after those that it refers to. */
async function tablesInOrder(db: AnyTables): Promise<string[]> {
  const ordered = new Set<string>();
  async function add(table: string): Promise<void> {
    const { rows } = await sql<{ parent: string }>`
      select "table" as parent from pragma_foreign_key_list(${table})`.execute(db);
    for (const { parent } of rows) if (parent !== table) await add(parent);
    ordered.add(table);
  }
  for (const { name } of await db.introspection.getTables()) await add(name);
  return [...ordered];
}

async function copyTable(from: AnyTables, to: AnyTables, table: string): Promise<number> {
  let batch: Record<string, unknown>[] = [];
  let count = 0;
  async function flush(): Promise<void> {
    if (batch.length > 0) await to.insertInto(table).values(batch).execute();
    count += batch.length;
    batch = [];
  }
  for await (const row of from.selectFrom(table).selectAll().stream()) {
    if (batch.push(row) === ROWS_A_STATEMENT) await flush();
  }
  await flush();
  return count;
}

/**
 * Copies every row, keys included, from SQLite into a PostgreSQL database that has no members,
 * in one transaction. Both must be in this build's format. Gives the number of rows.
 */
export function copyDatabase(sqlite: Database, postgres: Database): Promise<number> {
  return postgres.transaction().execute(async (transaction) => {
    if (await transaction.selectFrom("members").select("id").limit(1).executeTakeFirst()) {
      throw new Error("That PostgreSQL database has members already. Nothing was changed.");
    }
    const [from, to] = [sqlite, transaction] as unknown as [AnyTables, AnyTables];
    const tables = await tablesInOrder(from);
    // A first start leaves rows of its own.
    for (const table of tables.toReversed()) await to.deleteFrom(table).execute();
    let count = 0;
    for (const table of tables) count += await copyTable(from, to, table);
    return count;
  });
}
