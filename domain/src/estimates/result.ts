import { burnOn, type Leg } from "../bunkers/fuel";
import type { Figures } from "../fleet/figures";
import { exact, type Exact, HUNDRED, sum, ZERO } from "../numbers/exact";
import type { Estimate } from "./estimate";

type VoyageFigure =
  | "ladenNm"
  | "ballastNm"
  | "ecaNm"
  | "ecaBallastNm"
  | "portDays"
  | "ecaPortDays"
  | "cargoT"
  | "freightRate"
  | "commissionPct"
  | "portCosts"
  | "canalCosts"
  | "ifoPrice"
  | "mgoPrice";

/** An estimate without its vessel. Any figure may be blank, as it is while being typed. */
export type VoyageTerms = Record<VoyageFigure, number | null> & Pick<Estimate, "freightBasis">;

export type EstimateInput = VoyageTerms & { vessel: Partial<Figures> | null };

export type EstimateLine =
  | "ladenDays"
  | "ballastDays"
  | "seaDays"
  | "voyageDays"
  | "ifoT"
  | "mgoT"
  | "revenue"
  | "commission"
  | "ifoCost"
  | "mgoCost"
  | "portCosts"
  | "canalCosts"
  | "voyageCosts"
  | "pnl"
  | "tcePerDay";

/** Days and tonnes to two places and money to cents. A line is null until its own inputs exist. */
export type EstimateResult = Record<EstimateLine, number | null>;

const CENTS = 2;

/** The ECA miles of each leg: as Distance gave them, or else shared by the legs' miles. */
export function ecaMilesByLeg(terms: VoyageTerms): { laden: Exact; ballast: Exact } {
  const eca = exact(terms.ecaNm, "ecaNm");
  const ballastNm = exact(terms.ballastNm, "ballastNm");
  const share = () => ballastNm.at(eca.over(ballastNm.plus(exact(terms.ladenNm, "ladenNm"))));
  const ballast =
    terms.ecaBallastNm !== null
      ? exact(terms.ecaBallastNm, "ecaBallastNm")
      : eca.isZero()
        ? ZERO
        : share();
  return { laden: eca.minus(ballast), ballast };
}

/**
 * Works out all that does not depend on the ship, once, and returns the rest as a function of her.
 * Days and tonnes are never rounded before use. Each money line is rounded to cents, and totals
 * add the rounded lines, so the figures on screen add up.
 */
export function priceVoyage(
  terms: VoyageTerms,
): (vessel: Partial<Figures> | null) => Record<EstimateLine, Exact> {
  const term = (name: VoyageFigure) => exact(terms[name], name);
  const eca = ecaMilesByLeg(terms);
  const portDays = term("portDays");
  const ladenLeg: Leg = {
    condition: "laden",
    nm: term("ladenNm"),
    ecaNm: eca.laden,
    portDays,
    ecaPortDays: term("ecaPortDays"),
  };
  const ballastLeg: Leg = {
    condition: "ballast",
    nm: term("ballastNm"),
    ecaNm: eca.ballast,
    portDays: ZERO,
    ecaPortDays: ZERO,
  };

  const rate = term("freightRate");
  const freight = terms.freightBasis === "lumpsum" ? rate : term("cargoT").times(rate);
  const revenue = freight.rounded(CENTS);
  const commission = term("commissionPct").at(revenue).over(HUNDRED).rounded(CENTS);
  const portCosts = term("portCosts").rounded(CENTS);
  const canalCosts = term("canalCosts").rounded(CENTS);
  const fixedCosts = sum([commission, portCosts, canalCosts]);
  const ifoPrice = term("ifoPrice");
  const mgoPrice = term("mgoPrice");

  return (vessel) => {
    const laden = burnOn(ladenLeg, vessel);
    const ballast = burnOn(ballastLeg, vessel);
    const seaDays = laden.seaDays.plus(ballast.seaDays);
    const voyageDays = seaDays.plus(portDays);
    const ifoT = laden.ifo.plus(ballast.ifo);
    const mgoT = laden.mgo.plus(ballast.mgo);
    const ifoCost = ifoT.at(ifoPrice).rounded(CENTS);
    const mgoCost = mgoT.at(mgoPrice).rounded(CENTS);
    const voyageCosts = ifoCost.plus(mgoCost).plus(fixedCosts);
    const pnl = revenue.minus(voyageCosts);
    return {
      ladenDays: laden.seaDays,
      ballastDays: ballast.seaDays,
      seaDays,
      voyageDays,
      ifoT,
      mgoT,
      revenue,
      commission,
      ifoCost,
      mgoCost,
      portCosts,
      canalCosts,
      voyageCosts,
      pnl,
      tcePerDay: pnl.over(voyageDays),
    };
  };
}

export function calculateEstimate(input: EstimateInput): {
  result: EstimateResult;
  /** The blank fields, of the estimate or of its vessel, that the result still needs. */
  lacks: string[];
} {
  const lines = priceVoyage(input)(input.vessel);
  const result = {} as EstimateResult;
  for (const line of Object.keys(lines) as EstimateLine[]) result[line] = lines[line].round(CENTS);
  return { result, lacks: [...new Set([...lines.voyageDays.lacks(), ...lines.pnl.lacks()])] };
}
