import type { ChartSections } from "@maritime/domain/distance/chart/file";
import { stepKey, type Step } from "./flood";
import { simplifyTrail } from "./simplify";

/** Trails to the sea, merged where they meet. */
export class Forest {
  /** Each runs inland, from a mouth or from a cell of an earlier branch. */
  private readonly branches: Step[][] = [];
  private readonly cells = new Set<number>();
  private readonly forks = new Set<number>();

  /** Adds a trail that runs seaward, as far as it is new, and returns that part. */
  add(trail: Step[]): Step[] {
    const meeting = trail.findIndex((step) => this.cells.has(stepKey(step)));
    const branch = trail.slice(0, meeting < 0 ? undefined : meeting + 1).reverse();
    if (branch.length < 2) return [];
    this.branches.push(branch);
    this.forks.add(stepKey(branch[0]!));
    for (const step of branch) this.cells.add(stepKey(step));
    return branch;
  }

  toSections(): Pick<ChartSections, `approach${"Columns" | "Rows" | "Steps"}`> {
    const points: { step: Step; back: number }[] = [];
    const numbers = new Map<number, number>();
    const append = (step: Step, seaward: number) => {
      numbers.set(stepKey(step), points.length);
      return points.push({ step, back: points.length - seaward }) - 1;
    };
    for (const branch of this.branches) {
      let last = numbers.get(stepKey(branch[0]!)) ?? append(branch[0]!, points.length);
      for (let start = 0, end = 1; end < branch.length; end++) {
        if (end < branch.length - 1 && !this.forks.has(stepKey(branch[end]!))) continue;
        const reach = simplifyTrail(branch.slice(start, end + 1));
        for (const step of reach.slice(1)) last = append(step, last);
        start = end;
      }
    }
    return {
      approachColumns: Int32Array.from(points, ({ step }) => step[0]),
      approachRows: Int32Array.from(points, ({ step }) => step[1]),
      approachSteps: Int32Array.from(points, ({ back }) => back),
    };
  }
}
