import fc from "fast-check";

/** Made-up ships, written out in the trade's layouts, with what a reader should get back. */
export interface Written {
  text: string;
  facts: Record<string, number | string>;
}

const tenths = (min: number, max: number) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);
const round = (value: number, places: number) => Number(value.toFixed(places));

const ship = fc
  .record({
    dwt: fc.integer({ min: 20_000, max: 180_000 }),
    draft: tenths(11, 18),
    loa: tenths(160, 295),
    lk: tenths(11, 14),
    lb: tenths(20, 45),
    gain: tenths(0, 1),
    saving: tenths(0, 4),
    mgo: tenths(0.1, 0.5),
    idle: tenths(2, 3.5),
    work: tenths(4, 7),
  })
  .map((s) => ({
    ...s,
    grain: Math.round(s.dwt * 1.24),
    bale: Math.round(s.dwt * 1.2),
    bk: round(s.lk + s.gain, 1),
    bb: round(s.lb - s.saving, 1),
  }));

const style = fc.record({
  thousands: fc.constantFrom(",", ".", " ", ""),
  comma: fc.boolean(),
  abt: fc.constantFrom("", "abt ", "about ", "abt. "),
  kn: fc.constantFrom("k", " kn", " kts", "kt", " knots"),
  mt: fc.constantFrom("mt", " mt", " mts", "t", " mt/day", " tpd"),
  fuel: fc.constantFrom("", " vlsfo", " ifo 380 cst", " hsfo", " lsfo (0.5%)"),
  gasoil: fc.constantFrom("lsmgo", "mdo", "mgo"),
  separator: fc.constantFrom("\n", "\r\n", ", ", " / ", "; ", " - ", ". ", "\n\n", " | "),
  upper: fc.boolean(),
  layouts: fc.array(fc.nat(), { minLength: 5, maxLength: 5 }),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7, 8], { minLength: 2 }),
});

const DISTRACTORS = ["gt/nt 32,987/19,231", "cranes 4 x 30 mt", "tpc 57.3", "5 ho/5 ha, blt 2012"];

export const writtenDescription: fc.Arbitrary<Written> = fc.tuple(ship, style).map(([s, o]) => {
  const big = (value: number) => String(value).replace(/\B(?=(\d{3})+$)/g, o.thousands);
  const n = (value: number) => String(value).replace(".", o.comma ? "," : ".");
  const kn = (value: number) => `${o.abt}${n(value)}${o.kn}`;
  const mt = (value: number) => `${o.abt}${n(value)}${o.mt}${o.fuel}`;
  const mgo = `${n(s.mgo)} mt ${o.gasoil}`;

  const topics: [layouts: string[], facts: Written["facts"]][] = [
    [
      [
        `${big(s.dwt)} mt dwt on ${n(s.draft)}m ssw`,
        `dwt ${big(s.dwt)}${o.separator}draft ${n(s.draft)} m`,
        `dwt/draft: ${big(s.dwt)} mt/${n(s.draft)} m`,
        `summer dwat ${big(s.dwt)} on ${n(s.draft)} m${o.separator}tropical dwat ${big(s.dwt + 1500)} on ${n(round(s.draft + 0.3, 1))} m`,
      ],
      { dwt: s.dwt, summerDraftM: s.draft },
    ],
    [
      [
        `loa ${n(s.loa)} m`,
        `loa/beam ${n(s.loa)}/${n(32.26)}m`,
        `${n(s.loa)}m loa`,
        `length overall: ${n(s.loa)}`,
      ],
      { loaM: s.loa },
    ],
    [
      [
        `gr/bl ${big(s.grain)}/${big(s.bale)} cbm`,
        `grain ${big(s.grain)} m3${o.separator}bale ${big(s.bale)} m3`,
        `${big(s.grain)} cbm grain${o.separator}${big(s.bale)} cbm bale`,
        `${big(s.grain)}/${big(s.bale)} cbm grain/bale`,
      ],
      { grainCbm: s.grain, baleCbm: s.bale },
    ],
    [
      [
        `${kn(s.lk)} on ${mt(s.lb)} (l) / ${kn(s.bk)} on ${mt(s.bb)} (b) + ${mgo}`,
        `${n(s.bk)}/${kn(s.lk)} b/l on ${n(s.bb)}/${mt(s.lb)} + ${mgo}`,
        `laden: ${kn(s.lk)} on ${mt(s.lb)} + ${mgo}${o.separator}ballast: ${kn(s.bk)} on ${mt(s.bb)} + ${mgo}`,
        `${kn(s.bk)} ballast on ${mt(s.bb)}${o.separator}${kn(s.lk)} laden on ${mt(s.lb)} plus ${mgo}`,
        `ballast ${kn(s.bk)}/${mt(s.bb)}${o.separator}laden ${kn(s.lk)}/${mt(s.lb)} + ${mgo}`,
        `${kn(s.lk)} on ${mt(s.lb)} + ${mgo} laden${o.separator}${kn(s.bk)} on ${mt(s.bb)} + ${mgo} ballast`,
        `speed l/b ${n(s.lk)}/${kn(s.bk)}${o.separator}cons l/b ${n(s.lb)}/${mt(s.bb)}${o.separator}${o.gasoil} at sea ${n(s.mgo)} mt`,
      ],
      {
        ladenKts: s.lk,
        ballastKts: s.bk,
        ifoSeaLadenTpd: s.lb,
        ifoSeaBallastTpd: s.bb,
        mgoSeaTpd: s.mgo,
      },
    ],
    [
      [
        `port idle ${n(s.idle)} / working ${mt(s.work)}`,
        `in port: ${mt(s.idle)} idle${o.separator}${mt(s.work)} working`,
        `port i/w ${n(s.idle)}/${mt(s.work)}`,
        `port cons ${mt(s.work)}`,
        `working ${mt(s.work)}${o.separator}idle ${mt(s.idle)}`,
      ],
      { ifoPortTpd: s.work },
    ],
  ];

  const parts = o.order.map((place) => {
    const [layouts, facts] = topics[place] ?? [[DISTRACTORS[place - topics.length]!], {}];
    return { text: layouts[(o.layouts[place] ?? 0) % layouts.length]!, facts };
  });
  const text = parts.map((part) => part.text).join(o.separator);
  return {
    text: o.upper ? text.toUpperCase() : text,
    facts: Object.assign({}, ...parts.map(({ facts }) => facts)),
  };
});
