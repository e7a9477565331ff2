import { createStore } from 'zustand/vanilla';

import type { Usage } from '@/domain/records/usage';
import type { AppStorage } from '@/storage/createStorage';

export interface UsageState extends Usage {
  load: () => Promise<void>;
}

/** Only `saveRecitation` changes the counter, in the transaction that stores the run. */
export function createUsageStore(storage: AppStorage) {
  return createStore<UsageState>()((set) => ({
    freeRecitationsUsed: 0,
    load: async () => set((await storage.usage.read()) ?? {}),
  }));
}
