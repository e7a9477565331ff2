import { useEffect, useState } from 'react';

import { useRunState } from './RunContext';

/** Whether the run has been listening for `durationMs` without a new word. */
export function useIsSilentFor(durationMs: number): boolean {
  const silentSinceMs = useRunState((state) =>
    state.phase === 'listening' ? state.silentSinceMs : null,
  );
  const [timedOutSinceMs, setTimedOutSinceMs] = useState<number>();

  useEffect(() => {
    if (silentSinceMs === null) return;
    const remainingMs = silentSinceMs + durationMs - Date.now();
    const timeoutId = setTimeout(() => setTimedOutSinceMs(silentSinceMs), remainingMs);
    return () => clearTimeout(timeoutId);
  }, [silentSinceMs, durationMs]);

  return timedOutSinceMs === silentSinceMs;
}
