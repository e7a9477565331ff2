export const MIN_DENSITY_PCT = 10;
export const MAX_DENSITY_PCT = 90;

export const PROGRESSIVE_ROUND_COUNT = 5;

/** The level rises with each round, then stays at the highest one. */
export function getProgressiveLevel(round: number): number {
  return Math.min(round, PROGRESSIVE_ROUND_COUNT);
}

/** Returns the share that progressive mode hides: 20 in round 1, and 100 from round 5 on. */
export function getProgressivePct(round: number): number {
  return (getProgressiveLevel(round) * 100) / PROGRESSIVE_ROUND_COUNT;
}
