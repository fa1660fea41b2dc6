import { TABLE_UNIT_NM, UNREACHED, type SeaChart } from "../chart/seaChart";
import { MAJOR_PASSAGES, PASSAGE_IDS, type PassageId } from "../passages";
import { arcNm } from "../sphere";
import type { Boarding } from "./boarding";

/** A bound above this was made from UNREACHED: no voyage is so long. */
export const BEYOND_REACH_NM = 0.75 * UNREACHED * TABLE_UNIT_NM;

/**
 * For each side of each open major gate, the least that remains after crossing from it. `nearest`
 * is each landmark's distance to the goal.
 */
function throughGates(chart: SeaChart, nearest: number[], closed: readonly PassageId[]) {
  const { count, table } = chart.landmarks;
  const sides = MAJOR_PASSAGES.flatMap((id, index) =>
    (closed.includes(id) ? [] : [0, 1]).map((side) => ({
      landmark: 2 * index + side,
      waypoint: chart.gates[2 * PASSAGE_IDS.indexOf(id) + side]!,
      rest: nearest[2 * index + 1 - side]!,
    })),
  );
  for (let round = 1; round < sides.length / 2; round++) {
    for (const side of sides) {
      for (const next of sides) {
        const fromFarSide = table[next.waypoint * count + (side.landmark ^ 1)]!;
        side.rest = Math.min(side.rest, fromFarSide + next.rest);
      }
    }
  }
  return sides;
}

/**
 * The least miles that can remain from a waypoint to the goal. A route either passes no major
 * gate, and the triangle inequality with each landmark bounds it, or it passes one, and the tables
 * give its length. So the bound stays close whichever passages are shut.
 */
export function lowerBound(
  chart: SeaChart,
  goals: readonly Boarding[],
  closed: readonly PassageId[],
): (waypoint: number) => number {
  const { spots } = chart;
  const { count, table } = chart.landmarks;
  const extremes = (pick: (...values: number[]) => number, sign: number) =>
    Array.from({ length: count }, (_, landmark) =>
      pick(
        ...goals.map(
          ({ waypoint, nm }) => table[waypoint * count + landmark]! + (sign * nm) / TABLE_UNIT_NM,
        ),
      ),
    );
  const nearest = extremes(Math.min, 1);
  const furthest = extremes(Math.max, -1);
  const gates = throughGates(chart, nearest, closed);
  const goal = spots[goals[0]!.waypoint]!;
  const goalSlackNm = goals[0]!.nm;

  return (waypoint) => {
    let least = (arcNm(spots[waypoint]!, goal) - goalSlackNm) / TABLE_UNIT_NM;
    const row = waypoint * count;
    for (let landmark = 0; landmark < count; landmark++) {
      const here = table[row + landmark]!;
      const ahead = nearest[landmark]! - here;
      const behind = here - furthest[landmark]!;
      if (ahead > least) least = ahead;
      if (behind > least) least = behind;
    }
    for (let side = 0; side < gates.length; side++) {
      const gate = gates[side]!;
      const through = table[row + gate.landmark]! + gate.rest;
      if (through < least) least = through;
    }
    return least * TABLE_UNIT_NM;
  };
}
