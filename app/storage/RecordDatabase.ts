import type { JournaledStore, StorageItem } from './JournaledStore';
import { decodeRecord, type RecordType } from './recordCodec';
import { buildKey, toPrimaryKey, toReplacementKey } from './recordKeys';

/** Stands for the value of a row that the device failed to read. */
const READ_FAILURE = Symbol('READ_FAILURE');

/**
 * Reads and writes validated records. A value that cannot be read is never overwritten: writes to
 * its key go to a replacement key, so the app keeps working and a later version can still open it.
 */
export class RecordDatabase {
  private readonly unreadableKeys = new Set<string>();
  /** The unreadable keys that have no readable replacement. */
  private readonly reportedKeys = new Set<string>();

  constructor(private readonly store: JournaledStore) {}

  getUnreadableCount(): number {
    return this.reportedKeys.size;
  }

  /** Lists the key of every record, readable or not. */
  async listKeys(): Promise<string[]> {
    return [...new Set((await this.store.getAllKeys()).map(toPrimaryKey))];
  }

  /** Resolves to null when the record is missing or unreadable. */
  async readRecord<T>(type: RecordType<T>, ...ids: string[]): Promise<T | null> {
    const [record] = await this.readRecords(type, [buildKey(type, ...ids)]);
    return record ?? null;
  }

  /** Returns the records that exist and are readable, in no particular order. */
  async readRecords<T>(type: RecordType<T>, keys: readonly string[]): Promise<T[]> {
    const records = await this.decodeKeys(type, keys);
    for (const key of keys.filter((candidate) => this.unreadableKeys.has(candidate))) {
      const [replacement] = await this.decodeKeys(type, [toReplacementKey(key)]);
      if (replacement === undefined) this.reportedKeys.add(key);
      else records.push(replacement);
    }
    return records;
  }

  /** Stores all of `items` or none. A key that already exists must have been read before. */
  async writeItems(items: readonly StorageItem[]): Promise<void> {
    await this.store.setItems(items.map(([key, value]) => [this.getWritableKey(key), value]));
    for (const [key] of items) this.reportedKeys.delete(key);
  }

  async removeRecords(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    const primaryKeys = new Set(keys);
    const storedKeys = await this.store.getAllKeys();
    const removedKeys = storedKeys.filter((key) => primaryKeys.has(toPrimaryKey(key)));
    // Descending order removes a replacement before the unreadable value that leads to it.
    await this.store.removeItems(removedKeys.sort().reverse());
    for (const key of removedKeys) {
      this.unreadableKeys.delete(key);
      this.reportedKeys.delete(key);
    }
  }

  private getWritableKey(key: string): string {
    const writableKey = this.unreadableKeys.has(key) ? toReplacementKey(key) : key;
    if (this.unreadableKeys.has(writableKey)) {
      throw new Error(`Cannot write key ${key}: its value and its replacement are unreadable`);
    }
    return writableKey;
  }

  private async decodeKeys<T>(type: RecordType<T>, keys: readonly string[]): Promise<T[]> {
    const candidateKeys = keys.filter((key) => !this.unreadableKeys.has(key));
    const values = await this.readValues(candidateKeys);
    const records: T[] = [];
    candidateKeys.forEach((key, index) => {
      const value = values[index] ?? null;
      if (value === null) return;
      const record = value === READ_FAILURE ? null : decodeRecord(type, value);
      if (record === null) this.unreadableKeys.add(key);
      else records.push(record);
    });
    return records;
  }

  /**
   * One bad row fails a whole batch on Android, so a failed batch is bisected. The halves are read
   * in sequence because AsyncStorage merges concurrent reads into one batch.
   */
  private async readValues(keys: string[]): Promise<(string | null | typeof READ_FAILURE)[]> {
    if (keys.length === 0) return [];
    try {
      return await this.store.getItems(keys);
    } catch {
      if (keys.length === 1) return [READ_FAILURE];
      const middleIndex = Math.floor(keys.length / 2);
      const firstHalf = await this.readValues(keys.slice(0, middleIndex));
      return [...firstHalf, ...(await this.readValues(keys.slice(middleIndex)))];
    }
  }
}
