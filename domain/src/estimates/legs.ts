import type { Condition } from "../bunkers/fuel";
import type { RouteChoice } from "../distance/choice";
import { exact } from "../numbers/exact";
import type { Estimate } from "./estimate";
import { ecaMilesByLeg, type VoyageTerms } from "./result";

/** A route as Distance hands it to the Estimator. */
export interface MeasuredLeg {
  condition: Condition;
  nm: number;
  ecaNm: number;
  /** Such as "Santos to Qingdao". */
  label: string;
  /** Such as "Suez Canal". */
  canals: string[];
  choice: RouteChoice;
}

type Legs = Pick<Estimate, `${Condition}Route`> & Pick<VoyageTerms, `${Condition}Nm`>;

/** A leg's route, unless its miles have been typed over since Distance gave them. */
export function routeOfLeg(legs: Legs, condition: Condition): Estimate["ladenRoute"] {
  const route = legs[`${condition}Route`];
  return route && (route.nm ?? legs[`${condition}Nm`]) === legs[`${condition}Nm`] ? route : null;
}

/** What Distance opens on for a leg: its own route, or else the load port, where the legs meet. */
export function choiceForLeg(legs: Legs, condition: Condition): RouteChoice | null {
  const own = legs[`${condition}Route`]?.choice;
  if (own) return own;
  const other = routeOfLeg(legs, condition === "laden" ? "ballast" : "laden")?.choice;
  if (!other) return null;
  return condition === "laden"
    ? { ...other, from: other.to, to: null }
    : { ...other, from: null, to: other.from };
}

/** The fields that change when one leg is replaced. The other leg keeps its miles and ECA miles. */
export function replaceLeg(terms: VoyageTerms, leg: MeasuredLeg): Partial<Estimate> {
  const other = leg.condition === "laden" ? "ballast" : "laden";
  const otherNm = (other === "laden" ? terms.ladenNm : terms.ballastNm) ?? 0;
  const otherEcaNm = Math.min(Math.max(ecaMilesByLeg(terms)[other].round(2) ?? 0, 0), otherNm);
  const legEcaNm = Math.min(leg.ecaNm, leg.nm);
  const ecaNm = exact(otherEcaNm).plus(exact(legEcaNm)).round(6) ?? 0;
  const route = { label: leg.label, canals: leg.canals, nm: leg.nm, choice: leg.choice };

  return leg.condition === "laden"
    ? { ladenNm: leg.nm, ladenRoute: route, ecaNm, ecaBallastNm: ecaNm > 0 ? otherEcaNm : null }
    : { ballastNm: leg.nm, ballastRoute: route, ecaNm, ecaBallastNm: ecaNm > 0 ? legEcaNm : null };
}
