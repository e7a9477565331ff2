import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Wraps a handler whose second call would act on the next item, so that a double tap calls it once. */
export function useSingleTap<Arguments extends unknown[]>(onTap: (...args: Arguments) => void) {
  const lastTapMsRef = useRef(-Infinity);
  return (...args: Arguments) => {
    const nowMs = performance.now();
    if (nowMs - lastTapMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapMsRef.current = nowMs;
    onTap(...args);
  };
}
