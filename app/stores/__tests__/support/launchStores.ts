import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { FakeAppLifecycle } from '@dev/FakeAppLifecycle';
import { FakeBilling } from '@dev/FakeBilling';
import { FakeKeyValueStore } from '@dev/FakeKeyValueStore';
import { FakeNetwork } from '@dev/FakeNetwork';
import { FakeRecognizer } from '@dev/FakeRecognizer';
import { FakeReminderScheduler } from '@dev/FakeReminderScheduler';

import { createStores, loadStores } from '../../createStores';

interface LaunchOptions {
  /** The initial content of storage. It is copied. */
  items?: Iterable<[string, string]>;
  isPaid?: boolean;
  preferredLocale?: string;
}

let idCount = 0;

export function createId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

export function createStoreServices({ items = [], preferredLocale = 'en-US' }: LaunchOptions = {}) {
  const keyValueStore = new FakeKeyValueStore();
  for (const [key, value] of items) keyValueStore.items.set(key, value);
  return {
    keyValueStore,
    recognizer: new FakeRecognizer(),
    billing: new FakeBilling(),
    network: new FakeNetwork(),
    reminderScheduler: new FakeReminderScheduler(),
    appLifecycle: new FakeAppLifecycle(),
    createId,
    getPreferredLocale: () => preferredLocale,
  };
}

/** Creates and loads the stores over fakes, as one launch of the app does. */
export async function launchStores(options: LaunchOptions = {}) {
  const services = createStoreServices(options);
  const stores = createStores(services);

  async function setPaid(isPaid: boolean): Promise<void> {
    services.billing.ownedPlans = isPaid ? [{ planId: 'lifetime' }] : [];
    await stores.entitlement.getState().refresh();
  }

  function getEntry(textId: string): LibraryEntry {
    const entry = stores.library.getState().entries.get(textId);
    if (!entry) throw new Error(`No entry has textId ${textId}`);
    return entry;
  }

  await loadStores(stores);
  await setPaid(options.isPaid ?? false);
  return {
    services,
    stores,
    items: services.keyValueStore.items,
    actions: stores.library.getState(),
    setPaid,
    getEntry,
    getEntries: () => stores.library.getState().entries,
    getUsedCount: () => stores.usage.getState().freeRecitationsUsed,
    getUnreadableCount: () => stores.library.getState().unreadableRecordCount,
  };
}

export type LaunchedStores = Awaited<ReturnType<typeof launchStores>>;
