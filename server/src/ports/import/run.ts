import { readFile, stat } from "node:fs/promises";
import { isDeepStrictEqual } from "node:util";
import { directoryOf } from "@maritime/domain/ports/directory";
import type { ImportedPort } from "@maritime/domain/ports/imported";
import type { SourceKind } from "@maritime/domain/ports/port";
import { decodeText } from "@maritime/domain/tables/decode";
import { readTable, type Table } from "@maritime/domain/tables/table";
import type { Context } from "../../context";
import { latestCursor, readImportedPorts, storeImport } from "../store";
import { FACT_HEADINGS } from "./index-facts";
import { planIndex } from "./index-plan";
import { INDEX_HEADINGS, INDEX_NUMBER, MAIN_NAME } from "./index-rows";
import { planOperator } from "./operator-plan";
import { OPERATOR_HEADINGS } from "./operator-rows";
import { headingKey, type Remark } from "./sheet";

const MAX_BYTES = 50 * 1024 * 1024;
const MAX_ROWS = 100_000;

export interface ImportReport {
  kind: SourceKind;
  /** Port ids. */
  added: string[];
  changed: string[];
  unchanged: number;
  skipped: Remark[];
  notes: Remark[];
  /** Columns of the index that the file lacks, whose facts stay unknown. */
  missingColumns: string[];
}

const KNOWN_KEYS = new Set(
  [...INDEX_HEADINGS, ...FACT_HEADINGS, ...OPERATOR_HEADINGS].map(headingKey),
);

async function readPortTable(path: string): Promise<Table> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new Error(`There is no file at ${path}.`);
  if (file.size > MAX_BYTES) throw new Error("The file is over the limit of 50 MB.");
  return readTable(decodeText(await readFile(path)), {
    isHeading: (cell) => KNOWN_KEYS.has(headingKey(cell)),
    maxRows: MAX_ROWS,
  });
}

function absent(wanted: string[], from: string[]): string[] {
  const keys = from.map(headingKey);
  return wanted.filter((heading) => heading !== "" && !keys.includes(headingKey(heading)));
}

function kindOf({ headings }: Table): SourceKind {
  const keys = headings.map(headingKey);
  const twice = headings.find((_, at) => KNOWN_KEYS.has(keys[at]!) && keys.indexOf(keys[at]!) < at);
  if (twice) throw new Error(`The column “${twice}” appears twice.`);
  if (absent([INDEX_NUMBER, MAIN_NAME], headings).length < 2) {
    const [missing] = absent(INDEX_HEADINGS, headings);
    if (missing) throw new Error(`This World Port Index lacks the column “${missing}”.`);
    return "worldPortIndex";
  }
  // The operator's word wins, so a file that only resembles one must not be taken for it.
  const [stranger] = absent(headings, OPERATOR_HEADINGS);
  if (keys.includes("id") && stranger === undefined) return "operator";
  const cause = keys.includes("id")
    ? `The column “${stranger}” is not known: correct or remove it.`
    : "This is not the World Port Index, and it has no id column.";
  throw new Error(`${cause} Your own port data takes the columns ${OPERATOR_HEADINGS.join(", ")}.`);
}

/** Imports either kind of file, in one transaction. It throws, changing nothing, on any other. */
export async function importPorts(
  { db, clock }: Pick<Context, "db" | "clock">,
  path: string,
  progress: (text: string) => void,
): Promise<ImportReport> {
  const table = await readPortTable(path);
  const kind = kindOf(table);
  progress(`Read ${table.rows.length} rows`);

  // Planned before the transaction, so that a running server's writes wait only for the store.
  const basedOn = await latestCursor(db);
  const stored = await readImportedPorts(db);
  const directory = directoryOf(stored);
  const imported = new Map(stored.map((port) => [directory.find(port.place.id)!.id, port]));
  const plan = (kind === "operator" ? planOperator : planIndex)(
    table,
    { directory, imported },
    progress,
  );

  const importedAt = new Date(clock()).toISOString();
  const changes = plan.entries.flatMap(({ place, layer }): ImportedPort[] => {
    const before = imported.get(place.id);
    const after = {
      ...before,
      place,
      [kind]: { ...layer, importedAt: before?.[kind]?.importedAt },
    };
    return isDeepStrictEqual(before, after) ? [] : [{ ...after, [kind]: { ...layer, importedAt } }];
  });
  progress(`Storing ${changes.length} ports`);
  await storeImport(db, changes, { basedOn, importedAt });

  const ids = changes.map(({ place }) => place.id);
  const byLine = (a: Remark, b: Remark): number => a.line - b.line;
  return {
    kind,
    added: ids.filter((id) => !directory.find(id)),
    changed: ids.filter((id) => directory.find(id)),
    unchanged: plan.entries.length - changes.length,
    skipped: plan.skipped.sort(byLine),
    notes: plan.notes.sort(byLine),
    missingColumns: kind === "operator" ? [] : absent(FACT_HEADINGS, table.headings),
  };
}
