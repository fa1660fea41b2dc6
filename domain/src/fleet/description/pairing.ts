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

/** How surely a label and a figure belong together, going by what stands between them. */
export function bond(tokens: Token[], label: Stretch, figure: Stretch): number {
  const leads = label.first < figure.first;
  const [from, to] = leads ? [label.last, figure.first] : [figure.last, label.first];
  if (to - from > MAX_GAP) return 0;
  const gap = tokens.slice(from + 1, to);
  const cost = gap.reduce((sum, { terms }) => sum + (GAP_COSTS[terms[0] ?? "word"] ?? 0), 0);
  const hasColon = is(tokens[label.last + 1], "colon") || gap.some((token) => is(token, "colon"));

  if (leads) {
    // A label alone on its line heads the line below.
    const isHeading = label.first === 0 || is(tokens[label.first - 1], "newline") || hasColon;
    const breaks = gap.some((token) => is(token, "newline"));
    if (breaks && !isHeading) return 0;
    // A label more often leads than follows, which settles a tie.
    return FULL_BOND + 0.1 - cost + (hasColon ? 2 : 0) + (breaks ? 2 : 0);
  }
  if (hasColon || gap.some((token) => is(token, "newline"))) return 0;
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
  const chain: { first: number; label?: Label; figure?: Figure }[] = [
    ...labels.map((label) => ({ first: label.first, label })),
    ...figures.map((figure) => ({ first: figure.first, figure })),
  ].sort((a, b) => a.first - b.first);
  const pairEndingAt = (index: number) => ({
    label: chain[index]?.label ?? chain[index - 1]?.label,
    figure: chain[index]?.figure ?? chain[index - 1]?.figure,
  });

  // best[i] is the greatest total among the chain's first i + 1 links.
  const best: number[] = [];
  for (let index = 0; index < chain.length; index++) {
    const { label, figure } = pairEndingAt(index);
    const joined = label && figure ? strength(label, figure) + (best[index - 2] ?? 0) : 0;
    best.push(Math.max(best[index - 1] ?? 0, joined));
  }

  const pairs = new Map<Figure, Label>();
  for (let index = chain.length - 1; index > 0; index--) {
    const { label, figure } = pairEndingAt(index);
    if (!label || !figure || best[index] === best[index - 1]) continue;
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
  tokens.forEach((token, index) => test(token, index) && indexes.push(index));
  return indexes;
}

/** The first index from `from`, going by `step`, whose token is none of `skipped`. */
export function skip(tokens: Token[], from: number, step: 1 | -1, ...skipped: Term[]): number {
  let index = from;
  while (Math.abs(index - from) < MAX_GAP && isAny(tokens[index], skipped)) index += step;
  return index;
}

/** Whether any of the terms stands between two stretches. */
export function gapHas(tokens: Token[], from: Stretch, to: Stretch, ...terms: Term[]): boolean {
  return tokens.slice(from.last + 1, to.first).some((token) => isAny(token, terms));
}
