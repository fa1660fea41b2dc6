import { exact } from "../numbers/exact";
import type { Voyage } from "./voyage";

/** Before commission, to the cent. Null until its figures are entered. */
export function grossFreight(
  voyage: Pick<Voyage, "cargoT" | "freightRate" | "freightBasis">,
): number | null {
  const rate = exact(voyage.freightRate);
  return (voyage.freightBasis === "lumpsum" ? rate : rate.times(exact(voyage.cargoT))).round(2);
}
