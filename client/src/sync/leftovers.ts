import type { AccountRef } from "@/session/state";
import type { Engine } from "@/sync/engine/engine";
import { ownersPrefix } from "@/sync/engine/keys";
import { shownValue } from "@/sync/engine/row";
import type { KeyValueStorage } from "@/platform/keyValueStorage";

/**
 * An account that is newer than a restored backup is gone from the server, and its member signs up
 * again. The earlier account is known by its address; nobody else's is ever offered.
 */
export async function findEarlierAccounts(
  storage: KeyValueStorage,
  { serverUrl, accountId }: AccountRef,
  email: string,
): Promise<AccountRef[]> {
  const prefix = ownersPrefix(serverUrl);
  return (await storage.entries(prefix))
    .filter(([key, owner]) => owner === email && key !== prefix + accountId)
    .map(([key]) => ({ serverUrl, accountId: key.slice(prefix.length) }));
}

/** The earlier account is cleared last, so a crash midway loses nothing. */
export async function moveRecords(from: Engine, to: Engine): Promise<void> {
  await from.load();
  await to.edits.adopt(from.index.all());
  await from.clear({ keepUnsent: false });
}

/** All that the device shows of an account, and its unreadable rows as found, for a JSON file. */
export async function exportRows(engine: Engine, storage: KeyValueStorage): Promise<unknown> {
  await engine.load();
  const records: Record<string, unknown[]> = {};
  for (const row of engine.index.all()) {
    const value = row.draft || row.kind !== "requests" ? shownValue(row) : null;
    if (value) (records[row.kind] ??= []).push(value);
  }
  const { aside } = engine.keys;
  const unreadable = (await storage.entries(aside)).map(([key, text]) => ({
    name: key.slice(aside.length),
    text,
  }));
  return { ...engine.account, records, unreadable };
}
