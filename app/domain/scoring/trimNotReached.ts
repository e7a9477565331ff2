import { alignGreedily, MIN_RUN_LENGTH } from './alignGreedily';
import { countTextWords, getGap, getTextLength, getWholeSpan } from './spans';
import type { LatticePair, Span } from '../spokenForms/types';

/** About one line. A shorter remainder is shown as ordinary misses. */
const MIN_NOT_REACHED_WORD_COUNT = 12;

interface TrimmedAlignment {
  matches: readonly Span[];
  notReachedIndex: number | null;
}

/**
 * Returns the matches up to the end of the last run of three text words, or of a shorter run that
 * opens the text. Extra words do not break such a run, so fillers cannot lower a score.
 */
function takeThroughLastRun(matches: readonly Span[]): Span[] {
  let matchCount = 0;
  let runStart = 0;
  matches.forEach((match, index) => {
    if (matches[index - 1]?.textEnd !== match.textStart) runStart = match.textStart;
    if (runStart === 0 || match.textEnd - runStart >= MIN_RUN_LENGTH) matchCount = index + 1;
  });
  return matches.slice(0, matchCount);
}

/** Finds where the speaker stopped early, and removes the chance matches after that word. */
export function trimNotReached(pair: LatticePair, matches: readonly Span[]): TrimmedAlignment {
  const reached = takeThroughLastRun(matches);
  const remainder = getGap(getWholeSpan(pair), reached.at(-1), undefined);
  const scatteredCount = countTextWords(matches.slice(reached.length));
  const remainderLength = getTextLength(remainder);
  if (remainderLength < MIN_NOT_REACHED_WORD_COUNT || scatteredCount >= remainderLength / 2) {
    return { matches, notReachedIndex: null };
  }

  // The chance matches of an ad-lib can outnumber and displace the last words that were recited.
  const textEnd = remainder.textStart + Math.max(MIN_NOT_REACHED_WORD_COUNT, scatteredCount);
  reached.push(...alignGreedily(pair, { ...remainder, textEnd }));
  const reachedEnd = reached.at(-1)?.textEnd ?? 0;
  return { matches: reached, notReachedIndex: reachedEnd < remainder.textEnd ? reachedEnd : null };
}
