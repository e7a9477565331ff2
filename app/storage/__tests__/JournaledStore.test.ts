import { FakeKeyValueStore } from '@dev/FakeKeyValueStore';

import { JournaledStore } from '../JournaledStore';

/** Commits a = 1 and b = 1 while storage accepts only the journal's write. */
async function createUnflushedStore() {
  const device = new FakeKeyValueStore();
  const store = new JournaledStore(device);
  device.remainingWriteCount = 1;
  await store.setItems(Object.entries({ a: '1', b: '1' }));
  device.remainingWriteCount = Infinity;
  return { device, store };
}

async function readAfterRestart(device: FakeKeyValueStore) {
  await new JournaledStore(device).recover();
  return Object.fromEntries(device.items);
}

describe('a committed transaction that is not flushed', () => {
  it('is completed by the next launch', async () => {
    const { device } = await createUnflushedStore();

    expect(await readAfterRestart(device)).toEqual({ a: '1', b: '1' });
  });

  it('is readable after a launch on which writes still fail', async () => {
    const { device } = await createUnflushedStore();
    device.remainingWriteCount = 0;
    const store = new JournaledStore(device);

    await store.recover();

    expect(await store.getItems(['a', 'b'])).toEqual(['1', '1']);
  });

  it('survives the next transaction', async () => {
    const { device, store } = await createUnflushedStore();

    await store.setItems(Object.entries({ b: '2', c: '2' }));

    expect(await readAfterRestart(device)).toEqual({ a: '1', b: '2', c: '2' });
  });

  it('does not undo a later single write', async () => {
    const { device, store } = await createUnflushedStore();

    await store.setItems([['a', '2']]);

    expect(await readAfterRestart(device)).toEqual({ a: '2', b: '1' });
  });

  it('does not undo a later removal', async () => {
    const { device, store } = await createUnflushedStore();

    await store.removeItems(['a']);

    expect(await readAfterRestart(device)).toEqual({ b: '1' });
  });

  it('does not block the removal of another key from a full database', async () => {
    const { device, store } = await createUnflushedStore();
    device.items.set('c', '1');
    device.setItem = () => Promise.reject(new Error('database or disk is full'));

    await store.removeItems(['c']);

    expect(device.items.has('c')).toBe(false);
  });
});

describe('a rejected transaction', () => {
  it('is not replayed when the device kept the value of the failed write', async () => {
    const device = new FakeKeyValueStore();
    jest.spyOn(device, 'setItem').mockImplementationOnce((key, value) => {
      device.items.set(key, value);
      return Promise.reject(new Error('Failed to write manifest file'));
    });

    await Promise.allSettled([
      new JournaledStore(device).setItems(Object.entries({ a: '1', b: '1' })),
    ]);

    expect(await readAfterRestart(device)).toEqual({});
  });
});
