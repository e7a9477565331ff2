import { deriveEntitlement, type OwnedPlan } from '@/domain/entitlement/deriveEntitlement';
import type { PlanId } from '@/domain/records/entitlement';
import type { BillingService, Offer, PurchaseResult } from '@/services/BillingService';
import { add } from 'date-fns/add';

const BILLING_PERIODS = { monthly: { months: 1 }, yearly: { years: 1 } };

/** An in-memory store account whose answers, results and delays can be set. */
export class FakeBilling implements BillingService {
  offers: Offer[] = [
    { planId: 'monthly', price: '$4.99', trial: null },
    { planId: 'yearly', price: '$24.99', trial: { count: 7, unit: 'day' } },
    { planId: 'lifetime', price: '$49.99', trial: null },
  ];
  /** The app sees an assignment at its next check. `setOwnedPlans` also notifies it. */
  ownedPlans: OwnedPlan[] = [];
  purchaseStatus: PurchaseResult['status'] = 'ok';
  /** The duration of `purchase`. Over 30,000 with status `ok` simulates a late success. */
  purchaseDelayMs = 0;
  /** The duration of every other call. */
  queryDelayMs = 0;
  /** When false, every call except `purchase` rejects. */
  isReachable = true;
  readonly requestedPlanIds: PlanId[] = [];
  managementOpenCount = 0;
  private readonly listeners = new Set<() => void>();

  getOffers = async () => {
    await this.simulateQuery();
    return this.offers;
  };

  purchase = async (planId: PlanId): Promise<PurchaseResult> => {
    const status = this.purchaseStatus;
    this.requestedPlanIds.push(planId);
    await waitForDelay(this.purchaseDelayMs);
    if (status !== 'ok') return { status };
    this.ownedPlans = [...this.ownedPlans, this.buildOwnedPlan(planId)];
    return { status, entitlement: deriveEntitlement(this.ownedPlans, new Date()) };
  };

  getEntitlement = async () => {
    const { ownedPlans } = this;
    await this.simulateQuery();
    return deriveEntitlement(ownedPlans, new Date());
  };

  restore = () => this.getEntitlement();

  openManagement = async () => {
    await this.simulateQuery();
    this.managementOpenCount += 1;
  };

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Simulates an update from outside the app: an approval, a renewal, an expiry or a refund. */
  setOwnedPlans(ownedPlans: OwnedPlan[]): void {
    this.ownedPlans = ownedPlans;
    for (const listener of [...this.listeners]) listener();
  }

  private buildOwnedPlan(planId: PlanId): OwnedPlan {
    if (planId === 'lifetime') return { planId };
    const trial = this.offers.find((offer) => offer.planId === planId)?.trial;
    const period = trial ? { [`${trial.unit}s`]: trial.count } : BILLING_PERIODS[planId];
    const expiresAt = add(new Date(), period).toISOString();
    return { planId, expiresAt, inTrial: Boolean(trial), willRenew: true };
  }

  private async simulateQuery(): Promise<void> {
    await waitForDelay(this.queryDelayMs);
    if (!this.isReachable) throw new Error('Simulated store failure: isReachable is false');
  }
}

/** Sets no timer when `delayMs` is 0, so that tests with fake timers need not advance them. */
async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}
