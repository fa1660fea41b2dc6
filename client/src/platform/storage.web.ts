import * as idb from "idb-keyval";
import type { KeyValueStorage } from "./keyValueStorage";

// AsyncStorage is localStorage on the web, which stops at 5 MB.
const store = idb.createStore("maritime-toolkit", "entries");

let persistenceAsked = false;

/** Without this a browser short of disk may evict the site's data, unsent work included. */
function askForPersistence(): void {
  if (persistenceAsked) return;
  persistenceAsked = true;
  void navigator.storage?.persist?.().catch(() => false);
}

export const storage: KeyValueStorage = {
  get: async (key) => (await idb.get<string>(key, store)) ?? null,
  getMany: async (keys) =>
    (await idb.getMany<string | undefined>([...keys], store)).map((value) => value ?? null),
  entries: (prefix) =>
    store("readonly", async (objects) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys, values] = await Promise.all([
        idb.promisifyRequest(objects.getAllKeys(range)),
        idb.promisifyRequest<string[]>(objects.getAll(range)),
      ]);
      return values.map((value, index) => [String(keys[index]), value]);
    }),
  set(key, value) {
    askForPersistence();
    return idb.set(key, value, store);
  },
  setMany(entries) {
    askForPersistence();
    return idb.setMany(entries, store);
  },
  remove: (key) => idb.del(key, store),
  removeMany: (keys) => idb.delMany(keys, store),
};
