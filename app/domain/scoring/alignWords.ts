import { alignExhaustively } from './alignExhaustively';
import { alignGreedily } from './alignGreedily';
import { findExactMatches } from './findExactMatches';
import {
  countTextWords,
  fillGaps,
  getHeardLength,
  getTextLength,
  getWholeSpan,
  isAdjacent,
} from './spans';
import type { LatticePair, Span } from '../spokenForms/findMatches';

/** Admits a gap of 40 by 40 words, or 20 by any number, and keeps the total cost linear. */
const MAX_CELLS_PER_WORD = 20;

function isSmall(gap: Span): boolean {
  const textLength = getTextLength(gap);
  const heardLength = getHeardLength(gap);
  return textLength * heardLength <= MAX_CELLS_PER_WORD * (textLength + heardLength);
}

/**
 * Returns the matches between the text and the transcript, in order, by anchored alignment:
 *
 * 1. Find the longest common subsequence of identically spelled words.
 * 2. Keep as anchors the matches that have an adjacent match on both sides.
 * 3. Align each gap between anchors exhaustively, with spoken-form equivalence.
 *
 * A gap that is too large for step 3 is unrelated speech, or a passage in which most words are
 * spelled differently, such as a list of numbers. It is first divided at its exact matches or at
 * greedily found runs, whichever cover more words.
 */
export function alignWords(pair: LatticePair): Span[] {
  const exactMatches = findExactMatches(
    pair.text.terms.map(({ key }) => key),
    pair.heard.terms.map(({ key }) => key),
  );
  const anchors = exactMatches.filter(
    (match, index) =>
      isAdjacent(exactMatches[index - 1], match) && isAdjacent(match, exactMatches[index + 1]),
  );

  function alignLargeGap(gap: Span): Span[] {
    const exact = exactMatches.filter(
      ({ textStart }) => textStart >= gap.textStart && textStart < gap.textEnd,
    );
    const greedy = alignGreedily(pair, gap);
    const dividers = countTextWords(greedy) > exact.length ? greedy : exact;
    return fillGaps(gap, dividers, (part) => (isSmall(part) ? alignExhaustively(pair, part) : []));
  }

  return fillGaps(getWholeSpan(pair), anchors, (gap) =>
    isSmall(gap) ? alignExhaustively(pair, gap) : alignLargeGap(gap),
  );
}
