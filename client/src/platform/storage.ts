import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage, StorageEntry } from "./keyValueStorage";

async function getMany(keys: readonly string[]): Promise<(string | null)[]> {
  if (keys.length === 0) return [];
  const found = new Map(await AsyncStorage.multiGet(keys));
  return keys.map((key) => found.get(key) ?? null);
}

export const storage: KeyValueStorage = {
  get: (key) => AsyncStorage.getItem(key),
  getMany,
  async entries(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const values = await getMany(keys);
    return keys
      .map((key, index) => [key, values[index]])
      .filter((entry): entry is StorageEntry => entry[1] != null);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  // AsyncStorage refuses an empty list.
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  remove: (key) => AsyncStorage.removeItem(key),
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
