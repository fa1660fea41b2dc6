/** A set of grid cells, kept as the places where a run of them starts or stops in reading order. */
export class CellRuns {
  private readonly rowStarts: Int32Array;

  constructor(
    private readonly bounds: Int32Array,
    private readonly width: number,
    height: number,
  ) {
    this.rowStarts = new Int32Array(height + 1);
    for (let row = 1; row <= height; row++) {
      this.rowStarts[row] = this.search(row * width - 1, this.rowStarts[row - 1]!, bounds.length);
    }
  }

  /** How many bounds lie at or before a cell. It is odd inside a run. */
  private search(cell: number, low: number, high: number): number {
    const bounds = this.bounds;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (bounds[middle]! <= cell) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Whether every cell of a row, from column `first` to `last`, is in the set. */
  covers(row: number, first: number, last: number): boolean {
    const origin = row * this.width;
    const passed = this.search(origin + first, this.rowStarts[row]!, this.rowStarts[row + 1]!);
    return (passed & 1) === 1 && this.bounds[passed]! > origin + last;
  }

  /** The column of the set's nearest cell in a row, or null if the row has none. */
  nearestInRow(row: number, column: number): number | null {
    const origin = row * this.width;
    const passed = this.search(origin + column, this.rowStarts[row]!, this.rowStarts[row + 1]!);
    if ((passed & 1) === 1) return column;
    const before = (this.bounds[passed - 1] ?? -Infinity) - 1 - origin;
    const after = (this.bounds[passed] ?? Infinity) - origin;
    if (before < 0) return after < this.width ? after : null;
    return after < this.width && after - column < column - before ? after : before;
  }
}
