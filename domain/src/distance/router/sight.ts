import type { SeaChart } from "../chart/seaChart";
import { arcNm, sectorOf, type Spot } from "../sphere";

const REACHES_NM = [25, 100, 400];

export interface Lookout {
  sectors: number;
  /** At each reach, a sector is given up after this many waypoints prove hidden. */
  triesPerSector: number;
  /** The search widens until it reaches this many times as far as the nearest waypoint in sight. */
  depth: number;
}

export interface Sighting {
  waypoint: number;
  nm: number;
}

/** The nearest waypoint in sight in each direction, other than `own`. */
export function waypointsInSight(
  { waypoints, spots, mask }: Pick<SeaChart, "mask" | "waypoints" | "spots">,
  spot: Spot,
  { sectors, triesPerSector, depth }: Lookout,
  own?: number,
): Sighting[] {
  const found: Sighting[] = [];
  const isServed = new Uint8Array(sectors);
  let searchedNm = -1;
  let nearestNm = Infinity;
  for (const reachNm of REACHES_NM) {
    const nearest = Array.from(isServed, (): Sighting[] => []);
    for (const waypoint of waypoints.around(spot, reachNm)) {
      const nm = arcNm(spot, spots[waypoint]!);
      if (nm <= searchedNm || nm > reachNm || waypoint === own) continue;
      const sector = sectorOf(spot, spots[waypoint]!, sectors);
      if (isServed[sector]) continue;
      const tries = nearest[sector]!;
      let place = tries.length;
      while (place > 0 && tries[place - 1]!.nm > nm) place--;
      if (place === triesPerSector) continue;
      tries.splice(place, 0, { waypoint, nm });
      if (tries.length > triesPerSector) tries.pop();
    }
    nearest.forEach((tries, sector) => {
      const seen = tries.find(({ waypoint }) => mask.isClear(spot, spots[waypoint]!));
      if (!seen) return;
      isServed[sector] = 1;
      nearestNm = Math.min(nearestNm, seen.nm);
      found.push(seen);
    });
    if (nearestNm * depth <= reachNm) break;
    searchedNm = reachNm;
  }
  return found;
}
