import { ECA_ZONES, zoneAt } from "../eca/zones";
import type { Position } from "../ports/port";
import { arcNm, type Spot } from "./sphere";

/** Borders closer together than this are one border, which two zones share. */
const SLIVER_NM = 0.01;
const SQUARE_DEGREES = 2;

/** One stay in a zone. */
export interface EcaCrossing {
  zoneId: string;
  name: string;
  entry: Position;
  exit: Position;
  /** Miles from the start of the route to the entry and to the exit. */
  entryNm: number;
  exitNm: number;
}

type Edge = readonly [Position, Position];

/** The numbers of the map squares that the box around two positions touches. */
function squaresOf(a: Position, b: Position): number[] {
  const square = (degrees: number) => Math.floor(degrees / SQUARE_DEGREES);
  const north = square(Math.max(a.lat, b.lat));
  const east = square(Math.max(a.lon, b.lon));
  const squares: number[] = [];
  for (let row = square(Math.min(a.lat, b.lat)); row <= north; row++) {
    for (let column = square(Math.min(a.lon, b.lon)); column <= east; column++) {
      squares.push(row * 360 + column);
    }
  }
  return squares;
}

function indexBorders(): Map<number, Edge[]> {
  const bySquare = new Map<number, Edge[]>();
  for (const ring of ECA_ZONES.flatMap((zone) => zone.rings)) {
    const corners = ring.map(([lat, lon]) => ({ lat, lon }));
    for (let index = 1; index < corners.length; index++) {
      const edge: Edge = [corners[index - 1]!, corners[index]!];
      for (const square of squaresOf(...edge)) {
        if (!bySquare.has(square)) bySquare.set(square, []);
        bySquare.get(square)!.push(edge);
      }
    }
  }
  return bySquare;
}

let borders: Map<number, Edge[]> | undefined;

/** The shares of the way from `a` to `b` at which a border is met, in order. */
function borderShares(a: Position, b: Position): number[] {
  borders ??= indexBorders();
  const shares: number[] = [];
  const east = b.lon - a.lon;
  const north = b.lat - a.lat;
  if (Math.abs(east) > 180) return shares; // No zone lies near the 180th meridian.

  for (const square of squaresOf(a, b)) {
    for (const edge of borders.get(square) ?? []) {
      const start = edge[0];
      const edgeEast = edge[1].lon - start.lon;
      const edgeNorth = edge[1].lat - start.lat;
      const skew = east * edgeNorth - north * edgeEast;
      const share = ((start.lon - a.lon) * edgeNorth - (start.lat - a.lat) * edgeEast) / skew;
      const edgeShare = ((start.lon - a.lon) * north - (start.lat - a.lat) * east) / skew;
      if (share >= 0 && share <= 1 && edgeShare >= 0 && edgeShare <= 1) shares.push(share);
    }
  }
  return shares.sort((first, second) => first - second);
}

function partWay(a: Position, b: Position, share: number): Position {
  return { lat: a.lat + (b.lat - a.lat) * share, lon: a.lon + (b.lon - a.lon) * share };
}

/** The stays of a line of short legs in the zones that apply on a day (YYYY-MM-DD), in order. */
export function ecaCrossings(line: readonly Spot[], date: string): EcaCrossing[] {
  const sailed = [0];
  const cuts = [{ at: partWay(line[0]!, line[0]!, 0), nm: 0 }];
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1]!;
    const to = line[index]!;
    const legNm = arcNm(from, to);
    for (const share of borderShares(from, to)) {
      cuts.push({ at: partWay(from, to, share), nm: sailed[index - 1]! + legNm * share });
    }
    sailed.push(sailed[index - 1]! + legNm);
  }
  const end = line[line.length - 1]!;
  cuts.push({ at: partWay(end, end, 0), nm: sailed[line.length - 1]! });

  const crossings: EcaCrossing[] = [];
  for (let cut = 1, leg = 1; cut < cuts.length; cut++) {
    const entry = cuts[cut - 1]!;
    const exit = cuts[cut]!;
    if (exit.nm - entry.nm < SLIVER_NM) continue;

    // No border lies between two cuts, so the middle of the stretch speaks for all of it.
    const middleNm = (entry.nm + exit.nm) / 2;
    while (sailed[leg]! < middleNm) leg++;
    const [from, to] = [line[leg - 1]!, line[leg]!];
    const share = (middleNm - sailed[leg - 1]!) / (sailed[leg]! - sailed[leg - 1]!);
    const zone = zoneAt(Math.abs(to.lon - from.lon) > 180 ? from : partWay(from, to, share), date);
    if (!zone) continue;

    const stay = { zoneId: zone.id, name: zone.name, exit: exit.at, exitNm: exit.nm };
    const previous = crossings[crossings.length - 1];
    if (previous?.zoneId === zone.id && entry.nm - previous.exitNm < 2 * SLIVER_NM) {
      Object.assign(previous, stay);
    } else {
      crossings.push({ ...stay, entry: entry.at, entryNm: entry.nm });
    }
  }
  return crossings;
}
