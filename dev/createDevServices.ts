import type { Services } from '@/services/Services';
import { Platform } from 'react-native';

import { FakeBilling } from './FakeBilling';
import type { FakeServices } from './createFakeServices';
import { openStores } from './openStores';

/** A phone gets the device services with a fake store. A browser gets stand-ins for them. */
export async function createDevServices(fakes: FakeServices): Promise<Services> {
  const services = await createPlatformServices(fakes);
  await restoreFakePurchase(services, fakes.billing);
  return services;
}

// The imports are lazy because native modules throw on import in a browser.
async function createPlatformServices(fakes: FakeServices): Promise<Services> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/createBrowserServices');
    return createBrowserServices(fakes);
  }
  const { createDeviceServices } = await import('@/services/device/createDeviceServices');
  return { ...createDeviceServices(), billing: fakes.billing, network: fakes.network };
}

/** Makes a fake purchase outlast a reload, as a real one does. */
async function restoreFakePurchase(services: Services, billing: FakeBilling): Promise<void> {
  const unreachableBilling = new FakeBilling();
  unreachableBilling.isReachable = false;
  const stores = await openStores({ ...services, billing: unreachableBilling });
  const { entitlement } = stores.entitlement.getState();
  if (entitlement?.active && entitlement.plan !== 'free') {
    billing.ownedPlans = [{ ...entitlement, planId: entitlement.plan }];
  }
}
