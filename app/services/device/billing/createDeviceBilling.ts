import { Linking, Platform } from 'react-native';

import { type Entitlement, PLAN_IDS, type PlanId } from '@/domain/records/entitlement';
import type { BillingService, Offer, PurchaseResult } from '@/services/BillingService';
import { StoreBilling, type StorePurchase } from '@modules/store-billing';

import { grantPurchases } from './grantPurchases';
import { PRODUCTS } from './products';
import { queryOffer } from './queryOffer';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export function createDeviceBilling(): BillingService {
  return {
    getOffers,
    purchase: purchasePlan,
    restore: Platform.OS === 'ios' ? restoreFromAppStore : getEntitlement,
    getEntitlement,
    openManagement,
    subscribe: (listener) => {
      const subscription = StoreBilling.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}

async function getOffers(): Promise<Offer[]> {
  const selections = await Promise.all(PLAN_IDS.map(queryOffer));
  return selections.flatMap((selection) => selection?.offer ?? []);
}

async function purchasePlan(planId: PlanId): Promise<PurchaseResult> {
  // Queried again because a stale offer token makes the purchase fail on Android.
  const selection = await queryOffer(planId).catch(() => null);
  if (!selection) return { status: 'unreachable' };

  const { id, type } = PRODUCTS[planId];
  const result = await StoreBilling.purchase(id, type, selection.offerToken).catch(() => null);
  if (!result) return { status: 'failed' };
  if (result.outcome === 'cancelled' || result.outcome === 'pending') {
    return { status: result.outcome };
  }
  return verifyPurchase(id, result.purchases ?? []);
}

/** `newPurchases` alone can prove the sale, since the ownership query may lag or fail. */
async function verifyPurchase(
  productId: string,
  newPurchases: StorePurchase[],
): Promise<PurchaseResult> {
  const purchases = [...newPurchases, ...(await StoreBilling.getPurchases().catch(() => []))];
  const state = purchases.find((purchase) => purchase.productId === productId)?.state;
  if (state === 'purchased') return { status: 'ok', entitlement: grantPurchases(purchases) };
  return { status: state === 'pending' ? 'pending' : 'unverified' };
}

async function getEntitlement(): Promise<Entitlement> {
  const purchases = await StoreBilling.getPurchases();
  const entitlement = grantPurchases(purchases);
  const unverifiedPurchase = purchases.find((purchase) => purchase.state === 'unverified');
  // An unverified transaction proves neither ownership nor expiry, so it is not an answer.
  if (!entitlement.active && unverifiedPurchase) {
    throw new Error(`StoreKit could not verify productId ${unverifiedPurchase.productId}`);
  }
  return entitlement;
}

async function restoreFromAppStore(): Promise<Entitlement> {
  try {
    await StoreBilling.syncPurchases();
  } catch (error) {
    // Without a sync, local transactions can prove ownership but not its absence.
    const localEntitlement = await getEntitlement();
    if (localEntitlement.active) return localEntitlement;
    throw error;
  }
  return getEntitlement();
}

async function openManagement(): Promise<void> {
  if (Platform.OS === 'ios') {
    await StoreBilling.showManageSubscriptions().catch(() =>
      Linking.openURL(APP_STORE_SUBSCRIPTIONS_URL),
    );
  } else {
    await Linking.openURL(PLAY_SUBSCRIPTIONS_URL);
  }
}
