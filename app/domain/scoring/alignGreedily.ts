import { MIN_RUN_LENGTH } from './runs';
import { countTextWords, getGap, getHeardLength, getTextLength } from './spans';
import { findMatches } from '../spokenForms/findMatches';
import type { LatticePair, Span } from '../spokenForms/types';

/** A search may skip any number of words on one side, and this many on the other. */
const MAX_SHORTER_SKIP = 4;

/** Returns the adjacent matches that begin at the start of `window`. */
export function followRun(pair: LatticePair, window: Span): Span[] {
  const run: Span[] = [];
  const findLongestMatch = (textIndex: number, heardIndex: number) =>
    findMatches(pair, textIndex, heardIndex).findLast(
      ({ textEnd, heardEnd }) => textEnd <= window.textEnd && heardEnd <= window.heardEnd,
    );
  let match = findLongestMatch(window.textStart, window.heardStart);
  while (match) {
    run.push(match);
    match = findLongestMatch(match.textEnd, match.heardEnd);
  }
  return run;
}

/** Returns the run of at least `MIN_RUN_LENGTH` words that skips the fewest words of `window`. */
function findNearestRun(pair: LatticePair, window: Span): Span[] {
  const textLength = getTextLength(window);
  const heardLength = getHeardLength(window);
  for (let totalSkip = 0; totalSkip < textLength + heardLength; totalSkip += 1) {
    for (let skip = 0; skip <= Math.min(MAX_SHORTER_SKIP, totalSkip / 2); skip += 1) {
      for (const textSkip of [skip, totalSkip - skip]) {
        const textStart = window.textStart + textSkip;
        const heardStart = window.heardStart + totalSkip - textSkip;
        if (textStart >= window.textEnd || heardStart >= window.heardEnd) continue;
        if (findMatches(pair, textStart, heardStart).length === 0) continue;
        const run = followRun(pair, { ...window, textStart, heardStart });
        if (countTextWords(run) >= MIN_RUN_LENGTH) return run;
      }
    }
  }
  return [];
}

/** Aligns `window` from its start by taking the nearest run each time. The cost is linear. */
export function alignGreedily(pair: LatticePair, window: Span): Span[] {
  const matches: Span[] = [];
  let run = findNearestRun(pair, window);
  while (run.length > 0) {
    matches.push(...run);
    run = findNearestRun(pair, getGap(window, run.at(-1), undefined));
  }
  return matches;
}
