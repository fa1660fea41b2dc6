import type { RequestPost } from "@maritime/domain/requests/request";
import {
  BOARD_ORDERS,
  type BoardFilter,
  filterTest,
  searchText,
} from "@maritime/domain/requests/search";
import type { BoardRequest } from "@maritime/domain/requests/wire";
import { findPort } from "@/ports/hooks/usePorts";
import { type Inbox, lastActivity } from "./inbox";
import { isUnposted, type ShownRequest } from "./shown";

const searchTexts = new WeakMap<RequestPost, string>();

function textOf(request: RequestPost): string {
  const text = searchTexts.get(request) ?? searchText(request, findPort(request.portId)?.name);
  searchTexts.set(request, text);
  return text;
}

export function matcherFor(filter: BoardFilter): (request: RequestPost) => boolean {
  return filterTest(filter, textOf);
}

/** The board under a filter. Past `last` the cache may have gaps, so the list stops there. */
export function listBoard(
  requests: Iterable<ShownRequest>,
  filter: BoardFilter,
  last: BoardRequest | null,
): ShownRequest[] {
  const order = BOARD_ORDERS[filter.sort];
  const matches = matcherFor(filter);
  return [...requests]
    .filter((request) => !last || isUnposted(request) || order(request, last) <= 0)
    .filter(matches)
    .sort((a, b) => Number(isUnposted(b)) - Number(isUnposted(a)) || order(a, b));
}

/** The member's own or answered requests. As in any inbox, the newest is the latest to stir. */
export function listInbox(
  requests: ShownRequest[],
  filter: BoardFilter,
  inbox: Inbox,
): ShownRequest[] {
  const listed = listBoard(requests, filter, null);
  const stirred = ({ id, position }: ShownRequest) =>
    Math.max(position, lastActivity(inbox.get(id)));
  return filter.sort === "newest" ? listed.sort((a, b) => stirred(b) - stirred(a)) : listed;
}
