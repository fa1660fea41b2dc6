import type { Context } from "../context";
import { commitWrites, type Outcome, type Write } from "./write";

const MAX_BATCH = 32;
/** More than one, so that a transaction that waits for a lock does not hold everyone up. */
const MAX_TRANSACTIONS = 2;

interface Waiting {
  write: Write;
  resolve(outcome: Outcome): void;
  reject(error: unknown): void;
}

/**
 * Writes that arrive together share a transaction, and so its round trips and its flush to disk.
 * None is answered before its commit. An owner has one write under way at a time, in arrival order.
 */
export function createWriter({ db, clock }: Context): (write: Write) => Promise<Outcome> {
  let waiting: Waiting[] = [];
  let transactions = 0;
  let isScheduled = false;
  const busyOwners = new Set<string>();

  function takeBatch(): Waiting[] {
    const batch: Waiting[] = [];
    waiting = waiting.filter((entry) => {
      if (batch.length === MAX_BATCH || busyOwners.has(entry.write.ownerId)) return true;
      busyOwners.add(entry.write.ownerId);
      batch.push(entry);
      return false;
    });
    return batch;
  }

  async function commit(): Promise<void> {
    isScheduled = false;
    const batch = takeBatch();
    if (batch.length === 0) return;
    transactions++;
    try {
      const writes = batch.map(({ write }) => write);
      const outcomes = await commitWrites(db, writes, clock());
      outcomes.forEach((outcome, at) => batch[at]?.resolve(outcome));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    transactions--;
    for (const { write } of batch) busyOwners.delete(write.ownerId);
    schedule();
  }

  function schedule(): void {
    if (isScheduled || waiting.length === 0 || transactions === MAX_TRANSACTIONS) return;
    isScheduled = true;
    setImmediate(() => void commit());
  }

  return (write) =>
    new Promise((resolve, reject) => {
      waiting.push({ write, resolve, reject });
      schedule();
    });
}
