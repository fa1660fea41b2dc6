import { splitRows, type Row } from "./rows";

export interface Layout {
  separator: string;
  /** Which of the rows that are not empty is the table's first. */
  firstRow: number;
  hasHeadings: boolean;
}

const SEPARATORS = ["\t", ";", ",", "|"];
/** How far down the headings are looked for. */
const SAMPLE_ROWS = 30;
const SAMPLE_CHARACTERS = 50_000;
const MAX_HEADING_LENGTH = 100;

function countFilled({ cells }: Row): number {
  return cells.filter(Boolean).length;
}

function isFigure(cell: string): boolean {
  return /^[-+]?\d[\d.,' ]*$/.test(cell);
}

interface Trial extends Layout {
  known: number;
  width: number;
}

function tryLayout(sample: string, separator: string, isHeading: (cell: string) => boolean): Trial {
  const { rows } = splitRows(sample, separator, SAMPLE_ROWS);
  const counts = rows.map(
    ({ cells }) =>
      cells.filter((cell) => cell !== "" && cell.length <= MAX_HEADING_LENGTH && isHeading(cell))
        .length,
  );
  const widths = rows.map(countFilled);
  const widest = Math.max(0, ...widths);
  const known = Math.max(0, ...counts);
  // One known word proves nothing, since a title or a name may hold it too.
  if (known > 1) {
    const firstRow = counts.indexOf(known);
    return { separator, firstRow, hasHeadings: true, known, width: widths[firstRow] ?? 0 };
  }
  const firstRow = Math.max(
    0,
    widths.findIndex((width) => width > 1 || width === widest),
  );
  const hasHeadings = !rows[firstRow]?.cells.some(isFigure);
  // Decimal commas split a row too, so a separator must hold for most rows.
  const width = widths.sort((a, b) => a - b)[widths.length >> 1] ?? 0;
  return { separator, firstRow, hasHeadings, known: 0, width: Math.min(width, 2) };
}

/** Finds the separator and the row of headings: the pair under which most headings are known. */
export function findLayout(text: string, isHeading: (cell: string) => boolean): Layout {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  return SEPARATORS.map((separator) => tryLayout(sample, separator, isHeading)).reduce(
    (best, trial) => ((trial.known - best.known || trial.width - best.width) > 0 ? trial : best),
  );
}
