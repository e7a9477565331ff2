import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement } from '../records/entitlement';

export const OFFLINE_TRUST_DAYS = 30;

/**
 * Ignores `expiresAt`: a subscription can renew while the device is offline, and the store keeps
 * it active past that date during a billing grace period.
 */
export function isEntitlementPaid(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.active) return false;
  const cacheAgeMs = now.getTime() - Date.parse(entitlement.lastCheckedAt);
  return cacheAgeMs <= OFFLINE_TRUST_DAYS * millisecondsInDay;
}
