import { useMemo } from 'react';

import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { getReviewQueue } from '@/domain/scheduling/reviewQueue';
import { useLibraryStore } from '@/stores/StoresContext';

import { useNow } from './useNow';

export function useReviewQueue(): LibraryEntry[] {
  const entries = useLibraryStore((state) => state.entries);
  const now = useNow();
  return useMemo(() => getReviewQueue([...entries.values()], now), [entries, now]);
}
