import { bond, indexesWhere, pairUp, skip, type Stretch } from "./pairing";
import { is, numberRun, readingWithin, unitOf, type Token } from "./tokens";
import { UNIT_TERMS, type Term, type Unit } from "./vocabulary";

export type Fuel = "ifo" | "mgo" | "otherFuel";

/** A speed or a daily burn. It has several values when written as "13.5/13" or "24-26". */
export interface Rate extends Stretch {
  kind: "speed" | "burn";
  values: number[];
  fuel: Fuel | null;
  /** The last "eco" or "full" before it. */
  mode: string | null;
}

export const DUTY_TERMS = [
  "laden",
  "ballast",
  "sea",
  "port",
  "idle",
  "working",
  "loading",
  "discharging",
] as const satisfies Term[];

const FUELS: Fuel[] = ["ifo", "mgo", "otherFuel"];
const KNOTS = { min: 5, max: 28 };
const MAX_BURN_TPD = 160;
/** Laden and ballast speeds are never further apart, so "13/22" is a speed and its burn. */
const MAX_KNOTS_APART = 3.5;
const BRACKETS: Term[] = ["open", "close"];

/** Numbers written as one list, before it is known what they measure. */
interface List extends Stretch {
  numbers: number[];
  unit: Unit | null;
  fuel: Fuel | null;
}

/** Rules out cranes ("4 x 30 mt"), the weather clause, dates, prices and sulphur contents. */
function couldBeRate(tokens: Token[], index: number): boolean {
  const token = tokens[index] as Token;
  const [before, after] = [tokens[index - 1], tokens[index + 1]];
  return (
    [null, "tonnes", "perDay", "knots", "k"].includes(token.unit) &&
    readingWithin(token, 0, MAX_BURN_TPD) !== null &&
    !is(before, "times") &&
    before?.text !== "$" &&
    !is(after, "times") &&
    !(is(after, "gear") && !is(tokens[skip(tokens, index + 2, 1, "colon")], "number")) &&
    !(after?.text === "s" && after.start === token.end) &&
    !is(tokens[skip(tokens, index - 1, -1, "colon", "dash")], "weather")
  );
}

function findLists(tokens: Token[], claimed: Set<number>): List[] {
  const isFree = (index: number) => !claimed.has(index) && couldBeRate(tokens, index);
  const lists: List[] = [];
  for (const first of indexesWhere(tokens, (token) => is(token, "number"))) {
    if (first <= (lists[lists.length - 1]?.last ?? -1) || !isFree(first)) continue;
    const numbers = [first];
    let unit = tokens[first]?.unit ?? null;
    for (const index of numberRun(tokens, first, "slash", "dash").slice(1)) {
      // The burn in "on 28 / 14 on 26" ends one set, and the speed starts the next.
      const startsSet = is(tokens[first - 1], "on") && is(tokens[index + 1], "on");
      if (!isFree(index) || startsSet || (unit && tokens[index]?.unit !== unit)) break;
      if (
        is(tokens[first - 1], "on") &&
        ["knots", "k"].includes(tokens[index]?.unit ?? "") &&
        is(tokens[first - 2], "number") &&
        tokens[first - 2]?.unit !== "tonnes"
      )
        break;
      numbers.push(index);
      unit = tokens[index]?.unit ?? null;
    }
    lists.push({ first, last: numbers[numbers.length - 1] ?? first, numbers, unit, fuel: null });
  }
  return lists;
}

function fuelOf(token: Token | undefined): Fuel | null {
  return FUELS.find((fuel) => is(token, fuel)) ?? null;
}

/** "IFO/MGO 28/0.1" and "28/0.1 mt IFO/MGO" are two burns, each with its own fuel. */
function splitByFuel(tokens: Token[], list: List): List[] {
  const [main = 0, generators = 0] = list.numbers.map((index) => tokens[index]?.readings[0] ?? 0);
  const names = [
    skip(tokens, list.last + 1, 1, "open"),
    skip(tokens, list.first - 1, -1, "colon", "burn", ...BRACKETS, ...DUTY_TERMS, ...UNIT_TERMS) -
      2,
  ].find(
    (index) =>
      is(tokens[index], "ifo") && is(tokens[index + 1], "slash") && is(tokens[index + 2], "mgo"),
  );
  if (list.numbers.length !== 2 || names === undefined || generators > main / 2) return [list];
  return list.numbers.map((index, place) => ({
    ...list,
    first: index,
    last: index,
    numbers: [index],
    fuel: place === 0 ? "ifo" : "mgo",
  }));
}

