import { at, bond, indexesWhere, pairUp, skip } from "./pairing";
import { is, numberRun, readingWithin, unitOf, type Token } from "./tokens";
import { PARTICULAR_TERMS, UNIT_TERMS, type Particular, type Term, type Unit } from "./vocabulary";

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

/** Initials that name a particular only in a list, such as "G/B" or "L/B/D". */
const INITIALS: Record<string, Particular[] | undefined> = {
  g: ["grain"],
  b: ["bale", "beam"],
  l: ["loa"],
  d: ["otherLength"],
};

const BETWEEN: Term[] = ["colon", "dash", "open", "close", "summer", ...UNIT_TERMS];

/** The number's value as that particular, or null if it cannot be one. */
export function valueAs(particular: Particular, token: Token | undefined): number | null {
  const range = RANGES[particular][token?.unit ?? "none"];
  return range ? readingWithin(token, ...range) : null;
}

export function looksLikeYear(token: Token | undefined): boolean {
  return token?.unit === null && /^(19[6-9]|20[0-4])\d$/.test(token.text);
}

function particularsOf(token: Token | undefined): Particular[] {
  return (token?.terms ?? []).filter((term): term is Particular =>
    PARTICULAR_TERMS.includes(term as Particular),
  );
}

function isListable(token: Token | undefined): boolean {
  return is(token, "word") || particularsOf(token).length > 0 || !!INITIALS[token?.text ?? ""]?.[0];
}

/** Gives each label of a list its number, if every one of them fits. */
function claimInOrder(tokens: Token[], labels: number[], numbers: number[]): Claim[] | null {
  const claims: Claim[] = [];
  for (const [place, label] of labels.entries()) {
    const number = numbers[place] ?? -1;
    const token = tokens[label] as Token;
    const meanings = [...particularsOf(token), ...(INITIALS[token.text] ?? [])];
    const particular = meanings.find((meaning) => valueAs(meaning, tokens[number]) !== null);
    if (particular) claims.push({ particular, label, number });
    else if (meanings.length > 0) return null;
    else claims.push({ particular: "otherNumber", label, number });
  }
  // "L/B 52/48" is laden and ballast: no ship is that broad.
  const [loa, beam] = (["loa", "beam"] as const).map((particular) =>
    valueAs(
      particular,
      tokens[claims.find((claim) => claim.particular === particular)?.number ?? -1],
    ),
  );
  if (loa && beam && loa < 3 * beam) return null;
  return claims.some(({ particular }) => particular !== "otherNumber") ? claims : null;
}

/** The labels of a list such as "LOA / beam (m) / depth", from the one at `first`. */
function labelRun(tokens: Token[], first: number): number[] {
  const run = [first];
  for (let last = first; run.length < 8;) {
    const joiner = skip(tokens, last + 1, 1, "open", "close", "summer", ...UNIT_TERMS);
    last = skip(tokens, joiner + 1, 1, "summer");
    if (!is(tokens[joiner], "slash", "times", "dash", "comma", "on") || !isListable(tokens[last]))
      break;
    run.push(last);
  }
  return run;
}

/** "GR/BL 72,360/70,557" and "189.99/32.26 m LOA/beam". */
function claimLists(tokens: Token[], taken: Set<number>): Claim[] {
  const claims: Claim[] = [];
  const joiners: Term[] = ["slash", "times", "dash", "on", "comma"];
  for (let index = 0; index < tokens.length; index++) {
    if (taken.has(index) || !isListable(tokens[index])) continue;
    const labels = labelRun(tokens, index);
    const last = labels[labels.length - 1] ?? index;
    if (labels.length < 2) continue;

    const after = numberRun(tokens, skip(tokens, last + 1, 1, ...BETWEEN, "newline"), ...joiners);
    const end = skip(tokens, index - 1, -1, "open");
    const before = labels.map((_, place) => end - 2 * (labels.length - 1 - place));
    const follows =
      !is(tokens[last + 1], "colon") &&
      before.every((number) => !taken.has(number)) &&
      numberRun(tokens, before[0] ?? -1, "slash", "times").length === labels.length;
    const found =
      (follows ? claimInOrder(tokens, labels, before) : null) ??
      (after.length >= labels.length ? claimInOrder(tokens, labels, after) : null);
    for (const claim of found ?? []) {
      claims.push(claim);
      taken.add(claim.label).add(claim.number);
    }
  }
  return claims;
}

/** A line of labels over lines of figures, as in a position list. */
function claimColumns(tokens: Token[], taken: Set<number>): Claim[] {
  const claims: Claim[] = [];
  let headings: number[] = [];
  let labels: number[] = [];
  let numbers: number[] = [];
  for (let index = 0; index <= tokens.length; index++) {
    const token = tokens[index];
    if (token && !is(token, "newline")) {
      if (is(token, "number")) numbers.push(index);
      else if (particularsOf(token).length > 0) labels.push(index);
      continue;
    }
    const isRow = headings.length > 1 && labels.length === 0 && numbers.length >= headings.length;
    const row = isRow && !numbers.some((number) => taken.has(number));
    // A row may start with a figure in the ship's name, or end with dates.
    const found = row
      ? (claimInOrder(tokens, headings, numbers) ??
        claimInOrder(tokens, headings, numbers.slice(1)))
      : null;
    for (const claim of found ?? []) {
      claims.push({ ...claim, label: claim.number });
      taken.add(claim.label).add(claim.number);
    }
    if (!found) headings = numbers.length === 0 ? labels : [];
    [labels, numbers] = [[], []];
  }
  return claims;
}

function claimSingles(tokens: Token[], taken: Set<number>): Claim[] {
  const free = (test: (token: Token) => boolean) =>
    indexesWhere(tokens, (token, index) => !taken.has(index) && test(token)).map(at);
  const meaning = (label: number, number: number) =>
    particularsOf(tokens[label]).find((particular) => valueAs(particular, tokens[number]) !== null);

  const pairs = pairUp(
    free((token) => particularsOf(token).length > 0),
    free((token) => is(token, "number") && token.unit !== "otherUnit"),
    (label, number) => {
      const particular = meaning(label.first, number.first);
      const strength = particular ? bond(tokens, label, number) : 0;
      // A label after its figure stands right beside it.
      if (strength < (label.first < number.first ? 4.5 : 8)) return 0;
      const isYear = particular !== "built" && looksLikeYear(tokens[number.first]);
      if (isYear) return strength < 10 ? 0 : strength / 4;
      return strength + (tokens[number.first]?.unit ? 0.5 : 0) + (particular === "dwt" ? 0.2 : 0);
    },
  );
  return [...pairs].map(([number, label]) => ({
    particular: meaning(label.first, number.first) as Particular,
    label: label.first,
    number: number.first,
  }));
}

/** Finds which number each of the particulars' labels names, in the order of the text. */
export function claimNumbers(tokens: Token[]): Claim[] {
  const taken = new Set<number>();
  return [claimLists, claimColumns, claimSingles]
    .flatMap((claim) => claim(tokens, taken))
    .sort((a, b) => a.number - b.number);
}

/** A number's own unit, else the one that ends its list, else one that its label names. */
export function unitFor(tokens: Token[], { label, number }: Claim, among: Unit[]): Unit | null {
  const listed = numberRun(tokens, number, "slash", "times").map((index) => tokens[index]?.unit);
  const next = unitOf(tokens[skip(tokens, number + 1, 1, "open")]);
  const named = tokens.slice(Math.min(label, number), number).map(unitOf);
  return [...listed, next, ...named].find((unit) => unit && among.includes(unit)) ?? null;
}
