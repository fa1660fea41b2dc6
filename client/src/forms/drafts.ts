import { accountCache } from "@/sync/accountCache";

export interface DraftSlot<Draft> {
  read(): Promise<Draft | null>;
  /** Null clears the slot. Writes that pile up behind a slow one collapse into the latest. */
  write(draft: Draft | null): void;
}

/** Where one form keeps what has been typed, so that a reload or a killed app loses none of it. */
export function draftSlot<Draft>(name: string): DraftSlot<Draft> {
  const cache = accountCache.bound();
  const key = `draft:${name}`;
  let waiting: { draft: Draft | null } | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  const flush = async (): Promise<void> => {
    if (!waiting) return;
    const { draft } = waiting;
    waiting = null;
    await (draft ? cache.set(key, draft) : cache.remove(key));
  };
  return {
    read: async () => (await cache.get<Draft>(key)) ?? null,
    write(draft) {
      waiting = { draft };
      // The form itself still holds the text, and Save reports a storage that refuses writes.
      queue = queue.then(flush).catch(() => undefined);
    },
  };
}
