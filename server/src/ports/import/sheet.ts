import { figureReaders } from "@maritime/domain/tables/decimals";
import type { Table, TableRow } from "@maritime/domain/tables/table";

/** Why one row cannot be used. The others go on. */
export class BadRow extends Error {}

export interface Remark {
  line: number;
  message: string;
}

/** Headings match whatever their case, spaces and punctuation. */
export function headingKey(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z0-9]/g, "");
}

export interface Range {
  min: number;
  max: number;
  whole?: boolean;
}

export const LATITUDE: Range = { min: -90, max: 90 };
export const LONGITUDE: Range = { min: -180, max: 180 };

/** No ship draws more, so a greater figure is a slip, or is in feet. */
export const DEEPEST_DRAFT_M = 30;

const within = (value: number, { min, max, whole }: Range): boolean =>
  value >= min && value <= max && (!whole || Number.isInteger(value));

/** One row, read by heading. A column that the file lacks reads as blank. */
export interface Cells {
  line: number;
  text(heading: string): string;
  /** Null for a blank. Throws a BadRow for anything else that is not in the column's range. */
  figure(heading: string): number | null;
}

const BLANK = /^([-–—]|n\/?a|#n\/a|null|unknown)?$/i;

/** Reads each row with `read`, and sets aside those that it finds bad. */
export function readRows<Value>(
  table: Table,
  ranges: Record<string, Range>,
  read: (cells: Cells) => Value,
): { values: Value[]; skipped: Remark[] } {
  const keys = table.headings.map(headingKey);
  const columns = new Map<string, number>();
  function textOf({ cells }: TableRow, heading: string): string {
    if (!columns.has(heading)) columns.set(heading, keys.indexOf(headingKey(heading)));
    const cell = cells[columns.get(heading)!] ?? "";
    // "NA" is Namibia.
    return BLANK.test(cell) && !(cell === "NA" && /country/i.test(heading)) ? "" : cell;
  }

  const bareFigure = (row: TableRow, heading: string): string =>
    textOf(row, heading).replace(/(?<=\d) ?[m°]$/, "");
  const numeric = Object.entries(ranges);
  const readers = figureReaders(
    numeric.map(([heading, range]) => ({
      texts: table.rows.map((row) => bareFigure(row, heading)),
      isPossible: (value) => within(value, range),
    })),
  );
  function figureOf(row: TableRow, heading: string): number | null {
    const cell = bareFigure(row, heading);
    if (cell === "") return null;
    const range = ranges[heading]!;
    const figure = readers[numeric.findIndex(([name]) => name === heading)]!(cell);
    if (!("value" in figure)) throw new BadRow(`${heading}: ${figure.message}`);
    if (within(figure.value, range)) return figure.value;
    const kind = range.whole ? "a whole number " : "";
    throw new BadRow(
      `${heading} is ${cell}, and must be ${kind}from ${range.min} to ${range.max}.`,
    );
  }

  const values: Value[] = [];
  const skipped: Remark[] = [];
  for (const row of table.rows) {
    try {
      if (row.fault) throw new BadRow(row.fault);
      values.push(
        read({
          line: row.line,
          text: (heading) => textOf(row, heading).replace(/\s+/g, " "),
          figure: (heading) => figureOf(row, heading),
        }),
      );
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      skipped.push({ line: row.line, message: error.message });
    }
  }
  return { values, skipped };
}

/** Yes or no as people and spreadsheets write them; null for a blank. */
export function yesOrNo(cells: Cells, heading: string): boolean | null {
  const word = cells.text(heading);
  if (word === "") return null;
  if (/^(y|yes|true|1)$/i.test(word)) return true;
  if (/^(n|no|false|0)$/i.test(word)) return false;
  throw new BadRow(`${heading} is “${word.slice(0, 40)}”, and must be yes or no.`);
}

export function limited(heading: string, value: string, max: number): string {
  if (value.length > max) throw new BadRow(`${heading} is over the limit of ${max} characters.`);
  return value;
}
