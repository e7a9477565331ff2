import { alignGreedily } from './alignGreedily';
import { isUnrecited, MIN_RUN_LENGTH, MIN_UNRECITED_WORD_COUNT, selectRuns } from './runs';
import { countTextWords, getGap, getWholeSpan } from './spans';
import type { LatticePair, Span } from '../spokenForms/types';

interface TrimmedAlignment {
  matches: readonly Span[];
  notReachedIndex: number | null;
}

/** Finds where the speaker stopped early, and removes the chance matches after that word. */
export function trimNotReached(pair: LatticePair, matches: readonly Span[]): TrimmedAlignment {
  const lastRunMatch = selectRuns(matches, MIN_RUN_LENGTH).at(-1);
  const remainder = getGap(getWholeSpan(pair), lastRunMatch, undefined);
  const reached = matches.filter(({ textStart }) => textStart < remainder.textStart);
  const scattered = matches.slice(reached.length);
  if (!isUnrecited(remainder, scattered)) return { matches, notReachedIndex: null };

  // The chance matches of an ad-lib can outnumber and displace the last words that were recited.
  const textEnd =
    remainder.textStart + Math.max(MIN_UNRECITED_WORD_COUNT, countTextWords(scattered));
  reached.push(...alignGreedily(pair, { ...remainder, textEnd }));
  const reachedEnd = reached.at(-1)?.textEnd ?? 0;
  return { matches: reached, notReachedIndex: reachedEnd < remainder.textEnd ? reachedEnd : null };
}