function nameFuels(tokens: Token[], lists: List[]): void {
  const labels: (Stretch & { fuel: Fuel })[] = [];
  for (const index of indexesWhere(tokens, (token) => fuelOf(token) !== null)) {
    const fuel = fuelOf(tokens[index]) as Fuel;
    const previous = labels[labels.length - 1];
    // "VLSFO (RMG 380)" names one fuel twice.
    const repeats =
      previous?.fuel === fuel &&
      skip(tokens, index - 1, -1, "open", "slash", "or") === previous.last;
    if (repeats) previous.last = index;
    else labels.push({ first: index, last: index, fuel });
  }
  const burns = lists.filter(({ unit }) => unit !== "knots" && unit !== "k");
  const pairs = pairUp(labels, burns, (label, list) => {
    const leadsSpeed = label.first < list.first && is(tokens[list.last + 1], "on") && !list.unit;
    const strength = leadsSpeed ? 0 : bond(tokens, label, list);
    return strength < 5.5
      ? 0
      : strength + (list.unit ? 1 : 0) + (label.first > list.first ? 0.2 : 0);
  });
  for (const [list, { fuel }] of pairs) list.fuel ??= fuel;
}

/** What the words so far say of the figures that follow. */
interface Context {
  /** Which of "speed" and "consumption" the last heading named. */
  topics: Term[];
  /** Words that we do not know, since the last one that we do. */
  strangers: number;
  otherUse: "ahead" | "behind" | null;
  hasDuty: boolean;
  inEca: boolean;
  mode: string | null;
}

function absorb(context: Context, tokens: Token[], index: number): void {
  const token = tokens[index] as Token;
  const topics = token.terms.filter((term) => term === "speed" || term === "burn");
  const isKeyword = topics.length > 0 || is(token, "eco", "full", ...DUTY_TERMS);
  if (topics.length > 0) {
    const joins = is(
      tokens[
        skip(tokens, index - 1, -1, "slash", "plus", "dash", "comma", ...BRACKETS, ...UNIT_TERMS)
      ],
      "speed",
      "burn",
    );
    context.topics = joins ? [...new Set([...context.topics, ...topics])] : topics;
  }
  if (is(token, "eco", "full")) context.mode = is(token, "eco") ? "Eco" : "Full";
  if (is(token, ...DUTY_TERMS)) context.hasDuty = true;
  if (is(token, "eca")) context.inEca = true;
  if (is(token, "otherUse")) context.otherUse = "ahead";
  if (is(token, "number", "comma", "stop") && context.otherUse) context.otherUse = "behind";
  if (isKeyword) {
    context.strangers = 0;
    if (context.otherUse === "behind") context.otherUse = null;
  } else if (is(token, "word", "gear", "number", "count", "built", "dwt", "loa", "beam")) {
    context.strangers++;
  } else if (is(token, "newline")) {
    Object.assign(context, { otherUse: null, inEca: false, hasDuty: false });
  }
}

/** A unit that stands apart: "13.5 (B) / 13 (L) knots", "Speed (kn): 13", "idle 2.5 / working 4.5 mt". */
function borrowedUnit(tokens: Token[], list: List, next: List | undefined): Unit | null {
  const after = skip(tokens, list.last + 1, 1, "slash", ...BRACKETS, ...DUTY_TERMS);
  const before = skip(tokens, list.first - 1, -1, "colon", "slash", ...BRACKETS, ...DUTY_TERMS);
  const isAlike = next?.first === after && after > list.last + 2 && list.numbers.length === 1;
  return unitOf(tokens[after]) ?? (isAlike ? next.unit : null) ?? unitOf(tokens[before]);
}

type Kind = Rate["kind"] | "pair" | null;

