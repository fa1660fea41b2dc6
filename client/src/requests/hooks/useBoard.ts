import { useSyncExternalStore } from "react";
import { proxy, ref, subscribe } from "valtio";
import { boardApi } from "@/requests/boardApi";
import { emptyBoard } from "@/requests/boardCopy";
import { BoardStorage } from "@/requests/boardStorage";
import { unreadIn } from "@/requests/inbox";
import { type BoardView, LiveBoard, type LiveBoardParts } from "@/requests/liveBoard";
import type { AccountRef } from "@/session/state";
import { accountCache } from "@/sync/accountCache";
import { queueWrite, readOutbox } from "@/sync/hooks/useOutbox";

const NOT_LOADED: BoardView = {
  requests: new Map(),
  inbox: new Map(),
  blocked: [],
  asOf: null,
  link: "catchingUp",
  generation: -1,
};

/** The view is a ref: wrapping thousands of rows in proxies would cost more than drawing them. */
const boardState = proxy({ view: ref(NOT_LOADED) });
let opened: Promise<LiveBoard> | null = null;

const queueAgain: LiveBoardParts["queueAgain"] = async ({ requests, messages }) => {
  const queued = [...readOutbox("requests"), ...readOutbox("messages")].map(({ id }) => id);
  for (const { post, version } of requests) {
    if (!queued.includes(post.id)) await queueWrite("requests", post, version);
  }
  for (const message of messages) {
    if (!queued.includes(message.id)) await queueWrite("messages", message);
  }
};

/** Reads the account's board from the device. Gives the function that closes it. */
export function openBoard(account: AccountRef & { accountId: string }): () => void {
  const storage = new BoardStorage(accountCache.bound());
  const parts: LiveBoardParts = {
    memberId: account.accountId,
    api: boardApi(account),
    storage,
    queueAgain,
    publish(view) {
      if (opened === board) boardState.view = ref(view);
    },
  };
  const board: Promise<LiveBoard> = storage
    .load()
    .catch(() => ({ copy: emptyBoard(), asOf: null, reads: {} }))
    .then((stored) => new LiveBoard(parts, stored));
  opened = board;
  return () => {
    opened = null;
    boardState.view = ref(NOT_LOADED);
    void board.then((live) => live.close());
  };
}

/** Runs once the board is read, in the order of the calls. Does nothing when signed out. */
export async function withBoard<Result>(
  use: (board: LiveBoard) => Result | Promise<Result>,
): Promise<Result | undefined> {
  // A screen's first effect runs before that of the layout above it, which opens the board.
  if (!opened) await Promise.resolve();
  return opened?.then(use);
}

export function readBoard(): BoardView {
  return boardState.view;
}

const subscribeToBoard = (listener: () => void) => subscribe(boardState, listener, true);

export function useBoard(): BoardView & { loaded: boolean } {
  const view = useSyncExternalStore(subscribeToBoard, readBoard);
  return { ...view, loaded: view !== NOT_LOADED };
}

/** Unread messages in all of the member's threads. */
export function useUnreadCount(): number {
  return useSyncExternalStore(subscribeToBoard, () =>
    unreadIn([...boardState.view.inbox.values()].flat()),
  );
}
