import type { Entitlement, PlanId } from '@/domain/records/entitlement';

export interface Offer {
  planId: PlanId;
  /** The recurring or one-time price, as the store formats it for the user's country. */
  price: string;
  /** Null unless the plan has a free trial for which this user is eligible. */
  trial: { count: number; unit: 'day' | 'month' | 'year' } | null;
}

/**
 * `pending` awaits approval or payment (Ask to Buy, cash). `unverified` was reported as bought, but
 * ownership could not be confirmed. Either may be charged. `unreachable` failed before the store's
 * sheet opened, so it cannot have been charged.
 */
export type PurchaseResult =
  | { status: 'ok'; entitlement: Entitlement }
  | { status: 'cancelled' | 'failed' | 'pending' | 'unverified' | 'unreachable' };

/** The platform's store. A promise rejects when the store gives no answer. */
export interface BillingService {
  /** Omits the plans that the store does not sell to this user. */
  getOffers: () => Promise<Offer[]>;
  /** Shows the store's sheet. It has no timeout and cannot be cancelled by the app. */
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  /** Like `getEntitlement`, but may ask the user to sign in to the store. */
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
  openManagement: () => Promise<void>;
  /**
   * Calls `listener` when ownership may have changed outside a `purchase` call: a renewal, a refund
   * or an approved pending purchase. Returns a function that removes the listener.
   */
  subscribe: (listener: () => void) => () => void;
}
