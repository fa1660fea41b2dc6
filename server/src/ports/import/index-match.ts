import { portsById } from "@maritime/domain/ports/catalogue";
import { foldName } from "@maritime/domain/ports/names";
import type { Port } from "@maritime/domain/ports/port";
import { nmApart } from "@maritime/domain/ports/position";
import type { IndexRow } from "./index-rows";

export const SAME_PLACE_NM = 20;

/** Words that tell no two ports apart: "Kobe Ko" is Kobe, and "Puerto de Bilbao" is Bilbao. */
const GENERIC =
  /\b(port|porto|puerto|harbou?rs?|havn|ko|hang|kang|gang|bay|bahia|rade|city|oil|marine|terminal|of|de|di|do|al|el)\b/g;

export function nameKey(name: string): string {
  const words = foldName(name.replace(/\(.*\)/, "")).replace(/\bsaint\b/g, "st");
  return words.replace(GENERIC, "").replace(/ /g, "") || words;
}

function namesOf(row: IndexRow): string[] {
  return [row.name, /\((.*)\)/.exec(row.name)?.[1] ?? row.name, ...row.otherNames].map(nameKey);
}

/** How surely a row describes a port: 0 is surest, and null is not at all. */
function doubt(row: IndexRow, port: Port, sameCode: boolean): number | null {
  const names = namesOf(row);
  const sameName = names[0] === nameKey(port.name);
  const knownAs = [port.name, ...port.aliases].some((name) => names.includes(nameKey(name)));
  if (nmApart(row, port) > SAME_PLACE_NM) return sameCode && sameName ? 5 : null;
  if (sameName) return sameCode ? 0 : 1;
  if (sameCode) return knownAs ? 2 : 4;
  // A neighbour with a code of its own is another port, even if its name is this one's alias.
  const isAlias = port.aliases.some((alias) => nameKey(alias) === names[0]);
  return isAlias && row.locode === null ? 3 : null;
}

/**
 * Pairs rows with known ports, each at most once. The index gives one code to several ports, and
 * some wrong codes, so the surest pairs are made first: a draft must never land on a namesake.
 */
export function matchRows(rows: readonly IndexRow[], ports: readonly Port[]): Map<IndexRow, Port> {
  const byId = portsById(ports);
  const byName = new Map<string, Port[]>();
  for (const port of ports) {
    for (const key of [port.name, ...port.aliases].map(nameKey)) {
      byName.set(key, [...(byName.get(key) ?? []), port]);
    }
  }

  const pairs = rows.flatMap((row) => {
    const coded = byId.get(row.locode ?? "");
    const candidates = new Set([
      ...(coded ? [coded] : []),
      ...(byName.get(nameKey(row.name)) ?? []),
    ]);
    return [...candidates].flatMap((port) => {
      const rank = doubt(row, port, port === coded);
      return rank === null ? [] : [{ row, port, rank, nm: nmApart(row, port) }];
    });
  });
  pairs.sort((a, b) => a.rank - b.rank || a.nm - b.nm);

  const matches = new Map<IndexRow, Port>();
  const taken = new Set<Port>();
  for (const { row, port } of pairs) {
    if (matches.has(row) || taken.has(port)) continue;
    matches.set(row, port);
    taken.add(port);
  }
  return matches;
}
