import { isSameJson } from "@maritime/domain/records/content";
import type { Refusal } from "@maritime/domain/records/refusal";
import { CONFLICT, counterOf } from "@maritime/domain/records/wire";
import { type Copy, type Edit, isBoardKind, type Row } from "./row";

/** Every way in which a row changes. Each gives the same row back when it has nothing to do. */

const MAX_LINE = 50;

/** Nothing typed is at stake in a like, so the last writer wins. */
const SELF_SETTLING = new Set(["liked-ports", "liked-order"]);

function extendLine(line: Row["line"], from: string | null, to: string): Row["line"] {
  const earlier = line.includes(from) ? line : [from];
  return [...earlier.filter((version) => version !== to), to].slice(-MAX_LINE);
}

function isSameEdit(a: Edit | null, b: Edit): boolean {
  return a !== null && a.base === b.base && isSameJson(a.value, b.value);
}

/** The member saved or deleted. */
export function edited(row: Row, { value, base: seen }: Edit, queue: number): Row {
  if (!row.draft && row.server && isSameJson(row.server.value, value)) return row;
  const base = row.line.includes(seen) ? (row.line.at(-1) ?? null) : seen;
  const neverLeft = base === null && !row.server && !row.sent;
  if (value === null && neverLeft) return discarded(row);
  const stillConflicts = row.problem?.code === CONFLICT && row.draft?.base === base;
  return { ...row, draft: { value, base, queue }, problem: stillConflicts ? row.problem : null };
}

/** The member gave the draft up. One that is under way may have landed, so it stays. */
export function discarded(row: Row): Row {
  if (row.sent) return row;
  return { ...row, server: isBoardKind(row.kind) ? null : row.server, draft: null, problem: null };
}

/** The draft is to replace `version`, which its author has now seen. */
export function rebased(row: Row, version: string): Row {
  if (!row.draft || row.sent) return row;
  const line = extendLine(row.line, row.draft.base, version);
  return { ...row, draft: { ...row.draft, base: version }, problem: null, line };
}

export function retried(row: Row): Row {
  return row.problem ? { ...row, problem: null } : row;
}

export function frozen(row: Row): Row {
  if (!row.draft || row.sent || row.problem) return row;
  return { ...row, sent: { value: row.draft.value, base: row.draft.base } };
}

/** The server told of a version. The draft is left alone, and an older copy replaces no newer. */
export function withCopy(row: Row, copy: Copy): Row {
  const held = row.server?.version ?? null;
  const isOlder = !isBoardKind(row.kind) && counterOf(copy.version) <= counterOf(held);
  return isOlder ? row : { ...row, server: copy };
}

/** The server stored `sent`. A message has no version, and is never edited after that. */
export function accepted(row: Row, sent: Edit, copy: Copy | null): Row {
  if (!row.draft || !isSameEdit(row.sent, sent)) return row;
  if (!copy) return { ...row, draft: null, sent: null };
  const moved = row.draft.base === sent.base ? { ...row.draft, base: copy.version } : row.draft;
  return {
    ...(isBoardKind(row.kind) ? { ...row, server: null } : withCopy(row, copy)),
    draft: isSameJson(row.draft.value, sent.value) ? null : moved,
    sent: null,
    line: extendLine(row.line, sent.base, copy.version),
  };
}

/** The server refused `sent`. A draft that has changed since gets a try of its own. */
export function refused(row: Row, sent: Edit, refusal: Refusal): Row {
  if (!isSameEdit(row.sent, sent)) return row;
  return { ...row, sent: null, problem: isSameEdit(row.draft, sent) ? refusal : null };
}

/** The server holds `current`, which `sent` was not based on. */
export function conflicted(row: Row, sent: Edit, refusal: Refusal, current: Copy): Row {
  const next = withCopy(refused(row, sent, refusal), current);
  // Only a restored backup holds an earlier version of the device's own line.
  const isOwnPast = row.line.includes(current.version) && row.line.at(-1) === sent.base;
  const settlesItself = SELF_SETTLING.has(row.kind) || isOwnPast;
  return next.problem && settlesItself ? rebased(next, current.version) : next;
}

/** The server has lost the row's copy in a restore, so the copy is to be sent back. */
export function orphaned(row: Row, queue: number): Row {
  if (!row.server) return row;
  const draft = row.draft ?? { value: row.server.value, base: row.server.version, queue };
  return { ...row, server: null, draft, problem: null };
}
