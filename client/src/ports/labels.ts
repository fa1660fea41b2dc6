import { isLocode, type Port } from "@maritime/domain/ports/port";

/** "Netherlands · NLRTM". A local id is left out, so that nobody takes it for a UN/LOCODE. */
export function whereabouts({ id, country }: Pick<Port, "id" | "country">): string {
  return isLocode(id) ? `${country} · ${id}` : country;
}
