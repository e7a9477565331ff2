export function waitMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Settles like `promise`, or resolves to null after `timeoutMs`. */
export function raceTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
