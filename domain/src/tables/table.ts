import { formatPlain } from "../numbers/format";
import { SAVE_AS_CSV, TableError } from "./error";
import { findLayout } from "./layout";
import { splitRows, type Row } from "./rows";

export interface TableRow extends Row {
  /** Why the row's cells cannot be trusted to stand under their headings, or null. */
  fault: string | null;
}

export interface Table {
  separator: string;
  /** One a column. All are "" when the text starts straight with its data. */
  headings: string[];
  /** The row above the headings, which may group them: "Speed" over "Laden" and "Ballast". */
  above: string[];
  /** Every row has as many cells as there are headings. */
  rows: TableRow[];
}

export interface TableOptions {
  /** Whether a cell is a heading that the caller knows. It tells the headings from a title. */
  isHeading: (cell: string) => boolean;
  maxRows: number;
}

const MAX_COLUMNS = 250;
/** Room for headings that are printed again on each page. */
const SPARE_ROWS = 200;

function filledWidth(cells: string[]): number {
  let width = cells.length;
  while (width > 0 && cells[width - 1] === "") width--;
  return width;
}

function fit(cells: string[], width: number): string[] {
  if (cells.length >= width) return cells.slice(0, width);
  return cells.concat(new Array<string>(width - cells.length).fill(""));
}

/** Drops a byte-order mark and Excel's "sep=;" line, and keeps every line's number. */
function normalise(text: string): string {
  return text
    .replace(/^\uFEFF/, "")
    .replace(/\r\n?/g, "\n")
    .replace(/^"?sep=."?(?=\n)/i, "");
}

const FILLED = /[^\s,;|]/;

/** Cuts off the empty rows at both ends, of which a spreadsheet may save a million. */
function trimEmptyRows(text: string): { text: string; linesBefore: number } {
  const start = text.lastIndexOf("\n", text.search(FILLED)) + 1;
  let last = text.length - 1;
  while (last > start && "\n\t ,;|".includes(text.charAt(last))) last--;
  const end = text.indexOf("\n", last);
  return {
    text: text.slice(start, end < 0 ? undefined : end),
    linesBefore: text.slice(0, start).split("\n").length - 1,
  };
}

/**
 * Reads a CSV file or pasted cells as spreadsheets save them: with any usual separator, titles
 * above the headings, and empty rows. Throws a `TableError` when the text cannot be read rightly.
 */
export function readTable(source: string, { isHeading, maxRows }: TableOptions): Table {
  if (source.includes("\0")) {
    throw new TableError("NOT_TEXT", `This is not UTF-8 text. ${SAVE_AS_CSV}`);
  }
  const { text, linesBefore } = trimEmptyRows(normalise(source));
  if (!/[^\s,;|"]/.test(text)) {
    throw new TableError("EMPTY", "There is nothing to read: the file or text is empty.");
  }

  const { separator, firstRow, hasHeadings } = findLayout(text, isHeading);
  const limit = firstRow + maxRows + SPARE_ROWS;
  const { rows, badQuoteLine } = splitRows(text, separator, limit);
  if (badQuoteLine !== null) {
    throw new TableError(
      "BAD_QUOTES",
      `Line ${linesBefore + badQuoteLine} has a quotation mark that does not enclose a whole cell. Remove it, or save the file again from your spreadsheet.`,
    );
  }

  const first = rows[firstRow]?.cells ?? [];
  const headingText = hasHeadings ? first.join("\n") : null;
  const body = rows
    .slice(hasHeadings ? firstRow + 1 : firstRow)
    .filter(({ cells }) => cells[0] !== first[0] || cells.join("\n") !== headingText);
  if (body.length > maxRows || rows.length >= limit) {
    throw new TableError(
      "TOO_MANY_ROWS",
      `This has more than ${formatPlain(maxRows)} rows, which is the limit. Split it into smaller files.`,
    );
  }

  // A tab is never typed inside a cell, so pasted cells that overhang are only an unnamed column.
  const room = separator === "\t" ? Infinity : first.length;
  const width = body.reduce(
    (widest, { cells }) => Math.max(widest, Math.min(room, filledWidth(cells))),
    filledWidth(first),
  );
  if (width > MAX_COLUMNS) {
    throw new TableError(
      "TOO_MANY_COLUMNS",
      `This has more than ${MAX_COLUMNS} columns, which is the limit. Delete those that are not needed.`,
    );
  }

  const usualLength = Math.max(room, body[body.length >> 1]?.cells.length ?? 0);
  const faultOf = (cells: string[]): string | null =>
    filledWidth(cells) > room || cells.length > usualLength
      ? `This row has ${cells.length} cells under ${room} headings. Put quotation marks around any cell that holds “${separator}”.`
      : null;
  return {
    separator,
    headings: fit(hasHeadings ? first : [], width),
    above: fit(rows[firstRow - 1]?.cells ?? [], width),
    rows: body.map(({ line, cells }) => ({
      line: linesBefore + line,
      cells: fit(cells, width),
      fault: faultOf(cells),
    })),
  };
}
