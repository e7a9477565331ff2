import { createBillingFixture } from './billingFixture';

const DAY_30 = new Date('2027-03-31T12:00:00Z');
const DAY_31 = new Date('2027-04-01T12:00:00Z');

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function launchWithYearlyPlan() {
  const fixture = createBillingFixture();
  fixture.billing.ownedPlans = [{ planId: 'yearly' }];
  await fixture.getEntitlementState().load();
  await flushPromises();
  return fixture;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') });
});

describe('load', () => {
  it('finds an owned plan on a fresh install', async () => {
    const { getEntitlementState } = await launchWithYearlyPlan();

    expect(getEntitlementState()).toMatchObject({ isPaid: true, entitlement: { plan: 'yearly' } });
  });

  it('resolves with the cached plan before the store answers', async () => {
    const { keyValueStore } = await launchWithYearlyPlan();
    const { billing, getEntitlementState } = createBillingFixture(keyValueStore);
    billing.queryDelayMs = 60_000;

    await getEntitlementState().load();

    expect(getEntitlementState().isPaid).toBe(true);
  });

  it.each([
    { day: 30, now: DAY_30, expectedIsPaid: true },
    { day: 31, now: DAY_31, expectedIsPaid: false },
  ])('sets isPaid to $expectedIsPaid on day $day offline', async ({ now, expectedIsPaid }) => {
    const { keyValueStore } = await launchWithYearlyPlan();
    const { network, getEntitlementState } = createBillingFixture(keyValueStore);
    network.isConnected = false;
    jest.setSystemTime(now);

    await getEntitlementState().load();
    await flushPromises();

    expect(getEntitlementState().isPaid).toBe(expectedIsPaid);
  });
});

describe('on foreground', () => {
  it('drops to the free plan on day 31 offline', async () => {
    const { network, appLifecycle, getEntitlementState } = await launchWithYearlyPlan();
    network.isConnected = false;
    jest.setSystemTime(DAY_31);

    appLifecycle.setState('active');

    expect(getEntitlementState().isPaid).toBe(false);
  });

  it('renews an outdated cache when the store confirms the plan', async () => {
    const { appLifecycle, getEntitlementState } = await launchWithYearlyPlan();
    jest.setSystemTime(DAY_31);

    appLifecycle.setState('active');
    await flushPromises();

    expect(getEntitlementState().isPaid).toBe(true);
  });

  it('drops to the free plan when the store confirms an expiry', async () => {
    const { billing, appLifecycle, getEntitlementState } = await launchWithYearlyPlan();
    billing.ownedPlans = [];

    appLifecycle.setState('active');
    await flushPromises();

    expect(getEntitlementState().isPaid).toBe(false);
  });
});

describe('refresh', () => {
  it('runs when the store reports a refund', async () => {
    const { billing, getEntitlementState } = await launchWithYearlyPlan();

    billing.setOwnedPlans([]);
    await flushPromises();

    expect(getEntitlementState().isPaid).toBe(false);
  });

  it('does not call the store when offline', async () => {
    const { billing, network, getEntitlementState } = createBillingFixture();
    const getEntitlement = jest.spyOn(billing, 'getEntitlement');
    network.isConnected = false;

    await getEntitlementState().refresh();

    expect(getEntitlement).not.toHaveBeenCalled();
  });

  it('keeps a paid plan after a store error', async () => {
    const { billing, getEntitlementState } = await launchWithYearlyPlan();
    billing.isReachable = false;

    await getEntitlementState().refresh();

    expect(getEntitlementState().isPaid).toBe(true);
  });

  it('grants a paid plan when the cache write fails', async () => {
    const { billing, keyValueStore, getEntitlementState } = createBillingFixture();
    keyValueStore.remainingWriteCount = 0;

    billing.setOwnedPlans([{ planId: 'lifetime' }]);
    await flushPromises();

    expect(getEntitlementState().isPaid).toBe(true);
  });

  it('ignores an answer that was requested before a purchase completed', async () => {
    const { billing, getEntitlementState, getCheckoutState } = createBillingFixture();
    billing.queryDelayMs = 5_000;
    void getEntitlementState().refresh();

    await getCheckoutState().purchase('lifetime');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getEntitlementState().isPaid).toBe(true);
  });
});
