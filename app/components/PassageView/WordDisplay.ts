/**
 * - `revealed`: as `visible`, but the bar that hid the word fades out.
 * - `missed`: underlined in the accent colour.
 * - `substituted`: tinted, and followed by `heard`.
 * - `corrected`: followed by a check mark, for a substitution that counts as a match.
 * - `hinted`: followed by a light bulb.
 * - `weak`: tinted, for a word that is often missed.
 * - `highlighted`: part of the sentence that is being read aloud.
 */
export type WordAppearance =
  | 'visible'
  | 'dimmed'
  | 'hidden'
  | 'firstLetter'
  | 'revealed'
  | 'missed'
  | 'substituted'
  | 'corrected'
  | 'hinted'
  | 'weak'
  | 'highlighted';

export interface WordDisplay {
  appearance: WordAppearance;
  /** What was heard instead of a `substituted` word. */
  heard?: string;
  /** Extra words that were heard before or after this word. */
  extrasBefore?: string;
  extrasAfter?: string;
  /**
   * Makes the word pressable. A screen reader gets one action per distinct label in a line, which
   * presses the first word that has the label.
   */
  actionLabel?: string;
}

export const VISIBLE_WORD: WordDisplay = { appearance: 'visible' };
export const DIMMED_WORD: WordDisplay = { appearance: 'dimmed' };
