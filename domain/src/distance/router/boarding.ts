import type { SeaChart } from "../chart/seaChart";
import { cellCentre, cellOf, MASK_WIDTH } from "../chart/seaMask";
import { arcNm, pathNm, type Spot } from "../sphere";
import { waypointsInSight, type Sighting } from "./sight";
import type { WayOut } from "./wayOut";

const LOOKOUT = { sectors: 16, triesPerSector: 4, depth: 5 };
/** A vantage point has this many cells of open water on every side. */
const VANTAGE_CELLS = 3;
/** Nearly every shore has a waypoint or a vantage point in the first reach; long fjords do not. */
const INLET_REACHES_CELLS = [20, 200];

/** A way from the end of a way out to a waypoint. */
export interface Boarding extends Sighting {
  /** Its turning points, when the waypoint is not in sight. */
  via?: Spot[];
}

/** Feels the way, cell by cell, to a waypoint or a vantage point. Empty if it finds neither. */
function toVantage({ waypoints, spots, mask }: SeaChart, spot: Spot, reach: number): Spot[] {
  const marked = new Set(waypoints.around(spot, reach).map((at) => cellOf(spots[at]!)));
  const cameFrom = new Map([[cellOf(spot), -1]]);
  for (let front = [cellOf(spot)], steps = 0; steps <= reach; steps++) {
    const found = front.find((cell) => marked.has(cell) || mask.hasSquare(cell, VANTAGE_CELLS));
    if (found !== undefined) {
      const via: Spot[] = [];
      for (let cell = found; cell >= 0; cell = cameFrom.get(cell)!) via.unshift(cellCentre(cell));
      return via;
    }
    front = front.flatMap((cell) =>
      [cell + 1, cell - 1, cell + MASK_WIDTH, cell - MASK_WIDTH].filter(
        (next) => !cameFrom.has(next) && mask.hasCell(next) && cameFrom.set(next, cell),
      ),
    );
  }
  return [];
}

/** The waypoints at which a route can join the graph. */
export function findBoardings(chart: SeaChart, { path, channel }: WayOut): Boarding[] {
  const spot = path[path.length - 1]!;
  if (channel) {
    return channel.map((waypoint) => ({ waypoint, nm: arcNm(spot, chart.spots[waypoint]!) }));
  }
  if (chart.mask.hasSquare(cellOf(spot), VANTAGE_CELLS)) {
    return waypointsInSight(chart, spot, LOOKOUT);
  }

  // Close inshore the view is narrow, and may hold only waypoints that lie far out of the way.
  let via: Spot[] = [];
  for (const reach of INLET_REACHES_CELLS)
    if (via.length === 0) via = toVantage(chart, spot, reach);
  const vantage = via[via.length - 1] ?? spot;
  const viaNm = pathNm([spot, ...via]);
  return waypointsInSight(chart, vantage, LOOKOUT).map(({ waypoint, nm }) =>
    chart.mask.isClear(spot, chart.spots[waypoint]!)
      ? { waypoint, nm: arcNm(spot, chart.spots[waypoint]!) }
      : { waypoint, nm: viaNm + nm, via },
  );
}
