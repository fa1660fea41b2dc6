import { cover, type Span } from "./findings";
import { bond, indexesWhere, pairUp, skip, type Stretch } from "./pairing";
import { DUTY_TERMS, type Fuel, type Rate } from "./rates";
import { is, type Token } from "./tokens";

/** What the ship is doing while she makes a speed or burns fuel. */
export type Duty = (typeof DUTY_TERMS)[number];

/** One value of a rate, with its duty: null where the text names none. */
export interface Entry extends Span {
  kind: Rate["kind"];
  value: number;
  duty: Duty | null;
  fuel: Fuel | null;
  mode: string | null;
}

/** One duty, or a list such as "B/L" or "idle/working". */
interface DutyLabel extends Stretch {
  duties: Duty[];
}

/** Rates that share a duty: a speed with its burns, or the burns of one line. */
interface RateSet extends Stretch {
  rates: Rate[];
  duties: Duty[];
  label: DutyLabel | null;
}

const IN_PORT: (Duty | null)[] = ["port", "idle", "working", "loading", "discharging"];
const OPPOSITES: Partial<Record<Duty, Duty>> = {
  laden: "ballast",
  ballast: "laden",
  idle: "working",
  working: "idle",
  sea: "port",
  port: "sea",
};

export const isInPort = (duty: Duty | null): boolean => IN_PORT.includes(duty);
const isGeneral = (duty: Duty | undefined) => duty === "sea" || duty === "port";
const hasSpeed = ({ rates }: RateSet) => rates.some(({ kind }) => kind === "speed");
const hasBurn = ({ rates }: RateSet) => rates.some(({ kind }) => kind === "burn");

function findLabels(tokens: Token[], rates: Rate[], claimed: Set<number>): DutyLabel[] {
  const ends = new Set(rates.filter(({ values }) => values.length === 1).map(({ last }) => last));
  const starts = new Set(
    rates.filter(({ values }) => values.length === 1).map(({ first }) => first),
  );
  const labels: DutyLabel[] = [];
  for (const index of indexesWhere(
    tokens,
    (token, at) => is(token, ...DUTY_TERMS) && !claimed.has(at),
  )) {
    const duty = DUTY_TERMS.find((term) => is(tokens[index], term)) as Duty;
    const previous = labels[labels.length - 1];
    const before = previous?.duties[previous.duties.length - 1];
    const adjoins = (...joiners: Parameters<typeof is>[1][]) =>
      previous?.last === skip(tokens, index - 1, -1, "open", "close", ...joiners);

    if (
      previous &&
      isGeneral(before) &&
      isInPort(before ?? null) === isInPort(duty) &&
      adjoins("colon", "dash", "burn", "comma")
    ) {
      // "Port idle" is idle.
      Object.assign(previous, { last: index, duties: [...previous.duties.slice(0, -1), duty] });
    } else if (
      previous &&
      isGeneral(duty) &&
      isInPort(before ?? null) === isInPort(duty) &&
      adjoins()
    ) {
      previous.last = index;
    } else if (
      previous?.duties.length === 1 &&
      OPPOSITES[duty] === before &&
      adjoins("slash", "dash", "plus", "or") &&
      // In "13 kn laden / ballast 14 kn" each has a figure of its own.
      !(ends.has(previous.first - 1) && starts.has(index + 1))
    ) {
      Object.assign(previous, { last: index, duties: [before, duty] });
    } else labels.push({ first: index, last: index, duties: [duty] });
  }
  return labels;
}

function gapHas(
  tokens: Token[],
  from: Stretch,
  to: Stretch,
  ...terms: Parameters<typeof is>[1][]
): boolean {
  return tokens.slice(from.last + 1, to.first).some((token) => is(token, ...terms));
}

function groupRates(tokens: Token[], rates: Rate[]): RateSet[] {
  const sets: RateSet[] = [];
  for (const rate of rates) {
    const set = sets[sets.length - 1];
    const joins = (open: RateSet) => {
      if (gapHas(tokens, open, rate, "newline", ...DUTY_TERMS) || open.rates.length > 3)
        return false;
      // "28 mt at 13 knots" puts the burn first.
      if (rate.kind === "speed") return !hasSpeed(open) && is(tokens[rate.first - 1], "on");
      if (!hasBurn(open)) return true;
      const isSecondFuel = open.rates.every(
        ({ kind, fuel }) => kind === "speed" || (fuel ?? "ifo") !== (rate.fuel ?? "ifo"),
      );
      const isNextInRow = open.last + 1 === rate.first;
      return (
        (isSecondFuel || isNextInRow || gapHas(tokens, open, rate, "plus")) &&
        !gapHas(tokens, open, rate, "comma", "stop")
      );
    };
    if (set && joins(set)) {
      set.rates.push(rate);
      set.last = rate.last;
    } else
      sets.push({ first: rate.first, last: rate.last, rates: [rate], duties: [], label: null });
  }
  return sets;
}

