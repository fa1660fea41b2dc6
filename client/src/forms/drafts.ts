import { claim, type Release } from "@/platform/claims";
import { newId } from "@/platform/ids";
import { accountCache } from "@/sync/accountCache";

export interface DraftSlot<Draft> {
  /** Null clears the slot. Writes that pile up behind a slow one collapse into the latest. */
  write(draft: Draft | null): void;
  close(): void;
}

interface Kept<Draft> {
  draft: Draft;
  at: number;
}

let queue: Promise<unknown> = Promise.resolve();

/** One step at a time, so that a form that closes and opens again finds its own last write. */
function inTurn(step: () => Promise<unknown>): void {
  // The form itself still holds the text, and Save reports a storage that refuses writes.
  queue = queue.then(step).catch(() => undefined);
}

/** Resolves once every form that is opening now has been offered its draft. */
export async function draftsOffered(): Promise<void> {
  // A field's effects run before those of its form, which has yet to open its slot.
  await Promise.resolve();
  await queue;
}

/**
 * Where one open form keeps what has been typed, so that a reload or a killed app loses none of it.
 * The same form can be open in two tabs, so each has a slot of its own. It offers `take` the
 * latest draft of its name that no open form holds; one that is not taken stays for next time.
 */
export function openSlot<Draft>(name: string, take: (draft: Draft) => boolean): DraftSlot<Draft> {
  const cache = accountCache.bound();
  const prefix = `draft:${name}#`;
  let key = prefix + newId();
  let release: Release | null = null;
  let waiting: { draft: Draft | null } | null = null;
  let closed = false;

  async function takeOver(): Promise<void> {
    const kept = await cache.entries<Kept<Draft>>(prefix);
    for (const [left, { draft }] of kept.sort(([, a], [, b]) => b.at - a.at)) {
      const claimed = await claim(left);
      if (!claimed) continue;
      if (!closed && take(draft)) [key, release] = [left, claimed];
      else await claimed();
      return;
    }
  }

  async function flush(): Promise<void> {
    if (!waiting) return;
    const { draft } = waiting;
    waiting = null;
    if (!draft) return cache.remove(key);
    release ??= await claim(key);
    await cache.set(key, { draft, at: Date.now() } satisfies Kept<Draft>);
  }

  inTurn(takeOver);
  return {
    write(draft) {
      waiting = { draft };
      inTurn(flush);
    },
    close() {
      closed = true;
      inTurn(async () => release?.());
    },
  };
}
