import type { VesselLink } from "../fleet/frozen";
import type { Vessel } from "../fleet/vessel";
import { priceVoyage, type VoyageTerms } from "./result";
import { cargoExcessT } from "./warnings";

export interface RankedVessel {
  vessel: Vessel;
  tcePerDay: number | null;
  pnl: number | null;
  voyageDays: number | null;
  /** Tonnes of the cargo that she cannot lift, if any. */
  excessT: number | null;
  /** The blanks that keep her from being priced, or her lift from being checked. */
  lacks: string[];
}

function standing({ tcePerDay, excessT }: RankedVessel): number {
  return tcePerDay === null ? 2 : excessT === null ? 0 : 1;
}

/**
 * Prices one voyage on every vessel, best TCE first. Those that cannot lift the cargo follow those
 * that can, so that the top row is one that could be fixed; those that lack figures come last.
 * The estimate's own ship keeps the estimate's figures, so that her row agrees with its result.
 */
export function rankVessels(
  terms: VoyageTerms & VesselLink,
  fleet: readonly Vessel[],
): RankedVessel[] {
  const priceOn = priceVoyage(terms);
  return fleet
    .map((vessel): RankedVessel => {
      const figures = (vessel.id === terms.vesselId && terms.vessel) || vessel;
      const { tcePerDay, pnl, voyageDays } = priceOn(figures);
      const lacks = tcePerDay.lacks();
      return {
        vessel,
        tcePerDay: tcePerDay.round(2),
        pnl: pnl.round(2),
        voyageDays: voyageDays.round(2),
        excessT: cargoExcessT(terms.cargoT, figures),
        lacks: figures.dwt === null ? [...lacks, "dwt"] : lacks,
      };
    })
    .sort((a, b) => standing(a) - standing(b) || (b.tcePerDay ?? 0) - (a.tcePerDay ?? 0));
}
