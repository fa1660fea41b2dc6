import FlatQueue from "flatqueue";
import { TABLE_UNIT_NM, UNREACHED, type Legs } from "@maritime/domain/distance/chart/seaChart";
import { MAJOR_PASSAGES, PASSAGE_IDS } from "@maritime/domain/distance/passages";
import { arcNm, spotAt, type Spot } from "@maritime/domain/distance/sphere";
import { readPoints } from "./drawn/points";

/** The gates are landmarks too. These cover the directions that they leave out. */
const OTHER_LANDMARKS = "-36,20 -57,-67 -48,168 65,24.5 39,120 28,-94";

function milesFrom(source: number, legs: Legs, shut: Map<number, number>): Float64Array {
  const miles = new Float64Array(legs.starts.length - 1).fill(Infinity);
  const queue = new FlatQueue<number>();
  miles[source] = 0;
  queue.push(source, 0);
  while (queue.length > 0) {
    const soFar = queue.peekValue()!;
    const from = queue.pop()!;
    if (soFar > miles[from]!) continue;
    for (let leg = legs.starts[from]!; leg < legs.starts[from + 1]!; leg++) {
      const to = legs.ends[leg]!;
      const nm = soFar + legs.nm[leg]!;
      if (nm >= miles[to]! || shut.get(from) === to) continue;
      miles[to] = nm;
      queue.push(to, nm);
    }
  }
  return miles;
}

/** The tables that the search takes its lower bounds from, end to end. */
export function landmarkTables(spots: readonly Spot[], legs: Legs, gates: number[]): Int32Array {
  const sides = MAJOR_PASSAGES.flatMap((id) => {
    const first = 2 * PASSAGE_IDS.indexOf(id);
    return gates.slice(first, first + 2);
  });
  const shut = new Map(sides.map((waypoint, index) => [waypoint, sides[index ^ 1]!]));
  const others = readPoints(OTHER_LANDMARKS).map(([lon, lat]) => {
    const away = spots.map((spot) => arcNm(spot, spotAt(lat!, lon!)));
    return away.indexOf(away.reduce((least, nm) => Math.min(least, nm)));
  });
  return Int32Array.from(
    [...sides, ...others].flatMap((source) => [...milesFrom(source, legs, shut)]),
    (nm) => Math.min(UNREACHED, Math.round(nm / TABLE_UNIT_NM)),
  );
}
