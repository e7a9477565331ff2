import { z } from 'zod';

import type { KeyValueStore } from '@/services/KeyValueStore';

import { decodeRecord, encodeRecord, type RecordType } from './recordCodec';

export type StorageItem = [key: string, value: string];

const JOURNAL_KEY = 'journal';

const JOURNAL: RecordType<StorageItem[]> = {
  kind: JOURNAL_KEY,
  schema: z.array(z.tuple([z.string(), z.string()])),
};

/**
 * Adds atomic multi-key writes to a `KeyValueStore` with a write-ahead journal. A transaction is
 * committed once all its items are stored under the journal's key. They are then copied to their
 * own keys, by the next launch if necessary. Callers must not overlap two multi-key writes.
 */
export class JournaledStore {
  /** The items of the stored journal. Their own keys may still hold older values. */
  private pendingItems = new Map<string, string>();

  constructor(private readonly store: KeyValueStore) {}

  /** Completes the transaction that the previous launch left unfinished, if its journal is readable. */
  async recover(): Promise<void> {
    // Listing the keys rejects when the whole database is unavailable, unlike one unreadable row.
    if (!(await this.store.getAllKeys()).includes(JOURNAL_KEY)) return;
    const [value] = await this.store.getItems([JOURNAL_KEY]).catch(() => []);
    this.pendingItems = new Map(value ? decodeRecord(JOURNAL, value) : null);
    await this.tryFlush();
  }

  async getAllKeys(): Promise<string[]> {
    return [...new Set([...(await this.store.getAllKeys()), ...this.pendingItems.keys()])];
  }

  async getItems(keys: readonly string[]): Promise<(string | null)[]> {
    const values = await this.store.getItems(keys);
    return keys.map((key, index) => this.pendingItems.get(key) ?? values[index] ?? null);
  }

  /** Stores all of `items`, or rejects and stores none. */
  async setItems(items: StorageItem[]): Promise<void> {
    if (items.length > 1) return this.commitTransaction(items);
    for (const [key, value] of items) {
      if (this.pendingItems.has(key)) await this.flush();
      await this.store.setItem(key, value);
    }
  }

  /** Flushes only when it must, so that a removal can free space in a full database. */
  async removeItems(keys: readonly string[]): Promise<void> {
    if (keys.some((key) => this.pendingItems.has(key))) await this.flush();
    if (keys.length > 0) await this.store.removeItems(keys);
  }

  private async commitTransaction(items: StorageItem[]): Promise<void> {
    await this.flush();
    try {
      await this.store.setItem(JOURNAL_KEY, encodeRecord(JOURNAL, items));
    } catch (error) {
      // iOS keeps a value whose write failed in memory, and persists it with the next write.
      await this.store.removeItems([JOURNAL_KEY]);
      throw error;
    }
    this.pendingItems = new Map(items);
    await this.tryFlush();
  }

  private async flush(): Promise<void> {
    if (this.pendingItems.size === 0) return;
    await Promise.all([...this.pendingItems].map(([key, value]) => this.store.setItem(key, value)));
    await this.store.removeItems([JOURNAL_KEY]);
    this.pendingItems = new Map();
  }

  private async tryFlush(): Promise<void> {
    try {
      await this.flush();
    } catch {
      // The journal still holds the items. The next transaction or launch flushes them.
    }
  }
}
