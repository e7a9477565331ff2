const HESITATIONS = new Set([
  'um',
  'umm',
  'uh',
  'er',
  'erm',
  'ah',
  'eh',
  'ehm',
  'hmm',
  'euh',
  'äh',
  'ähm',
]);

/** Whether the transcribed `word` is a hesitation sound. */
export function isHesitation(word: string): boolean {
  return HESITATIONS.has(word.toLowerCase());
}
