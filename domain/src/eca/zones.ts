import zones from "../../data/eca-zones.json" with { type: "json" };
import type { Position } from "../ports/port";

export type Ring = readonly (readonly [lat: number, lon: number])[];

export interface EcaZone {
  id: string;
  name: string;
  /** The day from which the 0.10% sulphur limit applies, as YYYY-MM-DD. */
  inForceFrom: string;
  /** The day is expected, and not yet certain. */
  expected?: boolean;
  regulation: string;
  /** Closed, with straight segments in latitude and longitude. None overlaps or crosses 180°. */
  rings: readonly Ring[];
}

export const ECA_ZONES = zones as unknown as readonly EcaZone[];

/** A ring's edges by the whole degrees of latitude that they span, so a test reads only a few. */
function edgesByDegree(ring: Ring): Map<number, Ring[]> {
  const bands = new Map<number, Ring[]>();
  for (let index = 1; index < ring.length; index++) {
    const edge = ring.slice(index - 1, index + 1);
    const lats = edge.map(([lat]) => lat);
    for (let degree = Math.floor(Math.min(...lats)); degree <= Math.max(...lats); degree++) {
      const band = bands.get(degree);
      if (band) band.push(edge);
      else bands.set(degree, [edge]);
    }
  }
  return bands;
}

function crossesEastOf({ lat, lon }: Position, edge: Ring): boolean {
  const from = edge[0]!;
  const to = edge[1]!;
  if (from[0] > lat === to[0] > lat) return false;
  return lon < from[1] + ((lat - from[0]) * (to[1] - from[1])) / (to[0] - from[0]);
}

let outlines: { zone: EcaZone; bands: Map<number, Ring[]> }[] | undefined;

/** The zone drawn around a position, whether or not its limit has started. */
export function zoneAround(position: Position): EcaZone | null {
  outlines ??= ECA_ZONES.flatMap((zone) =>
    zone.rings.map((ring) => ({ zone, bands: edgesByDegree(ring) })),
  );
  const degree = Math.floor(position.lat);
  const holder = outlines.find(({ bands }) => {
    const crossed = bands.get(degree)?.filter((edge) => crossesEastOf(position, edge));
    return crossed !== undefined && crossed.length % 2 === 1;
  });
  return holder?.zone ?? null;
}

/** The zone whose limit applies at a position on a day (YYYY-MM-DD). */
export function zoneAt(position: Position, date: string): EcaZone | null {
  const zone = zoneAround(position);
  return zone && zone.inForceFrom <= date ? zone : null;
}
