import { COLLECTIONS } from "@maritime/domain/records/collections";
import { type Calculation, type CalculationName, kindOf } from "./kinds";

export const NAME_LIMIT = 80;

/** Shortens `name`, never `suffix`, to keep within the limit. */
export function fitName(name: string, suffix = ""): string {
  return (
    Array.from(name)
      .slice(0, NAME_LIMIT - suffix.length)
      .join("")
      .trim() + suffix
  );
}

/** The name that the member gave, or one made from the vessel and the cargo. */
export function nameOf(collection: CalculationName, record: Calculation): string {
  if (record.name) return record.name;
  const parts = [record.vessel?.name, kindOf(collection).subject(record)].filter(Boolean);
  return fitName(parts.join(", ")) || `Unnamed ${COLLECTIONS[collection].noun}`;
}
