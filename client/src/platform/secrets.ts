import * as SecureStore from "expo-secure-store";
import type { KeyValueStorage } from "./keyValueStorage";

export type SecretStorage = Pick<KeyValueStorage, "get" | "set" | "remove">;

// Readable while the phone is locked, since a sync may still be running, and left out of backups.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain or keystore. Keys are letters, digits, ".", "-" and "_". */
export const secrets: SecretStorage = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
