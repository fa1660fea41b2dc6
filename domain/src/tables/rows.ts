import Papa from "papaparse";

export interface Row {
  /** The line of the text on which the row starts, from 1. */
  line: number;
  /** Trimmed. */
  cells: string[];
}

export interface SplitText {
  rows: Row[];
  /** The line of a quotation mark that is never closed, where the reading stopped. */
  badQuoteLine: number | null;
}

function countLineBreaks(cells: string[]): number {
  let count = 0;
  for (const cell of cells) if (cell.includes("\n")) count += cell.split("\n").length - 1;
  return count;
}

/** The first `limit` rows that are not empty. Lines must end in "\n". */
export function splitRows(text: string, separator: string, limit: number): SplitText {
  const split: SplitText = { rows: [], badQuoteLine: null };
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: "\n",
    step({ data, errors }, parser) {
      if (errors.some(({ type }) => type === "Quotes")) split.badQuoteLine = line;
      else if (data.some((cell) => /\S/.test(cell))) {
        split.rows.push({ line, cells: data.map((cell) => cell.trim()) });
      }
      line += 1 + countLineBreaks(data);
      if (split.badQuoteLine !== null || split.rows.length >= limit) parser.abort();
    },
  });
  return split;
}
