import { type Estimate, estimateSchema } from "@maritime/domain/estimates/estimate";
import { takeFigures } from "@maritime/domain/fleet/frozen";
import { type Vessel, vesselSchema } from "@maritime/domain/fleet/vessel";

export function sampleVessel(changes: Partial<Vessel> = {}): Vessel {
  return vesselSchema.parse({
    id: "supramax",
    name: "Test Supramax",
    dwt: 58328,
    constantsT: 328,
    grainCbm: 72360,
    baleCbm: 70557,
    ladenKts: 12,
    ballastKts: 12.5,
    ifoSeaLadenTpd: 30,
    ifoSeaBallastTpd: 25,
    mgoSeaTpd: 0.1,
    ifoPortTpd: 3,
    mgoPortTpd: 0.2,
    ...changes,
  });
}

/** Twenty days laden, ten in ballast and ten in port on the sample vessel. */
export function sampleEstimate(changes: Partial<Estimate> = {}): Estimate {
  return estimateSchema.parse({
    id: "grain",
    ...takeFigures(sampleVessel()),
    ladenNm: 5760,
    ballastNm: 3000,
    portDays: 10,
    cargoT: 55000,
    freightRate: 25,
    commissionPct: 3.75,
    portCosts: 120000,
    ifoPrice: 600,
    mgoPrice: 800,
    ...changes,
  });
}
