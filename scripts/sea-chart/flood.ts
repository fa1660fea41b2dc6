import FlatQueue from "flatqueue";
import { STEPS_PER_DEGREE } from "@maritime/domain/distance/chart/pointSet";
import { RADIANS } from "@maritime/domain/distance/sphere";
import type { MappedWater } from "./sources";

/** A quarter-minute cell. */
export type Step = readonly [column: number, row: number];

const WIDTH = 360 * STEPS_PER_DEGREE;
const HEIGHT = 180 * STEPS_PER_DEGREE;
const STEP_NM = 60 / STEPS_PER_DEGREE;
const TILE_LIMIT = 1 << 20;
const MOVE_X = [1, 1, 0, -1, -1, -1, 0, 1];
const MOVE_Y = [0, 1, 1, 1, 0, -1, -1, -1];
const SOURCE = 8;

/** What a mile costs, by what is mapped there. Rivers are mapped with gaps, so land is passable. */
export const MILE_COSTS = { wet: 1, shore: 2, dry: 12 };

export function mileCost({ wet, shore }: MappedWater, x: number, y: number): number {
  return wet.has(x, y) ? MILE_COSTS.wet : shore.has(x, y) ? MILE_COSTS.shore : MILE_COSTS.dry;
}

/** Dijkstra's search over the globe's quarter-minute cells. It stores only the tiles it enters. */
export class Flood {
  private readonly slots = new Int32Array((WIDTH >> 4) * (HEIGHT >> 4)).fill(-1);
  private readonly tiles: number[] = [];
  private readonly costs = new Float32Array(TILE_LIMIT << 8);
  private readonly moves = new Uint8Array(TILE_LIMIT << 8);
  private readonly queue = new FlatQueue<number>();

  private indexOf(x: number, y: number): number {
    const tile = (y >> 4) * (WIDTH >> 4) + (x >> 4);
    if (this.slots[tile]! < 0) {
      const slot = this.tiles.push(tile) - 1;
      this.slots[tile] = slot;
      this.costs.fill(Infinity, slot << 8, (slot + 1) << 8);
    }
    return (this.slots[tile]! << 8) | ((y & 15) << 4) | (x & 15);
  }

  private reach(x: number, y: number, exactCost: number, move: number): void {
    const index = this.indexOf(x, y);
    const cost = Math.fround(exactCost);
    if (cost >= this.costs[index]!) return;
    this.costs[index] = cost;
    this.moves[index] = move;
    this.queue.push(index, cost);
  }

  clear(): this {
    for (const tile of this.tiles.splice(0)) this.slots[tile] = -1;
    this.queue.clear();
    return this;
  }

  addSource(x: number, y: number): this {
    this.reach(x, y, 0, SOURCE);
    return this;
  }

  costAt(x: number, y: number): number {
    return this.costs[this.indexOf(x, y)]!;
  }

  /** Spreads from the sources until `visit` accepts a cell, which it returns, or to the limit. */
  spread(
    costOfMile: (x: number, y: number) => number,
    costLimit: number,
    visit: (x: number, y: number) => boolean,
  ): Step | null {
    const { queue } = this;
    while (queue.length > 0) {
      const cost = queue.peekValue()!;
      const index = queue.pop()!;
      if (cost > costLimit) break;
      if (cost > this.costs[index]!) continue;
      const tile = this.tiles[index >> 8]!;
      const x = ((tile % (WIDTH >> 4)) << 4) | (index & 15);
      const y = (Math.floor(tile / (WIDTH >> 4)) << 4) | ((index >> 4) & 15);
      if (visit(x, y)) return [x, y];

      const girth = Math.cos((y / STEPS_PER_DEGREE - 90) * RADIANS);
      const diagonal = Math.sqrt(1 + girth * girth);
      for (let move = 0; move < SOURCE; move++) {
        const nextX = (x + MOVE_X[move]! + WIDTH) % WIDTH;
        const nextY = y + MOVE_Y[move]!;
        const weight = costOfMile(nextX, nextY);
        if (weight === Infinity) continue;
        const steps = move & 1 ? diagonal : move & 2 ? 1 : girth;
        this.reach(nextX, nextY, cost + weight * steps * STEP_NM, move);
      }
    }
    return null;
  }

  /** The cells from a reached one back to its source. */
  trail([x, y]: Step): Step[] {
    const steps: Step[] = [[x, y]];
    for (let move = this.moves[this.indexOf(x, y)]!; move !== SOURCE;) {
      x = (x - MOVE_X[move]! + WIDTH) % WIDTH;
      y -= MOVE_Y[move]!;
      steps.push([x, y]);
      move = this.moves[this.indexOf(x, y)]!;
    }
    return steps;
  }
}

export function stepKey([column, row]: Step): number {
  return row * WIDTH + column;
}
