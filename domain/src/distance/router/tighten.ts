import type { SeaChart } from "../chart/seaChart";
import { arcNm, between, footOn, type Spot } from "../sphere";

const ROUNDS = 4;
const SWAPS_TRIED = 6;
const WORTHWHILE_NM = 0.2;
/** A turn with this much water inside it is not rounding any headland. */
const SPARE_ROOM_NM = 8;

/** A turning point, and the waypoint that it is, if any. */
export interface Turn {
  spot: Spot;
  waypoint: number | null;
}

/** Keeps, of the turns after `first` up to `last`, only those that land makes necessary. */
function keepNeeded(chart: SeaChart, turns: Turn[], first: number, last: number, kept: Turn[]) {
  const from = turns[first]!.spot;
  const to = turns[last]!.spot;
  if (last - first === 1 || chart.mask.isClear(from, to)) {
    kept.push(turns[last]!);
    return;
  }
  let widest = first + 1;
  for (let index = widest, longestNm = 0; index < last; index++) {
    const nm = arcNm(from, turns[index]!.spot) + arcNm(turns[index]!.spot, to);
    if (nm > longestNm) [widest, longestNm] = [index, nm];
  }
  keepNeeded(chart, turns, first, widest, kept);
  keepNeeded(chart, turns, widest, last, kept);
}

/** A neighbouring waypoint at which the same corner can be turned in fewer miles. */
function swapTurn(
  { legs, spots, mask }: SeaChart,
  from: Spot,
  turn: Turn,
  to: Spot,
): Turn[] | null {
  if (turn.waypoint === null || !mask.has(from) || !mask.has(to)) return null;
  const limitNm = arcNm(from, turn.spot) + arcNm(turn.spot, to) - WORTHWHILE_NM;
  if (arcNm(from, to) >= limitNm) return null;

  const shorter: { spot: Spot; waypoint: number; nm: number }[] = [];
  for (let leg = legs.starts[turn.waypoint]!; leg < legs.starts[turn.waypoint + 1]!; leg++) {
    const waypoint = legs.ends[leg]!;
    const spot = spots[waypoint]!;
    const nm = arcNm(from, spot) + arcNm(spot, to);
    if (nm < limitNm) shorter.push({ spot, waypoint, nm });
  }
  const best = shorter.sort((a, b) => a.nm - b.nm).slice(0, SWAPS_TRIED);
  const found = best.find(({ spot }) => mask.isClear(from, spot) && mask.isClear(spot, to));
  return found ? [found] : null;
}

/** Two turns that cut half of the corner which could be cut, when a turn stands in open sea. */
function cutCorner({ mask }: SeaChart, from: Spot, corner: Spot, to: Spot): Turn[] | null {
  if (arcNm(from, corner) + arcNm(corner, to) - arcNm(from, to) < 5 * WORTHWHILE_NM) return null;
  if (!mask.has(from) || !mask.has(to)) return null;
  let wasClear = false;
  for (let share = 0.9; ; share /= 2) {
    const entry = between(corner, from, share);
    const exit = between(corner, to, share);
    if (!wasClear && arcNm(corner, footOn(entry, exit, corner)) < SPARE_ROOM_NM) return null;
    const isClear = mask.isClear(entry, exit);
    if (wasClear && isClear) return [entry, exit].map((spot) => ({ spot, waypoint: null }));
    wasClear = isClear;
  }
}

/** Pulls a path tight along great circles. Legs through channels and approaches stay as they are. */
export function tighten(chart: SeaChart, path: Turn[]): Spot[] {
  const turns = path.slice(0, 1);
  keepNeeded(chart, path, 0, path.length - 1, turns);

  const unsettled = new Set(turns);
  for (let round = 0; round < ROUNDS; round++) {
    for (let index = 1; index < turns.length - 1; index++) {
      const turn = turns[index]!;
      if (!unsettled.delete(turn)) continue;
      const before = turns[index - 1]!;
      const after = turns[index + 1]!;
      const better = chart.mask.isClear(before.spot, after.spot)
        ? []
        : (swapTurn(chart, before.spot, turn, after.spot) ??
          cutCorner(chart, before.spot, turn.spot, after.spot));
      if (!better) continue;
      turns.splice(index, 1, ...better);
      index += better.length - 1;
      for (const changed of [before, ...better, after]) unsettled.add(changed);
    }
  }
  return turns.map(({ spot }) => spot);
}
