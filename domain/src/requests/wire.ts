import type { MessagePost } from "./message";
import type { RequestPost } from "./request";

/** Shown in place of the name of someone whose account is gone. */
export const DELETED_MEMBER = "Deleted member";

/** Every change on the board takes the next number of one counter, in the order of commit. */
interface Revised {
  id: string;
  revision: number;
}

export interface BoardRequest extends RequestPost, Revised {
  authorId: string;
  authorName: string;
  authorCompany: string | null;
  responderCount: number;
  createdAt: string;
  /** The revision at which it was posted, which orders the board. */
  position: number;
  /** What an edit sends in `If-Match`. Only an edit changes it, not a new responder. */
  version: string;
}

export interface BoardMessage extends MessagePost, Revised {
  responderId: string;
  senderId: string;
  /** A notice is a line that the server writes on the author's behalf. */
  kind: "message" | "notice" | "removed";
  sentAt: string;
  /** The revision at which it was sent: orders a thread, and marks how far it was read. */
  position: number;
}

/** A thread as one of its two members sees it. */
export interface BoardThread extends Revised {
  requestId: string;
  responderId: string;
  otherId: string;
  otherName: string;
  otherCompany: string | null;
  otherIsDeleted: boolean;
  /** The position of the last message that this member has read, on any device. */
  readPosition: number;
  chosenQuoteId: string | null;
}

export interface BlockedMember {
  id: string;
  name: string;
  company: string | null;
}

/** How many revisions past its cursor a device names in a catch-up. */
export const MAX_HELD_REVISIONS = 100;

/** The answer of `GET /api/board`: all that changed for a member after a cursor. */
export interface BoardChanges {
  cursor: number;
  /** What the device must drop first: everything, the requests alone, or nothing. */
  replaces: "all" | "requests" | null;
  /** The server never issued a revision that the device holds, so it runs on an older backup. */
  restored: boolean;
  requests: BoardRequest[];
  removed: Revised[];
  threads: BoardThread[];
  messages: BoardMessage[];
  blocked: BlockedMember[];
}

/** What the socket carries, by event name. */
export interface BoardEvents {
  "request:created": BoardRequest;
  "request:updated": BoardRequest;
  "request:removed": Revised;
  "message:new": BoardMessage;
  "thread:updated": BoardThread;
  /** Something changed that no other event describes: call `GET /api/board`. */
  "board:stale": null;
}

export function threadId(requestId: string, responderId: string): string {
  return `${requestId}/${responderId}`;
}
