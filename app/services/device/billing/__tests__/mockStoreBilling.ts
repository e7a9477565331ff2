import type { StoreBilling as NativeStoreBilling } from '@modules/store-billing';

type NativeModule = typeof NativeStoreBilling;
type FunctionName =
  | 'getOffers'
  | 'purchase'
  | 'getPurchases'
  | 'acknowledgePurchase'
  | 'syncPurchases'
  | 'showManageSubscriptions'
  | 'addListener';

/** Replaces the export of `@modules/store-billing`, which needs the native runtime. */
export const StoreBilling: jest.Mocked<Pick<NativeModule, FunctionName>> = {
  getOffers: jest.fn(),
  purchase: jest.fn(),
  getPurchases: jest.fn(),
  acknowledgePurchase: jest.fn(),
  syncPurchases: jest.fn(),
  showManageSubscriptions: jest.fn(),
  addListener: jest.fn(),
};

/** Resets to a store that sells every product for $1.00 to an account that owns nothing. */
export function resetStoreBilling(): void {
  for (const mock of Object.values(StoreBilling)) mock.mockReset();
  StoreBilling.getOffers.mockResolvedValue([
    { phases: [{ formattedPrice: '$1.00', isFree: false }] },
  ]);
  StoreBilling.getPurchases.mockResolvedValue([]);
  StoreBilling.acknowledgePurchase.mockResolvedValue();
  StoreBilling.syncPurchases.mockResolvedValue();
  StoreBilling.showManageSubscriptions.mockResolvedValue();
}
