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

/** It writes nothing once `isOpen` says no, so a late answer cannot undo a sign-out's clearing. */
export function createCache(
  storage: KeyValueStorage,
  prefix: string,
  isOpen: () => boolean,
): AccountCache {
  const cache: AccountCache = {
    get: async <Value>(key: string) =>
      isOpen() ? (parseJson(await storage.get(prefix + key)) as Value | null) : null,
    entries: async <Value>(start: string) =>
      (isOpen() ? await storage.entries(prefix + start) : [])
        .map(([key, text]): [string, Value] => [key.slice(prefix.length), parseJson(text) as Value])
        .filter(([, value]) => value !== null),
    set: (key, value) => cache.setMany([[key, value]]),
    async setMany(entries) {
      if (!isOpen()) return;
      await storage.setMany(
        entries.map(([key, value]) => [prefix + key, JSON.stringify(value ?? null)]),
      );
    },
    remove: (key) => cache.removeMany([key]),
    async removeMany(keys) {
      if (isOpen()) await storage.removeMany(keys.map((key) => prefix + key));
    },
  };
  return cache;
}
