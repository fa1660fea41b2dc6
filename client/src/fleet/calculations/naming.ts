import { COLLECTIONS } from "@maritime/domain/records/collections";
import { type Calculation, type CalculationName, kindOf } from "./kinds";

export const NAME_LIMIT = 80;

const COPY_SUFFIX = " (copy)";

/** Shortens `name`, never `suffix`, to keep within the limit. */
function fitName(name: string, suffix = ""): string {
  return (
    Array.from(name)
      .slice(0, NAME_LIMIT - suffix.length)
      .join("")
      .trim() + suffix
  );
}

function madeName(collection: CalculationName, record: Calculation): string {
  const parts = [record.vessel?.name, kindOf(collection).subject(record)].filter(Boolean);
  return fitName(parts.join(", ")) || `Unnamed ${COLLECTIONS[collection].noun}`;
}

/** The name that the member gave, or one made from the vessel and the cargo. */
export function nameOf(collection: CalculationName, record: Calculation): string {
  return record.name || madeName(collection, record);
}

export function copyName(name: string): string {
  return fitName(name, COPY_SUFFIX);
}

/** A made name is made again when the vessel or the cargo changes, so it never names the wrong one. */
export function nameToSave(
  collection: CalculationName,
  record: Calculation,
  stored?: Calculation,
): string {
  const [before, now] = [madeName(collection, stored ?? record), madeName(collection, record)];
  const stale = before !== now && record.name.replaceAll(COPY_SUFFIX, "") === before;
  return stale ? now : nameOf(collection, record);
}
