import { catalogue, findCataloguePort, portsById } from "./catalogue";
import { composePort, type ImportedPort } from "./imported";
import type { Port } from "./port";
import { indexPorts, type PortIndex } from "./search";

/** Every port that a device or server knows. */
export interface Directory {
  ports: Port[];
  /** By id or former id. */
  find: (id: string) => Port | undefined;
  /** Best first; all of them by name for a blank query. */
  search: (query: string) => Port[];
}

/** The bundled catalogue with a server's imports laid over it. */
export function directoryOf(imported: readonly ImportedPort[]): Directory {
  const merged = new Map(catalogue().map((port) => [port.id, port]));
  for (const each of imported) {
    const port = composePort(each, findCataloguePort(each.place.id));
    merged.set(port.id, port);
  }
  const ports = [...merged.values()];
  const byId = portsById(ports);
  let index: PortIndex<Port> | undefined;
  return {
    ports,
    find: (id) => byId.get(id),
    search: (query) => (index ??= indexPorts(ports)).search(query),
  };
}
