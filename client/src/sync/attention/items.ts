import { type Collection, COLLECTIONS } from "@maritime/domain/records/collections";
import { CONFLICT, type Content } from "@maritime/domain/records/wire";
import type { MessagePost } from "@maritime/domain/requests/message";
import { postOf, type RequestPost } from "@maritime/domain/requests/request";
import { type BoardKind, isBoardKind, type Row } from "@/sync/engine/row";
import type { Tool } from "@/ui/emblems";

/** The tool that holds each kind, which is also the first part of its route. */
const TOOLS: Record<Collection | BoardKind, Tool> = {
  vessels: "fleet",
  estimates: "estimates",
  laytime: "laytime",
  "bunker-plans": "bunkers",
  "stowage-checks": "stowage",
  voyages: "voyages",
  agents: "agents",
  "liked-ports": "ports",
  "liked-order": "ports",
  requests: "requests",
  messages: "requests",
};

const EDITED_IN_A_SHEET = new Set<Tool>(["fleet", "voyages", "requests"]);
/** Refusals that leave no request to open, and so nowhere to edit. */
const OFF_THE_BOARD = new Set<unknown>(["REQUEST_NOT_FOUND", "REQUEST_REMOVED"]);
const MAX_NAME = 80;

export interface AttentionItem {
  noun: string;
  title: string;
  tool: Tool | undefined;
  /** Where the draft can be edited, if it can. */
  href: string | null;
  mine: Content | null;
  /** The same, if it is a message: this may be the only place left to read it. */
  message: MessagePost | null;
  /** The other side, if this is a conflict. */
  theirs: { version: string; value: Content | null } | null;
}

export function isCollection(kind: string): kind is Collection {
  return kind in COLLECTIONS;
}

function editRoute(kind: string, tool: Tool, value: Content): string {
  if (kind === "messages") {
    const thread = value.responderId ? `/threads/${value.responderId}` : "";
    return `/requests/${value.requestId}${thread}`;
  }
  if (tool === "ports") return "/ports/liked";
  return `/${tool}/${value.id}${EDITED_IN_A_SHEET.has(tool) ? "/edit" : ""}`;
}

export function describeItem({ kind, draft, server, problem }: Row): AttentionItem {
  const mine = draft?.value ?? null;
  const shown = mine ?? server?.value;
  const tool = isCollection(kind) || isBoardKind(kind) ? TOOLS[kind] : undefined;
  const noun = isCollection(kind) ? COLLECTIONS[kind].noun : kind.replace(/s$/, "");
  const isPost = kind === "requests" && server?.value;
  const theirs = isPost ? { ...server, value: postOf(server.value as RequestPost) } : server;
  return {
    noun,
    title: String(shown?.name || shown?.title || shown?.portId || `Untitled ${noun}`),
    tool,
    href: tool && mine && !OFF_THE_BOARD.has(problem?.code) ? editRoute(kind, tool, mine) : null,
    mine,
    message: kind === "messages" ? (mine as MessagePost | null) : null,
    theirs: problem?.code === CONFLICT ? theirs : null,
  };
}

/** The draft as a record of its own, named so that the two can be told apart. */
export function copyOfMine(mine: Content, id: string): Content {
  const suffix = " (copy)";
  const name = Array.from(String(mine.name ?? "")).slice(0, MAX_NAME - suffix.length);
  return { ...mine, id, name: (name.join("") + suffix).trim() };
}
