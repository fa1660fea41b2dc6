import { storage } from "@/platform/storage";
import { type AccountCache, createCache } from "@/sync/engine/cache";
import { deviceSync } from "./deviceSync";

const NO_ACCOUNT_CACHE = createCache(storage, "", { opened: async () => {}, isOpen: () => false });

/** The cache of this moment's account. Hold on to it across an await. */
function bound(): AccountCache {
  return deviceSync.engine?.cache ?? NO_ACCOUNT_CACHE;
}

/** Form drafts, filters and fetched copies of whoever is signed in. Removed at sign-out. */
export const accountCache: AccountCache & { bound: typeof bound } = {
  bound,
  get: (key) => bound().get(key),
  entries: (prefix) => bound().entries(prefix),
  set: (key, value) => bound().set(key, value),
  setMany: (entries) => bound().setMany(entries),
  remove: (key) => bound().remove(key),
  removeMany: (keys) => bound().removeMany(keys),
};
