export type StorageEntry = [key: string, value: string];

/** Text by key, kept across restarts. A write resolves once it is stored, and rejects if it is not. */
export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  /** Every entry whose key starts with `prefix`. */
  entries(prefix: string): Promise<StorageEntry[]>;
  set(key: string, value: string): Promise<void>;
  /** Not atomic: a crash can leave any part of it written. */
  setMany(entries: StorageEntry[]): Promise<void>;
  remove(key: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
