import FlatQueue from "flatqueue";
import type { SeaChart } from "../chart/seaChart";
import { PASSAGE_IDS, type PassageId } from "../passages";
import type { Boarding } from "./boarding";
import { BEYOND_REACH_NM, lowerBound } from "./lowerBound";

/** Marks a waypoint as done: no way to it can be shorter than this. */
const SETTLED = -1;

let workspace: { sailed: Float64Array; bounds: Float32Array; cameFrom: Int32Array } | undefined;

/** The arrays are kept between searches: allocating them takes longer than most searches do. */
function freshWorkspace(size: number) {
  if (workspace?.sailed.length !== size) {
    workspace = {
      sailed: new Float64Array(size),
      bounds: new Float32Array(size),
      cameFrom: new Int32Array(size),
    };
  }
  workspace.sailed.fill(Infinity);
  return workspace;
}

export interface Constraints {
  closed: readonly PassageId[];
  /** The search gives up on ways that are longer than this. */
  limitNm?: number;
}

/** The waypoints of the shortest way from any start to any goal, by A*; null when there is none. */
export function searchGraph(
  chart: SeaChart,
  starts: readonly Boarding[],
  goals: readonly Boarding[],
  { closed, limitNm = Infinity }: Constraints,
): number[] | null {
  if (starts.length === 0 || goals.length === 0) return null;
  const { starts: firstLegs, ends, nm: legNm } = chart.legs;
  const boundFrom = lowerBound(chart, goals, closed);
  const lastMiles = new Map(goals.map(({ waypoint, nm }) => [waypoint, nm]));
  const shutSides = new Map<number, number>();
  chart.gates.forEach((waypoint, index) => {
    if (closed.includes(PASSAGE_IDS[index >> 1]!)) shutSides.set(waypoint, chart.gates[index ^ 1]!);
  });

  const { sailed, bounds, cameFrom } = freshWorkspace(chart.waypoints.size);
  const queue = new FlatQueue<number>();
  const reach = (waypoint: number, nm: number, from: number) => {
    if (sailed[waypoint] === Infinity) bounds[waypoint] = boundFrom(waypoint);
    sailed[waypoint] = nm;
    cameFrom[waypoint] = from;
    if (bounds[waypoint]! < BEYOND_REACH_NM) queue.push(waypoint, nm + bounds[waypoint]!);
  };
  for (const { waypoint, nm } of starts) reach(waypoint, nm, -1);

  let last = -1;
  let shortestNm = limitNm;
  while (queue.length > 0 && queue.peekValue()! < shortestNm) {
    const from = queue.pop()!;
    const soFar = sailed[from]!;
    if (soFar === SETTLED) continue;
    sailed[from] = SETTLED;

    const total = soFar + (lastMiles.get(from) ?? Infinity);
    if (total < shortestNm) [last, shortestNm] = [from, total];
    const barred = shutSides.get(from);
    for (let leg = firstLegs[from]!, end = firstLegs[from + 1]!; leg < end; leg++) {
      const to = ends[leg]!;
      const nm = soFar + legNm[leg]!;
      if (nm < sailed[to]! && to !== barred) reach(to, nm, from);
    }
  }
  if (last < 0) return null;

  const way: number[] = [];
  for (let waypoint = last; waypoint >= 0; waypoint = cameFrom[waypoint]!) way.push(waypoint);
  return way.reverse();
}

/** The passages whose gates a way goes through, in order. */
export function passagesOn({ gates }: SeaChart, way: readonly number[]): PassageId[] {
  return way.flatMap((waypoint, step) => {
    const side = gates.indexOf(waypoint);
    return side >= 0 && gates[side ^ 1] === way[step + 1] ? [PASSAGE_IDS[side >> 1]!] : [];
  });
}
