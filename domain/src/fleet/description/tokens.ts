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

const NUMBER = [
  // "81 600", but not the "5 189.99 m" of five holds and a length, nor "28 380 cst".
  /\d{1,3}(?:[ \u00a0\u202f\u2009]\d{3}){1,2}(?:[.,]\d\d?)?(?![.,]?\d| ?(?:cst|m\b))/,
  /\d+(?:[.,'’]\d+)*/,
];
const WORD = /(?:m|ft)[23²³](?!\d)|[a-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u0370-\u04ff]+/;
const MARK = /\.+|-+|[\n\r/\\&,;|:=–—+()[\]@×%±°'’$]/;
const PIECE = new RegExp([...NUMBER, WORD, MARK].map(({ source }) => source).join("|"), "gi");

interface Piece extends Span {
  text: string;
}

function cut(text: string): Piece[] {
  const pieces: Piece[] = [];
  PIECE.lastIndex = 0;
  for (let match = PIECE.exec(text); match; match = PIECE.exec(text)) {
    const piece = match[0].toLowerCase();
    // A row of dots or dashes leads from a label to its figure.
    const isLeader = piece[1] === "-" || (piece[0] === "." && piece[1] === ".");
    const plain = isLeader ? "-" : piece === "’" ? "'" : piece;
    pieces.push({ text: plain, start: match.index, end: PIECE.lastIndex });
  }
  return pieces;
}

/** The vocabulary as a tree of pieces, so that a look-up costs the same however large it grows. */
interface Branch {
  terms: Term[];
  next: Map<string, Branch>;
}

let vocabulary: Branch | undefined;

function growVocabulary(): Branch {
  const root: Branch = { terms: [], next: new Map() };
  for (const [spelling, term] of listSpellings()) {
    let branch = root;
    for (const { text } of cut(spelling)) {
      const next = branch.next.get(text) ?? { terms: [], next: new Map() };
      branch.next.set(text, next);
      branch = next;
    }
    branch.terms.push(term);
  }
  return root;
}

/** The longest spelling that starts at a piece, and the index of its last piece. */
function lookUp(pieces: Piece[], from: number): { terms: Term[]; last: number } | null {
  let branch: Branch | undefined = (vocabulary ??= growVocabulary());
  let found = null;
  for (let index = from; branch && index < pieces.length; index++) {
    const text = pieces[index]?.text ?? "";
    // The stops of "d.w.t." and "cu. ft" are inside the spelling.
    if (text === "." && index > from && (pieces[index - 1]?.text.length ?? 0) <= 3) continue;
    branch = branch.next.get(text);
    if (branch?.terms.length) found = { terms: branch.terms, last: index };
  }
  return found;
}

export function isAny(token: Token | undefined, terms: readonly Term[]): boolean {
  if (token === undefined) return false;
  // The parser's hottest loop: on Hermes a closure here costs more than the test itself.
  for (let index = 0; index < token.terms.length; index++) {
    if (terms.includes(token.terms[index] as Term)) return true;
  }
  return false;
}

export function is(token: Token | undefined, ...terms: Term[]): boolean {
  return isAny(token, terms);
}

export function unitOf(token: Token | undefined): Unit | null {
  // Units come first in the vocabulary, and so among a token's terms.
  return isAny(token, UNIT_TERMS) ? (token?.terms[0] as Unit) : null;
}

function readingsOf(digits: string): number[] {
  // Most numbers have one plain reading, and this spares them the full reader.
  if (/^\d{1,15}(\.\d\d?)?$/.test(digits)) return [Number(digits)];
  const read = digits.length <= 16 ? readNumber(digits, ".") : null;
  if (!read) return [];
  return read.ambiguous ? [read.value, readNumber(digits, ",")?.value ?? 0] : [read.value];
}

function termsOfUnlisted(text: string): Term[] {
  if (/^\d/.test(text)) return ["number"];
  return text === "." ? ["stop"] : text === "\n" || text === "\r" ? ["newline"] : ["word"];
}

/** Whether a stop or a line break says nothing: after "abt.", or where an e-mail wraps a line. */
function isIdle(token: Token, before: Token | undefined, afterFiller: boolean): boolean {
  if (is(token, "stop")) return afterFiller || !is(before, "number", "word", "close", ...ENDINGS);
  return is(token, "newline") && (!before || is(before, "newline", "on", "plus"));
}

const ENDINGS: Term[] = ["laden", "ballast", "idle", "working", "port", "sea", "ifo", "mgo"];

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

/** Cuts a text into numbers with their units, the trade's terms, other words and marks. */
export function tokenize(text: string): Token[] {
  const pieces = cut(text);
  const tokens: Token[] = [];
  let afterFiller = false;
  for (let index = 0; index < pieces.length; index++) {
    const piece = pieces[index] as Piece;
    const listed = lookUp(pieces, index);
    const terms = listed?.terms ?? termsOfUnlisted(piece.text);
    index = listed?.last ?? index;
    const readings = terms[0] === "number" ? readingsOf(piece.text) : [];
    const end = pieces[index]?.end ?? piece.end;
    const token = inContext(
      { text: piece.text, start: piece.start, end, terms, readings, unit: null },
      tokens,
      () => lookUp(pieces, index + 1)?.terms,
    );

    const before = tokens[tokens.length - 1];
    const unit = before && is(before, "number") && !before.unit ? unitOf(token) : null;
    if (before && unit) {
      Object.assign(before, { unit, end });
    } else if (is(token, "on", "plus") && is(before, "newline", "stop")) {
      tokens[tokens.length - 1] = token;
    } else if (!is(token, "filler") && !isIdle(token, before, afterFiller)) {
      tokens.push(token);
    }
    afterFiller = is(token, "filler");
  }
  return tokens;
}

/** The index of each number in a run such as "72,360 / 70,557", from the one at `first`. */
export function numberRun(tokens: Token[], first: number, ...joiners: Term[]): number[] {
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
  return token?.readings.find((value) => value >= min && value <= max) ?? null;
}

/** The indexes of each line's tokens. */
export function linesOf(tokens: Token[]): number[][] {
  const lines: number[][] = [[]];
  tokens.forEach((token, index) =>
    is(token, "newline") ? lines.push([]) : lines[lines.length - 1]?.push(index),
  );
  return lines;
}
