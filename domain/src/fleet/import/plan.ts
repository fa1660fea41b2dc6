import { refusalFrom, type Refusal } from "../../records/refusal";
import { FIGURE_NAMES, VESSEL_FIGURES, type FigureName } from "../figures";
import { nameKey } from "../sameShip";
import { vesselSchema, type Vessel } from "../vessel";
import type { Given, ReadRow } from "./cells";

export type Field = keyof Given;

export type PlannedRow = { line: number; given: Given } & (
  | { status: "new"; vessel: Vessel }
  | { status: "update" | "unchanged"; vessel: Vessel; before: Vessel; changed: Field[] }
  | { status: "error"; refusal: Refusal }
);

export type RowStatus = PlannedRow["status"];

/** A new vessel's id until it is saved, so that a preview depends on its inputs alone. */
const UNSAVED_ID = "unsaved";
/** A replacement or control character, or UTF-8 that was once read as Windows-1252: "Ã˜" for "Ø". */
const GARBLED = /[\uFFFD\p{Cc}]|Ã[\u0080-\u00bf˜…†‡–—‰œŸ]|â€/u;

/** A vessel as the import would leave it, and the line that speaks for it, if one does. */
interface Slot {
  vessel: Vessel;
  line: number | null;
}

export function labelOf(field: Field): string {
  return field === "name" ? "Name" : field === "imo" ? "IMO number" : VESSEL_FIGURES[field].label;
}

function groupSlots(
  slots: Slot[],
  keyOf: (vessel: Vessel) => string | null,
): Map<string | null, Slot[]> {
  const groups = new Map<string | null, Slot[]>();
  for (const slot of slots) addTo(groups, keyOf(slot.vessel), slot);
  return groups;
}

function addTo(groups: Map<string | null, Slot[]>, key: string | null, slot: Slot): void {
  const group = groups.get(key);
  if (group) group.push(slot);
  else groups.set(key, [slot]);
}

function changedFields(given: Given, vessel: Vessel): Field[] {
  return (Object.keys(given) as Field[]).filter((field) =>
    field === "name"
      ? nameKey(given.name ?? "") !== nameKey(vessel.name)
      : given[field] !== vessel[field],
  );
}

function refuse({ line, given }: ReadRow, code: string, message: string): PlannedRow {
  return { line, given, status: "error", refusal: { code, message, field: null } };
}

function refuseRepeat(row: ReadRow, earlier: number): PlannedRow {
  const message = `Line ${earlier} gives this vessel too. Keep one row, or tell them apart by IMO number.`;
  return refuse(row, "REPEATED", message);
}

/** The row laid over the vessel that it matches, or over nothing. */
function apply(row: ReadRow, before: Vessel | undefined): PlannedRow {
  const { line, given } = row;
  const changed = before ? changedFields(given, before) : (Object.keys(given) as Field[]);
  if (before && changed.length === 0)
    return { line, given, status: "unchanged", vessel: before, before, changed };
  if (changed.includes("name") && GARBLED.test(given.name ?? "")) {
    return refuse(
      row,
      "GARBLED_NAME",
      "The name was garbled when the file was saved. Retype it, and save the file as “CSV UTF-8”.",
    );
  }
  const missing = (["name", "ladenKts", "ballastKts"] as const).filter(
    (field) => !before && given[field] === undefined,
  );
  if (missing.length > 0) {
    const needs = missing
      .map((field) => `a ${labelOf(field).toLowerCase()}`)
      .join(" and ")
      .replace(/ and (?=.* and )/, ", ");
    return refuse(row, "REQUIRED", `A new vessel needs ${needs}.`);
  }

  const name = before && !changed.includes("name") ? before.name : given.name;
  const parsed = vesselSchema.safeParse({ id: UNSAVED_ID, ...before, ...given, name });
  if (!parsed.success) {
    const { code, field, message } = refusalFrom(parsed.error);
    return refuse(row, code, `${labelOf(field as FigureName)}: ${message}`);
  }
  const vessel = parsed.data;
  return before
    ? { line, given, status: "update", vessel, before, changed }
    : { line, given, status: "new", vessel };
}

