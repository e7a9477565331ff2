import { isUnspacedScript } from '../text/scripts';

/** The viramas that join consonants into one conjunct, as in rule GB9c of Unicode Annex 29. */
const CONJUNCT_LINKERS = String.raw`\u094D\u09CD\u0ACD\u0B4D\u0C4D\u0D4D`;
const EXTENDERS = String.raw`[\p{M}\u200C\u200D]*`;

const OPENING_MARKS_PATTERN = /^["'“”„‘’‚ʼ«»‹›([¿¡]+(?=.)/;
const GRAPHEME_PATTERN = new RegExp(
  String.raw`^.${EXTENDERS}(?:(?<=[${CONJUNCT_LINKERS}]\u200D?)\p{L}${EXTENDERS})*`,
  'u',
);

/**
 * Returns what first-letter mode shows of a hidden word: its first grapheme, after any opening
 * quote. In an unspaced script that would be the whole word, so the hint is empty.
 */
export function getFirstLetterHint(word: string): string {
  if (isUnspacedScript(word)) return '';
  // NFC composes decomposed Hangul into syllables.
  const letters = word.replace(OPENING_MARKS_PATTERN, '').normalize('NFC');
  return GRAPHEME_PATTERN.exec(letters)?.[0] ?? '';
}
