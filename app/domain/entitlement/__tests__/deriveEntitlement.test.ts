import { deriveEntitlement, type OwnedPlan } from '../deriveEntitlement';

const NOW = new Date('2027-03-01T12:00:00Z');
const YEARLY_TRIAL: OwnedPlan = {
  planId: 'yearly',
  expiresAt: '2027-03-08T12:00:00.000Z',
  inTrial: true,
  willRenew: true,
};

describe('deriveEntitlement', () => {
  it('returns the free plan when nothing is owned', () => {
    expect(deriveEntitlement([], NOW)).toEqual({
      plan: 'free',
      active: false,
      expiresAt: null,
      inTrial: false,
      hasSubscription: false,
      willRenew: null,
      lastCheckedAt: '2027-03-01T12:00:00.000Z',
    });
  });

  it('copies the details of a subscription', () => {
    expect(deriveEntitlement([YEARLY_TRIAL], NOW)).toMatchObject({
      plan: 'yearly',
      active: true,
      expiresAt: '2027-03-08T12:00:00.000Z',
      inTrial: true,
      willRenew: true,
    });
  });

  it('prefers yearly to monthly', () => {
    expect(deriveEntitlement([{ planId: 'monthly' }, YEARLY_TRIAL], NOW).plan).toBe('yearly');
  });

  it('prefers lifetime and still reports the subscription', () => {
    expect(deriveEntitlement([YEARLY_TRIAL, { planId: 'lifetime' }], NOW)).toMatchObject({
      plan: 'lifetime',
      expiresAt: null,
      inTrial: false,
      hasSubscription: true,
      willRenew: true,
    });
  });
});
