/** A ring or line as GeoJSON has it: [lon, lat] in degrees. */
export type Outline = number[][];

/** East, south, west and north: each is a right turn from the one before. */
export const SIDES = [
  [1, 0],
  [0, -1],
  [-1, 0],
  [0, 1],
] as const;

/** One bit a cell over the whole globe. Row 0 is at the South Pole, and columns wrap at 180°. */
export class Bitmap {
  readonly width: number;
  readonly height: number;
  readonly words: Int32Array;

  constructor(readonly perDegree: number) {
    this.width = 360 * perDegree;
    this.height = 180 * perDegree;
    this.words = new Int32Array((this.width / 32) * this.height);
  }

  column(lon: number): number {
    return Math.floor((lon + 180) * this.perDegree);
  }

  row(lat: number): number {
    return Math.floor((lat + 90) * this.perDegree);
  }

  wrap(x: number): number {
    return x < 0 ? x + this.width : x >= this.width ? x - this.width : x;
  }

  private wordAt(x: number, y: number): number {
    return y * (this.width >> 5) + (this.wrap(x) >> 5);
  }

  has(x: number, y: number): boolean {
    return y >= 0 && y < this.height && ((this.words[this.wordAt(x, y)]! >> x) & 1) === 1;
  }

  add(x: number, y: number): void {
    if (y >= 0 && y < this.height) this.words[this.wordAt(x, y)]! |= 1 << x;
  }

  remove(x: number, y: number): void {
    if (y >= 0 && y < this.height) this.words[this.wordAt(x, y)]! &= ~(1 << x);
  }

  /** Adds the cells from `start` up to, but not including, `end`. */
  addRun(y: number, start: number, end: number): void {
    let x = start;
    for (; x < end && (x & 31) !== 0; x++) this.add(x, y);
    for (; x + 32 <= end; x += 32) this.words[this.wordAt(x, y)] = -1;
    for (; x < end; x++) this.add(x, y);
  }

  copy(): Bitmap {
    const twin = new Bitmap(this.perDegree);
    twin.words.set(this.words);
    return twin;
  }

  /** Calls `visit` for each cell, in reading order. */
  forEach(visit: (x: number, y: number) => void): void {
    const wordsAcross = this.width >> 5;
    for (let index = 0; index < this.words.length; index++) {
      for (let rest = this.words[index]!; rest !== 0; rest &= rest - 1) {
        const bit = 31 - Math.clz32(rest & -rest);
        visit((index % wordsAcross) * 32 + bit, Math.floor(index / wordsAcross));
      }
    }
  }

  /** The cells that have a side on a cell outside the set. */
  rim(): Bitmap {
    const rim = new Bitmap(this.perDegree);
    const { words } = this;
    const wordsAcross = this.width >> 5;
    for (let index = 0; index < words.length; index++) {
      const word = words[index]!;
      const column = index % wordsAcross;
      const west = words[column === 0 ? index + wordsAcross - 1 : index - 1]!;
      const east = words[column === wordsAcross - 1 ? index - column : index + 1]!;
      const beside = ((word << 1) | (west >>> 31)) & ((word >>> 1) | (east << 31));
      const inner = beside & (words[index - wordsAcross] ?? 0) & (words[index + wordsAcross] ?? 0);
      rim.words[index] = word & ~inner;
    }
    return rim;
  }

  /** The cell numbers at which a run of cells starts or stops, in reading order. */
  runBounds(): Int32Array {
    const bounds: number[] = [];
    let carry = 0;
    this.words.forEach((word, index) => {
      for (let rest = word ^ ((word << 1) | carry); rest !== 0; rest &= rest - 1) {
        bounds.push(index * 32 + 31 - Math.clz32(rest & -rest));
      }
      carry = word >>> 31;
    });
    if (carry) bounds.push(this.width * this.height);
    return Int32Array.from(bounds);
  }

  /** Calls `visit` for each cell of a line. They join at least corner to corner. */
  along(line: Outline, visit: (x: number, y: number) => void): void {
    for (let index = 1; index < line.length; index++) {
      const [lon, lat] = line[index - 1] as [number, number];
      const [nextLon, nextLat] = line[index] as [number, number];
      const span = Math.max(Math.abs(nextLon - lon), Math.abs(nextLat - lat));
      const steps = Math.ceil(span * this.perDegree) + 1;
      for (let step = 0; step <= steps; step++) {
        const share = step / steps;
        const x = this.column(lon + (nextLon - lon) * share);
        visit(this.wrap(x), this.row(lat + (nextLat - lat) * share));
      }
    }
  }

  addLine(line: Outline): void {
    this.along(line, (x, y) => this.add(x, y));
  }

  /** Adds the cells whose centres lie inside the rings, by the even-odd rule. */
  addPolygon(rings: Outline[]): void {
    const crossings = new Map<number, number[]>();
    for (const ring of rings) {
      ring.forEach((point, index) => {
        const [x0, y0] = this.centreOffset(point);
        const [x1, y1] = this.centreOffset(ring[(index + 1) % ring.length]!);
        for (let y = Math.ceil(Math.min(y0, y1)); y < Math.max(y0, y1); y++) {
          const x = Math.ceil(x0 + ((y - y0) * (x1 - x0)) / (y1 - y0));
          const row = crossings.get(y);
          if (row) row.push(x);
          else crossings.set(y, [x]);
        }
      });
    }
    for (const [y, row] of crossings) {
      if (y < 0 || y >= this.height) continue;
      row.sort((a, b) => a - b);
      for (let index = 1; index < row.length; index += 2) {
        this.addRun(y, row[index - 1]!, row[index]!);
      }
    }
  }

  private centreOffset([lon, lat]: number[]): [number, number] {
    return [(lon! + 180) * this.perDegree - 0.5, (lat! + 90) * this.perDegree - 0.5];
  }
}
