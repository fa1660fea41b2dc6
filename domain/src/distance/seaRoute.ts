import type { Position } from "../ports/port";
import type { SeaChart } from "./chart/seaChart";
import { ecaCrossings, type EcaCrossing } from "./ecaCrossings";
import type { PassageId } from "./passages";
import { findPath } from "./router/findPath";
import { isAtSea } from "./router/wayOut";
import { arcNm, between, densify, pathNm, spotAt } from "./sphere";

/** A leg this short looks the same as a great circle and as a straight line on any map. */
export const LINE_STEP_NM = 30;

export interface RouteEnd extends Position {
  /** A listed port may lie ashore or up a river. Any other position must be at sea. */
  isPort: boolean;
}

export interface RouteQuery {
  from: RouteEnd;
  to: RouteEnd;
  closed: readonly PassageId[];
  /** The day whose ECAs apply, as YYYY-MM-DD. */
  date: string;
}

export interface SeaRoute {
  /** The length of `line`. */
  nm: number;
  /** The part of `nm` that lies in ECAs. */
  ecaNm: number;
  crossings: EcaCrossing[];
  passages: PassageId[];
  line: [lat: number, lon: number][];
}

export type RouteFault = { error: "NOT_AT_SEA"; ends: ("from" | "to")[] } | { error: "NO_ROUTE" };

export function findSeaRoute(chart: SeaChart, query: RouteQuery): SeaRoute | RouteFault {
  const spots = {
    from: spotAt(query.from.lat, query.from.lon),
    to: spotAt(query.to.lat, query.to.lon),
  };
  const ashore = (["from", "to"] as const).filter(
    (end) => !query[end].isPort && !isAtSea(chart, spots[end]),
  );
  if (ashore.length > 0) return { error: "NOT_AT_SEA", ends: ashore };

  const path = findPath(chart, spots.from, spots.to, { closed: query.closed });
  if (!path) return { error: "NO_ROUTE" };

  const line = densify(path.turns, LINE_STEP_NM);
  const nm = pathNm(line);
  const crossings = ecaCrossings(line, query.date);
  const inZonesNm = crossings.reduce((sum, stay) => sum + stay.exitNm - stay.entryNm, 0);
  return {
    nm,
    ecaNm: Math.min(nm, inZonesNm),
    crossings,
    passages: path.passages,
    line: line.map(({ lat, lon }) => [lat, lon]),
  };
}

/** The position that lies some miles along a route. */
export function positionAlong({ line }: SeaRoute, nm: number): Position {
  const spots = line.map(([lat, lon]) => spotAt(lat, lon));
  for (let index = 1; index < spots.length; index++) {
    const legNm = arcNm(spots[index - 1]!, spots[index]!);
    if (nm < legNm) return between(spots[index - 1]!, spots[index]!, nm / legNm);
    nm -= legNm;
  }
  return spots[spots.length - 1]!;
}
