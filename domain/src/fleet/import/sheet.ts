import type { DecimalMark } from "../../numbers/format";
import { TableError } from "../../tables/error";
import { readTable, type Table } from "../../tables/table";
import type { Vessel } from "../vessel";
import { readRows } from "./cells";
import { guessColumns, isKnownHeading, joinHeadings } from "./headings";
import { planImport, type PlannedRow } from "./plan";
import type { Columns } from "./targets";

export const MAX_IMPORT_MB = 5;
export const MAX_IMPORT_ROWS = 5000;

/** A fleet list as it was read, with the settings that the user may correct. */
export interface FleetSheet {
  table: Table;
  columns: Columns;
  /** The user's answer, when a figure such as "250.000" could be read two ways. */
  mark: DecimalMark | null;
}

/** Takes a file's size, so that a huge one is refused before it is read. */
export function checkImportSize(bytes: number): void {
  if (bytes <= MAX_IMPORT_MB * 1024 * 1024) return;
  throw new TableError(
    "TOO_LARGE",
    `This is larger than ${MAX_IMPORT_MB} MB, which is the limit. Split it into smaller files.`,
  );
}

/** Reads a CSV file or pasted cells, and guesses its columns. Throws a `TableError`. */
export function readFleetSheet(text: string): FleetSheet {
  checkImportSize(text.length);
  const table = joinHeadings(
    readTable(text, { isHeading: isKnownHeading, maxRows: MAX_IMPORT_ROWS }),
  );
  if (table.rows.length === 0) {
    throw new TableError(
      "EMPTY",
      "There are no vessels under the headings. Put one vessel on each row.",
    );
  }
  return { table, columns: guessColumns(table.headings), mark: null };
}

/** Whether any column says which vessel a row is about. */
export function namesVessels({ columns }: FleetSheet): boolean {
  return columns.includes("name") || columns.includes("imo");
}

export function previewImport(
  { table, columns, mark }: FleetSheet,
  fleet: readonly Vessel[],
): PlannedRow[] {
  return planImport(readRows(table, columns, mark), fleet);
}
