import { readNumber } from "../../numbers/read";
import type { Span } from "./findings";
import { listSpellings, UNIT_TERMS, type Term, type Unit } from "./vocabulary";

export interface Token extends Span {
  /** In lower case. A number's text leaves out its unit. */
  text: string;
  terms: readonly Term[];
  /** A number's values: two for text such as "12.800", none for a word. */
  readings: number[];
  unit: Unit | null;
}

/** "3 Jan", "12/15 March" and "12/01" hold no figure of ours. */
const DATE =
  /\d\d?(?: ?[-/] ?\d\d?)?(?:st|nd|rd|th)?[ -]?(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|[eo]m?ber)?\b|\d\d?\/0\d(?![.,]?\d)/;
const FEET_AND_INCHES =
  /(\d{1,4}) ?(?:['’]|ft|feet)[ -]?(\d\d?(?:\.\d+)?) ?(?:["”]|''|in(?:s|ch|ches)?\b)/i;
const NUMBER = [
  // "81 600", but not the "5 189.99 m" of five holds and a length, nor "28 380 cst".
  /\d{1,3}(?:[ \u00a0\u202f\u2009]\d{3}){1,2}(?:[.,]\d\d?)?(?![.,]?\d| ?(?:cst|m\b(?!³)))/,
  /\d+(?:[.,'’]\d+)*/,
];
const WORD =
  /(?:m|ft)[23²³](?!\d)|m(?:tr?s?)?(?=ssw)|[a-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u0370-\u04ff]+/;
const MARK = /\.+|-+|\r\n?|[\n/\\&,;|:=–—+()[\]@×%±°'’$]/;
const anyOf = (patterns: RegExp[]) => patterns.map(({ source }) => source).join("|");
// The look-ahead spares every space and letter a try at each kind of figure.
const PIECE = new RegExp(
  `(?=\\d)(?:${anyOf([DATE, FEET_AND_INCHES, ...NUMBER])})|(?! )(?:${anyOf([WORD, MARK])})`,
  "gi",
);

interface Piece extends Span {
  text: string;
}

function cut(text: string): Piece[] {
  const pieces: Piece[] = [];
  PIECE.lastIndex = 0;
  for (let match = PIECE.exec(text); match; match = PIECE.exec(text)) {
    const piece = match[0].toLowerCase();
    // A row of dots or dashes leads from a label to its figure.
    const isLeader = piece[0] === "-" || (piece[0] === "." && piece[1] === ".");
    const plain = isLeader ? "-" : piece === "’" ? "'" : piece;
    pieces.push({ text: plain, start: match.index, end: PIECE.lastIndex });
  }
  return pieces;
}

/** An East Asian keyboard types full-width letters, digits and marks. Offsets stay as they are. */
function narrow(text: string): string {
  return text.replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0));
}

/** The vocabulary as a tree of pieces, so that a look-up costs the same however large it grows. */
interface Branch {
  terms: Term[];
  next: Map<string, Branch> | null;
}

let vocabulary: Branch | undefined;

function grow(branch: Branch, text: string): Branch {
  const next = branch.next?.get(text) ?? { terms: [], next: null };
  (branch.next ??= new Map()).set(text, next);
  return next;
}

function growVocabulary(): Branch {
  const root: Branch = { terms: [], next: null };
  listSpellings().forEach(({ spelling, term }) => {
    // Most spellings are plain words, and the first paste waits for all of them.
    const texts = /^[a-z ]+$/.test(spelling)
      ? spelling.split(" ")
      : cut(spelling).map(({ text }) => text);
    texts.reduce(grow, root).terms.push(term);
  });
  return root;
}

/** The longest spelling that starts at a piece, and the index of its last piece. */
function lookUp(pieces: Piece[], from: number): { terms: Term[]; last: number } | null {
  let branch: Branch | undefined = (vocabulary ??= growVocabulary());
  let found = null;
  for (let index = from; branch?.next && index < pieces.length; index++) {
    const text = pieces[index]?.text ?? "";
    // The stops of "d.w.t." and "cu. ft" are inside the spelling.
    if (text === "." && index > from && (pieces[index - 1]?.text.length ?? 0) <= 3) continue;
    branch = branch.next?.get(text);
    if (branch?.terms.length) found = { terms: branch.terms, last: index };
  }
  return found;
}

export function isAny(token: Token | undefined, terms: readonly Term[]): boolean {
  if (token === undefined) return false;
  // The parser's hottest loop: on Hermes a closure or `includes` costs more than the test itself.
  for (let index = token.terms.length - 1; index >= 0; index--) {
    const own = token.terms[index];
    for (let place = terms.length - 1; place >= 0; place--) if (terms[place] === own) return true;
  }
  return false;
}

/** Hermes builds an array for rest parameters on every call, so this names up to four terms. */
export function is(token: Token | undefined, a: Term, b?: Term, c?: Term, d?: Term): boolean {
  if (token === undefined) return false;
  const { terms } = token;
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index];
    if (term === a || term === b || term === c || term === d) return true;
  }
  return false;
}

export function unitOf(token: Token | undefined): Unit | null {
  // Units come first in the vocabulary, and so among a token's terms.
  return isAny(token, UNIT_TERMS) ? (token?.terms[0] as Unit) : null;
}

/** Feet and inches end in a letter or a mark, which spares most numbers the pattern. */
function isImperial(text: string): boolean {
  return Number.isNaN(Number(text[text.length - 1])) && FEET_AND_INCHES.test(text);
}

function readingsOf(digits: string): number[] {
  // Most numbers have one plain reading, and this spares them the full reader.
  if (/^\d{1,15}(\.\d\d?)?$/.test(digits)) return [Number(digits)];
  const imperial = isImperial(digits) && FEET_AND_INCHES.exec(digits);
  if (imperial) return [Number(imperial[1]) + Number(imperial[2]) / 12];
  const read = digits.length <= 16 ? readNumber(digits, ".") : null;
  if (!read) return [];
  return read.ambiguous ? [read.value, readNumber(digits, ",")?.value ?? 0] : [read.value];
}

function termsOfUnlisted(text: string): Term[] {
  const startsWithDigit = text >= "0" && text < ":";
  if (startsWithDigit) return /[a-z/]/.test(text) && !isImperial(text) ? ["word"] : ["number"];
  return text === "." ? ["stop"] : text === "\n" || text[0] === "\r" ? ["newline"] : ["word"];
}

/** Whether a stop or a line break says nothing: after "abt.", or where an e-mail wraps a line. */
function isIdle(token: Token, before: Token | undefined, filler: string | null): boolean {
  if (is(token, "stop")) return filler !== null || !isAny(before, ENDINGS);
  return (
    is(token, "newline") && (!before || filler === "in" || is(before, "newline", "on", "plus"))
  );
}

const ENDINGS: Term[] = [
  "number",
  "word",
  "close",
  "laden",
  "ballast",
  "idle",
  "working",
  "port",
  "sea",
  "ifo",
  "mgo",
];

/** Words whose meaning hangs on their neighbours. */
function inContext(
  token: Token,
  tokens: Token[],
  nextTerms: () => readonly Term[] | undefined,
): Token {
  // "No MDO" and "MDO nil" are a burn of 0; the "no" of "IMO no" says nothing.
  if (is(token, "nil")) {
    const isZero = token.text !== "no" || nextTerms()?.includes("mgo");
    return isZero
      ? { ...token, terms: ["number"], readings: [0] }
      : { ...token, terms: ["filler"] };
  }
  // "I" and "W" are idle and working only just after "port", or as "I/W".
  if (token.text === "i" || (token.text === "w" && token.end === token.start + 1)) {
    const isInPort = tokens.slice(-MAX_PORT_REACH).some((other) => is(other, "port", "idle"));
    const startsList = token.text === "i" && nextTerms()?.includes("slash");
    if (!isInPort && !startsList) return { ...token, terms: ["word"] };
  }
  return token;
}

const MAX_PORT_REACH = 10;

/** Makes "grain/bale" of a last "GR-BL" or "grain bale", unless a figure before it is the grain. */
function joinToGrain(tokens: Token[]): void {
  const bale = tokens.length - 1;
  const grain = is(tokens[bale - 1], "dash") ? bale - 2 : bale - 1;
  const label = tokens[grain];
  if (!label || !is(label, "grain") || is(tokens[grain - 1], "number")) return;
  tokens.splice(grain + 1, bale - grain - 1, { ...label, text: "/", terms: ["slash"] });
}

/** Cuts a text into numbers with their units, the trade's terms, other words and marks. */
export function tokenize(text: string): Token[] {
  const pieces = cut(narrow(text));
  const tokens: Token[] = [];
  let filler: string | null = null;
  for (let index = 0; index < pieces.length; index++) {
    const piece = pieces[index] as Piece;
    const listed = lookUp(pieces, index);
    const terms = listed?.terms ?? termsOfUnlisted(piece.text);
    index = listed?.last ?? index;
    const readings = terms[0] === "number" ? readingsOf(piece.text) : [];
    const end = pieces[index]?.end ?? piece.end;
    const token = inContext(
      {
        text: piece.text,
        start: piece.start,
        end,
        terms,
        readings,
        unit: readings.length === 1 && isImperial(piece.text) ? "feet" : null,
      },
      tokens,
      () => lookUp(pieces, index + 1)?.terms,
    );

    const before = tokens[tokens.length - 1];
    const unit = before && is(before, "number") && !before.unit ? unitOf(token) : null;
    if (before && unit) {
      before.unit = unit;
      before.end = end;
    } else if (is(token, "on", "plus") && is(before, "newline", "stop")) {
      tokens[tokens.length - 1] = token;
    } else if (!is(token, "filler") && !isIdle(token, before, filler)) {
      tokens.push(token);
    }
    filler = is(token, "filler") ? token.text : null;
    if (is(token, "bale")) joinToGrain(tokens);
  }
  return tokens;
}

/** The index of each number in a run such as "72,360 / 70,557", from the one at `first`. */
export function numberRun(tokens: Token[], first: number, joiners: readonly Term[]): number[] {
  const run = is(tokens[first], "number") ? [first] : [];
  for (let index = first + 2; run.length > 0 && run.length < MAX_RUN; index += 2) {
    if (!isAny(tokens[index - 1], joiners) || !is(tokens[index], "number")) break;
    run.push(index);
  }
  return run;
}

const MAX_RUN = 6;

/** The first of a number's readings that lies in a range. */
export function readingWithin(token: Token | undefined, min: number, max: number): number | null {
  const readings = token?.readings ?? [];
  for (let index = 0; index < readings.length; index++) {
    const value = readings[index] as number;
    if (value >= min && value <= max) return value;
  }
  return null;
}

/** The indexes of each line's tokens. */
export function linesOf(tokens: Token[]): number[][] {
  let line: number[] = [];
  const lines = [line];
  for (let index = 0; index < tokens.length; index++) {
    if (tokens[index]?.terms[0] === "newline") lines.push((line = []));
    else line.push(index);
  }
  return lines;
}
