import type { StorePurchase } from '@modules/store-billing';

import { createDeviceBilling } from '../createDeviceBilling';
import { resetStoreBilling, StoreBilling } from './mockStoreBilling';

jest.mock('@modules/store-billing', () => jest.requireActual<object>('./mockStoreBilling'));

const billing = createDeviceBilling();

const YEARLY: StorePurchase = { productId: 'heartsay.yearly', state: 'purchased' };
const UNACKNOWLEDGED_YEARLY = { ...YEARLY, unacknowledgedToken: 'token-1' };

beforeEach(resetStoreBilling);

describe('getEntitlement', () => {
  it('reports the trial and expiry of a StoreKit transaction', async () => {
    const expiresAtMs = Date.parse('2027-03-08T12:00:00Z');
    StoreBilling.getPurchases.mockResolvedValue([
      { ...YEARLY, expiresAtMs, isIntroductory: true, willRenew: true },
    ]);

    expect(await billing.getEntitlement()).toMatchObject({
      plan: 'yearly',
      expiresAt: '2027-03-08T12:00:00.000Z',
      inTrial: true,
      willRenew: true,
    });
  });

  it('keeps a StoreKit subscription active in its billing grace period', async () => {
    StoreBilling.getPurchases.mockResolvedValue([{ ...YEARLY, expiresAtMs: Date.now() - 1_000 }]);

    expect((await billing.getEntitlement()).active).toBe(true);
  });

  it('keeps a cancelled Play subscription active while the query returns it', async () => {
    StoreBilling.getPurchases.mockResolvedValue([{ ...YEARLY, willRenew: false }]);

    expect(await billing.getEntitlement()).toMatchObject({
      active: true,
      expiresAt: null,
      willRenew: false,
    });
  });

  it('returns the free plan once a refund removes the purchase', async () => {
    StoreBilling.getPurchases.mockResolvedValueOnce([YEARLY]).mockResolvedValueOnce([]);
    await billing.getEntitlement();

    expect(await billing.getEntitlement()).toMatchObject({ plan: 'free', active: false });
  });

  describe.each(['pending', 'suspended'] as const)('with a %s purchase', (state) => {
    beforeEach(() => {
      StoreBilling.getPurchases.mockResolvedValue([{ ...UNACKNOWLEDGED_YEARLY, state }]);
    });

    it('grants no plan', async () => {
      expect((await billing.getEntitlement()).active).toBe(false);
    });

    it('does not acknowledge it', async () => {
      await billing.getEntitlement();

      expect(StoreBilling.acknowledgePurchase).not.toHaveBeenCalled();
    });
  });

  it('ignores an unknown productId', async () => {
    StoreBilling.getPurchases.mockResolvedValue([{ ...YEARLY, productId: 'heartsay.tip' }]);

    expect((await billing.getEntitlement()).active).toBe(false);
  });

  it('rejects when the only transaction is unverified', async () => {
    StoreBilling.getPurchases.mockResolvedValue([{ ...YEARLY, state: 'unverified' }]);

    await expect(billing.getEntitlement()).rejects.toThrow(
      'could not verify productId heartsay.yearly',
    );
  });

  it('rejects on a store error', async () => {
    StoreBilling.getPurchases.mockRejectedValue(new Error('responseCode 2'));

    await expect(billing.getEntitlement()).rejects.toThrow('responseCode 2');
  });

  it('acknowledges a Play purchase that completed outside the app', async () => {
    StoreBilling.getPurchases.mockResolvedValue([UNACKNOWLEDGED_YEARLY]);

    await billing.getEntitlement();

    expect(StoreBilling.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  it('does not acknowledge a purchase twice', async () => {
    StoreBilling.getPurchases.mockResolvedValue([{ ...YEARLY, unacknowledgedToken: null }]);

    await billing.getEntitlement();

    expect(StoreBilling.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('grants the plan when the acknowledgement fails', async () => {
    StoreBilling.getPurchases.mockResolvedValue([UNACKNOWLEDGED_YEARLY]);
    StoreBilling.acknowledgePurchase.mockRejectedValue(new Error('responseCode 12'));

    expect((await billing.getEntitlement()).active).toBe(true);
  });
});

describe('subscribe', () => {
  it('registers the listener for onPurchasesChanged', () => {
    const listener = jest.fn();

    billing.subscribe(listener);

    expect(StoreBilling.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
  });

  it('returns a function that removes the native subscription', () => {
    const remove = jest.fn();
    StoreBilling.addListener.mockReturnValue({ remove });

    billing.subscribe(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
