import type { DecimalMark } from "../numbers/format";
import { readNumber } from "../numbers/read";

export interface FigureColumn {
  texts: string[];
  /** Rules out a reading: no draft is 12,800 m, and no latitude 51,950°. */
  isPossible?: (value: number) => boolean;
}

export type Figure =
  { value: number } | { code: "NOT_A_NUMBER" | "AMBIGUOUS_NUMBER"; message: string };

export type FigureReader = (text: string) => Figure;

const MARKS: DecimalMark[] = [".", ","];

/** The decimal mark that a text proves its writer to use, if it proves one. */
function provenMark(text: string, { isPossible }: FigureColumn): DecimalMark | null {
  const last = /[.,](?=\d*$)/.exec(text)?.[0];
  const read = last ? readNumber(text, ".") : null;
  if (!read) return null;
  if (read.ambiguous) {
    const possible = MARKS.filter((mark) => isPossible?.(readNumber(text, mark)?.value ?? 0));
    return possible.length === 1 ? (possible[0] ?? null) : null;
  }
  const groupsThousands = text.indexOf(last ?? "") !== text.lastIndexOf(last ?? "");
  return (last === ".") === groupsThousands ? "," : ".";
}

function soleMark(marks: (DecimalMark | null)[]): DecimalMark | null {
  const found = MARKS.filter((mark) => marks.includes(mark));
  return found.length === 1 ? (found[0] ?? null) : null;
}

/**
 * A reader for each column of figures. Text with two readings, such as "1.250", takes the only one
 * that is possible, else the mark that its column proves, else the one that the whole table proves,
 * else `fallback`. With none of these it is refused by name, never guessed.
 */
export function figureReaders(
  columns: FigureColumn[],
  fallback: DecimalMark | null = null,
): FigureReader[] {
  // Most tables have no such text, so the proofs are gathered only when one is met.
  let proofs: (DecimalMark | null)[][] | undefined;
  function markOfColumn(index: number): DecimalMark | null {
    proofs ??= columns.map((column) => [
      ...new Set(column.texts.map((text) => provenMark(text, column))),
    ]);
    return soleMark(proofs[index] ?? []) ?? soleMark(proofs.flat()) ?? fallback;
  }

  return columns.map((column, index) => (text) => {
    const read = readNumber(text, ".");
    if (!read) return { code: "NOT_A_NUMBER", message: `“${text.slice(0, 40)}” is not a number.` };
    if (!read.ambiguous) return { value: read.value };

    const mark = provenMark(text, column) ?? markOfColumn(index);
    if (mark) return { value: readNumber(text, mark)?.value ?? read.value };
    const whole = text.replace(/[.,]/, "");
    return {
      code: "AMBIGUOUS_NUMBER",
      message: `“${text}” could be ${whole} or ${Number(whole) / 1000}. Write it without a thousands separator.`,
    };
  });
}
