import data from "../../data/ports.json" with { type: "json" };
import { NO_FACTS, type Port } from "./port";
import { REGIONS } from "./regions";

/** A port as it is bundled. Zone and region are indexes, which halves the file. */
export type CatalogueRow = [
  id: string,
  name: string,
  countryCode: string,
  lat: number,
  lon: number,
  zone: number,
  region: number,
  aliases?: string[],
  formerIds?: string[],
];

/** The day on which the catalogue was built. */
export const CATALOGUE_DATE = data.date;

/** The English name of every country with a coast, by ISO 3166-1 code. */
export const COUNTRY_NAMES: Readonly<Record<string, string>> = data.countries;

const NO_NAMES: readonly string[] = [];

function fromRow(row: CatalogueRow): Port {
  return {
    id: row[0],
    name: row[1],
    country: COUNTRY_NAMES[row[2]]!,
    countryCode: row[2],
    lat: row[3],
    lon: row[4],
    tz: data.zones[row[5]]!,
    region: REGIONS[row[6]]!,
    aliases: row[7] ?? NO_NAMES,
    formerIds: row[8] ?? NO_NAMES,
    ...NO_FACTS,
    sources: {},
    updatedAt: null,
  };
}

/** Ports by id and by former id. An id in use is never shadowed by a former one. */
export function portsById(ports: readonly Port[]): Map<string, Port> {
  const byId = new Map<string, Port>();
  for (const port of ports) for (const id of port.formerIds) byId.set(id, port);
  for (const port of ports) byId.set(port.id, port);
  return byId;
}

let bundled: Port[] | undefined;
let bundledById: Map<string, Port> | undefined;

/** The ports that ship with the app, by name: names, codes and positions only. */
export function catalogue(): Port[] {
  return (bundled ??= (data.ports as CatalogueRow[]).map(fromRow));
}

export function findCataloguePort(id: string): Port | undefined {
  return (bundledById ??= portsById(catalogue())).get(id);
}
