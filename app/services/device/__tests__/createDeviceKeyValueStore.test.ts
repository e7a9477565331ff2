import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceKeyValueStore } from '../createDeviceKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

describe('createDeviceKeyValueStore', () => {
  it('returns values in key order, with null for a missing key', async () => {
    const store = createDeviceKeyValueStore();
    await store.setItem('a', '1');
    await store.setItem('b', '2');

    expect(await store.getItems(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
  });

  it('reads a key list that spans several batches', async () => {
    const store = createDeviceKeyValueStore();
    const keys = Array.from({ length: 600 }, (_, index) => `key${index}`);
    await Promise.all(keys.map((key) => store.setItem(key, key)));

    expect(await store.getItems(keys)).toEqual(keys);
  });

  it('removes only the given keys', async () => {
    const store = createDeviceKeyValueStore();
    await Promise.all([store.setItem('a', '1'), store.setItem('b', '2')]);

    await store.removeItems(['a']);

    expect(await store.getAllKeys()).toEqual(['b']);
  });

  it('sends concurrent writes in one native call', async () => {
    const store = createDeviceKeyValueStore();

    await Promise.all([store.setItem('a', '1'), store.setItem('b', '2')]);

    expect(AsyncStorage.multiSet).toHaveBeenCalledTimes(1);
  });

  it('rejects every write of a failed native call', async () => {
    const store = createDeviceKeyValueStore();
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));

    const results = await Promise.allSettled([store.setItem('a', '1'), store.setItem('b', '2')]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  });

  it('does not repeat a failed write with the next one', async () => {
    const store = createDeviceKeyValueStore();
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
    await Promise.allSettled([store.setItem('a', '1')]);

    await store.setItem('b', '2');

    expect(await store.getAllKeys()).toEqual(['b']);
  });
});
