import { createDeviceBilling } from '../createDeviceBilling';
import { resetStoreBilling, StoreBilling } from './mockStoreBilling';

jest.mock('@modules/store-billing', () => jest.requireActual<object>('./mockStoreBilling'));

const billing = createDeviceBilling();

const REGULAR_PHASE = { formattedPrice: '24,99 €', isFree: false, period: 'P1Y', cycleCount: 0 };
const DISCOUNT_PHASE = { formattedPrice: '9,99 €', isFree: false, period: 'P1Y', cycleCount: 1 };
const FREE_PHASE = { formattedPrice: 'Gratis', isFree: true, period: 'P1W', cycleCount: 1 };

const BASE_PLAN = { offerToken: 'base', phases: [REGULAR_PHASE] };
const DISCOUNT_OFFER = { offerToken: 'discount', phases: [DISCOUNT_PHASE, REGULAR_PHASE] };
const TRIAL_OFFER = { offerToken: 'trial', phases: [FREE_PHASE, REGULAR_PHASE] };

/** Makes yearly the only product that the store knows. */
function mockYearlyOffers(offers: (typeof BASE_PLAN)[]): void {
  StoreBilling.getOffers.mockImplementation((productId) =>
    Promise.resolve(productId === 'heartsay.yearly' ? offers : []),
  );
}

beforeEach(resetStoreBilling);

describe('getOffers', () => {
  it('queries each product with its product type', async () => {
    await billing.getOffers();

    expect(StoreBilling.getOffers.mock.calls).toEqual([
      ['heartsay.monthly', 'subs'],
      ['heartsay.yearly', 'subs'],
      ['heartsay.lifetime', 'inapp'],
    ]);
  });

  it('lists only the products that the store knows, at its localized price', async () => {
    mockYearlyOffers([BASE_PLAN]);

    expect(await billing.getOffers()).toEqual([
      { planId: 'yearly', price: '24,99 €', trial: null },
    ]);
  });

  it.each([
    ['P1W', 1, { count: 7, unit: 'day' }],
    ['P7D', 1, { count: 7, unit: 'day' }],
    ['P1W', 2, { count: 14, unit: 'day' }],
    ['P1M', 1, { count: 1, unit: 'month' }],
    ['P1Y', 1, { count: 1, unit: 'year' }],
    ['P1M3D', 1, null],
  ])(
    'reads a free period %s with cycleCount %i as trial %j',
    async (period, cycleCount, expectedTrial) => {
      const phases = [{ ...FREE_PHASE, period, cycleCount }, REGULAR_PHASE];
      mockYearlyOffers([BASE_PLAN, { ...TRIAL_OFFER, phases }]);

      expect(await billing.getOffers()).toEqual([
        { planId: 'yearly', price: '24,99 €', trial: expectedTrial },
      ]);
    },
  );

  it('does not present a paid introductory offer as a trial', async () => {
    mockYearlyOffers([DISCOUNT_OFFER]);

    expect(await billing.getOffers()).toEqual([
      { planId: 'yearly', price: '24,99 €', trial: null },
    ]);
  });
});

describe('offer selection in purchase', () => {
  it.each([
    ['trial', 'eligible', [BASE_PLAN, DISCOUNT_OFFER, TRIAL_OFFER]],
    ['base', 'not eligible', [DISCOUNT_OFFER, BASE_PLAN]],
  ])(
    'passes offerToken %s when the user is %s for the trial',
    async (expectedToken, _eligibility, offers) => {
      mockYearlyOffers(offers);
      StoreBilling.purchase.mockResolvedValue({ outcome: 'cancelled' });

      await billing.purchase('yearly');

      expect(StoreBilling.purchase).toHaveBeenCalledWith('heartsay.yearly', 'subs', expectedToken);
    },
  );
});
