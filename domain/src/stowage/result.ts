import type { Figures } from "../fleet/figures";
import { exact, type Exact, HUNDRED, sum, ZERO } from "../numbers/exact";

/** Above this many m³ a tonne, a stowage factor was most likely typed in ft³. */
const LIKELY_CUBIC_FEET = 5;

/** A check as it is being typed: any figure may be blank. */
export interface StowageInput {
  vessel: Partial<Figures> | null;
  dwtAvailable: number | null;
  cubicAvailable: number | null;
  bunkersT: number | null;
  capacityBasis: "grain" | "bale";
  parcels: readonly { tonnes: number | null; sfCbmPerT: number | null; brokenPct: number | null }[];
}

/** The cargo against one limit, in tonnes or m³. A figure is null until its inputs exist. */
export interface Utilisation {
  available: number | null;
  used: number | null;
  /** Negative when over. */
  spare: number | null;
  percent: number | null;
  /** Judged before rounding: one tonne too many is over, though it shows as 100.0%. */
  over: boolean;
}

export interface StowageResult {
  dwt: Utilisation;
  cubic: Utilisation;
  parcelCbm: (number | null)[];
  limiting: "dwt" | "cubic" | "both" | null;
  /** False while a limit is blank, or leaves no room for any cargo. */
  hasCapacity: boolean;
}

/** Bale is never guessed from grain. */
function limitsOf({ vessel, ...input }: StowageInput): { dwt: Exact; cubic: Exact } {
  if (!vessel) {
    return {
      dwt: exact(input.dwtAvailable, "dwtAvailable"),
      cubic: exact(input.cubicAvailable, "cubicAvailable"),
    };
  }
  const capacity = input.capacityBasis === "bale" ? "baleCbm" : "grainCbm";
  return {
    dwt: exact(vessel.dwt, "dwt")
      .minus(exact(vessel.constantsT, "constantsT"))
      .minus(exact(input.bunkersT, "bunkersT")),
    cubic: exact(vessel[capacity], capacity),
  };
}

function utilisation(used: Exact, available: Exact): Utilisation {
  return {
    available: available.round(2),
    used: used.round(2),
    spare: available.minus(used).round(2),
    percent: available.exceeds(ZERO) ? used.over(available).times(HUNDRED).round(1) : null,
    over: used.exceeds(available),
  };
}

function limitingOf(byWeight: Exact, bySpace: Exact): StowageResult["limiting"] {
  if (!byWeight.isKnown() || !bySpace.isKnown()) return null;
  return byWeight.exceeds(bySpace) ? "dwt" : bySpace.exceeds(byWeight) ? "cubic" : "both";
}

/** A parcel's cube is tonnes × stowage factor × (1 + broken stowage). */
export function calculateStowage(input: StowageInput): { result: StowageResult; lacks: string[] } {
  const limits = limitsOf(input);
  const cubes = input.parcels.map(({ tonnes, sfCbmPerT, brokenPct }) =>
    exact(tonnes, "tonnes")
      .at(exact(sfCbmPerT, "sfCbmPerT"))
      .times(HUNDRED.plus(exact(brokenPct, "brokenPct")).over(HUNDRED)),
  );
  const weight = sum(input.parcels.map(({ tonnes }) => exact(tonnes, "tonnes")));
  const space = sum(cubes);
  const hasCapacity = limits.dwt.exceeds(ZERO) && limits.cubic.exceeds(ZERO);

  return {
    result: {
      dwt: utilisation(weight, limits.dwt),
      cubic: utilisation(space, limits.cubic),
      parcelCbm: cubes.map((cube) => cube.round(2)),
      limiting: hasCapacity ? limitingOf(weight.over(limits.dwt), space.over(limits.cubic)) : null,
      hasCapacity,
    },
    lacks: sum([limits.dwt, limits.cubic, space]).lacks(),
  };
}

/** A check as it is saved: with what its vessel has available, for readers of the API. */
export function withAvailable<Check extends StowageInput>(check: Check): Check {
  if (!check.vessel) return check;
  const { dwt, cubic } = calculateStowage(check).result;
  const dwtAvailable = dwt.available === null ? null : Math.max(dwt.available, 0);
  return { ...check, dwtAvailable, cubicAvailable: cubic.available };
}

export function factorLooksLikeCubicFeet(sfCbmPerT: number): boolean {
  return sfCbmPerT > LIKELY_CUBIC_FEET;
}
