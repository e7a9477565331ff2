import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { useLibraryStore } from '@/stores/StoresContext';

import { useScheduleTime } from './useScheduleTime';

/**
 * Returns every entry and the schedule time. A covered screen stays mounted, so both keep their
 * last values until the screen is focused again.
 */
export function useLibrarySnapshot(): { entries: readonly LibraryEntry[]; now: Date } {
  const entriesById = useLastFocusedValue(useLibraryStore((state) => state.entries));
  const entries = useMemo(() => [...entriesById.values()], [entriesById]);
  const now = useLastFocusedValue(useScheduleTime(entries));
  return { entries, now };
}

function useLastFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(value);
  if (isFocused && value !== lastValue) setLastValue(value);
  return lastValue;
}
