import * as z from "zod";
import { REGIONS } from "../ports/regions";
import { recordId, text } from "../records/fields";
import { publicView, REQUEST_STATUSES, REQUEST_TYPES, type RequestPost } from "./request";
import type { BoardRequest } from "./wire";

export const MAX_SEARCH = 100;
export const PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export const filterSchema = z.object({
  q: text(MAX_SEARCH).default(""),
  type: z.enum(REQUEST_TYPES).optional(),
  region: z.enum(REGIONS).optional(),
  portId: recordId.optional(),
  status: z.enum([...REQUEST_STATUSES, "all"]).default("open"),
  sort: z.enum(["newest", "soonest"]).default("newest"),
});

export type BoardFilter = z.output<typeof filterSchema>;

export const pageQuerySchema = filterSchema.extend({
  /** The id of the last request on the page before. */
  after: recordId.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

const ACCENTS = /[\u0300-\u036f]/g;
/** Everything but letters and digits in ASCII and Latin-1, and general and CJK punctuation. */
const SEPARATORS = /[^a-z\d\u00c0-\u1fff\u2070-\u2fff\u3004-\uffff]+/;

function words(value: string): string[] {
  return value
    .normalize("NFKD")
    .replace(ACCENTS, "")
    .toLowerCase()
    .split(SEPARATORS)
    .filter(Boolean);
}

/** "6n18 4410" also as "6n184410", and "o-ring" as "oring": people type codes both ways. */
function joinedCodes(value: string): string[] {
  const spaced =
    words(value)
      .join(" ")
      .match(/(\b[a-z]{1,3} )?\S*\d\S*( \S*\d\S*)*/g) ?? [];
  const hyphenated = value.split(/\s+/).filter((piece) => /\w[-./]\w/.test(piece));
  return [...spaced, ...hyphenated].map((code) => words(code).join(""));
}

/** The text that a search runs over: each word once, after a space. Nothing private is in it. */
export function searchText(request: RequestPost, portName: string | undefined): string {
  const { title, description, maker, model, serial, partNumber, impaCode, vesselName, vesselImo } =
    publicView(request);
  const fields = [title, description, maker, model, serial, partNumber, impaCode]
    .concat(vesselName, vesselImo, request.portId, portName ?? null)
    .filter((field) => field !== null);
  const found = fields.flatMap((field) => [...words(field), ...joinedCodes(field)]);
  return ` ${[...new Set(found)].join(" ")}`;
}

/**
 * The pieces that the search text must all hold. A short word must start a word, so that "oil"
 * does not find every boiler; a longer one may be inside, so that "charger" finds "turbocharger".
 */
export function searchTerms(query: string): string[] {
  return [...new Set(words(query))].map((word) => (/^[a-z]{1,3}$/.test(word) ? ` ${word}` : word));
}

/** The filter as a test of one request. The server's query gives the same answers. */
export function filterTest<Request extends RequestPost>(
  { q, type, region, portId, status }: BoardFilter,
  textOf: (request: Request) => string,
): (request: Request) => boolean {
  const terms = searchTerms(q);
  return (request) =>
    (status === "all" || request.status === status) &&
    (!type || request.type === type) &&
    (!region || request.region === region) &&
    (!portId || request.portId === portId) &&
    terms.every((term) => textOf(request).includes(term));
}

/** The needed-by date as it sorts: a request without one comes last. */
export function dueKey({ neededBy }: Pick<RequestPost, "neededBy">): string {
  return neededBy ?? "9999-12-31";
}

const ascending = (a: string, b: string) => (a < b ? -1 : Number(a > b));

export const BOARD_ORDERS = {
  newest: (a, b) => b.position - a.position,
  soonest: (a, b) => ascending(dueKey(a), dueKey(b)) || a.position - b.position,
} satisfies Record<BoardFilter["sort"], (a: BoardRequest, b: BoardRequest) => number>;
