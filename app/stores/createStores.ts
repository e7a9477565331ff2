import type { AppLifecycle } from '@/services/AppLifecycle';
import type { BillingService } from '@/services/BillingService';
import type { KeyValueStore } from '@/services/KeyValueStore';
import type { Network } from '@/services/Network';
import type { Recognizer } from '@/services/Recognizer';
import type { ReminderScheduler } from '@/services/ReminderScheduler';
import { createStorage } from '@/storage/createStorage';

import { createEntitlementStore } from './entitlementStore';
import type { PracticeRoundInput } from './library/rehearsalActions';
import { createLibraryStore } from './libraryStore';
import { createReminderStore } from './reminderStore';
import { createSettingsStore } from './settingsStore';
import { createUsageStore } from './usageStore';

interface StoreServices {
  keyValueStore: KeyValueStore;
  recognizer: Pick<Recognizer, 'getAvailability'>;
  billing: BillingService;
  network: Network;
  reminderScheduler: ReminderScheduler;
  appLifecycle: AppLifecycle;
  createId: () => string;
  getPreferredLocale: () => string;
}

export function createStores(services: StoreServices) {
  const { recognizer, billing, network, reminderScheduler, appLifecycle, createId } = services;
  const storage = createStorage(services.keyValueStore);
  const settings = createSettingsStore(storage, services.getPreferredLocale());
  const usage = createUsageStore(storage);
  const entitlement = createEntitlementStore({ storage, billing, network, appLifecycle });
  const library = createLibraryStore({
    storage,
    usage,
    entitlement,
    recognizer,
    createId,
    getDefaultLocale: () => settings.getState().settings.locale,
  });
  const reminders = createReminderStore({ library, settings, reminderScheduler, appLifecycle });
  // The rounds whose write failed, by revisionId. They outlive the Practice screen.
  const unsavedRounds = new Map<string, PracticeRoundInput[]>();
  return {
    unsavedRounds,
    library,
    settings,
    usage,
    entitlement,
    reminders,
    recoverStorage: storage.recover,
  };
}

export type Stores = ReturnType<typeof createStores>;

/**
 * The launch read. It rejects only when the stored keys cannot be listed, and can then be retried.
 * The reads are sequential because AsyncStorage fails all concurrent reads when one of them fails.
 */
export async function loadStores(stores: Stores): Promise<void> {
  await stores.recoverStorage();
  await stores.settings.getState().load();
  await stores.usage.getState().load();
  await stores.entitlement.getState().load();
  await stores.library.getState().load();
  await stores.reminders.getState().start();
}
