import type { BillingService } from '@/services/BillingService';
import type { StorePurchase, StorePurchaseResult } from '@modules/store-billing';

import { createDeviceBilling } from '../createDeviceBilling';
import { resetStoreBilling, StoreBilling } from './mockStoreBilling';

jest.mock('@modules/store-billing', () => jest.requireActual<object>('./mockStoreBilling'));

const LIFETIME: StorePurchase = { productId: 'heartsay.lifetime', state: 'purchased' };

let billing: BillingService;

beforeEach(() => {
  jest.useFakeTimers();
  resetStoreBilling();
  billing = createDeviceBilling();
});

describe('purchase', () => {
  it.each<[string, string, StorePurchaseResult]>([
    ['a completed purchase', 'ok', { outcome: 'completed', purchases: [LIFETIME] }],
    ['a cancellation', 'cancelled', { outcome: 'cancelled' }],
    ['StoreKit Ask to Buy', 'pending', { outcome: 'pending' }],
    [
      'an unverified StoreKit transaction',
      'unverified',
      { outcome: 'completed', purchases: [{ ...LIFETIME, state: 'unverified' }] },
    ],
    [
      'a Play cash payment',
      'pending',
      { outcome: 'completed', purchases: [{ ...LIFETIME, state: 'pending' }] },
    ],
    ['a Play OK response without purchases', 'unverified', { outcome: 'completed', purchases: [] }],
  ])('maps %s to status %s', async (_description, expectedStatus, storeResult) => {
    StoreBilling.purchase.mockResolvedValue(storeResult);

    expect((await billing.purchase('lifetime')).status).toBe(expectedStatus);
  });

  it.each<[string, string, StorePurchase[]]>([
    ['ok', 'a completed purchase', [LIFETIME]],
    ['pending', 'a pending purchase', [{ ...LIFETIME, state: 'pending' }]],
    ['unverified', 'nothing', []],
  ])(
    'maps ITEM_ALREADY_OWNED to status %s when the query returns %s',
    async (expectedStatus, _description, purchases) => {
      StoreBilling.purchase.mockResolvedValue({ outcome: 'alreadyOwned' });
      StoreBilling.getPurchases.mockResolvedValue(purchases);

      expect((await billing.purchase('lifetime')).status).toBe(expectedStatus);
    },
  );

  it('maps a store error to status failed', async () => {
    StoreBilling.purchase.mockRejectedValue(new Error('responseCode 6'));

    expect(await billing.purchase('lifetime')).toEqual({ status: 'failed' });
  });

  it.each(['pending', 'unverified'] as const)(
    'maps a store error to status %s when the query returns a purchase in that state',
    async (state) => {
      StoreBilling.purchase.mockRejectedValue(new Error('responseCode 6'));
      StoreBilling.getPurchases.mockResolvedValue([{ ...LIFETIME, state }]);

      expect(await billing.purchase('lifetime')).toEqual({ status: state });
    },
  );

  it('maps a cancellation to status pending when the query returns a pending payment', async () => {
    StoreBilling.purchase.mockResolvedValue({ outcome: 'cancelled' });
    StoreBilling.getPurchases.mockResolvedValue([{ ...LIFETIME, state: 'pending' }]);

    expect(await billing.purchase('lifetime')).toEqual({ status: 'pending' });
  });

  it('maps an error before the sheet opens to status unreachable', async () => {
    StoreBilling.getOffers.mockRejectedValue(new Error('responseCode 2'));

    expect(await billing.purchase('lifetime')).toEqual({ status: 'unreachable' });
  });

  it('grants a completed purchase when the ownership query fails', async () => {
    StoreBilling.purchase.mockResolvedValue({ outcome: 'completed', purchases: [LIFETIME] });
    StoreBilling.getPurchases.mockRejectedValue(new Error('responseCode -1'));

    expect(await billing.purchase('lifetime')).toMatchObject({
      entitlement: { plan: 'lifetime', active: true },
    });
  });

  it('keeps an existing subscription in the entitlement', async () => {
    StoreBilling.purchase.mockResolvedValue({ outcome: 'completed', purchases: [LIFETIME] });
    StoreBilling.getPurchases.mockResolvedValue([
      { productId: 'heartsay.monthly', state: 'purchased', willRenew: true },
    ]);

    expect(await billing.purchase('lifetime')).toMatchObject({
      entitlement: { plan: 'lifetime', hasSubscription: true, willRenew: true },
    });
  });

  it('acknowledges a Play purchase once when the query also returns it', async () => {
    const purchases = [{ ...LIFETIME, unacknowledgedToken: 'token-1' }];
    StoreBilling.purchase.mockResolvedValue({ outcome: 'completed', purchases });
    StoreBilling.getPurchases.mockResolvedValue(purchases);

    await billing.purchase('lifetime');

    expect(StoreBilling.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });
});

describe('an ownership query that omits a completed purchase', () => {
  it.each([
    [119_999, 'lifetime'],
    [120_000, 'free'],
  ])('%i ms after the purchase gives plan %s', async (elapsedMs, expectedPlan) => {
    StoreBilling.purchase.mockResolvedValue({ outcome: 'completed', purchases: [LIFETIME] });
    await billing.purchase('lifetime');

    jest.advanceTimersByTime(elapsedMs);

    expect((await billing.getEntitlement()).plan).toBe(expectedPlan);
  });
});
