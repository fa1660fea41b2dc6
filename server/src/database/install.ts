import type { Database } from "./tables";

/** Changed by each restore, which tells a running server to drop what it holds in memory. */
export const RESTORE_MARK = "restoreMark";
export const RESTORE_NOTICED_MS = 600;

/** Where the server last listened, for the links that the operator's command prints. */
export const SERVED_AT = "servedAt";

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
    .onConflict((conflict) =>
      conflict.column("name").doUpdateSet({ value }).where("install.value", "!=", value),
    )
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
