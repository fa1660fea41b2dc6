import { gridSpot } from "@maritime/domain/distance/chart/pointSet";
import { LONGEST_INSHORE_LEG_NM } from "@maritime/domain/distance/chart/seaChart";
import { arcNm, footOn, type Spot } from "@maritime/domain/distance/sphere";
import type { Step } from "./flood";

const INSHORE_TOLERANCE_NM = 0.3;

/** Douglas and Peucker's method. Returns the indexes kept; every leg also passes `isAllowed`. */
export function simplify(
  line: readonly Spot[],
  toleranceNm: number,
  isAllowed: (from: Spot, to: Spot) => boolean,
): number[] {
  const kept = [0];
  const ahead = line.length > 1 ? [line.length - 1] : [];
  while (ahead.length > 0) {
    const first = kept.at(-1)!;
    const last = ahead.at(-1)!;
    let furthest = (first + last) >> 1;
    let offNm = toleranceNm / 4;
    for (let index = first + 1; index < last; index++) {
      const nm = arcNm(line[index]!, footOn(line[first]!, line[last]!, line[index]!));
      if (nm > offNm) [furthest, offNm] = [index, nm];
    }
    const isEnough = offNm <= toleranceNm && isAllowed(line[first]!, line[last]!);
    if (isEnough || last - first === 1) kept.push(ahead.pop()!);
    else ahead.push(furthest);
  }
  return kept;
}

/** The turning points of a trail of cells, as the legs of a channel or an approach. */
export function simplifyTrail(trail: readonly Step[]): Step[] {
  return simplify(
    trail.map((step) => gridSpot(...step)),
    INSHORE_TOLERANCE_NM,
    (from, to) => arcNm(from, to) <= LONGEST_INSHORE_LEG_NM,
  ).map((index) => trail[index]!);
}
