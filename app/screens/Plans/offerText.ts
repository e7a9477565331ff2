import { formatCount } from '@/components/formatCount';
import type { PlanId } from '@/domain/records/entitlement';
import type { Offer } from '@/services/BillingService';

export const BILLING_PERIOD_LABELS: Record<PlanId, string> = {
  monthly: 'a month',
  yearly: 'a year',
  lifetime: 'once',
};

export function formatTrialLength({ count, unit }: NonNullable<Offer['trial']>): string {
  return formatCount(count, unit);
}

/** Returns the disclosure that both stores require beside the purchase button. */
export function describeOfferTerms({ planId, price, trial }: Offer): string {
  if (planId === 'lifetime') return `One payment of ${price}. It never renews.`;
  const recurringPrice = `${price} ${BILLING_PERIOD_LABELS[planId]}`;
  const cost = trial
    ? `Free for ${formatTrialLength(trial)}, then ${recurringPrice}`
    : recurringPrice;
  return `${cost}. Auto-renews until you cancel in your store settings.`;
}
