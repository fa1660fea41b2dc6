export const MAX_SAFETY_RATING = 5;

export type Shelter = "excellent" | "good" | "fair" | "poor" | "none";

/** What the World Port Index says of a port. Null is unknown. */
export interface SafetyFacts {
  shelter: Shelter | null;
  /** Whether tide, heavy swell and ice each restrict the entrance. */
  restrictions: readonly (boolean | null)[];
  pilotage: boolean | null;
  tugs: boolean | null;
  trafficService: boolean | null;
  medical: boolean | null;
}

export const SHELTER_SCORES: Record<Shelter, number> = {
  excellent: 1,
  good: 0.75,
  fair: 0.5,
  poor: 0.25,
  none: 0,
};

const SHELTER_WEIGHT = 3;
const FEWEST_FACTORS = 4;

export const SAFETY_FORMULA =
  "Six-factor formula: a weighted average of shelter, entrance restrictions, pilotage, tugs, " +
  "traffic service and medical facilities. It is not an official rating.";

/** 1 to 5, or null without the shelter and three other factors. An unknown counts neither way. */
export function rateSafety(facts: SafetyFacts): number | null {
  const restrictions = facts.restrictions.filter((restricted) => restricted !== null);
  const unrestricted = restrictions.filter((restricted) => !restricted).length;
  const others = [
    restrictions.length > 0 ? unrestricted / restrictions.length : null,
    facts.pilotage,
    facts.tugs,
    facts.trafficService,
    facts.medical,
  ].filter((score) => score !== null);
  if (facts.shelter === null || others.length + 1 < FEWEST_FACTORS) return null;

  const total = others.reduce<number>(
    (sum, score) => sum + Number(score),
    SHELTER_WEIGHT * SHELTER_SCORES[facts.shelter],
  );
  return 1 + Math.round(((MAX_SAFETY_RATING - 1) * total) / (SHELTER_WEIGHT + others.length));
}
