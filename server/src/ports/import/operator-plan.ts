import { createHash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { findCataloguePort } from "@maritime/domain/ports/catalogue";
import { type Berth, isLocode, type PortPlace } from "@maritime/domain/ports/port";
import type { Table } from "@maritime/domain/tables/table";
import { countryCodeOf, whereabouts } from "./geography";
import {
  type Column,
  OPERATOR_RANGES,
  type OperatorRow,
  readOperatorRow,
  type Stated,
} from "./operator-rows";
import { type Entry, placeOf, type Plan, type Standing } from "./plan";
import { BadRow, readRows } from "./sheet";

const MAX_BERTHS = 500;

/** All that a file's rows say of one port. */
interface Gathered {
  place: PortPlace;
  stated: Stated;
  /** Null clears them. */
  berths?: Berth[] | null;
}

/** The same UUID at each import, so that a repeat changes nothing. */
function berthId(portId: string, name: string): string {
  const hash = createHash("sha256").update(`${portId} ${name.toLowerCase()}`).digest("hex");
  return hash.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

function newPlace({ id, stated: { name, country, lat, lon } }: OperatorRow): PortPlace {
  if (!name || lat == null || lon == null) {
    throw new BadRow(`No port has the id ${id}. To add one, give its name, lat and lon.`);
  }
  if (!isLocode(id) && !/^LOCAL-[A-Z0-9-]{1,50}$/.test(id)) {
    throw new BadRow(`${id} is neither a UN/LOCODE nor a local id such as LOCAL-NORTH-JETTY.`);
  }
  const countryCode = country ?? (isLocode(id) ? countryCodeOf(id.slice(0, 2)) : undefined);
  if (!countryCode) throw new BadRow(`Give the country of ${id}.`);
  return { id, name, ...whereabouts(countryCode, { lat, lon }), aliases: [], formerIds: [] };
}

/** Takes a row whole or not at all. */
function gather(port: Gathered, { stated, berth }: OperatorRow): void {
  const portId = port.place.id;
  for (const column of Object.keys(stated) as Column[]) {
    if (column in port.stated && !isDeepStrictEqual(port.stated[column], stated[column])) {
      throw new BadRow(`${column} differs from an earlier row for ${portId}.`);
    }
  }
  if (berth) {
    const [id, berths] = [berthId(portId, berth.name), port.berths ?? []];
    if (berths.some((other) => other.id === id)) {
      throw new BadRow(`${portId} already has a berth named ${berth.name}.`);
    }
    if (berths.length >= MAX_BERTHS) throw new BadRow(`A port can have ${MAX_BERTHS} berths.`);
    port.berths = [...berths, { id, portId, ...berth }];
  } else if (berth === null) port.berths ??= null;
  Object.assign(port.stated, stated);
}

function withoutCleared<Values extends object>(values: Values): Values {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value != null)) as Values;
}

/** The file's word laid over what the operator gave before. */
function entryOf({ place, stated, berths }: Gathered, standing: Standing): Entry {
  const before = standing.imported.get(place.id)?.operator;
  const { name, aliases, country, lat, lon, tz, ...facts } = stated;
  const changes: Record<string, unknown> = { ...before?.place };
  if (lat !== undefined || country !== undefined) {
    const kept = { ...place, ...before?.place };
    const position = lat === undefined ? kept : { lat: lat ?? place.lat, lon: lon ?? place.lon };
    const countryCode = country === undefined ? kept.countryCode : (country ?? place.countryCode);
    const moved =
      position.lat !== kept.lat || position.lon !== kept.lon || countryCode !== kept.countryCode;
    if (moved) Object.assign(changes, whereabouts(countryCode, position));
  }
  for (const [key, value] of Object.entries({ name, aliases, tz })) {
    if (value !== undefined) changes[key] = value;
  }
  const given = { ...before?.facts, ...facts, ...(berths !== undefined && { berths }) };
  return {
    place,
    layer: {
      place: withoutCleared(changes),
      facts: withoutCleared(given) as Entry["layer"]["facts"],
    },
  };
}

/** Reads the operator's own berths, ratings and corrections. A port may take several rows. */
export function planOperator(table: Table, standing: Standing): Plan {
  const ports = new Map<string, Gathered>();
  const { skipped } = readRows(table, OPERATOR_RANGES, (cells) => {
    const row = readOperatorRow(cells);
    const id = standing.directory.find(row.id)?.id ?? row.id;
    const known = findCataloguePort(id) ?? standing.imported.get(id)?.place;
    const port = ports.get(id) ?? { place: known ? placeOf(known) : newPlace(row), stated: {} };
    gather(port, row);
    ports.set(id, port);
  });
  return {
    entries: [...ports.values()].map((port) => entryOf(port, standing)),
    skipped,
    notes: [],
  };
}
