import { getKeyedLines } from './getKeyedLines';
import type { LocalDate } from '../records/fields';
import { type Mastery, WORD_OUTCOME } from '../records/mastery';
import type { ParsedText } from '../text/types';

interface WordCorrection {
  /** The revision that the run was scored against. */
  parsedText: ParsedText;
  wordIndex: number;
  /** True when "I said this" is turned on, false when it is turned off again. */
  isCorrected: boolean;
  /** The `today` with which the run's evidence was applied. */
  recitedOn: LocalDate;
}

/**
 * Rewrites one word's outcome in its line's last attempt. Changes nothing when the word was
 * visible, or when the line has been practiced on a later day.
 */
export function applyWordCorrection(
  mastery: Mastery,
  { parsedText, wordIndex, isCorrected, recitedOn }: WordCorrection,
): Mastery {
  const line = getKeyedLines(parsedText).find(({ wordRange }) => wordIndex < wordRange.end);
  const lineMastery = line && mastery.lines[line.key];
  if (!line || lineMastery?.practicedOn !== recitedOn) return mastery;

  const { missed, corrected } = WORD_OUTCOME;
  const [oldOutcome, newOutcome] = isCorrected ? [missed, corrected] : [corrected, missed];
  const offset = wordIndex - line.wordRange.start;
  const lastAttempt = lineMastery.attempts.at(-1);
  if (lastAttempt?.[offset] !== oldOutcome) return mastery;

  const attempt = lastAttempt.slice(0, offset) + newOutcome + lastAttempt.slice(offset + 1);
  const attempts = [...lineMastery.attempts.slice(0, -1), attempt];
  return { ...mastery, lines: { ...mastery.lines, [line.key]: { ...lineMastery, attempts } } };
}
