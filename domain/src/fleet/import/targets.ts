import { FIGURE_NAMES, VESSEL_FIGURES, type FigureName } from "../figures";
import type { Unit } from "../description/vocabulary";

/** Columns that need more than copying: another unit, or one speed for both conditions. */
const VARIANTS = {
  grainCbft: { label: "Grain capacity (ft³)", figures: ["grainCbm"], unit: "cbft" },
  baleCbft: { label: "Bale capacity (ft³)", figures: ["baleCbm"], unit: "cbft" },
  summerDraftFt: { label: "Summer draft (ft)", figures: ["summerDraftM"], unit: "feet" },
  loaFt: { label: "Length overall (ft)", figures: ["loaM"], unit: "feet" },
  bothKts: { label: "Speed, laden and ballast (kts)", figures: ["ladenKts", "ballastKts"] },
} satisfies Record<string, FigureTarget>;

export interface FigureTarget {
  label: string;
  figures: FigureName[];
  unit?: Unit;
}

/** What a column of the file holds. */
export type Target = "name" | "imo" | FigureName | keyof typeof VARIANTS;

export const TARGETS: Record<Target, FigureTarget> = {
  name: { label: "Name", figures: [] },
  imo: { label: "IMO number", figures: [] },
  ...(Object.fromEntries(
    FIGURE_NAMES.map((figure) => {
      const { label, unit } = VESSEL_FIGURES[figure];
      return [figure, { label: `${label} (${unit})`, figures: [figure] }];
    }),
  ) as Record<FigureName, FigureTarget>),
  ...VARIANTS,
};

/** The target of each column, or null for one that is left out. */
export type Columns = (Target | null)[];

export function overlaps(one: Target, other: Target): boolean {
  return (
    one === other || TARGETS[one].figures.some((name) => TARGETS[other].figures.includes(name))
  );
}

/** Gives a column a target, and takes that target from any other column. */
export function assignColumn(
  columns: readonly (Target | null)[],
  index: number,
  target: Target | null,
): Columns {
  return columns.map((current, place) => {
    if (place === index) return target;
    return current && target && overlaps(current, target) ? null : current;
  });
}
