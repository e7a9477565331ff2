import type { Services } from '@/services/Services';
import { createStores, loadStores, type Stores } from '@/stores/createStores';

import { createFakeServices } from './createFakeServices';

/** Opens a second set of stores over the app's storage, to prepare or inspect a library. */
export async function openStores({ keyValueStore, billing, createId }: Services): Promise<Stores> {
  const stores = createStores({ ...createFakeServices(), keyValueStore, billing, createId });
  await loadStores(stores);
  return stores;
}
