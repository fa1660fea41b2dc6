import type { DecimalMark } from "../../numbers/format";
import { TableError } from "../../tables/error";
import { readTable, type Table } from "../../tables/table";
import type { Vessel } from "../vessel";
import { readRows } from "./cells";
import { isExport } from "./export";
import { guessColumns, isKnownHeading, joinHeadings } from "./headings";
import { splitPairs } from "./pairs";
import { planImport, type PlannedRow } from "./plan";
import type { Columns } from "./targets";

export const MAX_IMPORT_MB = 5;
export const MAX_IMPORT_ROWS = 5000;
const SAMPLE_ROWS = 40;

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

/** Refuses the layouts that no choice of columns can mend. */
function checkLayout({ headings, rows }: Table, columns: Columns): void {
  if (headings.length === 1) {
    throw new TableError(
      "BAD_LAYOUT",
      "This has only one column. Copy the cells from a spreadsheet, or put commas, semicolons or tabs between them. For a broker's text, use “Paste a description”.",
    );
  }
  const countKnown = (targets: Columns) => targets.filter(Boolean).length;
  const firstCells = rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells[0] ?? "");
  if (countKnown(columns) <= 1 && countKnown(guessColumns(firstCells)) > 2) {
    throw new TableError(
      "BAD_LAYOUT",
      "The headings run down the first column. Put one vessel on each row: copy the table, and paste it into a new sheet with “Transpose”.",
    );
  }
}

/** Reads a CSV file or pasted cells, and guesses its columns. Throws a `TableError`. */
export function readFleetSheet(text: string): FleetSheet {
  checkImportSize(text.length);
  const table = splitPairs(
    joinHeadings(readTable(text, { isHeading: isKnownHeading, maxRows: MAX_IMPORT_ROWS })),
  );
  if (table.rows.length === 0) {
    throw new TableError(
      "EMPTY",
      "There are no vessels under the headings. Put one vessel on each row.",
    );
  }
  const columns = guessColumns(table.headings);
  checkLayout(table, columns);
  return { table, columns, mark: null };
}

/** Whether any column says which vessel a row is about. */
export function namesVessels({ columns }: FleetSheet): boolean {
  return columns.includes("name") || columns.includes("imo");
}

export function previewImport(
  { table, columns, mark }: FleetSheet,
  fleet: readonly Vessel[],
): PlannedRow[] {
  return planImport(readRows(table, columns, mark), fleet, isExport(table.headings));
}
