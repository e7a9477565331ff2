import { createBillingFixture } from './billingFixture';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('loadOffers', () => {
  it.each([
    ['ready', 'answers', {}],
    ['unavailable', 'fails', { isReachable: false }],
    ['unavailable', 'sells no plan', { offers: [] }],
    ['unavailable', 'takes over 30 seconds', { queryDelayMs: 60_000 }],
  ])(
    'sets offersStatus to %s when the store %s',
    async (expectedStatus, _description, billingFields) => {
      const { billing, getCheckoutState } = createBillingFixture();
      Object.assign(billing, billingFields);

      void getCheckoutState().loadOffers();
      await jest.advanceTimersByTimeAsync(30_000);

      expect(getCheckoutState().offersStatus).toBe(expectedStatus);
    },
  );

  it('sets offersStatus to offline without a connection', async () => {
    const { network, getCheckoutState } = createBillingFixture();
    network.isConnected = false;

    await getCheckoutState().loadOffers();

    expect(getCheckoutState().offersStatus).toBe('offline');
  });
});

describe('restore', () => {
  it.each([
    ['restored', 'reports a plan', { ownedPlans: [{ planId: 'lifetime' }] }],
    ['nothingToRestore', 'reports no plan', {}],
    ['restoreUnreachable', 'fails', { isReachable: false }],
    ['restoreUnreachable', 'takes over 30 seconds', { queryDelayMs: 60_000 }],
  ])('sets status to %s when the store %s', async (expectedStatus, _description, billingFields) => {
    const { billing, getCheckoutState } = createBillingFixture();
    Object.assign(billing, billingFields);

    void getCheckoutState().restore();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(getCheckoutState().status).toBe(expectedStatus);
  });

  it('grants a plan that the store reports after the timeout', async () => {
    const { billing, getCheckoutState, getEntitlementState } = createBillingFixture();
    billing.ownedPlans = [{ planId: 'lifetime' }];
    billing.queryDelayMs = 60_000;

    void getCheckoutState().restore();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getEntitlementState().isPaid).toBe(true);
  });

  it('does not call the store when offline', async () => {
    const { billing, network, getCheckoutState } = createBillingFixture();
    const restore = jest.spyOn(billing, 'restore');
    network.isConnected = false;

    await getCheckoutState().restore();

    expect(restore).not.toHaveBeenCalled();
  });
});
