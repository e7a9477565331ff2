import type { PurchaseResult } from '@/services/BillingService';

import { createBillingFixture } from './billingFixture';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('purchase', () => {
  it.each<[PurchaseResult['status'], string, boolean]>([
    ['ok', 'purchased', true],
    ['cancelled', 'failed', false],
    ['failed', 'failed', false],
    ['pending', 'pending', false],
    ['unverified', 'unverified', false],
    ['unreachable', 'unreachable', false],
  ])(
    'maps result %s to status %s with isPaid %s',
    async (result, expectedStatus, expectedIsPaid) => {
      const { billing, getCheckoutState, getEntitlementState } = createBillingFixture();
      billing.purchaseStatus = result;

      await getCheckoutState().purchase('yearly');

      expect(getCheckoutState().status).toBe(expectedStatus);
      expect(getEntitlementState().isPaid).toBe(expectedIsPaid);
    },
  );

  it.each(['cancelled', 'failed', 'unverified'] as const)(
    'succeeds when result %s is followed by ownership',
    async (result) => {
      const { billing, getCheckoutState } = createBillingFixture();
      billing.purchaseStatus = result;
      billing.ownedPlans = [{ planId: 'yearly' }];

      await getCheckoutState().purchase('yearly');

      expect(getCheckoutState().status).toBe('purchased');
    },
  );

  it('does not take an existing subscription as proof of a lifetime purchase', async () => {
    const { billing, getCheckoutState } = createBillingFixture();
    billing.purchaseStatus = 'cancelled';
    billing.ownedPlans = [{ planId: 'yearly' }];

    await getCheckoutState().purchase('lifetime');

    expect(getCheckoutState().status).toBe('failed');
  });

  it('is unverified when the ownership check after a failure gets no answer', async () => {
    const { billing, getCheckoutState } = createBillingFixture();
    billing.purchaseStatus = 'failed';
    billing.isReachable = false;

    await getCheckoutState().purchase('yearly');

    expect(getCheckoutState().status).toBe('unverified');
  });

  it('fails when the service rejects', async () => {
    const { billing, getCheckoutState } = createBillingFixture();
    jest.spyOn(billing, 'purchase').mockRejectedValue(new Error('Store failure'));

    await getCheckoutState().purchase('yearly');

    expect(getCheckoutState().status).toBe('failed');
  });

  it('does not call the store when offline', async () => {
    const { billing, network, getCheckoutState } = createBillingFixture();
    network.isConnected = false;

    await getCheckoutState().purchase('yearly');

    expect(billing.requestedPlanIds).toEqual([]);
  });

  it('ignores a second call in the same tick', async () => {
    const { billing, getCheckoutState } = createBillingFixture();

    await Promise.all([
      getCheckoutState().purchase('yearly'),
      getCheckoutState().purchase('yearly'),
    ]);

    expect(billing.requestedPlanIds).toEqual(['yearly']);
  });
});

describe('purchase timeout', () => {
  async function startSlowPurchase(result: PurchaseResult['status'] = 'ok') {
    const fixture = createBillingFixture();
    fixture.billing.purchaseStatus = result;
    fixture.billing.purchaseDelayMs = 300_000;
    void fixture.getCheckoutState().purchase('yearly');
    await jest.advanceTimersByTimeAsync(0);
    return fixture;
  }

  it.each([
    [29_999, 'purchasing'],
    [30_000, 'failed'],
    [300_000, 'purchased'],
  ])('after %i ms of a 300,000 ms purchase, status is %s', async (elapsedMs, expectedStatus) => {
    const { getCheckoutState } = await startSlowPurchase();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getCheckoutState().status).toBe(expectedStatus);
  });

  it.each(['inactive', 'background'] as const)(
    'excludes the time spent in state %s',
    async (state) => {
      const { appLifecycle, getCheckoutState } = await startSlowPurchase();
      await jest.advanceTimersByTimeAsync(10_000);
      appLifecycle.setState(state);
      await jest.advanceTimersByTimeAsync(120_000);
      appLifecycle.setState('active');

      await jest.advanceTimersByTimeAsync(19_999);
      expect(getCheckoutState().status).toBe('purchasing');
      await jest.advanceTimersByTimeAsync(1);
      expect(getCheckoutState().status).toBe('failed');
    },
  );

  it.each([
    [30_000, 'rechecking'],
    [40_000, 'unverified'],
  ])(
    'after %i ms with a stalled ownership check, status is %s',
    async (elapsedMs, expectedStatus) => {
      const { billing, getCheckoutState } = await startSlowPurchase();
      billing.queryDelayMs = 300_000;

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(getCheckoutState().status).toBe(expectedStatus);
    },
  );

  it('grants a success that arrives during the ownership check at once', async () => {
    const { billing, getCheckoutState, getEntitlementState } = createBillingFixture();
    billing.purchaseDelayMs = 32_000;
    billing.queryDelayMs = 300_000;

    void getCheckoutState().purchase('yearly');
    await jest.advanceTimersByTimeAsync(32_000);

    expect(getEntitlementState().isPaid).toBe(true);
  });

  it('replaces the failure with a late pending result', async () => {
    const { getCheckoutState } = await startSlowPurchase('pending');

    await jest.advanceTimersByTimeAsync(300_000);

    expect(getCheckoutState().status).toBe('pending');
  });

  it('does not let a late failure overwrite the status of a newer purchase', async () => {
    const { getCheckoutState } = await startSlowPurchase('failed');
    await jest.advanceTimersByTimeAsync(290_000);

    void getCheckoutState().purchase('monthly');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getCheckoutState().status).toBe('purchasing');
  });
});
