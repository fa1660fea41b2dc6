import { RADIANS, spotAt, type Spot } from "../sphere";

/** Points are stored on a grid of quarter minutes. */
export const STEPS_PER_DEGREE = 240;

const BUCKETS_PER_DEGREE = 2;
const BUCKETS_ACROSS = 360 * BUCKETS_PER_DEGREE;
const BUCKETS_UP = 180 * BUCKETS_PER_DEGREE;
const BUCKET_STEPS = STEPS_PER_DEGREE / BUCKETS_PER_DEGREE;

export function gridSpot(column: number, row: number): Spot {
  return spotAt((row + 0.5) / STEPS_PER_DEGREE - 90, (column + 0.5) / STEPS_PER_DEGREE - 180);
}

/** Numbered points that can be found by place. */
export class PointSet {
  readonly size: number;
  /** Each bucket's last point, and each point's predecessor there; -1 ends the chain. */
  private readonly heads = new Int32Array(BUCKETS_ACROSS * BUCKETS_UP).fill(-1);
  private readonly links: Int32Array;

  constructor(
    readonly columns: Int32Array,
    readonly rows: Int32Array,
  ) {
    this.size = columns.length;
    this.links = new Int32Array(this.size);
    for (let point = 0; point < this.size; point++) {
      const bucketRow = (rows[point]! / BUCKET_STEPS) | 0;
      const bucket = bucketRow * BUCKETS_ACROSS + ((columns[point]! / BUCKET_STEPS) | 0);
      this.links[point] = this.heads[bucket]!;
      this.heads[bucket] = point;
    }
  }

  spot(point: number): Spot {
    return gridSpot(this.columns[point]!, this.rows[point]!);
  }

  /** Every point within reach of a spot, and some a little beyond. */
  around({ lat, lon }: Spot, reachNm: number): number[] {
    const { heads, links, columns, rows } = this;
    const up = (reachNm / 60) * STEPS_PER_DEGREE + 1;
    const girth = Math.cos(Math.min(90, Math.abs(lat) + reachNm / 60) * RADIANS);
    const halfWorld = 180 * STEPS_PER_DEGREE;
    const across = Math.min(halfWorld, up / girth);
    const column = (lon + 180) * STEPS_PER_DEGREE;
    const row = (lat + 90) * STEPS_PER_DEGREE;
    const west = Math.floor((column - across) / BUCKET_STEPS);
    const east = Math.min(west + BUCKETS_ACROSS - 1, Math.floor((column + across) / BUCKET_STEPS));
    const south = Math.max(0, Math.floor((row - up) / BUCKET_STEPS));
    const north = Math.min(BUCKETS_UP - 1, Math.floor((row + up) / BUCKET_STEPS));

    const found: number[] = [];
    for (let y = south; y <= north; y++) {
      for (let x = west; x <= east; x++) {
        const bucket = y * BUCKETS_ACROSS + ((x + BUCKETS_ACROSS) % BUCKETS_ACROSS);
        for (let point = heads[bucket]!; point >= 0; point = links[point]!) {
          const apart = Math.abs(columns[point]! - column);
          const isBeside = apart <= across || 2 * halfWorld - apart <= across;
          if (isBeside && Math.abs(rows[point]! - row) <= up) found.push(point);
        }
      }
    }
    return found;
  }
}
