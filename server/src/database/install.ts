import type { Database } from "./tables";

export async function readInstall(db: Database, name: string): Promise<string | null> {
  const row = await db
    .selectFrom("install")
    .select("value")
    .where("name", "=", name)
    .executeTakeFirst();
  return row?.value ?? null;
}

export async function writeInstall(db: Database, name: string, value: string): Promise<void> {
  await db
    .insertInto("install")
    .values({ name, value })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ value }))
    .execute();
}

/** Stores `value` unless there is one already. Processes that race all get the winner's. */
export async function settleInstall(db: Database, name: string, value: string): Promise<string> {
  await db
    .insertInto("install")
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await readInstall(db, name)) ?? value;
}
