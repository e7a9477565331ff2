import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../KeyValueStore';

/** `multiGet` deduplicates its keys in quadratic time, so a long list is read in batches. */
const READ_BATCH_SIZE = 250;

async function getItems(keys: readonly string[]): Promise<(string | null)[]> {
  const values: (string | null)[] = [];
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    const items = await AsyncStorage.multiGet(keys.slice(start, start + READ_BATCH_SIZE));
    values.push(...items.map(([, value]) => value));
  }
  return values;
}

export function createDeviceKeyValueStore(): KeyValueStore {
  let queuedItems: [key: string, value: string][] = [];
  let queuedWrite = Promise.resolve();

  function writeQueuedItems(): Promise<void> {
    const items = queuedItems;
    queuedItems = [];
    return AsyncStorage.multiSet(items);
  }

  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItems,
    // iOS rewrites its whole index file on every call, so writes of the same tick share one call.
    setItem: (key, value) => {
      if (queuedItems.length === 0) queuedWrite = Promise.resolve().then(writeQueuedItems);
      queuedItems.push([key, value]);
      return queuedWrite;
    },
    removeItems: (keys) => AsyncStorage.multiRemove(keys),
  };
}
