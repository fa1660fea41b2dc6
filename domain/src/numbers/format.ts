import { roundTo } from "./round";

export type DecimalMark = "." | ",";

/** What stands in for a figure that is not known. */
export const NO_VALUE = "—";

function group(plain: string, mark: DecimalMark): string {
  const [whole = "", fraction] = plain.split(".");
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, mark === "." ? "," : ".");
  return fraction ? grouped + mark + fraction : grouped;
}

/** A figure with its thousands grouped and exactly `places` decimals. */
export function formatFixed(
  value: number | null | undefined,
  places: number,
  mark: DecimalMark = ".",
): string {
  return value == null ? NO_VALUE : group(roundTo(value, places).toFixed(places), mark);
}

/** A figure with its thousands grouped and only the decimals that it has, up to `maxPlaces`. */
export function formatPlain(
  value: number | null | undefined,
  mark: DecimalMark = ".",
  maxPlaces = 6,
): string {
  return value == null ? NO_VALUE : group(String(roundTo(value, maxPlaces)), mark);
}
