import { FIGURE_NAMES, type FigureName, type Figures } from "../figures";
import { nameKey } from "../sameShip";
import type { Vessel } from "../vessel";
import {
  chosenFindings,
  readDescriptions,
  type Answers,
  type Description,
  type Descriptions,
} from "./description";
import type { Span } from "./findings";

/** A pasted text, and what the user has decided about it so far. */
export interface Paste {
  text: string;
  /** Which ship of a position list. */
  ship: number | null;
  answers: Answers;
  /** Add her even though the fleet seems to have her. */
  asNew: boolean;
}

export const EMPTY_PASTE: Paste = { text: "", ship: null, answers: {}, asNew: false };

export type ProposedField = "name" | "imo" | FigureName;

export const PROPOSED_FIELDS: ProposedField[] = ["name", "imo", ...FIGURE_NAMES];

/** The vessel that a paste would save, for the user to check. */
export interface Proposal {
  refusal: Descriptions["refusal"];
  ships: Description[];
  ship: Description | null;
  /** The fleet's vessel that the text seems to describe. */
  known: Vessel | null;
  values: Figures & Pick<Vessel, "name" | "imo">;
  /** The words that each value came from. A value kept from Fleet has none. */
  words: Partial<Record<ProposedField, string>>;
}

const MAX_QUOTE_LENGTH = 140;

/** The words of a span on one line, with a bracket that they open closed again. */
export function wordsAt(text: string, { start, end }: Span): string {
  const inner = text.slice(start, end);
  const opens = inner.lastIndexOf("(") > inner.lastIndexOf(")") && text[end] === ")";
  const closes = /^[^(]*\)/.test(inner) && text[start - 1] === "(";
  const words = `${closes ? "(" : ""}${inner}${opens ? ")" : ""}`.replace(/\s+/g, " ");
  const half = MAX_QUOTE_LENGTH / 2;
  return words.length > MAX_QUOTE_LENGTH
    ? `${words.slice(0, half)} … ${words.slice(-half)}`
    : words;
}

let lastRead: { text: string; descriptions: Descriptions } | undefined;

/** The screen proposes again on every answer, and the text has not changed then. */
function readOnce(text: string): Descriptions {
  if (lastRead?.text !== text) lastRead = { text, descriptions: readDescriptions(text) };
  return lastRead.descriptions;
}

function findKnown({ name, imo }: Description, fleet: readonly Vessel[]): Vessel | null {
  const byImo = imo && fleet.find((vessel) => vessel.imo === imo.text);
  const key = name && nameKey(name.text);
  const namesakes = fleet.filter((vessel) => !(imo && vessel.imo) && nameKey(vessel.name) === key);
  return byImo ?? (namesakes.length === 1 ? (namesakes[0] ?? null) : null);
}

/** Lays what the text says over what Fleet already has, so that a silent text erases nothing. */
export function propose(
  { text, ship: place, answers, asNew }: Paste,
  fleet: readonly Vessel[],
): Proposal {
  const { ships, refusal } = readOnce(text);
  const ship = ships[ships.length === 1 ? 0 : (place ?? -1)] ?? null;
  const known = ship && findKnown(ship, fleet);
  const kept = asNew ? null : known;
  const proposal: Proposal = {
    refusal,
    ships,
    ship,
    known,
    values: {
      ...(Object.fromEntries(FIGURE_NAMES.map((name) => [name, kept?.[name] ?? null])) as Figures),
      name: kept?.name ?? "",
      imo: kept?.imo ?? null,
    },
    words: {},
  };
  if (!ship) return proposal;

  for (const finding of chosenFindings(ship, answers)) {
    proposal.values[finding.figure] = finding.value;
    proposal.words[finding.figure] = wordsAt(text, finding);
  }
  for (const field of ["name", "imo"] as const) {
    const quoted = ship[field];
    if (!quoted || (field === "name" && kept)) continue;
    proposal.values[field] = quoted.text;
    proposal.words[field] = wordsAt(text, quoted);
  }
  return proposal;
}
