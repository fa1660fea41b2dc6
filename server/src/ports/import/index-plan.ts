import { catalogue } from "@maritime/domain/ports/catalogue";
import { foldName } from "@maritime/domain/ports/names";
import type { PortPlace } from "@maritime/domain/ports/port";
import { nmApart } from "@maritime/domain/ports/position";
import type { Table } from "@maritime/domain/tables/table";
import { whereabouts } from "./geography";
import { matchRows, nameKey, SAME_PLACE_NM } from "./index-match";
import { type IndexRow, readIndexRows } from "./index-rows";
import { type Entry, placeOf, type Plan, type Standing } from "./plan";

const PROGRESS_EVERY = 500;

/** What a row adds to the names and ids that a port already has. */
function entryOf(place: PortPlace, row: IndexRow, spareCode: string | null): Entry {
  const known = [place.name, ...place.aliases].map(foldName);
  const aliases = [row.name, ...row.otherNames].filter((name) => !known.includes(foldName(name)));
  const additions = {
    ...(aliases.length > 0 && { aliases }),
    ...(spareCode && spareCode !== place.id && { formerIds: [spareCode] }),
  };
  return { place, layer: { place: additions, facts: row.facts } };
}

/** Joins each row of the World Port Index to a port that is known, or makes it a new one. */
export function planIndex(
  table: Table,
  standing: Standing,
  progress: (text: string) => void,
): Plan {
  const { rows, skipped, notes } = readIndexRows(table);
  // Not the ports of an earlier index, so that a repeat meets what the first run met.
  const operators = [...standing.imported.values()].filter((port) => port.operator?.place.name);
  const bundled = new Set(catalogue().map(({ id }) => id));
  const known = [
    ...catalogue(),
    ...operators
      .filter(({ place }) => !bundled.has(place.id))
      .map(({ place }) => ({ ...standing.directory.find(place.id)!, ...place })),
  ];
  const matches = matchRows(rows, known);
  const usedIds = new Set(known.flatMap(({ id, formerIds }) => [id, ...formerIds]));

  /** The row's code, if no other port has it. */
  function claimCode({ locode }: IndexRow): string | null {
    if (!locode || usedIds.has(locode)) return null;
    usedIds.add(locode);
    return locode;
  }

  function newPlace(row: IndexRow, code: string | null): PortPlace {
    // A port keeps its local id when a later edition gives it a code.
    const id = standing.imported.has(row.localId) ? row.localId : (code ?? row.localId);
    const before = standing.imported.get(id)?.place;
    const unmoved = before?.lat === row.lat && before.lon === row.lon;
    const where = unmoved ? before : whereabouts(row.countryCode, row);
    return { ...where, id, name: row.name, aliases: [], formerIds: [] };
  }

  const entries: Entry[] = [];
  const taken = new Map<string, IndexRow[]>();
  const turn = (row: IndexRow): number => (matches.has(row) ? 0 : row.locode ? 1 : 2);
  for (const [count, row] of [...rows].sort((a, b) => turn(a) - turn(b)).entries()) {
    if (count > 0 && count % PROGRESS_EVERY === 0) progress(`Placed ${count} of ${rows.length}`);
    const { line, name, localId } = row;
    const match = matches.get(row);
    const namesakes = taken.get(nameKey(name)) ?? [];
    const ownCode = row.locode !== null && !usedIds.has(row.locode);
    const sameNumber = taken.get(localId)?.[0];
    const twin = namesakes.find((other) => nmApart(other, row) <= SAME_PLACE_NM);
    const repeats = !match && !ownCode && (sameNumber ?? twin);
    if (repeats) {
      skipped.push({ line, message: `${name} repeats the port on line ${repeats.line}.` });
      continue;
    }
    taken.set(nameKey(name), [...namesakes, row]).set(localId, [row]);

    const code = claimCode(row);
    entries.push(entryOf(match ? placeOf(match) : newPlace(row, code), row, code));
    const nm = Math.round(match ? nmApart(row, match) : 0);
    if (nm > SAME_PLACE_NM) {
      notes.push({
        line,
        message: `${name} is ${nm} NM from the catalogue's position, which stands.`,
      });
    }
  }
  return { entries, skipped, notes };
}
