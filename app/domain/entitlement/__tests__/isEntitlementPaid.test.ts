import { deriveEntitlement } from '../deriveEntitlement';
import { isEntitlementPaid } from '../isEntitlementPaid';

const CHECKED_AT = new Date('2027-03-01T12:00:00Z');
const MONTHLY = deriveEntitlement(
  [{ planId: 'monthly', expiresAt: '2027-03-05T12:00:00.000Z' }],
  CHECKED_AT,
);

describe('isEntitlementPaid', () => {
  it.each([
    ['at lastCheckedAt', '2027-03-01T12:00:00Z'],
    ['after expiresAt, since the subscription may have renewed', '2027-03-06T12:00:00Z'],
    ['30 days after lastCheckedAt', '2027-03-31T12:00:00Z'],
    ['when the clock was corrected to before lastCheckedAt', '2027-02-28T12:00:00Z'],
  ])('returns true %s', (_description, now) => {
    expect(isEntitlementPaid(MONTHLY, new Date(now))).toBe(true);
  });

  it('returns false once more than 30 days have passed since lastCheckedAt', () => {
    expect(isEntitlementPaid(MONTHLY, new Date('2027-03-31T12:00:01Z'))).toBe(false);
  });

  it('returns false for the free plan', () => {
    expect(isEntitlementPaid(deriveEntitlement([], CHECKED_AT), CHECKED_AT)).toBe(false);
  });

  it('returns false before the first check', () => {
    expect(isEntitlementPaid(null, CHECKED_AT)).toBe(false);
  });
});
