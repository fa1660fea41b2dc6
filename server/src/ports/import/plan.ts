import type { Directory } from "@maritime/domain/ports/directory";
import type { ImportedPort, PortLayer } from "@maritime/domain/ports/imported";
import type { PortPlace } from "@maritime/domain/ports/port";
import type { Remark } from "./sheet";

/** The ports as they stand before an import. */
export interface Standing {
  directory: Directory;
  imported: Map<string, ImportedPort>;
}

/** What a file says of one port. */
export interface Entry {
  place: PortPlace;
  layer: Omit<PortLayer, "importedAt">;
}

export interface Plan {
  entries: Entry[];
  skipped: Remark[];
  /** Rows that were used, but not wholly. */
  notes: Remark[];
}

export function placeOf(port: PortPlace): PortPlace {
  const { id, name, country, countryCode, lat, lon, tz, region, aliases, formerIds } = port;
  return { id, name, country, countryCode, lat, lon, tz, region, aliases, formerIds };
}
