import type { Position } from "./position";
import type { Region } from "./regions";

export type { Position };

/** What and where a port is. The bundled catalogue holds this and no more. */
export interface PortPlace extends Position {
  /** The UN/LOCODE, or a plainly local id such as `WPI-7950` for a port without one. */
  id: string;
  name: string;
  country: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** IANA time zone. */
  tz: string;
  region: Region;
  /** Other names that the port goes by. */
  aliases: readonly string[];
  /** Other ids that resolve to this port. */
  formerIds: readonly string[];
}

export interface Berth {
  id: string;
  portId: string;
  name: string;
  maxDraftM: number;
  maxLoaM: number | null;
}

/** What an import adds. Null or empty means unknown, never none. */
export interface PortFacts {
  draftMaxM: number | null;
  loaMaxM: number | null;
  draftNotes: readonly string[];
  safetyRating: number | null;
  services: readonly string[];
  /** False only when a source says that the port supplies neither fuel oil nor diesel. */
  sellsFuel: boolean | null;
  berths: readonly Berth[];
}

export type SourceKind = "worldPortIndex" | "operator";

export interface FactSource {
  kind: SourceKind;
  /** When the operator imported it. */
  importedAt: string;
}

export interface Port extends PortPlace, PortFacts {
  /** Where each known fact came from. */
  sources: Partial<Record<keyof PortFacts, FactSource>>;
  /** The last import that changed the port; null for one known only from the catalogue. */
  updatedAt: string | null;
}

export const NO_FACTS: PortFacts = {
  draftMaxM: null,
  loaMaxM: null,
  draftNotes: [],
  safetyRating: null,
  services: [],
  sellsFuel: null,
  berths: [],
};

export function isLocode(id: string): boolean {
  return /^[A-Z]{2}[A-Z2-9]{3}$/.test(id);
}
