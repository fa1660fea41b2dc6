import type { Vessel } from "./vessel";

export type FleetOrder = "name" | "largest" | "smallest" | "fastest";

/** Ignores case and accents, and puts "Star 2" before "Star 10". */
function sortKey(name: string): string {
  return searchKey(name).replace(/\d+/g, (digits) => digits.padStart(8, "0"));
}

function searchKey(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Whether every word of the query is somewhere in the text. */
export function matchesWords(query: string): (text: string) => boolean {
  const words = searchKey(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (text) => {
    const key = searchKey(text);
    return words.every((word) => key.includes(word));
  };
}

/** Lower comes first. A vessel with no deadweight goes last either way. */
const RANKS: Record<FleetOrder, (vessel: Vessel) => number> = {
  name: () => 0,
  largest: ({ dwt }) => -(dwt ?? -1),
  smallest: ({ dwt }) => dwt ?? Number.MAX_VALUE,
  fastest: ({ ladenKts }) => -ladenKts,
};

/** The vessels whose name or IMO number matches, in the given order and then by name. */
export function listVessels(
  fleet: readonly Vessel[],
  query: string,
  order: FleetOrder = "name",
): Vessel[] {
  const matches = matchesWords(query);
  return fleet
    .filter(({ name, imo }) => matches(`${name} ${imo ?? ""}`))
    .map((vessel) => ({ vessel, rank: RANKS[order](vessel), key: sortKey(vessel.name) }))
    .sort((a, b) => a.rank - b.rank || (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ vessel }) => vessel);
}