function kindOf(
  tokens: Token[],
  list: List,
  context: Context,
  previous: Rate | undefined,
  next: List | undefined,
): Kind {
  const { topics, strangers, hasDuty } = context;
  const values = list.numbers.map((index) => tokens[index]?.readings[0] ?? 0);
  const isKnots = (unit: Unit | null | undefined) => unit === "knots" || unit === "k";
  const joined = skip(
    tokens,
    list.first - 1,
    -1,
    "on",
    "slash",
    "dash",
    "comma",
    "colon",
    "burn",
    "knots",
    "ifo",
    "mgo",
    ...BRACKETS,
    ...DUTY_TERMS,
  );
  const followsSpeed = previous?.kind === "speed" && previous.last === joined;
  const afterOn = tokens.slice(joined + 1, list.first).some((token) => is(token, "on", "burn"));
  const onAt = skip(tokens, list.last + 1, 1, ...BRACKETS, ...DUTY_TERMS);
  const beforeOn =
    is(tokens[onAt], "on") && next?.first === skip(tokens, onAt + 1, 1, "ifo", ...DUTY_TERMS);
  const dutyFollows = is(
    tokens[skip(tokens, list.last + 1, 1, "open", "ifo", "mgo")],
    ...DUTY_TERMS,
  );
  const isExpected =
    (strangers === 0 && (hasDuty || topics.length > 0 || context.mode !== null)) || dutyFollows;
  const [speed = 0, second = 0] = values;
  const isPair =
    values.length === 2 &&
    is(tokens[list.first + 1], "slash") &&
    speed >= KNOTS.min &&
    speed <= KNOTS.max;

  if (isKnots(list.unit)) return "speed";
  if (followsSpeed && afterOn) return "burn";
  if (beforeOn) return isKnots(next?.unit) ? "burn" : list.unit ? null : "speed";
  const unit = list.unit ?? (list.fuel ? "tonnes" : borrowedUnit(tokens, list, next));
  if (isKnots(unit)) return "speed";
  const wantsBoth = topics.length !== 1 && !followsSpeed && isExpected;
  if (isPair && second - speed > MAX_KNOTS_APART && (wantsBoth || (!unit && topics[0] === "speed")))
    return "pair";
  if (unit === "perDay" || list.fuel) return "burn";
  if (unit === "tonnes")
    return isExpected || followsSpeed || (hasDuty && strangers <= 3 && !previous) ? "burn" : null;
  if (!isExpected || unit) return null;

  // A bare number goes by its heading, or else by its place in a row: speed, then burn.
  const duty =
    tokens[skip(tokens, list.first - 1, -1, "colon", "dash", "burn", "slash", ...BRACKETS)];
  const inPort = (token: Token | undefined) => is(token, "port", "idle", "working");
  if (inPort(duty) || inPort(tokens[skip(tokens, list.last + 1, 1, "open")])) return "burn";
  if (topics.length === 1) return topics[0] === "speed" ? "speed" : "burn";
  if (topics.length === 0) return null;
  const isNextInRow =
    previous && skip(tokens, list.first - 1, -1, "comma", "dash") === previous.last;
  return isNextInRow ? "burn" : isPair && !is(tokens[list.first - 2], "slash") ? "pair" : "speed";
}

function toRates(tokens: Token[], list: List, kind: Kind, mode: string | null): Rate[] {
  if (kind === null) return [];
  if (kind === "pair") {
    return list.numbers.flatMap((index, place) => {
      const one = { ...list, first: index, last: index, numbers: [index] };
      return toRates(tokens, one, place === 0 ? "speed" : "burn", mode);
    });
  }
  const [min, max] = kind === "speed" ? [KNOTS.min, KNOTS.max] : [0, MAX_BURN_TPD];
  const values = list.numbers.flatMap((index) => readingWithin(tokens[index], min, max) ?? []);
  if (values.length < list.numbers.length) return [];
  const fuel = kind === "burn" ? list.fuel : null;
  return [{ first: list.first, last: list.last, kind, values, fuel, mode }];
}

/** Whether tonnes are for something other than the engines' daily running. */
function isOtherBurn(
  tokens: Token[],
  { first, last, values, fuel }: Rate,
  context: Context,
): boolean {
  const useAt = skip(tokens, last + 1, 1, "open", ...FUELS);
  const useFollows =
    is(tokens[useAt], "otherUse") &&
    !is(tokens[skip(tokens, useAt + 1, 1, "colon", "burn", "word", ...FUELS)], "number");
  const replacesIfo = context.inEca || is(tokens[useAt], "eca") || is(tokens[first - 1], "or");
  return (
    context.otherUse !== null ||
    useFollows ||
    (fuel === "mgo" && replacesIfo && (values[0] ?? 0) > 1)
  );
}

/** Every speed and daily burn in the text, among the numbers that no particular has claimed. */
export function findRates(tokens: Token[], claimed: Set<number>): Rate[] {
  const lists = findLists(tokens, claimed).flatMap((list) => splitByFuel(tokens, list));
  nameFuels(tokens, lists);

  const context: Context = {
    topics: [],
    strangers: 0,
    otherUse: null,
    hasDuty: false,
    inEca: false,
    mode: null,
  };
  const rates: Rate[] = [];
  let read = 0;
  lists.forEach((list, place) => {
    for (; read < list.first; read++) absorb(context, tokens, read);
    const kind = kindOf(tokens, list, context, rates[rates.length - 1], lists[place + 1]);
    const found = toRates(tokens, list, kind, context.mode);
    if (found[0]?.kind === "speed") context.otherUse = null;
    for (const rate of found) {
      if (rate.kind === "burn" && isOtherBurn(tokens, rate, context)) {
        // The speed of a set that burns MGO in an ECA goes with its burn.
        if (
          context.inEca &&
          is(tokens[rate.first - 1], "on") &&
          rates[rates.length - 1]?.kind === "speed"
        )
          rates.pop();
        continue;
      }
      rates.push(rate);
      context.strangers = 0;
      read = list.last + 1;
    }
  });
  return rates;
}
