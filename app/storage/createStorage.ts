import type { KeyValueStore } from '@/services/KeyValueStore';

import { JournaledStore } from './JournaledStore';
import { LibraryStorage } from './LibraryStorage';
import { RecordDatabase } from './RecordDatabase';
import { encodeRecord, type RecordType } from './recordCodec';
import { buildKey } from './recordKeys';
import { ENTITLEMENT, SETTINGS, USAGE } from './recordTypes';

interface SingletonRecord<T> {
  /** Resolves to null when the record is missing or unreadable. */
  read: () => Promise<T | null>;
  write: (record: T) => Promise<void>;
}

function createSingleton<T>(database: RecordDatabase, type: RecordType<T>): SingletonRecord<T> {
  return {
    read: () => database.readRecord(type),
    write: async (record) => database.writeItems([[buildKey(type), encodeRecord(type, record)]]),
  };
}

export function createStorage(keyValueStore: KeyValueStore) {
  const journaledStore = new JournaledStore(keyValueStore);
  const database = new RecordDatabase(journaledStore);
  return {
    /** Must finish before the library or the usage is read. */
    recover: () => journaledStore.recover(),
    getUnreadableCount: () => database.getUnreadableCount(),
    library: new LibraryStorage(database),
    settings: createSingleton(database, SETTINGS),
    usage: createSingleton(database, USAGE),
    entitlement: createSingleton(database, ENTITLEMENT),
  };
}

export type AppStorage = ReturnType<typeof createStorage>;
