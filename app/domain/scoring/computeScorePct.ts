/** Returns the share of matched words as a whole percentage, or 0 when `wordCount` is 0. */
export function computeScorePct(matchCount: number, wordCount: number): number {
  return wordCount === 0 ? 0 : Math.round((100 * matchCount) / wordCount);
}
