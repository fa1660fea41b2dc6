import { arcNm, midway, spotAt, type Spot } from "../sphere";
import { CellRuns } from "./cellRuns";

/** The mask has one cell to the minute of arc. Row 0 is at the South Pole, column 0 at 180°. */
export const CELLS_PER_DEGREE = 60;
export const MASK_WIDTH = 360 * CELLS_PER_DEGREE;
export const MASK_HEIGHT = 180 * CELLS_PER_DEGREE;

/** Cells along a tile's side. Tiles let a long leg over open ocean be cleared in a few steps. */
export const TILE_CELLS = 20;
export const TILES_ACROSS = MASK_WIDTH / TILE_CELLS;
const TILES_UP = MASK_HEIGHT / TILE_CELLS;

/** A leg that spans no more cells than this is straight on the grid, to a twentieth of a mile. */
const STRAIGHT_CELLS = 32;
/** A leg that spans no more cells than this bends evenly, so its middle shows how far it bulges. */
const EVEN_CELLS = 1200;
const SMALLEST_STEP = 1e-6;

function gridX(spot: Spot): number {
  return Math.min((spot.lon + 180) * CELLS_PER_DEGREE, MASK_WIDTH - SMALLEST_STEP);
}

function gridY(spot: Spot): number {
  return Math.min((spot.lat + 90) * CELLS_PER_DEGREE, MASK_HEIGHT - SMALLEST_STEP);
}

/** The number of the cell that holds a spot, in reading order. */
export function cellOf(spot: Spot): number {
  return Math.floor(gridY(spot)) * MASK_WIDTH + Math.floor(gridX(spot));
}

export function cellCentre(cell: number): Spot {
  const lat = (Math.floor(cell / MASK_WIDTH) + 0.5) / CELLS_PER_DEGREE - 90;
  return spotAt(lat, ((cell % MASK_WIDTH) + 0.5) / CELLS_PER_DEGREE - 180);
}

/** A set of one-minute cells over the globe. */
export class Waters {
  protected readonly runs: CellRuns;

  constructor(bounds: Int32Array) {
    this.runs = new CellRuns(bounds, MASK_WIDTH, MASK_HEIGHT);
  }

  hasCell(cell: number): boolean {
    const column = cell % MASK_WIDTH;
    return this.runs.covers((cell - column) / MASK_WIDTH, column, column);
  }

  has(spot: Spot): boolean {
    return this.hasCell(cellOf(spot));
  }

  /** Whether it holds the whole square that reaches `radius` cells each way from a cell. */
  hasSquare(cell: number, radius: number): boolean {
    const column = cell % MASK_WIDTH;
    const ownRow = (cell - column) / MASK_WIDTH;
    for (let row = ownRow - radius; row <= ownRow + radius; row++) {
      if (!this.runs.covers(row, column - radius, column + radius)) return false;
    }
    return true;
  }

  /** The centre of the nearest cell, if one is within reach. */
  nearest(spot: Spot, reachNm: number): Spot | null {
    const column = Math.floor(gridX(spot));
    const ownRow = Math.floor(gridY(spot));
    let best: Spot | null = null;
    // A row is a mile high, so the search ends once it is more rows away than the best is miles.
    for (let turn = 0; turn / 2 <= reachNm + 1; turn++) {
      const row = ownRow + (turn % 2 === 0 ? turn / 2 : -(turn + 1) / 2);
      const found = row >= 0 && row < MASK_HEIGHT ? this.runs.nearestInRow(row, column) : null;
      if (found === null) continue;
      const centre = cellCentre(row * MASK_WIDTH + found);
      const nm = arcNm(spot, centre);
      if (nm <= reachNm) [best, reachNm] = [centre, nm];
    }
    return best;
  }
}

/** For each tile corner, how many coastal tiles lie to the south-west of it. */
function sumCoastalTiles(bounds: Int32Array): Int32Array {
  const coastal = new Uint8Array(TILES_ACROSS * TILES_UP);
  for (let run = 0; run < bounds.length; run += 2) coastal.fill(1, bounds[run], bounds[run + 1]);
  const stride = TILES_ACROSS + 1;
  const sums = new Int32Array(stride * (TILES_UP + 1));
  for (let row = 0, tile = 0; row < TILES_UP; row++) {
    for (let at = (row + 1) * stride + 1, end = at + TILES_ACROSS, inRow = 0; at < end; at++) {
      inRow += coastal[tile++]!;
      sums[at] = sums[at - stride]! + inRow;
    }
  }
  return sums;
}

/** The open water, which a ship may cross in any direction. */
export class SeaMask extends Waters {
  private readonly coastSums: Int32Array;

  constructor(openRuns: Int32Array, coastRuns: Int32Array) {
    super(openRuns);
    this.coastSums = sumCoastalTiles(coastRuns);
  }

  /** Whether the great circle between two spots touches open water only. */
  isClear(a: Spot, b: Spot): boolean {
    const ax = gridX(a);
    const ay = gridY(a);
    const bx = gridX(b);
    const by = gridY(b);
    const across = Math.abs(ax - bx);
    const span = Math.max(across, Math.abs(ay - by));
    if (span <= STRAIGHT_CELLS) return this.isStraightClear(ax, ay, bx, by);
    if (across > MASK_WIDTH - 1 && Math.abs(ay - by) < 1) return this.has(a) && this.has(b);

    const middle = midway(a, b);
    if (span <= EVEN_CELLS) {
      const bulge = Math.abs(gridY(middle) - (ay + by) / 2) + 1;
      const south = Math.min(ay, by) - bulge;
      const north = Math.max(ay, by) + bulge;
      if (this.isOcean(Math.min(ax, bx), south, Math.max(ax, bx), north)) return true;
    }
    return this.has(middle) && this.isClear(a, middle) && this.isClear(middle, b);
  }

  private isOcean(west: number, south: number, east: number, north: number): boolean {
    if (south < 0 || north >= MASK_HEIGHT) return false;
    const left = (west / TILE_CELLS) | 0;
    const right = ((east / TILE_CELLS) | 0) + 1;
    const below = ((south / TILE_CELLS) | 0) * (TILES_ACROSS + 1);
    const above = (((north / TILE_CELLS) | 0) + 1) * (TILES_ACROSS + 1);
    const sums = this.coastSums;
    return (
      sums[above + right]! - sums[above + left]! === sums[below + right]! - sums[below + left]!
    );
  }

  /** Tests every cell that the line touches, so it cannot slip between two that meet at a corner. */
  private isStraightClear(ax: number, ay: number, bx: number, by: number): boolean {
    if (ay > by) return this.isStraightClear(bx, by, ax, ay);
    const lastRow = by | 0;
    const slope = (bx - ax) / (by - ay);
    for (let row = ay | 0, entry = ax | 0; row <= lastRow; row++) {
      const exit = (row === lastRow ? bx : ax + (row + 1 - ay) * slope) | 0;
      const isOpen =
        entry < exit ? this.runs.covers(row, entry, exit) : this.runs.covers(row, exit, entry);
      if (!isOpen) return false;
      entry = exit;
    }
    return true;
  }
}
