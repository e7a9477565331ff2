const WORDS_PER_MINUTE = 130;

export function estimateSpeakingSeconds(wordCount: number): number {
  return Math.round((wordCount * 60) / WORDS_PER_MINUTE);
}
