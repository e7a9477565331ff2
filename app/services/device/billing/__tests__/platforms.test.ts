import { Linking, Platform } from 'react-native';

import { createDeviceBilling } from '../createDeviceBilling';
import { resetStoreBilling, StoreBilling } from './mockStoreBilling';

jest.mock('@modules/store-billing', () => jest.requireActual<object>('./mockStoreBilling'));

const LIFETIME = { productId: 'heartsay.lifetime', state: 'purchased' } as const;

const openUrl = jest.spyOn(Linking, 'openURL');

function createBillingOn(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createDeviceBilling();
}

beforeEach(() => {
  resetStoreBilling();
  openUrl.mockReset();
});

describe('restore', () => {
  it('reads the purchases after the App Store sync', async () => {
    StoreBilling.syncPurchases.mockImplementation(() => {
      StoreBilling.getPurchases.mockResolvedValue([LIFETIME]);
      return Promise.resolve();
    });

    expect((await createBillingOn('ios').restore()).plan).toBe('lifetime');
  });

  it('returns a local purchase when the App Store sync fails', async () => {
    StoreBilling.syncPurchases.mockRejectedValue(new Error('userCancelled'));
    StoreBilling.getPurchases.mockResolvedValue([LIFETIME]);

    expect((await createBillingOn('ios').restore()).plan).toBe('lifetime');
  });

  it('rejects when the App Store sync fails and there is no local purchase', async () => {
    StoreBilling.syncPurchases.mockRejectedValue(new Error('userCancelled'));

    await expect(createBillingOn('ios').restore()).rejects.toThrow('userCancelled');
  });

  it('only queries the purchases on Android', async () => {
    StoreBilling.getPurchases.mockResolvedValue([LIFETIME]);

    expect((await createBillingOn('android').restore()).plan).toBe('lifetime');
    expect(StoreBilling.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('openManagement', () => {
  it('shows the StoreKit sheet on iOS', async () => {
    await createBillingOn('ios').openManagement();

    expect(StoreBilling.showManageSubscriptions).toHaveBeenCalledTimes(1);
    expect(openUrl).not.toHaveBeenCalled();
  });

  it('opens the App Store page when the StoreKit sheet fails', async () => {
    StoreBilling.showManageSubscriptions.mockRejectedValue(new Error('MissingScene'));

    await createBillingOn('ios').openManagement();

    expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });

  it('opens the Play subscription center on Android', async () => {
    await createBillingOn('android').openManagement();

    expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  });
});
