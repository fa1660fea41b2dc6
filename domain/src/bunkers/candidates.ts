import type { SeaChart } from "../distance/chart/seaChart";
import { PASSAGE_IDS } from "../distance/passages";
import { findPath } from "../distance/router/findPath";
import { LINE_STEP_NM, type SeaRoute } from "../distance/seaRoute";
import { arcNm, footOn, pathNm, spotAt, type Spot } from "../distance/sphere";
import { roundTo } from "../numbers/round";
import type { Port } from "../ports/port";
import { nmApart } from "../ports/position";
import { MAX_OFF_ROUTE_NM } from "./result";
import type { Candidate } from "./route";

/** A plan shows this many suggestions. */
export const MAX_SUGGESTIONS = 10;
/** A port this close to the route or to open water lies on it: the rest is its own quayside. */
const QUAYSIDE_NM = 3;

export type BunkerPort = Pick<Port, "id" | "lat" | "lon" | "sellsFuel">;

interface Placed extends Candidate {
  spot: Spot;
  /** The nearest point of the route. */
  foot: Spot;
}

/** The index of the line's nearest point, or -1 when the whole line is out of reach. */
function nearestPoint(line: Spot[], spot: Spot): number {
  let nearest = -1;
  let nearestNm = MAX_OFF_ROUTE_NM + LINE_STEP_NM / 2;
  for (let index = 0; index < line.length; index++) {
    const nm = arcNm(spot, line[index]!);
    if (nm < nearestNm) {
      nearest = index;
      nearestNm = nm;
    }
    // No point can be nearer until the line has had enough steps to close the gap.
    index += ((nm - nearestNm) / LINE_STEP_NM) | 0;
  }
  return nearest;
}

function placePorts(route: SeaRoute, ports: readonly BunkerPort[]): Placed[] {
  const line = route.line.map(([lat, lon]) => spotAt(lat, lon));
  let sailedNm = 0;
  const along = line.map((point, index) => (sailedNm += arcNm(line[index - 1] ?? point, point)));

  return ports.flatMap((port) => {
    const spot = spotAt(port.lat, port.lon);
    const index = port.sellsFuel === false ? -1 : nearestPoint(line, spot);
    if (index < 0) return [];
    const point = line[index]!;
    const behind = footOn(point, line[index - 1] ?? point, spot);
    const ahead = footOn(point, line[index + 1] ?? point, spot);
    const foot = arcNm(spot, ahead) < arcNm(spot, behind) ? ahead : behind;
    const alongNm = along[index]! + (foot === ahead ? 1 : -1) * arcNm(point, foot);
    const offRouteNm = roundTo(nmApart(port, foot), 1);
    if (offRouteNm > MAX_OFF_ROUTE_NM) return [];
    return { portId: port.id, alongNm: roundTo(Math.max(alongNm, 0), 1), offRouteNm, spot, foot };
  });
}

/** The miles off by water, which are more than the straight ones where land lies between. */
function milesByWater(chart: SeaChart, { spot, foot, offRouteNm }: Placed): number {
  if (offRouteNm <= QUAYSIDE_NM) return offRouteNm;
  const roads = chart.mask.nearest(spot, QUAYSIDE_NM);
  if (roads && chart.mask.isClear(foot, roads)) return offRouteNm;
  const path = findPath(chart, foot, spot, { closed: PASSAGE_IDS, limitNm: MAX_OFF_ROUTE_NM });
  return path ? Math.max(offRouteNm, roundTo(pathNm(path.turns), 1)) : Infinity;
}

function reachOf({ alongNm, offRouteNm }: Candidate): number {
  return alongNm + offRouteNm;
}

/**
 * The ports that are among the best suggestions for some ROB. A port is left out when enough others
 * are both nearer to the route and reached sooner, which spares routing to hundreds of them.
 */
export function findCandidates(
  chart: SeaChart,
  route: SeaRoute,
  ports: readonly BunkerPort[],
): Candidate[] {
  const candidates: Candidate[] = [];
  for (const port of placePorts(route, ports).sort((a, b) => reachOf(a) - reachOf(b))) {
    const reachNm = reachOf(port);
    const better = candidates.filter(
      (other) => other.offRouteNm < port.offRouteNm && reachOf(other) <= reachNm,
    );
    if (better.length >= MAX_SUGGESTIONS) continue;
    const offRouteNm = milesByWater(chart, port);
    if (offRouteNm <= MAX_OFF_ROUTE_NM) {
      candidates.push({ portId: port.portId, alongNm: port.alongNm, offRouteNm });
    }
  }
  return candidates;
}
