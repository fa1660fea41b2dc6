import { type FigureName, type Figures, PERFORMANCE_FIGURES } from "./figures";

/** The figures needed for a whole result: to sail an ordinary voyage, and to load a cargo. */
const NEEDS = {
  voyage: PERFORMANCE_FIGURES,
  stowage: ["dwt", "constantsT", "grainCbm"],
} as const satisfies Record<string, readonly FigureName[]>;

export function missingFor(purpose: keyof typeof NEEDS, vessel: Figures): FigureName[] {
  return NEEDS[purpose].filter((name) => vessel[name] === null);
}
