import type { StorePurchase } from '@modules/store-billing';

const RETENTION_MS = 120_000;

/**
 * Holds the result of the latest purchase flow. Closing the store's sheet triggers an ownership
 * query, which can still omit the new purchase and would downgrade the user who has just paid.
 */
export class RecentPurchases {
  private purchases: StorePurchase[] = [];
  private recordedAtMs = 0;

  recordPurchases(purchases: readonly StorePurchase[]): void {
    this.purchases = purchases.filter(({ state }) => state === 'purchased');
    this.recordedAtMs = Date.now();
  }

  /** Returns `queriedPurchases`, followed by the recent purchases that it omits. */
  mergePurchases(queriedPurchases: StorePurchase[]): StorePurchase[] {
    if (Date.now() - this.recordedAtMs >= RETENTION_MS) return queriedPurchases;
    const ownedProductIds = queriedPurchases
      .filter(({ state }) => state === 'purchased')
      .map(({ productId }) => productId);
    return [
      ...queriedPurchases,
      ...this.purchases.filter(({ productId }) => !ownedProductIds.includes(productId)),
    ];
  }
}
