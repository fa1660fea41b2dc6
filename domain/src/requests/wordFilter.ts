import {
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  type MatchPayload,
} from "obscenity";
import type { Refusal } from "../records/refusal";

/**
 * On the library's list, yet honest on a ship: a sea cock, a FAG bearing, a bastard file, a prick
 * punch, retarded timing, rape seed, "cum" for m³, Rio Negro, Semen Gresik's cement.
 */
const TRADE_WORDS = new RegExp(
  "^(abo|anal|ass|assy|bastard|chink|cock|cum|dick|dyke|fag|fc?k|fuk?|hooker|negro|nigers?|prick|" +
    "rape|retard|scat|semen|sex|tit|tranny|double penetration|(hand|lube) job)(s|ed|er|ers|ing)?$",
);
const PREFIXES = /^(mother|bull|dumb|jack|horse)?$/;
const SUFFIXES = /^(e?s|e?d|e?rs?|ing?|[tz]?y|ty|head|heads|hole|holes|face|sucker|suckers)?$/;
/** Letters and digits that read as a part number, such as "A55" or "5H1T-20". */
const CODE = /\d/;
const WORD_START = /[a-z\d\u00c0-\u024f]*$/;
const WORD_END = /^[a-z\d\u00c0-\u024f]*/;
const LONGEST_AFFIX = 12;

let matcher: RegExpMatcher | undefined;

/** The word around a match, unless the match is only part of another word, as in "Fukuoka". */
function offendingWord(text: string, { startIndex, endIndex }: MatchPayload): string | null {
  const lead = text.slice(Math.max(0, startIndex - LONGEST_AFFIX), startIndex);
  const before = WORD_START.exec(lead)?.[0] ?? "";
  const after = WORD_END.exec(text.slice(endIndex + 1))?.[0] ?? "";
  const word = before + text.slice(startIndex, endIndex + 1) + after;
  const standsAlone = PREFIXES.test(before) && SUFFIXES.test(after);
  return standsAlone && !CODE.test(word) && !TRADE_WORDS.test(word) ? word : null;
}

function firstOffendingWord(text: string): string | null {
  matcher ??= new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });
  const lowerCase = text.toLowerCase();
  for (const match of matcher.getAllMatches(lowerCase, true)) {
    const word = offendingWord(lowerCase, match);
    if (word) return word;
  }
  return null;
}

const WORDED_FIELDS = [
  "title",
  "description",
  "maker",
  "model",
  "serial",
  "partNumber",
  "impaCode",
  "unit",
  "vesselName",
  "body",
] as const;

type Worded = Partial<Record<(typeof WORDED_FIELDS)[number], string | null>>;

/** Why a request or a message may not be posted, or null when its words pass. */
export function objectionTo(post: Worded): Refusal | null {
  for (const field of WORDED_FIELDS) {
    const text = post[field];
    const word = text && firstOffendingWord(text);
    if (word) {
      const message = `“${word}” is not allowed on the board. Please reword it.`;
      return { code: "OBJECTIONABLE", message, field };
    }
  }
  return null;
}
