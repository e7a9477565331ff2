import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { coversPlan } from '@/domain/entitlement/coversPlan';
import type { PlanId } from '@/domain/records/entitlement';
import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';
import type { HapticKind } from '@/services/Haptics';
import { useServices } from '@/services/ServicesContext';
import { useEntitlementStore, useStores } from '@/stores/StoresContext';
import { type CheckoutStatus, createCheckoutStore, isCheckoutBusy } from '@/stores/checkoutStore';

const OUTCOME_HAPTICS: Partial<Record<CheckoutStatus, HapticKind>> = {
  purchased: 'success',
  restored: 'success',
  unverified: 'warning',
  failed: 'error',
  unreachable: 'error',
};

export function useCheckout() {
  const services = useServices();
  const entitlementStore = useStores().entitlement;
  const [store] = useState(() => createCheckoutStore({ ...services, entitlementStore }));
  const { offers, offersStatus, status, loadOffers, purchase, restore } = useStore(store);
  const paidEntitlement = useEntitlementStore((state) => (state.isPaid ? state.entitlement : null));
  const [selectedPlanId, selectPlan] = useState<PlanId>('yearly');

  useEffect(() => void loadOffers(), [loadOffers]);
  useLifecycleEvent('active', () => {
    if (offersStatus === 'offline') void loadOffers();
  });

  useEffect(() => {
    const hapticKind = OUTCOME_HAPTICS[status];
    if (hapticKind) services.haptics.play(hapticKind);
  }, [services, status]);

  const availableOffers = offers.filter(
    ({ planId }) => !paidEntitlement || !coversPlan(paidEntitlement, planId),
  );

  return {
    paidEntitlement,
    offers: availableOffers,
    offersStatus,
    selectedOffer:
      availableOffers.find(({ planId }) => planId === selectedPlanId) ?? availableOffers.at(0),
    status,
    isBusy: isCheckoutBusy(status),
    selectPlan,
    loadOffers,
    purchase,
    restore,
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
