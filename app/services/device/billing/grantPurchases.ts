import { deriveEntitlement, type OwnedPlan } from '@/domain/entitlement/deriveEntitlement';
import { type Entitlement, PLAN_IDS } from '@/domain/records/entitlement';
import { StoreBilling, type StorePurchase } from '@modules/store-billing';

import { PRODUCTS } from './products';

/** Returns the entitlement that the completed purchases grant, and acknowledges them. */
export function grantPurchases(purchases: readonly StorePurchase[]): Entitlement {
  const completedPurchases = purchases.filter((purchase) => purchase.state === 'purchased');
  for (const token of new Set(completedPurchases.map((purchase) => purchase.unacknowledgedToken))) {
    if (token) acknowledgePurchase(token);
  }
  return deriveEntitlement(completedPurchases.flatMap(toOwnedPlans), new Date());
}

/** Play refunds a purchase that stays unacknowledged for three days. */
function acknowledgePurchase(purchaseToken: string): void {
  StoreBilling.acknowledgePurchase(purchaseToken).catch(() => {
    // The next ownership check returns the token again, which retries the call.
  });
}

function toOwnedPlans(purchase: StorePurchase): OwnedPlan[] {
  return PLAN_IDS.filter((planId) => PRODUCTS[planId].id === purchase.productId).map((planId) => ({
    planId,
    expiresAt: purchase.expiresAtMs ? new Date(purchase.expiresAtMs).toISOString() : null,
    inTrial: purchase.isIntroductory,
    willRenew: purchase.willRenew,
  }));
}
