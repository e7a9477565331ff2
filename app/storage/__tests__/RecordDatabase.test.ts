import { z } from 'zod';

import { FakeKeyValueStore } from '@dev/FakeKeyValueStore';

import { JournaledStore } from '../JournaledStore';
import { RecordDatabase } from '../RecordDatabase';
import { encodeRecord } from '../recordCodec';

const COUNT = { kind: 'count', schema: z.int() };

async function openDatabase(items: Record<string, string>, failingKey?: string) {
  const device = new FakeKeyValueStore();
  for (const [key, value] of Object.entries(items)) device.items.set(key, value);
  const { getItems } = device;
  device.getItems = (keys) =>
    keys.some((key) => key === failingKey)
      ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
      : getItems(keys);

  const database = new RecordDatabase(new JournaledStore(device));
  const records = await database.readRecords(COUNT, await database.listKeys());
  return { database, records, getStoredItems: () => Object.fromEntries(device.items) };
}

function encodeCount(count: number): string {
  return encodeRecord(COUNT, count);
}

describe('RecordDatabase', () => {
  it('reads the other rows of a batch that one row fails', async () => {
    const items = { a: encodeCount(1), b: encodeCount(2), c: encodeCount(3), d: encodeCount(4) };

    const { database, records } = await openDatabase(items, 'c');

    expect(records).toEqual([1, 2, 4]);
    expect(database.getUnreadableCount()).toBe(1);
  });

  it('writes to the replacement key of an unreadable value', async () => {
    const { database, getStoredItems } = await openDatabase({ a: 'unreadable' });

    await database.writeItems([['a', encodeCount(1)]]);

    expect(getStoredItems()).toEqual({ a: 'unreadable', 'a~': '{"version":1,"data":1}' });
  });

  it('reads a replacement and no longer reports its record', async () => {
    const { database, records } = await openDatabase({ a: 'unreadable', 'a~': encodeCount(2) });

    expect(records).toEqual([2]);
    expect(database.getUnreadableCount()).toBe(0);
  });

  it('prefers the original value once it is readable again', async () => {
    const { records } = await openDatabase({ a: encodeCount(1), 'a~': encodeCount(2) });

    expect(records).toEqual([1]);
  });

  it('rejects a write when the replacement is unreadable too', async () => {
    const { database } = await openDatabase({ a: 'unreadable', 'a~': 'unreadable' });

    await expect(database.writeItems([['a', encodeCount(1)]])).rejects.toThrow('unreadable');
  });

  it('removes a record together with its replacement', async () => {
    const { database, getStoredItems } = await openDatabase({
      a: 'unreadable',
      'a~': encodeCount(2),
    });

    await database.removeRecords(['a']);

    expect(getStoredItems()).toEqual({});
  });
});
