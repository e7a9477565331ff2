import type { AppLifecycle, LifecycleState } from './AppLifecycle';

/**
 * Settles as `promise` does, or resolves to null once the app has been active for `timeoutMs`. Time
 * behind a system sheet or in the background does not count. `promise` keeps running either way.
 */
export function raceActiveTimeout<T>(
  promise: Promise<T>,
  timeoutMs: number,
  appLifecycle: AppLifecycle,
): Promise<T | null> {
  let remainingMs = timeoutMs;
  let activeSinceMs: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: () => void;

  const timeout = new Promise<null>((resolve) => {
    function updateTimer(state: LifecycleState): void {
      clearTimeout(timer);
      if (activeSinceMs !== null) remainingMs -= Date.now() - activeSinceMs;
      activeSinceMs = state === 'active' ? Date.now() : null;
      if (state === 'active') timer = setTimeout(() => resolve(null), Math.max(0, remainingMs));
    }
    updateTimer(appLifecycle.getState());
    unsubscribe = appLifecycle.subscribe(updateTimer);
  });

  return Promise.race([promise, timeout]).finally(() => {
    clearTimeout(timer);
    unsubscribe();
  });
}
