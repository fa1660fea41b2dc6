import type { FigureName, Figures } from "../fleet/figures";
import { exact, type Exact, ZERO } from "../numbers/exact";

export const CONDITIONS = ["laden", "ballast"] as const;
export type Condition = (typeof CONDITIONS)[number];

export const CONDITION_LABELS: Record<Condition, string> = { laden: "Laden", ballast: "Ballast" };

export const FUELS = ["ifo", "mgo"] as const;
export type Fuel = (typeof FUELS)[number];

/** A sea passage and the port time that follows it. The ECA figures are parts of the whole ones. */
export interface Leg {
  condition: Condition;
  nm: Exact;
  ecaNm: Exact;
  portDays: Exact;
  ecaPortDays: Exact;
}

/** Days, and tonnes of each fuel. */
export interface Burn extends Record<Fuel, Exact> {
  seaDays: Exact;
}

const HOURS_A_DAY = exact(24);

const BY_CONDITION = {
  laden: { speed: "ladenKts", mainEngine: "ifoSeaLadenTpd" },
  ballast: { speed: "ballastKts", mainEngine: "ifoSeaBallastTpd" },
} as const;

/**
 * The fuel of one leg, for the Estimator and both modes of the bunker planner.
 * Inside an ECA the main engine burns MGO at its usual rate, and so does the port burn of IFO.
 * `mgoSeaTpd` is the generators' burn on every sea day.
 */
export function burnOn(leg: Leg, vessel: Partial<Figures> | null): Burn {
  const figure = (name: FigureName) => exact(vessel?.[name], name);
  const { speed, mainEngine } = BY_CONDITION[leg.condition];
  const milesADay = figure(speed).times(HOURS_A_DAY);
  const daysFor = (nm: Exact) => (nm.isZero() ? ZERO : nm.over(milesADay));
  const atSea = figure(mainEngine);
  const inPort = figure("ifoPortTpd");
  const seaDays = daysFor(leg.nm);

  return {
    seaDays,
    ifo: daysFor(leg.nm.minus(leg.ecaNm))
      .at(atSea)
      .plus(leg.portDays.minus(leg.ecaPortDays).at(inPort)),
    mgo: daysFor(leg.ecaNm)
      .at(atSea)
      .plus(seaDays.at(figure("mgoSeaTpd")))
      .plus(leg.ecaPortDays.at(inPort))
      .plus(leg.portDays.at(figure("mgoPortTpd"))),
  };
}
