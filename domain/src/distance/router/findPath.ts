import type { SeaChart } from "../chart/seaChart";
import type { PassageId } from "../passages";
import { arcNm, type Spot } from "../sphere";
import { findBoardings, type Boarding } from "./boarding";
import { passagesOn, searchGraph, type Constraints } from "./search";
import { tighten, type Turn } from "./tighten";
import { findWayOut, joinInshore, type WayOut } from "./wayOut";

/** Ends this close are in one harbour, whose basins the chart is too coarse to know. */
const SAME_HARBOUR_NM = 1;

export interface SeaPath {
  /** The turning points, joined by great circles. */
  turns: Spot[];
  passages: PassageId[];
}

function plainTurn(spot: Spot): Turn {
  return { spot, waypoint: null };
}

function turnsUpTo(way: WayOut, boardings: Boarding[], waypoint: number): Turn[] {
  const { via = [] } = boardings.find((boarding) => boarding.waypoint === waypoint)!;
  return [...way.path, ...via].map(plainTurn);
}

function solve(chart: SeaChart, from: Spot, to: Spot, constraints: Constraints): SeaPath | null {
  if (arcNm(from, to) <= SAME_HARBOUR_NM) return { turns: [from, to], passages: [] };
  const departure = findWayOut(chart, from);
  const arrival = findWayOut(chart, to);
  if (!departure || !arrival) return null;
  const inshore = joinInshore(chart, departure, arrival);
  if (inshore) return { turns: inshore, passages: [] };

  const starts = findBoardings(chart, departure);
  const goals = findBoardings(chart, arrival);
  const way = searchGraph(chart, starts, goals, constraints);
  if (!way) return null;
  const turns = tighten(chart, [
    ...turnsUpTo(departure, starts, way[0]!),
    ...way.map((waypoint) => ({ spot: chart.spots[waypoint]!, waypoint })),
    ...turnsUpTo(arrival, goals, way[way.length - 1]!).reverse(),
  ]);
  return { turns, passages: passagesOn(chart, way) };
}

/** The shortest way by sea that keeps out of the closed passages; null when there is none. */
export function findPath(
  chart: SeaChart,
  from: Spot,
  to: Spot,
  constraints: Constraints,
): SeaPath | null {
  // A pair is always solved from its western end, so the way back is the same line.
  if ((from.lon - to.lon || from.lat - to.lat) <= 0) return solve(chart, from, to, constraints);
  const back = solve(chart, to, from, constraints);
  return back && { turns: back.turns.reverse(), passages: back.passages.reverse() };
}
