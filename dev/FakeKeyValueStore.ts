import type { KeyValueStore } from '@/services/KeyValueStore';

/** In-memory storage whose writes can be made to fail. */
export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  /** How many more writes succeed. Each removed key is one write. */
  remainingWriteCount = Infinity;

  getAllKeys = () => Promise.resolve([...this.items.keys()]);

  getItems = (keys: readonly string[]) =>
    Promise.resolve(keys.map((key) => this.items.get(key) ?? null));

  setItem = async (key: string, value: string) => {
    await this.consumeWrite(key);
    this.items.set(key, value);
  };

  removeItems = async (keys: readonly string[]) => {
    for (const key of keys) {
      await this.consumeWrite(key);
      this.items.delete(key);
    }
  };

  private consumeWrite(key: string): Promise<void> {
    if (this.remainingWriteCount <= 0) {
      return Promise.reject(new Error(`Simulated write failure for key ${key}`));
    }
    this.remainingWriteCount -= 1;
    return Promise.resolve();
  }
}
