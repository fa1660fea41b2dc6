import { randomBytes } from "node:crypto";
import type { ImportedPort, PortChanges } from "@maritime/domain/ports/imported";
import { writeInstall } from "../database/install";
import type { Database } from "../database/tables";

const PAGE_SIZE = 500;
const ROWS_PER_STATEMENT = 500;

/** A cursor names the import as well as the revision, so one from before a restore is known. */
const cursorOf = (row: { revision: number; importId: string }): string =>
  `${row.revision}.${row.importId}`;

const revisionOf = (cursor: string): number => Number(/^(\d{1,9})\./.exec(cursor)?.[1] ?? 0);

/** The cursor of the latest change; "" before the first import. */
export async function latestCursor(db: Database): Promise<string> {
  const row = await db
    .selectFrom("importedPorts")
    .select(["revision", "importId"])
    .orderBy("revision", "desc")
    .limit(1)
    .executeTakeFirst();
  return row ? cursorOf(row) : "";
}

export async function readImportedPorts(db: Database): Promise<ImportedPort[]> {
  const rows = await db.selectFrom("importedPorts").select("record").orderBy("revision").execute();
  return rows.map(({ record }) => JSON.parse(record) as ImportedPort);
}

export async function readPortChanges(db: Database, after: string): Promise<PortChanges> {
  const known = await db
    .selectFrom("portImports")
    .select("id")
    .where("id", "=", after.slice(after.indexOf(".") + 1))
    .executeTakeFirst();
  const from = known ? after : "";
  const rows = await db
    .selectFrom("importedPorts")
    .selectAll()
    .where("revision", ">", revisionOf(from))
    .orderBy("revision")
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = rows.slice(0, PAGE_SIZE);
  const last = page.at(-1);
  return {
    reset: from !== after,
    ports: page.map(({ record }) => JSON.parse(record) as ImportedPort),
    cursor: last ? cursorOf(last) : from,
    more: rows.length > PAGE_SIZE,
  };
}

/** Stores an import in one transaction, unless another has been stored since `basedOn`. */
export async function storeImport(
  db: Database,
  ports: readonly ImportedPort[],
  { basedOn, importedAt }: { basedOn: string; importedAt: string },
): Promise<void> {
  if (ports.length === 0) return;
  const importId = randomBytes(6).toString("hex");
  const rows = ports.map((port, index) => ({
    id: port.place.id,
    revision: revisionOf(basedOn) + index + 1,
    importId,
    record: JSON.stringify(port),
  }));
  await db.transaction().execute(async (transaction) => {
    // On PostgreSQL this row's lock makes a second import wait here.
    await writeInstall(transaction, "portImport", importId);
    if ((await latestCursor(transaction)) !== basedOn) {
      throw new Error(
        "Another import finished meanwhile. Nothing was changed: run this one again.",
      );
    }
    await transaction.insertInto("portImports").values({ id: importId, importedAt }).execute();
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      await transaction
        .insertInto("importedPorts")
        .values(rows.slice(start, start + ROWS_PER_STATEMENT))
        .onConflict((conflict) =>
          conflict.column("id").doUpdateSet(({ ref }) => ({
            revision: ref("excluded.revision"),
            importId,
            record: ref("excluded.record"),
          })),
        )
        .execute();
    }
  });
}
