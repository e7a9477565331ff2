import type { Entitlement } from '@/domain/records/entitlement';
import { toLocalDate } from '@/domain/scheduling/localDate';

import { formatDay } from './formatDay';

export const PLAN_NAMES: Record<Entitlement['plan'], string> = {
  free: 'Free',
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
};

/** Describes the trial or renewal of a paid plan, as far as the store reports it. */
export function describePlan(entitlement: Entitlement, now: Date): string {
  const { plan, expiresAt, inTrial, hasSubscription, willRenew } = entitlement;
  if (plan === 'lifetime') {
    return hasSubscription && willRenew !== false
      ? "You also have a subscription. Cancel it so you aren't charged again."
      : 'Yours to keep. Nothing renews.';
  }

  // `expiresAt` is in the past during a grace period, and after a renewal not yet seen offline.
  if (expiresAt === null || new Date(expiresAt) <= now) {
    if (willRenew === null) return 'Your subscription is active.';
    return willRenew ? 'Renews until you cancel.' : "Won't renew. Yours until this period ends.";
  }

  const endDate = formatDay(toLocalDate(new Date(expiresAt)), now);
  if (inTrial && willRenew) return `Free trial until ${endDate}, then billing starts.`;
  if (inTrial) return `Free trial ends on ${endDate}.`;
  if (willRenew === null) return `Paid until ${endDate}.`;
  return willRenew ? `Renews on ${endDate}.` : `Won't renew. Yours until ${endDate}.`;
}
