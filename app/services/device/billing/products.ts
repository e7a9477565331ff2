import type { PlanId } from '@/domain/records/entitlement';
import type { StoreProductType } from '@modules/store-billing';

/** The same in both stores. Each plan is a product, since a Play purchase omits its base plan. */
export const PRODUCTS: Record<PlanId, { id: string; type: StoreProductType }> = {
  monthly: { id: 'heartsay.monthly', type: 'subs' },
  yearly: { id: 'heartsay.yearly', type: 'subs' },
  lifetime: { id: 'heartsay.lifetime', type: 'inapp' },
};
