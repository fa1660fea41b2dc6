import type { KeyValueStorage } from "@/platform/keyValueStorage";
import { parseJson } from "./rowFormat";

/** JSON by key, for what can be fetched or typed again. An unreadable value counts as missing. */
export interface AccountCache {
  get<Value>(key: string): Promise<Value | null>;
  entries<Value>(prefix: string): Promise<[key: string, value: Value][]>;
  set(key: string, value: unknown): Promise<void>;
  setMany(entries: [key: string, value: unknown][]): Promise<void>;
  remove(key: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface CacheGate {
  opened(): Promise<void>;
  isOpen(): boolean;
}

/** It is empty and writes nothing while not open, so a late answer cannot undo a sign-out. */
export function createCache(
  storage: KeyValueStorage,
  prefix: string,
  gate: CacheGate,
): AccountCache {
  async function ifOpen<Result>(work: () => Promise<Result>): Promise<Result | null> {
    if (!gate.isOpen()) await gate.opened();
    return gate.isOpen() ? work() : null;
  }

  const cache: AccountCache = {
    get: async <Value>(key: string) =>
      parseJson(await ifOpen(() => storage.get(prefix + key))) as Value | null,
    entries: async <Value>(start: string) =>
      ((await ifOpen(() => storage.entries(prefix + start))) ?? [])
        .map(([key, text]): [string, Value] => [key.slice(prefix.length), parseJson(text) as Value])
        .filter(([, value]) => value !== null),
    set: (key, value) => cache.setMany([[key, value]]),
    async setMany(entries) {
      await ifOpen(() =>
        storage.setMany(
          entries.map(([key, value]) => [prefix + key, JSON.stringify(value ?? null)]),
        ),
      );
    },
    remove: (key) => cache.removeMany([key]),
    async removeMany(keys) {
      await ifOpen(() => storage.removeMany(keys.map((key) => prefix + key)));
    },
  };
  return cache;
}
