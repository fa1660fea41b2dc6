import type { Voyage, VoyageStatus } from "./voyage";

export const VOYAGE_TABS = {
  active: ["active", "planned"],
  completed: ["completed", "cancelled"],
} as const satisfies Record<string, readonly VoyageStatus[]>;

/** The voyages of some statuses, in the order of those, and otherwise as they were given. */
export function voyagesWith(
  statuses: readonly VoyageStatus[],
  voyages: readonly Voyage[],
): Voyage[] {
  return statuses.flatMap((status) => voyages.filter((voyage) => voyage.status === status));
}
