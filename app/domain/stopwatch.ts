/** Holds wall-clock timestamps, because JavaScript timers stop in the background. */
export interface Stopwatch {
  /** The time that elapsed before the last pause. */
  accumulatedMs: number;
  /** Null while the stopwatch is not running. */
  runningSinceMs: number | null;
}

export function getElapsedMs({ accumulatedMs, runningSinceMs }: Stopwatch, nowMs: number): number {
  return accumulatedMs + (runningSinceMs === null ? 0 : Math.max(0, nowMs - runningSinceMs));
}

export function toWholeSeconds(durationMs: number): number {
  return Math.floor(durationMs / 1000);
}
