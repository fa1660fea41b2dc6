import { type FigureName, type Figures, PERFORMANCE_FIGURES } from "./figures";

/** The figures that each calculator needs for a whole result on an ordinary voyage. */
const NEEDS = {
  estimates: PERFORMANCE_FIGURES,
  bunkers: PERFORMANCE_FIGURES,
  stowage: ["dwt", "constantsT", "grainCbm"],
} as const satisfies Record<string, readonly FigureName[]>;

export type Calculator = keyof typeof NEEDS;

export function missingFor(calculator: Calculator, vessel: Figures): FigureName[] {
  return NEEDS[calculator].filter((name) => vessel[name] === null);
}
