import type { SeaChart } from "@maritime/domain/distance/chart/seaChart";
import { waypointsInSight } from "@maritime/domain/distance/router/sight";
import { arcNm, type Spot } from "@maritime/domain/distance/sphere";

export type Pair = readonly [number, number];

const LOOKOUT = { sectors: 24, triesPerSector: 12, depth: Infinity };
/** A leg is left out when others make the same trip within this share and these miles. */
const SLACK_SHARE = 0.006;
const SLACK_NM = 0.5;

/** From each waypoint, a leg to the nearest one in sight in every direction. */
export function sightLines(chart: Pick<SeaChart, "mask" | "waypoints" | "spots">): Pair[] {
  return chart.spots.flatMap((spot, from) =>
    chart.mask.has(spot)
      ? waypointsInSight(chart, spot, LOOKOUT, from).map(({ waypoint }): Pair => [from, waypoint])
      : [],
  );
}

/** Keeps, shortest first, only the legs that save distance: a greedy spanner. */
export function pruneLegs(candidates: Pair[], spots: readonly Spot[]): Pair[] {
  const neighbours = spots.map((): { to: number; nm: number }[] => []);
  const canSail = (from: number, goal: number, budgetNm: number, seen: Map<number, number>) => {
    if (from === goal) return true;
    if ((seen.get(from) ?? -1) >= budgetNm) return false;
    seen.set(from, budgetNm);
    for (const { to, nm } of neighbours[from]!) {
      const restNm = budgetNm - nm;
      if (arcNm(spots[to]!, spots[goal]!) <= restNm && canSail(to, goal, restNm, seen)) return true;
    }
    return false;
  };

  const kept: Pair[] = [];
  const measured = candidates.map(([from, to]) => ({
    from,
    to,
    nm: arcNm(spots[from]!, spots[to]!),
  }));
  for (const { from, to, nm } of measured.sort((a, b) => a.nm - b.nm)) {
    if (canSail(from, to, nm * (1 + SLACK_SHARE) + SLACK_NM, new Map())) continue;
    neighbours[from]!.push({ to, nm });
    neighbours[to]!.push({ to: from, nm });
    kept.push([from, to]);
  }
  return kept;
}
