import type { Entitlement, PlanId } from '../records/entitlement';

/** A plan that the store reports as owned, with the details that the store provides. */
export interface OwnedPlan extends Partial<
  Pick<Entitlement, 'expiresAt' | 'inTrial' | 'willRenew'>
> {
  planId: PlanId;
}

/** Lifetime takes precedence over yearly, and yearly over monthly. */
export function deriveEntitlement(ownedPlans: readonly OwnedPlan[], now: Date): Entitlement {
  const findPlan = (planId: PlanId) => ownedPlans.find((plan) => plan.planId === planId);
  const subscription = findPlan('yearly') ?? findPlan('monthly');
  const activePlan = findPlan('lifetime') ?? subscription;
  return {
    plan: activePlan?.planId ?? 'free',
    active: activePlan !== undefined,
    expiresAt: activePlan?.expiresAt ?? null,
    inTrial: activePlan?.inTrial ?? false,
    hasSubscription: subscription !== undefined,
    willRenew: subscription?.willRenew ?? null,
    lastCheckedAt: now.toISOString(),
  };
}