function strength(tokens: Token[], label: DutyLabel, set: RateSet): number {
  if (hasSpeed(set) && label.duties.every(isInPort)) return 0;
  // A fuel's grade and sulphur content may stand between a burn and its duty.
  const last =
    label.first > set.last ? skip(tokens, set.last + 1, 1, "ifo", "mgo", "number") - 1 : set.last;
  const bonded = bond(tokens, label, { first: set.first, last });
  if (bonded < (label.first > set.last ? 3.5 : 1)) return 0;
  const isVague = label.duties.length === 1 && isGeneral(label.duties[0]);
  return (bonded + (hasSpeed(set) ? 3 : 0)) * (isVague ? 0.6 : 1);
}

/** Gives the sets that have no label of their own the duty that their neighbours imply. */
function inheritDuties(tokens: Token[], sets: RateSet[], labels: DutyLabel[]): void {
  let heading: DutyLabel | undefined;
  let unread = 0;
  sets.forEach((set, place) => {
    for (; (labels[unread]?.first ?? Infinity) < set.first; unread++) heading = labels[unread];
    const [earlier, previous, next] = [sets[place - 2], sets[place - 1], sets[place + 1]];
    const isNear = (from: Stretch, words: number) =>
      set.first - from.last < 24 &&
      tokens.slice(from.last + 1, set.first).filter((token) => is(token, "word", "weather"))
        .length <= words;
    const speedsBefore = [earlier, previous].flatMap((other) =>
      other && hasSpeed(other) && !hasBurn(other) && other.duties.length === 1 ? other.duties : [],
    );
    if (set.label) return;

    const headingIsLatest =
      heading && heading.first > (previous?.last ?? -1) && heading !== previous?.label;
    if (!hasSpeed(set)) {
      if (heading && headingIsLatest && isNear(heading, 3)) set.duties = heading.duties;
      // "13 kn laden / 14 kn ballast on 28 mt" gives one burn for both.
      else if (previous && isNear(previous, 2))
        set.duties = new Set(speedsBefore).size === 2 ? speedsBefore : previous.duties;
      return;
    }
    const partner = [previous, next].find(
      (other) =>
        other?.label?.duties.length === 2 &&
        hasSpeed(other) &&
        [...other.rates, ...set.rates].every(
          ({ values, mode }) => values.length === 1 && mode === set.rates[0]?.mode,
        ) &&
        other.label.first < other.first === (other === previous),
    );
    if (partner?.label) {
      // "L/B: 13 kn on 28 / 14 kn on 26".
      const [first, second] = partner === previous ? [partner, set] : [set, partner];
      [first.duties, second.duties] = [
        partner.label.duties.slice(0, 1),
        partner.label.duties.slice(1),
      ];
    } else if (
      !hasBurn(set) &&
      next?.label &&
      !hasSpeed(next) &&
      !isInPort(next.duties[0] ?? null) &&
      !gapHas(tokens, set, next, "newline") &&
      next.label.first > next.last
    ) {
      set.duties = next.duties;
    } else if (
      heading &&
      !heading.duties.some(isInPort) &&
      isNear(previous && !headingIsLatest ? previous : heading, 0)
    ) {
      const leads = headingIsLatest || heading.first < (previous?.first ?? 0);
      const isList = set.rates[0]?.values.length === 2 && heading.duties.length === 2;
      if (leads || isList) set.duties = heading.duties;
    }
  });
}

function entriesOf(tokens: Token[], set: RateSet, previous: RateSet | undefined): Entry[] {
  const ends = [set, set.label ?? set].flatMap(({ first, last }) => [tokens[first], tokens[last]]);
  const fuelName = tokens[set.last + 1];
  const span = cover(...([...ends, is(fuelName, "ifo", "mgo") ? fuelName : ends[0]] as Token[]));
  // "Laden 13 kn / ballast 14 kn on 28/26 mt": the burns are for both speeds.
  const sharesBurn =
    previous?.duties.length === 1 &&
    set.duties.length === 1 &&
    previous.duties[0] === OPPOSITES[set.duties[0] as Duty] &&
    hasSpeed(set) &&
    !hasBurn(previous) &&
    !gapHas(tokens, previous, set, "newline");

  return set.rates.flatMap(({ kind, values, fuel, mode }) => {
    const all = sharesBurn && kind === "burn" ? [...previous.duties, ...set.duties] : set.duties;
    const duties = hasSpeed(set) && fuel !== "mgo" ? all.filter((duty) => !isInPort(duty)) : all;
    const entry = (value: number, duty: Duty | null): Entry => ({
      kind,
      value,
      duty,
      fuel,
      mode,
      ...span,
    });
    if (duties.length === 0)
      return values.map((value) => entry(value, hasSpeed(set) ? "sea" : null));
    if (duties.length === values.length)
      return values.map((value, place) => entry(value, duties[place] ?? null));
    return duties.flatMap((duty) => values.map((value) => entry(value, duty)));
  });
}

/** Works out the duty of each speed and burn. A set's entries come as one list. */
export function assignDuties(tokens: Token[], rates: Rate[], claimed: Set<number>): Entry[][] {
  const labels = findLabels(tokens, rates, claimed);
  const sets = groupRates(tokens, rates);
  for (const [set, label] of pairUp(labels, sets, (...pair) => strength(tokens, ...pair))) {
    Object.assign(set, { label, duties: label.duties });
  }
  inheritDuties(tokens, sets, labels);
  return sets.map((set, place) => entriesOf(tokens, set, sets[place - 1]));
}
