import { Migrator } from "kysely";
import { readInstall, writeInstall } from "./install";
import { MIGRATIONS, STORED_FORMAT } from "./migrations";
import type { Database } from "./tables";

/** The format that the database is in: 0 when it is new. Throws if this build is too old for it. */
export async function checkFormat(db: Database): Promise<number> {
  const tables = await db.introspection.getTables();
  if (!tables.some(({ name }) => name === "install")) return 0;
  const format = Number(await readInstall(db, "format"));
  if (format > STORED_FORMAT) {
    throw new Error(
      `The database is in format ${format}, and this release reads up to format ${STORED_FORMAT}. ` +
        "Nothing was changed. Run a newer release.",
    );
  }
  return format;
}

/** One transaction under a lock, so processes may start together and a crash leaves no half. */
export async function migrate(db: Database): Promise<void> {
  const format = await checkFormat(db);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error) throw error;
  if (format < STORED_FORMAT) await writeInstall(db, "format", String(STORED_FORMAT));
}