/** Plans a row against the vessels that it could mean, and gives the one that it takes. */
function planRow(row: ReadRow, free: Slot[]): { plan: PlannedRow; slot?: Slot } {
  const named =
    free.length > 1
      ? free.filter(({ vessel }) => nameKey(vessel.name) === nameKey(row.given.name ?? ""))
      : free;
  const slot =
    named.length === 1
      ? named[0]
      : named.find(({ vessel }) => changedFields(row.given, vessel).length === 0);
  if (slot || free.length === 0) return { plan: apply(row, slot?.vessel), slot };
  const message = `${free.length} vessels in your fleet match this row. Give each its own IMO number in Fleet and in the file.`;
  return { plan: refuse(row, "AMBIGUOUS_VESSEL", message) };
}

/** What tells which of two twins a row is: every field, blanks included; else name and number. */
const LIKENESSES: ((ship: Given | Vessel) => string | null)[] = [
  (ship) => [ship.imo, ...FIGURE_NAMES.map((figure) => ship[figure]), ship.name].join(),
  ({ imo, name = "" }) => (imo ? imo + nameKey(name) : null),
];

/**
 * Says what each row would do to the fleet. Rows match by IMO number, then by name; a ship of the
 * same name with another IMO number is another ship. Deleted vessels are not matched.
 *
 * A ship given twice is a slip, unless `allowsTwins`: Fleet may hold two ships of one name or
 * number, and an export of them must come back as two.
 */
export function planImport(
  rows: ReadRow[],
  fleet: readonly Vessel[],
  allowsTwins: boolean,
): PlannedRow[] {
  const slots: Slot[] = fleet
    .filter(({ deletedAt }) => !deletedAt)
    .map((vessel) => ({ vessel, line: null }));
  const planned = new Map<ReadRow, PlannedRow>();
  const unplanned = () => rows.filter((row) => !planned.has(row));

  /** Plans a row, and gives the slot that it now speaks for. */
  function match(row: ReadRow, candidates: Slot[]): Slot | undefined {
    const free = candidates.filter(({ line }) => line === null);
    const earlier = !allowsTwins && free.length === 0 && candidates[0]?.line;
    const { plan, slot } = earlier ? { plan: refuseRepeat(row, earlier) } : planRow(row, free);
    planned.set(row, plan);
    if (plan.status === "error") return undefined;
    return Object.assign(slot ?? {}, { vessel: plan.vessel, line: row.line });
  }

  for (const row of rows) {
    const { line, given, refusal } = row;
    if (refusal) planned.set(row, { line, given, status: "error", refusal });
  }
  for (const keyOf of allowsTwins ? LIKENESSES : []) {
    const alike = groupSlots(
      slots.filter(({ line }) => line === null),
      keyOf,
    );
    for (const row of unplanned()) {
      const key = keyOf(row.given);
      const same = key && alike.get(key)?.pop();
      if (same) match(row, [same]);
    }
  }

  const byImo = groupSlots(slots, ({ imo }) => imo);
  for (const row of unplanned()) {
    const known = row.given.imo && byImo.get(row.given.imo);
    // A twin whose number is spoken for goes on to be matched by name.
    if (known && (!allowsTwins || known.some(({ line }) => line === null))) match(row, known);
  }

  // Names are matched as the rows above have left them, since those may have renamed a ship.
  const byName = groupSlots(slots, ({ name }) => nameKey(name));
  const firstLines = new Map<string | undefined, number>();
  function matchByName(row: ReadRow): void {
    const { name = "", imo } = row.given;
    const earlier = firstLines.get(imo);
    if (earlier) return void planned.set(row, refuseRepeat(row, earlier));
    if (imo && !allowsTwins) firstLines.set(imo, row.line);
    const namesakes = byName.get(nameKey(name)) ?? [];
    const slot = match(
      row,
      namesakes.filter(({ vessel }) => !(imo && vessel.imo)),
    );
    if (slot && !allowsTwins && !namesakes.includes(slot)) addTo(byName, nameKey(name), slot);
  }
  unplanned()
    .filter(({ given }) => given.imo)
    .forEach(matchByName);
  unplanned().forEach(matchByName);
  return rows.map((row) => planned.get(row) as PlannedRow);
}

/** The records that a plan writes. */
export function vesselsToSave(plan: PlannedRow[], idFor: (line: number) => string): Vessel[] {
  return plan.flatMap((row) => {
    if (row.status === "new") return [{ ...row.vessel, id: idFor(row.line) }];
    return row.status === "update" ? [row.vessel] : [];
  });
}
