import { createContext, useContext } from 'react';
import { type ExtractState, useStore } from 'zustand';

import { getRemainingRecitationCount, getRemainingTextCount } from '@/domain/entitlement/limits';

import type { Stores } from './createStores';

type Selector<Store, T> = (state: ExtractState<Store>) => T;

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores must be called under a StoresContext provider');
  return stores;
}

/** `selector` must return a stable value. Build arrays and objects from it in `useMemo`. */
export function useLibraryStore<T>(selector: Selector<Stores['library'], T>): T {
  return useStore(useStores().library, selector);
}

export function useSettingsStore<T>(selector: Selector<Stores['settings'], T>): T {
  return useStore(useStores().settings, selector);
}

export function useEntitlementStore<T>(selector: Selector<Stores['entitlement'], T>): T {
  return useStore(useStores().entitlement, selector);
}

export function useReminderStore<T>(selector: Selector<Stores['reminders'], T>): T {
  return useStore(useStores().reminders, selector);
}

/** Both remaining counts are Infinity on a paid plan. */
export function useLimits() {
  const isPaid = useEntitlementStore((state) => state.isPaid);
  const textCount = useLibraryStore((state) => state.entries.size);
  const freeRecitationsUsed = useStore(useStores().usage, (state) => state.freeRecitationsUsed);
  return {
    isPaid,
    textCount,
    remainingTextCount: getRemainingTextCount({ isPaid, textCount }),
    remainingRecitationCount: getRemainingRecitationCount({ isPaid, freeRecitationsUsed }),
  };
}
