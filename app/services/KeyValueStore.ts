/** Persistent string storage. Each write is atomic for its key; there are no transactions. */
export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  /** Returns one value per key, in order, with null for a missing key. */
  getItems: (keys: readonly string[]) => Promise<(string | null)[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItems: (keys: readonly string[]) => Promise<void>;
}
