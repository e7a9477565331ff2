export const FREE_TEXT_LIMIT = 5;
export const FREE_RECITATION_LIMIT = 10;

/** Returns Infinity on a paid plan, and 0 when a lapsed plan left more texts than the limit. */
export function getRemainingTextCount(usage: { isPaid: boolean; textCount: number }): number {
  return usage.isPaid ? Infinity : Math.max(0, FREE_TEXT_LIMIT - usage.textCount);
}

/** Returns Infinity on a paid plan. */
export function getRemainingRecitationCount(usage: {
  isPaid: boolean;
  freeRecitationsUsed: number;
}): number {
  return usage.isPaid ? Infinity : Math.max(0, FREE_RECITATION_LIMIT - usage.freeRecitationsUsed);
}
