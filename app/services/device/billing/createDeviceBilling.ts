import { Linking, Platform } from 'react-native';

import { type Entitlement, PLAN_IDS, type PlanId } from '@/domain/records/entitlement';
import type { BillingService, Offer, PurchaseResult } from '@/services/BillingService';
import { StoreBilling } from '@modules/store-billing';

import { RecentPurchases } from './RecentPurchases';
import { grantPurchases } from './grantPurchases';
import { PRODUCTS } from './products';
import { queryOffer } from './queryOffer';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export function createDeviceBilling(): BillingService {
  const recentPurchases = new RecentPurchases();
  return {
    getOffers,
    purchase: (planId) => purchasePlan(planId, recentPurchases),
    restore: () =>
      Platform.OS === 'ios'
        ? restoreFromAppStore(recentPurchases)
        : getEntitlement(recentPurchases),
    getEntitlement: () => getEntitlement(recentPurchases),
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

async function purchasePlan(
  planId: PlanId,
  recentPurchases: RecentPurchases,
): Promise<PurchaseResult> {
  // Queried again because a stale offer token makes the purchase fail on Android.
  const selection = await queryOffer(planId).catch(() => null);
  if (!selection) return { status: 'unreachable' };

  const { id, type } = PRODUCTS[planId];
  const result = await StoreBilling.purchase(id, type, selection.offerToken).catch(() => null);
  if (result?.outcome === 'pending') return { status: 'pending' };
  if (result?.purchases) recentPurchases.recordPurchases(result.purchases);

  // Either list can prove a sale: the query may lag or fail, and an error can follow a payment.
  const queriedPurchases = await StoreBilling.getPurchases().catch(() => []);
  const purchases = [...(result?.purchases ?? []), ...queriedPurchases];
  const state = purchases.find(({ productId }) => productId === id)?.state;
  if (state === 'purchased') return { status: 'ok', entitlement: grantPurchases(purchases) };
  if (state === 'pending' || state === 'unverified') return { status: state };
  if (!result) return { status: 'failed' };
  return { status: result.outcome === 'cancelled' ? 'cancelled' : 'unverified' };
}

async function getEntitlement(recentPurchases: RecentPurchases): Promise<Entitlement> {
  const purchases = recentPurchases.mergePurchases(await StoreBilling.getPurchases());
  const entitlement = grantPurchases(purchases);
  const unverifiedPurchase = purchases.find((purchase) => purchase.state === 'unverified');
  // An unverified transaction proves neither ownership nor expiry, so it is not an answer.
  if (!entitlement.active && unverifiedPurchase) {
    throw new Error(`StoreKit could not verify productId ${unverifiedPurchase.productId}`);
  }
  return entitlement;
}

async function restoreFromAppStore(recentPurchases: RecentPurchases): Promise<Entitlement> {
  try {
    await StoreBilling.syncPurchases();
  } catch (error) {
    // Without a sync, local transactions can prove ownership but not its absence.
    const localEntitlement = await getEntitlement(recentPurchases);
    if (localEntitlement.active) return localEntitlement;
    throw error;
  }
  return getEntitlement(recentPurchases);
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
