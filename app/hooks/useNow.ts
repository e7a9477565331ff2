import { useEffect, useState } from 'react';

import { useLifecycleEvent } from './useLifecycleEvent';

const MINUTE_MS = 60_000;

/** Returns the current time. It updates on each minute, midnight included, and on foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useLifecycleEvent('active', () => setNow(new Date()));
  useEffect(() => {
    const timeoutId = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timeoutId);
  }, [now]);
  return now;
}
