import type { Figures } from "../fleet/figures";
import { generatorWarning, type Warning } from "../fleet/warnings";
import { exact, ZERO } from "../numbers/exact";
import type { Estimate } from "./estimate";
import { routeOfLeg } from "./legs";
import { type EstimateInput, priceVoyage } from "./result";

/** Tonnes by which the cargo passes deadweight less constants; null when it does not, or is not known to. */
export function cargoExcessT(
  cargoT: number | null,
  vessel: Partial<Figures> | null,
): number | null {
  const excess = exact(cargoT).minus(exact(vessel?.dwt).minus(exact(vessel?.constantsT ?? 0)));
  return excess.exceeds(ZERO) ? excess.round(3) : null;
}

export function estimateWarnings(
  input: EstimateInput & Pick<Estimate, "ladenRoute" | "ballastRoute">,
): Warning[] {
  const { ifoT, mgoT } = priceVoyage(input)(input.vessel);
  const routes = [routeOfLeg(input, "ballast"), routeOfLeg(input, "laden")];
  const canals = [...new Set(routes.flatMap((route) => route?.canals ?? []))];

  return Object.entries({
    cargoT:
      cargoExcessT(input.cargoT, input.vessel) !== null &&
      "The cargo is more than her deadweight less constants.",
    ifoPrice: input.ifoPrice === 0 && ifoT.exceeds(ZERO) && "She burns IFO, but its price is 0.",
    mgoPrice: input.mgoPrice === 0 && mgoT.exceeds(ZERO) && "She burns MGO, but its price is 0.",
    canalCosts:
      input.canalCosts === 0 &&
      canals.length > 0 &&
      `The route uses the ${canals.join(" and the ")}, but canal costs are 0.`,
    "vessel.mgoSeaTpd": generatorWarning(input.vessel ?? {}),
  }).flatMap(([field, message]) => (message ? [{ field, message }] : []));
}
