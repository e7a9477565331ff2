import { daysInWeek } from 'date-fns/constants';

import type { PlanId } from '@/domain/records/entitlement';
import type { Offer } from '@/services/BillingService';
import { StoreBilling, type StoreOffer } from '@modules/store-billing';

import { PRODUCTS } from './products';

/**
 * Returns the offer to display and to buy: the free trial if the user is eligible, otherwise the
 * base plan, which has the fewest phases. Returns null when the store does not sell the plan.
 */
export async function queryOffer(
  planId: PlanId,
): Promise<{ offer: Offer; offerToken: string | null } | null> {
  const product = PRODUCTS[planId];
  const storeOffers = await StoreBilling.getOffers(product.id, product.type);
  storeOffers.sort((first, second) => first.phases.length - second.phases.length);
  const selected = storeOffers.find((offer) => parseTrial(offer) !== null) ?? storeOffers[0];
  const regularPhase = selected?.phases.at(-1);
  if (!selected || !regularPhase) return null;
  return {
    offer: { planId, price: regularPhase.formattedPrice, trial: parseTrial(selected) },
    offerToken: selected.offerToken ?? null,
  };
}

/** Accepts only one free phase followed by the regular price, the terms that Plans can state. */
function parseTrial({ phases }: StoreOffer): Offer['trial'] {
  const [firstPhase] = phases;
  if (phases.length !== 2 || !firstPhase?.isFree) return null;
  const [, periodValue, periodUnit] = /^P(\d+)([DWMY])$/.exec(firstPhase.period ?? '') ?? [];
  const count = Number(periodValue) * (firstPhase.cycleCount ?? 1);
  switch (periodUnit) {
    case 'D':
      return { count, unit: 'day' };
    case 'W':
      return { count: count * daysInWeek, unit: 'day' };
    case 'M':
      return { count, unit: 'month' };
    case 'Y':
      return { count, unit: 'year' };
    default:
      return null;
  }
}
