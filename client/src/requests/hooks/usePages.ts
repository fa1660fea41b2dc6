import { type BoardFilter, PAGE_SIZE } from "@maritime/domain/requests/search";
import type { BoardRequest } from "@maritime/domain/requests/wire";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useBoard, withBoard } from "./useBoard";

const TYPING_PAUSE_MS = 250;

interface Paging {
  key: string;
  /** The last request fetched. Up to it, the cache has no gap under this filter. */
  last: BoardRequest | null;
  state: "loading" | "more" | "done" | "failed";
}

export interface Pages extends Omit<Paging, "key"> {
  loadMore: () => void;
}

/** Fetches a filter's matches into the cache, a page at a time. Null fetches nothing. */
export function usePages(filter: BoardFilter | null): Pages {
  const { generation, link } = useBoard();
  const key = JSON.stringify([filter, generation]);
  const [stored, setStored] = useState<Paging | null>(null);
  const paging: Paging = stored?.key === key ? stored : { key, last: null, state: "loading" };
  const latestCall = useRef(0);

  async function load(): Promise<void> {
    if (!filter) return;
    const call = ++latestCall.current;
    const settle = (next: Paging) => call === latestCall.current && setStored(next);
    settle({ ...paging, state: "loading" });
    await withBoard(async (board) => {
      const page = await board.take((api) => api.fetchPage({ ...filter, after: paging.last?.id }));
      const state = page.length < PAGE_SIZE ? "done" : "more";
      settle({ key, last: page.at(-1) ?? paging.last, state });
    }).catch(() => settle({ ...paging, state: "failed" }));
  }

  // Pages wait for the catch-up, whose cursor is what keeps their rows fresh afterwards.
  const isLinked = link === "caughtUp";
  const start = useEffectEvent(() => {
    if (stored?.key !== key || paging.state === "failed") void load();
  });
  const pause = filter?.q ? TYPING_PAUSE_MS : 0;
  useEffect(() => {
    if (!isLinked) return;
    const timer = setTimeout(start, pause);
    return () => clearTimeout(timer);
  }, [key, isLinked, pause]);

  const state = !filter
    ? "done"
    : link === "failed" && paging.state !== "done"
      ? "failed"
      : paging.state;
  return { last: paging.last, state, loadMore: () => void (state === "more" && load()) };
}
