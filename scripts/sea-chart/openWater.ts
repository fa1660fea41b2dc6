import { STEPS_PER_DEGREE } from "@maritime/domain/distance/chart/pointSet";
import {
  CELLS_PER_DEGREE,
  TILE_CELLS,
  TILES_ACROSS,
} from "@maritime/domain/distance/chart/seaMask";
import { Bitmap, type Outline } from "./bitmap";
import { GREAT_LAKES, SEAS } from "./drawn/channels";
import { GATES } from "./drawn/gates";
import { readPoints } from "./drawn/points";
import { BANKS, ICE_LAT, REEFS } from "./drawn/shoals";
import type { MappedWater } from "./sources";

/** Quarter-minute steps along the side of a one-minute cell. */
export const CELL_STEPS = STEPS_PER_DEGREE / CELLS_PER_DEGREE;

const SEA_ROOM_CELLS = 2;
/** The finer map has the sea between these latitudes. */
const MAPPED_LATS = [-60, 80] as const;

/** How many of a one-minute cell's quarter-minute cells pass a test. */
export function countSteps(x: number, y: number, test: (x: number, y: number) => boolean): number {
  let count = 0;
  for (let up = 0; up < CELL_STEPS; up++) {
    for (let across = 0; across < CELL_STEPS; across++) {
      if (test(x * CELL_STEPS + across, y * CELL_STEPS + up)) count++;
    }
  }
  return count;
}

/** Banks, reefs, ice and the walls that leave only a gate open. */
function drawBarriers(): Bitmap {
  const barriers = new Bitmap(CELLS_PER_DEGREE);
  for (const bank of Object.values(BANKS)) barriers.addPolygon([readPoints(bank)]);
  for (const reef of Object.values(REEFS)) barriers.addLine(readPoints(reef));
  for (const { wall } of Object.values(GATES)) if (wall) barriers.addLine(readPoints(wall));
  for (let y = barriers.row(ICE_LAT); y < barriers.height; y++) {
    barriers.addRun(y, 0, barriers.width);
  }
  return barriers;
}

/** The cells of `water` that can be reached from the seeds, side to side. */
function reachable(water: Bitmap, seeds: Outline): Bitmap {
  const reached = new Bitmap(water.perDegree);
  const isNew = (x: number, y: number) => water.has(x, y) && !reached.has(x, y);
  const stack = seeds.flatMap(([lon, lat]) => [water.column(lon!), water.row(lat!)]);
  while (stack.length > 0) {
    const y = stack.pop()!;
    const x = stack.pop()!;
    if (!isNew(x, y)) continue;
    let [west, east] = [x, x];
    while (west > 0 && isNew(west - 1, y)) west--;
    while (east < water.width - 1 && isNew(east + 1, y)) east++;
    reached.addRun(y, west, east + 1);
    stack.push(water.wrap(west - 1), y, water.wrap(east + 1), y);
    for (const row of [y - 1, y + 1]) {
      for (let column = west, inRun = false; column <= east; column++) {
        const fresh = isNew(column, row);
        if (fresh && !inRun) stack.push(column, row);
        inRun = fresh;
      }
    }
  }
  return reached;
}

/** Takes out the islets, reef tops and reclaimed land that only the finer map has. */
function removeMappedLand(water: Bitmap, wet: Bitmap): void {
  const isWet = (column: number, row: number) => wet.has(column, row);
  water.forEach((x, y) => {
    if (y < water.row(MAPPED_LATS[0]) || y > water.row(MAPPED_LATS[1])) return;
    const [column, row] = [x * CELL_STEPS, y * CELL_STEPS];
    if (isWet(column + 1, row + 1) && isWet(column + 2, row + 2)) return;
    if (countSteps(x, y, isWet) <= CELL_STEPS ** 2 / 2) water.remove(x, y);
  });
}

/** The water less its creeks and lagoons: every cell is part of a square of this many a side. */
function withSeaRoom(water: Bitmap): Bitmap {
  const roomy = water.copy();
  const offsets = Array.from({ length: SEA_ROOM_CELLS ** 2 }, (_, index) => ({
    dx: index % SEA_ROOM_CELLS,
    dy: Math.floor(index / SEA_ROOM_CELLS),
  }));
  const isSquare = (x: number, y: number) =>
    offsets.every(({ dx, dy }) => water.has(x + dx, y + dy));
  water.rim().forEach((x, y) => {
    if (!offsets.some(({ dx, dy }) => isSquare(x - dx, y - dy))) roomy.remove(x, y);
  });
  return roomy;
}

/** The water that ships cross freely: the seas, and every basin that a channel leads into. */
export function findOpenWater(land: Bitmap, { wet }: MappedWater, channelPoints: Outline): Bitmap {
  const barriers = drawBarriers();
  const water = new Bitmap(CELLS_PER_DEGREE);
  water.words.set(land.words.map((word, index) => ~(word | barriers.words[index]!)));
  removeMappedLand(water, wet);

  const lakeCountry = new Bitmap(CELLS_PER_DEGREE);
  lakeCountry.addPolygon([readPoints(GREAT_LAKES)]);
  lakeCountry.forEach((x, y) => {
    if (countSteps(x, y, (column, row) => wet.has(column, row)) === CELL_STEPS ** 2)
      water.add(x, y);
  });

  const roomy = withSeaRoom(water);
  const rim = roomy.rim();
  const basins = channelPoints.filter(([lon, lat]) => !rim.has(rim.column(lon!), rim.row(lat!)));
  return reachable(roomy, [...readPoints(SEAS), ...basins]);
}

/** The bounds of the runs of tiles that are not wholly open water. */
export function coastRunsOf(open: Bitmap): Int32Array {
  const coastal = new Uint8Array((TILES_ACROSS * open.height) / TILE_CELLS + 1);
  const closed = new Bitmap(open.perDegree);
  closed.words.set(open.words.map((word) => ~word));
  closed.forEach((x, y) => {
    coastal[Math.floor(y / TILE_CELLS) * TILES_ACROSS + Math.floor(x / TILE_CELLS)] = 1;
  });
  return Int32Array.from(coastal.keys()).filter(
    (tile) => coastal[tile] !== (coastal[tile - 1] ?? 0),
  );
}
