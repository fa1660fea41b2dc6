import { LONGEST_INSHORE_LEG_NM, type SeaChart } from "../chart/seaChart";
import { arcNm, footOn, pathNm, type Spot } from "../sphere";

/** A mile overland weighs as much as this many afloat, so a port takes the water that it is on. */
const OVERLAND_WEIGHT = 20;
/** Water is looked for within each of these in turn. A port further from any has no route. */
const REACHES_NM = [3, 12, 60];

/** How far a position may lie from the middle of the nearest water, and still be at sea. */
const SHORE_TOLERANCE_NM = { open: 2, sheltered: 1, channel: 0.5 };

/** How an end of a route reaches water that the waypoints serve. */
export interface WayOut {
  /** From the end itself to open water or a channel. */
  path: Spot[];
  /** The approach points that it passes. Each is the point of `path` one place later. */
  approach: number[];
  /** The waypoints on either side, when it ends on a channel. */
  channel: readonly [number, number] | null;
}

function nearestChannel(chart: SeaChart, spot: Spot, reachNm: number) {
  let best: { foot: Spot; channel: [number, number] } | null = null;
  for (const from of chart.waypoints.around(spot, reachNm + LONGEST_INSHORE_LEG_NM / 2)) {
    for (const to of chart.channels.get(from) ?? []) {
      const channel: [number, number] = from < to ? [from, to] : [to, from];
      const foot = footOn(chart.spots[channel[0]]!, chart.spots[channel[1]]!, spot);
      const nm = arcNm(spot, foot);
      if (nm <= reachNm) [best, reachNm] = [{ foot, channel }, nm];
    }
  }
  return best;
}

/** The approach legs in reach, nearest first. Each runs seaward from its `point`. */
function nearbyApproaches({ approaches, approachSteps }: SeaChart, spot: Spot, reachNm: number) {
  return approaches
    .around(spot, reachNm + LONGEST_INSHORE_LEG_NM)
    .map((point) => {
      const seaward = approaches.spot(point - approachSteps[point]!);
      const foot = footOn(approaches.spot(point), seaward, spot);
      return { point, foot, nm: arcNm(spot, foot) };
    })
    .filter(({ nm }) => nm <= reachNm)
    .sort((a, b) => a.nm - b.nm || a.point - b.point);
}

function downApproach(chart: SeaChart, spot: Spot, foot: Spot, first: number): WayOut {
  const way: WayOut = { path: [spot, foot], approach: [first], channel: null };
  for (let point = first; chart.approachSteps[point]! > 0;) {
    point -= chart.approachSteps[point]!;
    way.path.push(chart.approaches.spot(point));
    way.approach.push(point);
  }
  const mouth = way.path[way.path.length - 1]!;
  const joined = chart.mask.has(mouth) ? null : nearestChannel(chart, mouth, REACHES_NM[0]!);
  return joined ? { ...way, path: [...way.path, joined.foot], channel: joined.channel } : way;
}

function wayOutWithin(chart: SeaChart, spot: Spot, reachNm: number): WayOut | null {
  let best: WayOut | null = null;
  let leastCost = Infinity;
  const consider = (way: WayOut) => {
    const cost = pathNm(way.path) + (OVERLAND_WEIGHT - 1) * arcNm(spot, way.path[1]!);
    if (cost < leastCost) [best, leastCost] = [way, cost];
  };

  const open = chart.mask.nearest(spot, reachNm);
  if (open) consider({ path: [spot, open], approach: [], channel: null });
  const joined = nearestChannel(chart, spot, reachNm);
  if (joined) consider({ path: [spot, joined.foot], approach: [], channel: joined.channel });
  for (const { point, foot, nm } of nearbyApproaches(chart, spot, reachNm)) {
    if (nm * OVERLAND_WEIGHT >= leastCost) break;
    consider(downApproach(chart, spot, foot, point));
  }
  return best;
}

export function findWayOut(chart: SeaChart, spot: Spot): WayOut | null {
  if (chart.mask.has(spot)) return { path: [spot], approach: [], channel: null };
  for (const reachNm of REACHES_NM) {
    const way = wayOutWithin(chart, spot, reachNm);
    if (way) return way;
  }
  return null;
}

export function isAtSea(chart: SeaChart, spot: Spot): boolean {
  return (
    chart.mask.nearest(spot, SHORE_TOLERANCE_NM.open) !== null ||
    chart.sheltered.nearest(spot, SHORE_TOLERANCE_NM.sheltered) !== null ||
    nearestChannel(chart, spot, SHORE_TOLERANCE_NM.channel) !== null
  );
}

/** The path between two ends that meet before they need a waypoint, such as two on one river. */
export function joinInshore(chart: SeaChart, from: WayOut, to: WayOut): Spot[] | null {
  const join = (fromCount: number, toCount: number) => [
    ...from.path.slice(0, fromCount),
    ...to.path.slice(0, toCount).reverse(),
  ];
  const shared = from.approach.findIndex((point) => to.approach.includes(point));
  if (shared >= 0) return join(shared + 2, to.approach.indexOf(from.approach[shared]!) + 2);

  const meet =
    from.channel && to.channel
      ? from.channel[0] === to.channel[0] && from.channel[1] === to.channel[1]
      : chart.mask.isClear(from.path[from.path.length - 1]!, to.path[to.path.length - 1]!);
  return meet ? join(from.path.length, to.path.length) : null;
}
