import { type BoardMessage, type BoardThread, threadId } from "@maritime/domain/requests/wire";
import type { BoardCopy } from "./boardCopy";

export interface InboxThread extends BoardThread {
  /** Oldest first. */
  messages: BoardMessage[];
  unread: number;
}

/** The member's threads by request, each list in the order in which its responders came. */
export type Inbox = ReadonlyMap<string, readonly InboxThread[]>;

/** A first reply can land just before the link drops, and its thread arrive only weeks later. */
function threadsNotYetFetched({ requests, threads, messages }: BoardCopy, memberId: string) {
  return [...messages.values()].flatMap<BoardThread>(({ requestId, responderId }) => {
    const id = threadId(requestId, responderId);
    const request = responderId === memberId && !threads.has(id) && requests.get(requestId);
    if (!request) return [];
    return {
      id,
      requestId,
      responderId,
      otherId: request.authorId,
      otherName: request.authorName,
      otherCompany: request.authorCompany,
      otherIsDeleted: false,
      readPosition: 0,
      chosenQuoteId: null,
      revision: 0,
    };
  });
}

export function buildInbox(
  copy: BoardCopy,
  memberId: string,
  unsentReads: Record<string, number>,
): Inbox {
  const byId = new Map<string, InboxThread>();
  for (const thread of [...copy.threads.values(), ...threadsNotYetFetched(copy, memberId)]) {
    const readPosition = Math.max(thread.readPosition, unsentReads[thread.id] ?? 0);
    byId.set(thread.id, { ...thread, readPosition, messages: [], unread: 0 });
  }

  const inbox = new Map<string, InboxThread[]>();
  for (const message of [...copy.messages.values()].sort((a, b) => a.position - b.position)) {
    const thread = byId.get(threadId(message.requestId, message.responderId));
    if (!thread) continue;
    if (thread.messages.length === 0) {
      inbox.set(thread.requestId, [...(inbox.get(thread.requestId) ?? []), thread]);
    }
    thread.messages.push(message);
    if (message.senderId !== memberId && message.position > thread.readPosition) thread.unread++;
  }
  return inbox;
}

export function unreadIn(threads: readonly InboxThread[] = []): number {
  return threads.reduce((sum, thread) => sum + thread.unread, 0);
}

/** The position of the newest message in any of the threads. */
export function lastActivity(threads: readonly InboxThread[] = []): number {
  return threads.reduce((last, { messages }) => Math.max(last, messages.at(-1)?.position ?? 0), 0);
}
