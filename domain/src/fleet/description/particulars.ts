import { readingWithin, type Token } from "./tokens";
import { type Particular, type Term, type Unit } from "./vocabulary";

/** A number that a label has claimed, by the indexes of their tokens. */
export interface Claim {
  particular: Particular;
  label: number;
  number: number;
}

type Range = [min: number, max: number];
/** The figures that a merchant ship can have, in each unit that a particular may come in. */
type Ranges = Partial<Record<Unit | "none", Range>>;

const weight = (min: number, max: number): Ranges => ({
  none: [min, max],
  tonnes: [min, max],
  longTons: [min, max],
});
const length = (min: number, max: number): Ranges => ({
  none: [min, max],
  metres: [min, max],
  feet: [min * 3, max * 3.3],
});
const SPACE: Ranges = {
  none: [500, 9e6],
  cbm: [500, 260_000],
  // "M³" that has lost its raised 3.
  metres: [500, 260_000],
  cbft: [17_000, 9e6],
  millionCbft: [0.1, 9],
};

const RANGES: Record<Particular, Ranges> = {
  imo: { none: [1e6, 1e7] },
  dwt: { ...weight(500, 450_000), k: [1, 450] },
  draft: length(2, 26),
  loa: length(40, 460),
  grain: SPACE,
  bale: SPACE,
  cubic: SPACE,
  constants: weight(10, 3000),
  beam: length(5, 70),
  otherLength: length(1, 460),
  otherTonnage: weight(100, 600_000),
  tpc: weight(3, 500),
  built: { none: [1950, 2050] },
  count: { none: [1, 12] },
  otherNumber: { none: [1000, 1e10] },
};

/** The number's value as that particular, or null if it cannot be one. */
export function valueAs(particular: Particular, token: Token | undefined): number | null {
  const ranges = RANGES[particular];
  // "Draft 10.2 mts" means metres.
  const meansMetres = token?.unit === "tonnes" && /[.,]\d\d?$/.test(token.text);
  const range = ranges[token?.unit ?? "none"] ?? (meansMetres ? ranges.metres : undefined);
  return range ? readingWithin(token, range[0], range[1]) : null;
}

export function looksLikeYear(token: Token | undefined): boolean {
  return token?.unit === null && /^(19[6-9]|20[0-4])\d$/.test(token.text);
}

/** Whether a token names a particular. */
export function isLabel(token: Token | undefined): boolean {
  const terms = token?.terms ?? [];
  for (let index = 0; index < terms.length; index++)
    if ((terms[index] as Term) in RANGES) return true;
  return false;
}

export function particularsOf(token: Token | undefined): Particular[] {
  return isLabel(token)
    ? (token?.terms ?? []).filter((term): term is Particular => term in RANGES)
    : [];
}

/** The particular that a label would make of a number, if the number fits one. */
export function meaningOf(tokens: Token[], label: number, number: number): Particular | undefined {
  return particularsOf(tokens[label]).find((meaning) => valueAs(meaning, tokens[number]) !== null);
}
