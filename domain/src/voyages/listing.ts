import type { Voyage, VoyageStatus } from "./voyage";

export const VOYAGE_TABS = {
  active: ["active", "planned"],
  completed: ["completed", "cancelled"],
} as const satisfies Record<string, readonly VoyageStatus[]>;

/** The voyages of some statuses, in the order of those, and the latest first within each. */
export function voyagesWith(
  statuses: readonly VoyageStatus[],
  voyages: readonly Voyage[],
): Voyage[] {
  const added = (voyage: Voyage) => Date.parse(voyage.createdAt ?? voyage.laycanFrom ?? "") || 0;
  const latestFirst = voyages
    .map((voyage) => ({ voyage, added: added(voyage) }))
    .sort((a, b) => b.added - a.added)
    .map(({ voyage }) => voyage);
  return statuses.flatMap((status) => latestFirst.filter((voyage) => voyage.status === status));
}
