import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "./keyValueStorage";
import { splitLongValues } from "./splitValues";

// AsyncStorage refuses an empty list, and Android answers in an order of its own.
export const storage: KeyValueStorage = splitLongValues({
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const found = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => found.get(key) ?? null);
  },
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
});
