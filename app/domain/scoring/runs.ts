import { countTextWords, getTextLength } from './spans';
import type { Span } from '../spokenForms/types';

/** The shortest run of matches that is unlikely to be chance. */
export const MIN_RUN_LENGTH = 3;

/** About one line. A shorter gap is shown as ordinary misses. */
export const MIN_UNRECITED_WORD_COUNT = 12;

/**
 * Returns the matches that lie in a run of `minLength` consecutive text words, or in a shorter run
 * that opens the text. Extra heard words do not break a run.
 */
export function selectRuns(matches: readonly Span[], minLength: number): Span[] {
  const runs: Span[][] = [];
  matches.forEach((match, index) => {
    if (matches[index - 1]?.textEnd === match.textStart) runs.at(-1)?.push(match);
    else runs.push([match]);
  });
  return runs.filter((run) => run[0]?.textStart === 0 || countTextWords(run) >= minLength).flat();
}

/** Whether the speaker left out the text of `gap`, given the matches scattered in it. */
export function isUnrecited(gap: Span, scatteredMatches: readonly Span[]): boolean {
  const wordCount = getTextLength(gap);
  return wordCount >= MIN_UNRECITED_WORD_COUNT && countTextWords(scatteredMatches) < wordCount / 2;
}
