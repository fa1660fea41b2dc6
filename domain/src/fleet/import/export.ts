import Papa from "papaparse";
import type { DecimalMark } from "../../numbers/format";
import { readNumber } from "../../numbers/read";
import { FIGURE_NAMES } from "../figures";
import type { Vessel } from "../vessel";
import { guardText } from "./formulas";
import { TARGETS } from "./targets";

/** Without it, Excel reads UTF-8 as its local encoding and garbles names. */
const BYTE_ORDER_MARK = "\uFEFF";

function figureCell(value: number | null, mark: DecimalMark): string {
  if (value === null) return "";
  const plain = String(value).includes("e") ? value.toFixed(30) : String(value);
  // "12.345" could be read as twelve thousand; "12.3450" cannot.
  return (readNumber(plain, ".")?.ambiguous ? `${plain}0` : plain).replace(".", mark);
}

const HEADINGS = (["name", "imo", ...FIGURE_NAMES] as const).map((key) => TARGETS[key].label);

/** Whether a file has the headings of an export, where no ship takes more than one row. */
export function isExport(headings: string[]): boolean {
  return HEADINGS.every((heading, place) => headings[place] === heading);
}

/** The fleet as a CSV file that a spreadsheet with the given decimal mark opens directly. */
export function exportFleet(fleet: readonly Vessel[], mark: DecimalMark): string {
  const data = fleet
    .filter(({ deletedAt }) => !deletedAt)
    .map((vessel) => [
      guardText(vessel.name),
      vessel.imo ?? "",
      ...FIGURE_NAMES.map((figure) => figureCell(vessel[figure], mark)),
    ]);
  const csv = Papa.unparse([HEADINGS, ...data], {
    delimiter: mark === "," ? ";" : ",",
    // A name is always quoted, so that no other separator can start a cell inside it.
    quotes: [true],
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
