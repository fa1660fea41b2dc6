import type { Table } from "../../tables/table";
import { guessColumns } from "./headings";

const TWO_WORDS = /([a-z]+) ?\/ ?([a-z]+)/i;

/** "Speed L/B" as "Speed L" and "Speed B", when those head two different columns of ours. */
function halvesOf(written: string): string[] | null {
  const heading = written.slice(0, 100).replace(/\bg ?\/ ?b\b/i, "Grain/Bale");
  if (!TWO_WORDS.test(heading)) return null;
  const halves = ["$1", "$2"].map((word) => heading.replace(TWO_WORDS, word));
  return guessColumns(halves).every(Boolean) ? halves : null;
}

function splitCell(cell: string): string[] {
  const halves = cell.split("/").map((half) => half.trim());
  const [first = "", second = ""] = halves;
  if (halves.length !== 2 || !/\d/.test(cell)) return [cell, cell];
  // "1,650,000/1,600,000 cbft" names its unit once.
  return [/\d$/.test(first) ? first + (/ ?[a-z].*/i.exec(second)?.[0] ?? "") : first, second];
}

/** Makes two columns of one that holds pairs, such as "13.5/14" under "Speed L/B". */
export function splitPairs(table: Table): Table {
  // A lone figure could be either half, so its column is left for the user.
  const holdsPairs = (index: number) =>
    table.rows.every(({ cells: { [index]: cell = "" } }) => cell.includes("/") || !/\d/.test(cell));
  const halves = table.headings.map((heading, index) => {
    const both = halvesOf(heading);
    return both && holdsPairs(index) ? both : null;
  });
  if (!halves.some(Boolean)) return table;
  return {
    ...table,
    headings: table.headings.flatMap((heading, index) => halves[index] ?? heading),
    rows: table.rows.map((row) => ({
      ...row,
      cells: row.cells.flatMap((cell, index) => (halves[index] ? splitCell(cell) : cell)),
    })),
  };
}
