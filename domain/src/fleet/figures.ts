import type * as z from "zod";
import { roundTo } from "../numbers/round";
import { amount, blankable, refuse, speed } from "../records/fields";

/** Every figure of a vessel, as the forms, the importer and the calculators name it. */
export const VESSEL_FIGURES = {
  dwt: { label: "Deadweight", unit: "t" },
  constantsT: { label: "Constants", unit: "t" },
  grainCbm: { label: "Grain capacity", unit: "m³" },
  baleCbm: { label: "Bale capacity", unit: "m³" },
  summerDraftM: { label: "Summer draft", unit: "m" },
  loaM: { label: "Length overall", unit: "m" },
  ladenKts: { label: "Laden speed", unit: "kts" },
  ballastKts: { label: "Ballast speed", unit: "kts" },
  ifoSeaLadenTpd: { label: "IFO at sea, laden", unit: "t/day" },
  ifoSeaBallastTpd: { label: "IFO at sea, ballast", unit: "t/day" },
  mgoSeaTpd: { label: "MGO at sea, generators", unit: "t/day" },
  ifoPortTpd: { label: "IFO in port", unit: "t/day" },
  mgoPortTpd: { label: "MGO in port", unit: "t/day" },
} as const;

export type FigureName = keyof typeof VESSEL_FIGURES;

export type Figures = Record<FigureName, number | null>;

export const FIGURE_NAMES = Object.keys(VESSEL_FIGURES) as FigureName[];

/** The figures that turn miles and days into fuel. */
export const PERFORMANCE_FIGURES = [
  "ladenKts",
  "ballastKts",
  "ifoSeaLadenTpd",
  "ifoSeaBallastTpd",
  "mgoSeaTpd",
  "ifoPortTpd",
  "mgoPortTpd",
] as const satisfies FigureName[];

/** A cubic foot is exactly 0.3048³ m³. */
export const CBM_PER_CUBIC_FOOT = 0.028316846592;

export const figureFields = {
  dwt: blankable(amount),
  constantsT: blankable(amount),
  grainCbm: blankable(amount),
  baleCbm: blankable(amount),
  summerDraftM: blankable(amount),
  loaM: blankable(amount),
  ladenKts: blankable(speed),
  ballastKts: blankable(speed),
  ifoSeaLadenTpd: blankable(amount),
  ifoSeaBallastTpd: blankable(amount),
  mgoSeaTpd: blankable(amount),
  ifoPortTpd: blankable(amount),
  mgoPortTpd: blankable(amount),
} satisfies Record<FigureName, z.ZodType>;

export function checkConstants(
  { dwt, constantsT }: Pick<Figures, "dwt" | "constantsT">,
  context: z.RefinementCtx,
): void {
  if (typeof dwt === "number" && typeof constantsT === "number" && constantsT >= dwt) {
    refuse(context, ["constantsT"], "CONSTANTS_EXCEED_DWT", "Constants must be below deadweight.");
  }
}

/** Converts a volume, or a stowage factor, from cubic feet. */
export function cubicMetres(cubicFeet: number, places: number): number {
  return roundTo(cubicFeet * CBM_PER_CUBIC_FOOT, places);
}
