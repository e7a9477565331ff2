import type { Entitlement, PlanId } from '../records/entitlement';

/**
 * Whether buying `planId` would add nothing. Either subscription covers the other, because Google
 * Play would bill a second subscription alongside the first.
 */
export function coversPlan(entitlement: Entitlement, planId: PlanId): boolean {
  return planId === 'lifetime' ? entitlement.plan === 'lifetime' : entitlement.active;
}
