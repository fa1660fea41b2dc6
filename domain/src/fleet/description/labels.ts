import { claimColumns, claimLists } from "./labelLists";
import { at, bond, indexesWhere, pairUp, skip, type Stretch } from "./pairing";
import { looksLikeYear, meaningOf, particularsOf, type Claim } from "./particulars";
import { is, type Token } from "./tokens";
import { ASIDE, type Particular } from "./vocabulary";

/** A label with what qualifies it, as in "DWT (summer/winter):". */
function withAside(tokens: Token[], label: Stretch): Stretch {
  const end = skip(tokens, label.last + 1, 1, "slash", "comma", ...ASIDE);
  const isBracketed = is(tokens[label.last + 1], "open") && is(tokens[end - 1], "close");
  return isBracketed || is(tokens[end], "colon") ? { ...label, last: end - 1 } : label;
}

function claimSingles(tokens: Token[], taken: Set<number>): Claim[] {
  const free = (test: (token: Token) => boolean) =>
    indexesWhere(tokens, (token, index) => !taken.has(index) && test(token)).map(at);

  const pairs = pairUp(
    free((token) => particularsOf(token).length > 0).map((label) => withAside(tokens, label)),
    free((token) => is(token, "number") && token.unit !== "otherUnit"),
    (label, number) => {
      if (is(tokens[number.first - 1], "weather")) return 0;
      const particular = meaningOf(tokens, label.first, number.first);
      const strength = particular ? bond(tokens, label, number) : 0;
      // A label after its figure stands right beside it.
      if (strength < (label.first < number.first ? 4.5 : 8)) return 0;
      const isYear = particular !== "built" && looksLikeYear(tokens[number.first]);
      if (isYear) return strength < 10 ? 0 : strength / 4;
      return strength + (tokens[number.first]?.unit ? 0.5 : 0) + (particular === "dwt" ? 0.2 : 0);
    },
  );
  return [...pairs].map(([number, label]) => ({
    particular: meaningOf(tokens, label.first, number.first) as Particular,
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
