import { createStorage } from '@/storage/createStorage';
import { FakeAppLifecycle } from '@dev/FakeAppLifecycle';
import { FakeBilling } from '@dev/FakeBilling';
import { FakeKeyValueStore } from '@dev/FakeKeyValueStore';
import { FakeNetwork } from '@dev/FakeNetwork';

import { createCheckoutStore } from '../checkoutStore';
import { createEntitlementStore } from '../entitlementStore';

/** Pass the `keyValueStore` of an earlier fixture to simulate a relaunch. */
export function createBillingFixture(keyValueStore = new FakeKeyValueStore()) {
  const services = {
    billing: new FakeBilling(),
    network: new FakeNetwork(),
    appLifecycle: new FakeAppLifecycle(),
  };
  const entitlementStore = createEntitlementStore({
    ...services,
    storage: createStorage(keyValueStore),
  });
  const checkoutStore = createCheckoutStore({ ...services, entitlementStore });
  return {
    ...services,
    keyValueStore,
    getEntitlementState: entitlementStore.getState,
    getCheckoutState: checkoutStore.getState,
  };
}
