import { is, isAny, type Token } from "./tokens";
import type { Term } from "./vocabulary";

/** A stretch of tokens, by the indexes of its first and last. */
export interface Stretch {
  first: number;
  last: number;
}

/** How much each token between a label and its figure weakens their bond, which starts at 10. */
const GAP_COSTS: Partial<Record<Term, number>> = {
  word: 2,
  gear: 2,
  dash: 1,
  stop: 4,
  slash: 5,
  plus: 6,
  comma: 6,
  or: 6,
  newline: 7,
  number: 3,
};
const FULL_BOND = 10;
const MAX_GAP = 10;

function startsLine(tokens: Token[], index: number): boolean {
  const before = tokens[is(tokens[index - 1], "summer") ? index - 2 : index - 1];
  return !before || is(before, "newline");
}

/** How surely a label and a figure belong together, going by what stands between them. */
export function bond(tokens: Token[], label: Stretch, figure: Stretch): number {
  const leads = label.first < figure.first;
  const before = leads ? label : figure;
  const after = leads ? figure : label;
  if (after.first - before.last > MAX_GAP) return 0;
  let cost = 0;
  for (let index = before.last + 1; index < after.first; index++) {
    cost += GAP_COSTS[tokens[index]?.terms[0] ?? "word"] ?? 0;
  }
  const hasColon = is(tokens[label.last + 1], "colon") || gapHas(tokens, before, after, ["colon"]);
  const breaks = gapHas(tokens, before, after, ["newline"]);

  if (leads) {
    // A label alone on its line heads the line below.
    const isHeading = hasColon || startsLine(tokens, label.first);
    if (breaks && !isHeading) return 0;
    // A label more often leads than follows, which settles a tie.
    return FULL_BOND + 0.1 - cost + (hasColon ? 2 : 0) + (breaks ? 2 : 0);
  }
  if (hasColon || breaks) return 0;
  const isBracketed = is(tokens[label.first - 1], "open") && is(tokens[label.last + 1], "close");
  return FULL_BOND - cost + (isBracketed ? 2 : 0);
}

/**
 * Gives labels to their neighbouring figures. Brokers write both "DWT 58,328 GRT 32,987" and
 * "58,328 DWT 32,987 GRT", so no label can be judged alone: this finds the pairs with the greatest
 * total strength along the whole text, in one pass.
 */
export function pairUp<Label extends Stretch, Figure extends Stretch>(
  labels: Label[],
  figures: Figure[],
  strength: (label: Label, figure: Figure) => number,
): Map<Figure, Label> {
  // Both lists are in the order of the text, so merging them chains each to its neighbours.
  const chain: { label?: Label; figure?: Figure; best: number }[] = [];
  for (let labelAt = 0, figureAt = 0; labelAt + figureAt < labels.length + figures.length;) {
    const previous = chain[chain.length - 1];
    const isLabel = (labels[labelAt]?.first ?? Infinity) <= (figures[figureAt]?.first ?? Infinity);
    const label = isLabel ? labels[labelAt++] : undefined;
    const figure = isLabel ? undefined : figures[figureAt++];
    const leading = label ?? previous?.label;
    const led = figure ?? previous?.figure;
    const joined =
      leading && led ? strength(leading, led) + (chain[chain.length - 2]?.best ?? 0) : 0;
    // The greatest total among the links so far.
    chain.push({ label, figure, best: Math.max(previous?.best ?? 0, joined) });
  }

  const pairs = new Map<Figure, Label>();
  for (let index = chain.length - 1; index > 0; index--) {
    const link = chain[index];
    const previous = chain[index - 1];
    const label = link?.label ?? previous?.label;
    const figure = link?.figure ?? previous?.figure;
    if (!label || !figure || link?.best === previous?.best) continue;
    pairs.set(figure, label);
    index--;
  }
  return pairs;
}

export function at(index: number): Stretch {
  return { first: index, last: index };
}

export function indexesWhere(
  tokens: Token[],
  test: (token: Token, index: number) => boolean,
): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < tokens.length; index++) {
    if (test(tokens[index] as Token, index)) indexes.push(index);
  }
  return indexes;
}

/** The first index from `from`, going by `step`, whose token is none of `skipped`. */
export function skip(
  tokens: Token[],
  from: number,
  step: 1 | -1,
  skipped: readonly Term[],
): number {
  let index = from;
  while (index !== from + step * MAX_GAP && isAny(tokens[index], skipped)) index += step;
  return index;
}

/** Whether any of the terms stands between two stretches. */
export function gapHas(
  tokens: Token[],
  from: Stretch,
  to: Stretch,
  terms: readonly Term[],
): boolean {
  for (let index = from.last + 1; index < to.first; index++) {
    if (isAny(tokens[index], terms)) return true;
  }
  return false;
}
