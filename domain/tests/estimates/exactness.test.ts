import { calculateEstimate } from "@maritime/domain/estimates/result";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

/** Every input is drawn in whole hundredths, so that the reference below needs only integers. */
function voyages(hundredths: (max: number) => fc.Arbitrary<bigint>, knots: fc.Arbitrary<bigint>) {
  return fc.record({
    ladenKts: knots,
    ballastKts: knots,
    ladenTpd: hundredths(90),
    ballastTpd: hundredths(90),
    generatorTpd: hundredths(3),
    ifoPortTpd: hundredths(9),
    mgoPortTpd: hundredths(3),
    ladenNm: hundredths(14000).map((nm) => nm + 100n),
    ballastNm: hundredths(14000),
    ecaTenths: fc.bigInt(0n, 10n),
    portDays: hundredths(40),
    cargoT: hundredths(300000),
    freightRate: hundredths(90),
    commissionPct: hundredths(10),
    portCosts: hundredths(500000),
    ifoPrice: hundredths(900),
    mgoPrice: hundredths(1400),
  });
}

type Voyage = ReturnType<typeof voyages> extends fc.Arbitrary<infer Value> ? Value : never;

/** The same formulas over one common denominator, in cents. */
function reference(v: Voyage) {
  let halves = 0;
  const round = (top: bigint, bottom: bigint): bigint => {
    if (top < 0n) return -round(-top, bottom);
    if ((2n * top) % (2n * bottom) === bottom) halves++;
    return (2n * top + bottom) / (2n * bottom);
  };
  const day = 2400n * v.ladenKts * v.ballastKts;
  const laden = 100n * v.ladenNm * v.ballastKts;
  const ballast = 100n * v.ballastNm * v.ladenKts;
  const port = (v.portDays * day) / 100n;
  const mainEngine = laden * v.ladenTpd + ballast * v.ballastTpd;
  const ifo = mainEngine * (10n - v.ecaTenths) + 10n * port * v.ifoPortTpd;
  const mgo =
    mainEngine * v.ecaTenths + 10n * ((laden + ballast) * v.generatorTpd + port * v.mgoPortTpd);

  const ifoCost = round(ifo * v.ifoPrice, day * 1000n);
  const mgoCost = round(mgo * v.mgoPrice, day * 1000n);
  const halvesInFuel = halves;
  const revenue = round(v.cargoT * v.freightRate, 100n);
  const commission = round(revenue * v.commissionPct, 10000n);
  const pnl = revenue - commission - ifoCost - mgoCost - v.portCosts;
  const lines = {
    seaDays: round(100n * (laden + ballast), day),
    ifoT: round(ifo, day * 10n),
    mgoT: round(mgo, day * 10n),
    ifoCost,
    mgoCost,
    revenue,
    commission,
    pnl,
    tcePerDay: round(pnl * day, laden + ballast + port),
  };
  const expected = Object.entries(lines).map(([line, cents]) => [line, typed(cents)]);
  return { expected: Object.fromEntries(expected), halvesInFuel };
}

const typed = (hundredths: bigint) => Number(hundredths) / 100;

function actual(v: Voyage) {
  return calculateEstimate({
    vessel: {
      ladenKts: typed(v.ladenKts),
      ballastKts: typed(v.ballastKts),
      ifoSeaLadenTpd: typed(v.ladenTpd),
      ifoSeaBallastTpd: typed(v.ballastTpd),
      mgoSeaTpd: typed(v.generatorTpd),
      ifoPortTpd: typed(v.ifoPortTpd),
      mgoPortTpd: typed(v.mgoPortTpd),
    },
    ladenNm: typed(v.ladenNm),
    ballastNm: typed(v.ballastNm),
    ecaNm: Number((v.ladenNm + v.ballastNm) * v.ecaTenths) / 1000,
    ecaBallastNm: null,
    portDays: typed(v.portDays),
    ecaPortDays: 0,
    cargoT: typed(v.cargoT),
    freightRate: typed(v.freightRate),
    freightBasis: "perTonne",
    commissionPct: typed(v.commissionPct),
    portCosts: typed(v.portCosts),
    canalCosts: 0,
    ifoPrice: typed(v.ifoPrice),
    mgoPrice: typed(v.mgoPrice),
  }).result;
}

function countHalves(arbitrary: fc.Arbitrary<Voyage>): number {
  let halves = 0;
  fc.assert(
    fc.property(arbitrary, (voyage) => {
      const { expected, halvesInFuel } = reference(voyage);
      halves += halvesInFuel;
      expect(actual(voyage)).toMatchObject(expected);
    }),
    { seed: 4, numRuns: 4000 },
  );
  return halves;
}

describe("an estimate against whole-number arithmetic", () => {
  it("agrees to the cent on figures with nothing round", () => {
    countHalves(voyages((max) => fc.bigInt(0n, BigInt(max * 100)), fc.bigInt(100n, 3000n)));
  });

  it("agrees on exact half cents that are reached through a division", () => {
    const halfUnits = (max: number) => fc.bigInt(0n, BigInt(max * 2)).map((n) => n * 50n);
    const halves = countHalves(voyages(halfUnits, fc.constantFrom(1000n, 1200n, 1250n, 1500n)));
    expect(halves).toBeGreaterThan(50);
  });
});
