import { NO_FACTS, type Port, type PortFacts, type PortPlace, type SourceKind } from "./port";

/** What one source says of a port. Whatever it does not know is absent. */
export interface PortLayer {
  importedAt: string;
  place: Partial<Omit<PortPlace, "id">>;
  facts: Partial<PortFacts>;
}

/** A port that an import has touched, as the server stores it and sends it to devices. */
export interface ImportedPort extends Partial<Record<SourceKind, PortLayer>> {
  /** Used when the reader's own catalogue lacks the port. */
  place: PortPlace;
}

/** One page of `GET /api/ports/changes`. */
export interface PortChanges {
  /** The server does not know the cursor, as after a restore: drop what is held. */
  reset: boolean;
  ports: ImportedPort[];
  cursor: string;
  more: boolean;
}

/** Later sources win. */
const PRECEDENCE: readonly SourceKind[] = ["worldPortIndex", "operator"];

const union = (...lists: (readonly string[])[]): string[] => [...new Set(lists.flat())];

/** The port that results when each source is laid over `base`. */
export function composePort(imported: ImportedPort, base: PortPlace = imported.place): Port {
  const port: Port = { ...base, ...NO_FACTS, sources: {}, updatedAt: null };
  for (const kind of PRECEDENCE) {
    const layer = imported[kind];
    if (!layer) continue;
    const { importedAt, place, facts } = layer;
    const renamed = place.name !== undefined && place.name !== port.name;
    const aliases =
      place.aliases || renamed
        ? union(port.aliases, renamed ? [port.name] : [], place.aliases ?? [])
        : port.aliases;
    const formerIds = place.formerIds ? union(port.formerIds, place.formerIds) : port.formerIds;
    Object.assign(port, place, facts, { aliases, formerIds });
    const source = { kind, importedAt };
    for (const name of Object.keys(facts)) port.sources[name as keyof PortFacts] = source;
    if (importedAt > (port.updatedAt ?? "")) port.updatedAt = importedAt;
  }
  return port;
}
