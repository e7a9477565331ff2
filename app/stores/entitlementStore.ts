import { createStore } from 'zustand/vanilla';

import { isEntitlementPaid } from '@/domain/entitlement/isEntitlementPaid';
import type { Entitlement } from '@/domain/records/entitlement';
import type { AppLifecycle } from '@/services/AppLifecycle';
import type { BillingService } from '@/services/BillingService';
import type { Network } from '@/services/Network';
import type { AppStorage } from '@/storage/createStorage';

interface EntitlementState {
  /** The platform store's last answer, or null before the first. Decide access by `isPaid`. */
  entitlement: Entitlement | null;
  isPaid: boolean;
  /** Reads the cache, then starts a `refresh` without waiting for it. */
  load: () => Promise<void>;
  /** Resolves to null, and keeps the cache, when offline or when the store gives no answer. */
  refresh: () => Promise<Entitlement | null>;
  /** Applies the answer to a purchase or a restore. It supersedes every `refresh` in progress. */
  setEntitlement: (entitlement: Entitlement) => void;
}

interface Dependencies {
  storage: Pick<AppStorage, 'entitlement'>;
  billing: BillingService;
  network: Network;
  appLifecycle: AppLifecycle;
}

export function createEntitlementStore({ storage, billing, network, appLifecycle }: Dependencies) {
  // Answers can arrive out of order: a check that began before a purchase must not undo it.
  let requestCount = 0;
  let appliedRequestNumber = 0;

  function updateState(entitlement: Entitlement | null): void {
    store.setState({ entitlement, isPaid: isEntitlementPaid(entitlement, new Date()) });
  }

  function applyAnswer(entitlement: Entitlement, requestNumber: number): void {
    if (requestNumber < appliedRequestNumber) return;
    appliedRequestNumber = requestNumber;
    updateState(entitlement);
    storage.entitlement.write(entitlement).catch(() => {
      // The plan stays in memory, and the next check writes it again.
    });
  }

  async function refresh(): Promise<Entitlement | null> {
    try {
      if (!(await network.isOnline())) return null;
      const requestNumber = ++requestCount;
      applyAnswer(await billing.getEntitlement(), requestNumber);
      return store.getState().entitlement;
    } catch {
      return null;
    }
  }

  async function load(): Promise<void> {
    const cachedEntitlement = await storage.entitlement.read();
    updateState(store.getState().entitlement ?? cachedEntitlement);
    void refresh();
  }

  const store = createStore<EntitlementState>()(() => ({
    entitlement: null,
    isPaid: false,
    load,
    refresh,
    setEntitlement: (entitlement) => applyAnswer(entitlement, ++requestCount),
  }));

  billing.subscribe(() => void refresh());
  appLifecycle.subscribe((lifecycleState) => {
    if (lifecycleState !== 'active') return;
    // The cache may have outlived its trust period while the app was in the background.
    updateState(store.getState().entitlement);
    void refresh();
  });

  return store;
}

export type EntitlementStore = ReturnType<typeof createEntitlementStore>;
