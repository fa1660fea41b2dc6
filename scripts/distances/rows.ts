import { readFileSync } from "node:fs";
import { CLOSED_BY_DEFAULT, isPassageId, PASSAGE_IDS } from "@maritime/domain/distance/passages";
import type { RouteQuery } from "@maritime/domain/distance/seaRoute";
import { plainDate } from "@maritime/domain/records/fields";
import { decodeText } from "@maritime/domain/tables/decode";
import { readTable } from "@maritime/domain/tables/table";
import * as z from "zod";

const REQUIRED = ["from_lat", "from_lon", "to_lat", "to_lon"];
const MAX_ROWS = 1_000_000;

export interface RouteRow {
  query: RouteQuery;
  /** Every cell by its heading, the ignored ones too. */
  cells: Record<string, string>;
}

function degrees(limit: number) {
  const message = `must be decimal degrees from -${limit} to ${limit}`;
  return z
    .string()
    .regex(/^[-+]?(\d+[.,]?\d*|\.\d+)(e[-+]?\d+)?$/i, message)
    .transform((text) => Number(text.replace(",", ".")))
    .refine((value) => Math.abs(value) <= limit, message);
}

/** Also as counted from 0 to 360, which is how some tables cross the Pacific. */
const longitude = degrees(360).transform((lon) =>
  Math.abs(lon) > 180 ? lon - Math.sign(lon) * 360 : lon,
);

const passages = z
  .string()
  .default("")
  .transform((text) => text.toLowerCase().split(/\s+/).filter(Boolean))
  .refine((ids) => ids.every(isPassageId), `may name only ${PASSAGE_IDS.join(", ")}`);

const rowSchema = z.object({
  from_lat: degrees(90),
  from_lon: longitude,
  to_lat: degrees(90),
  to_lon: longitude,
  ends: z.enum(["", "port", "position"], "must be port or position").optional(),
  closed: passages,
  open: passages,
  date: z
    .string()
    .refine((day) => day === "" || plainDate.safeParse(day).success, "must be a day, as YYYY-MM-DD")
    .optional(),
});

function queryOf(row: z.output<typeof rowSchema>, today: string): RouteQuery {
  const isPort = row.ends !== "position";
  return {
    from: { lat: row.from_lat, lon: row.from_lon, isPort },
    to: { lat: row.to_lat, lon: row.to_lon, isPort },
    closed: PASSAGE_IDS.filter(
      (id) => row.closed.includes(id) || (CLOSED_BY_DEFAULT.includes(id) && !row.open.includes(id)),
    ),
    date: row.date || today,
  };
}

/** Reads a file of routes. Throws, naming the line and column, at the first that is not valid. */
export function readRouteRows(file: string | URL): RouteRow[] {
  const table = readTable(decodeText(readFileSync(file)), {
    isHeading: (cell) => REQUIRED.includes(cell.trim().toLowerCase()),
    maxRows: MAX_ROWS,
  });
  const headings = table.headings.map((heading) => heading.trim().toLowerCase());
  const missing = REQUIRED.filter((heading) => !headings.includes(heading));
  if (missing.length > 0) throw new Error(`The file has no column named ${missing.join(" or ")}.`);

  const today = new Date().toISOString().slice(0, 10);
  return table.rows.map((row) => {
    if (row.fault) throw new Error(`Line ${row.line}: ${row.fault}`);
    const cells = Object.fromEntries(headings.map((name, at) => [name, row.cells[at]!.trim()]));
    const { data, error } = rowSchema.safeParse(cells);
    if (data) return { query: queryOf(data, today), cells };
    const { path, message } = error.issues[0]!;
    throw new Error(`Line ${row.line}: ${String(path[0])} ${message}.`);
  });
}
