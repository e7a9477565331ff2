import { createStore } from 'zustand/vanilla';

import { coversPlan } from '@/domain/entitlement/coversPlan';
import type { PlanId } from '@/domain/records/entitlement';
import type { AppLifecycle } from '@/services/AppLifecycle';
import type { BillingService, Offer, PurchaseResult } from '@/services/BillingService';
import type { Network } from '@/services/Network';
import { raceActiveTimeout } from '@/services/raceActiveTimeout';

import type { EntitlementStore } from './entitlementStore';

const STORE_TIMEOUT_MS = 30_000;
const RECHECK_TIMEOUT_MS = 10_000;

/** `failed` covers cancellation and timeout. It means that the store confirmed no sale. */
type PurchaseOutcome = 'purchased' | 'failed' | 'unreachable' | 'pending' | 'unverified';
type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreUnreachable';
/** `rechecking` is the ownership check that follows a purchase timeout. */
const BUSY_STATUSES = ['purchasing', 'rechecking', 'restoring'] as const;

export type CheckoutStatus =
  'idle' | (typeof BUSY_STATUSES)[number] | PurchaseOutcome | RestoreOutcome;

export function isCheckoutBusy(status: CheckoutStatus): boolean {
  return BUSY_STATUSES.some((busyStatus) => busyStatus === status);
}

interface CheckoutState {
  offers: Offer[];
  offersStatus: 'loading' | 'ready' | 'offline' | 'unavailable';
  /** The status of the latest purchase or restore. */
  status: CheckoutStatus;
  loadOffers: () => Promise<void>;
  /** Does nothing while busy. Resolves when the store answers, which can be after the timeout. */
  purchase: (planId: PlanId) => Promise<void>;
  /** Does nothing while busy. */
  restore: () => Promise<void>;
}

interface Dependencies {
  entitlementStore: EntitlementStore;
  billing: BillingService;
  network: Network;
  appLifecycle: AppLifecycle;
}

/** Creates the purchase flow of one visit to Plans. A late success outlives the visit. */
export function createCheckoutStore(dependencies: Dependencies) {
  const { entitlementStore, billing, network, appLifecycle } = dependencies;
  const { refresh, setEntitlement } = entitlementStore.getState();
  let operationCount = 0;

  /** Returns a status setter that does nothing once a later operation has started. */
  function startOperation(status: CheckoutStatus) {
    const operationNumber = ++operationCount;
    store.setState({ status });
    return (nextStatus: CheckoutStatus): void => {
      if (operationNumber === operationCount) store.setState({ status: nextStatus });
    };
  }

  async function loadOffers(): Promise<void> {
    store.setState({ offersStatus: 'loading' });
    if (!(await network.isOnline())) {
      store.setState({ offersStatus: 'offline' });
      return;
    }
    const request = billing.getOffers().catch(() => null);
    const offers = (await raceActiveTimeout(request, STORE_TIMEOUT_MS, appLifecycle)) ?? [];
    store.setState({ offers, offersStatus: offers.length > 0 ? 'ready' : 'unavailable' });
  }

  /** Both stores can report an error or a cancellation for a purchase that was charged. */
  async function recheckOwnership(planId: PlanId, outcomeIfNotOwned: PurchaseOutcome) {
    const entitlement = await raceActiveTimeout(refresh(), RECHECK_TIMEOUT_MS, appLifecycle);
    if (!entitlement) return 'unverified';
    return coversPlan(entitlement, planId) ? 'purchased' : outcomeIfNotOwned;
  }

  async function settlePurchase(planId: PlanId, result: PurchaseResult): Promise<PurchaseOutcome> {
    switch (result.status) {
      case 'ok':
        setEntitlement(result.entitlement);
        return 'purchased';
      case 'pending':
      case 'unreachable':
        return result.status;
      case 'cancelled':
      case 'failed':
        return recheckOwnership(planId, 'failed');
      case 'unverified':
        return recheckOwnership(planId, 'unverified');
    }
  }

  async function purchase(planId: PlanId): Promise<void> {
    if (isCheckoutBusy(store.getState().status)) return;
    const setStatus = startOperation('purchasing');
    if (!(await network.isOnline())) {
      setStatus('unreachable');
      return;
    }
    const request = billing.purchase(planId).catch((): PurchaseResult => ({ status: 'failed' }));
    if ((await raceActiveTimeout(request, STORE_TIMEOUT_MS, appLifecycle)) === null) {
      setStatus('rechecking');
      // The store's own result ends the check early, and is settled below.
      const storeAnswer = request.then(() => null);
      const timeoutOutcome = await Promise.race([recheckOwnership(planId, 'failed'), storeAnswer]);
      if (timeoutOutcome) setStatus(timeoutOutcome);
    }
    setStatus(await settlePurchase(planId, await request));
  }

  async function requestRestore(): Promise<RestoreOutcome> {
    if (!(await network.isOnline())) return 'restoreUnreachable';
    const entitlement = await billing.restore().catch(() => null);
    if (!entitlement) return 'restoreUnreachable';
    setEntitlement(entitlement);
    return entitlement.active ? 'restored' : 'nothingToRestore';
  }

  async function restore(): Promise<void> {
    if (isCheckoutBusy(store.getState().status)) return;
    const setStatus = startOperation('restoring');
    const outcome = await raceActiveTimeout(requestRestore(), STORE_TIMEOUT_MS, appLifecycle);
    setStatus(outcome ?? 'restoreUnreachable');
  }

  const store = createStore<CheckoutState>()(() => ({
    offers: [],
    offersStatus: 'loading',
    status: 'idle',
    loadOffers,
    purchase,
    restore,
  }));
  return store;
}
