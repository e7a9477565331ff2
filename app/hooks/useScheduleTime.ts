import { useMemo } from 'react';

import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { getLastScheduleChangeMs } from '@/domain/scheduling/getLastScheduleChangeMs';

import { useNow } from './useNow';

/**
 * Returns the `now` for the countdowns, reviews and study plans of `entries`. Unlike `useNow`, it
 * keeps its identity until the day changes or a talk begins, so memoized work is not repeated.
 */
export function useScheduleTime(entries: readonly LibraryEntry[]): Date {
  const talks = entries.map(({ text }) => text.talkAt);
  const timeMs = getLastScheduleChangeMs(talks, useNow());
  return useMemo(() => new Date(timeMs), [timeMs]);
}
