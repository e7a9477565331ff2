import { useEffect, useState } from 'react';

import { getElapsedMs, type Stopwatch } from '@/domain/stopwatch';

import { useLifecycleEvent } from './useLifecycleEvent';

/** Returns the elapsed time. It updates at each multiple of `intervalMs` and on foreground. */
export function useElapsedMs(stopwatch: Stopwatch, intervalMs: number): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useLifecycleEvent('active', () => setNowMs(Date.now()));

  useEffect(() => {
    if (stopwatch.runningSinceMs === null) return;
    const getDelayMs = () => intervalMs - (getElapsedMs(stopwatch, Date.now()) % intervalMs);
    let timeoutId = setTimeout(function updateTime() {
      setNowMs(Date.now());
      timeoutId = setTimeout(updateTime, getDelayMs());
    }, getDelayMs());
    return () => clearTimeout(timeoutId);
  }, [stopwatch, intervalMs]);

  return getElapsedMs(stopwatch, nowMs);
}
