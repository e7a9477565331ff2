import { alignExhaustively } from './alignExhaustively';
import { alignGreedily } from './alignGreedily';
import { findExactMatches } from './findExactMatches';
import { MIN_RUN_LENGTH, selectRuns } from './runs';
import { countTextWords, fillGaps, getHeardLength, getTextLength, getWholeSpan } from './spans';
import type { LatticePair, Span } from '../spokenForms/types';

/** Admits a gap of 40 by 40 words, or 20 by any number, and keeps the total cost linear. */
const MAX_CELLS_PER_WORD = 20;

const MIN_DENSE_DIGIT_SHARE = 0.1;

/** Two unrelated English texts share about a sixth of their words in order. */
const MIN_RELATED_SHARE = 1 / 4;

/** The words at the ends of a run may belong to a longer match, such as `1 de enero`. */
const ANCHOR_MARGIN = 2;

function isAnchor(exactMatches: readonly Span[], index: number): boolean {
  const first = exactMatches[index - ANCHOR_MARGIN];
  const last = exactMatches[index + ANCHOR_MARGIN];
  if (!first || !last) return false;
  return (
    Math.max(last.textStart - first.textStart, last.heardStart - first.heardStart) ===
    2 * ANCHOR_MARGIN
  );
}

function isSmall(gap: Span): boolean {
  const textLength = getTextLength(gap);
  const heardLength = getHeardLength(gap);
  return textLength * heardLength <= MAX_CELLS_PER_WORD * (textLength + heardLength);
}

function isDenseInDigits({ text, heard }: LatticePair, gap: Span): boolean {
  return [
    text.terms.slice(gap.textStart, gap.textEnd),
    heard.terms.slice(gap.heardStart, gap.heardEnd),
  ].some(
    (terms) =>
      terms.filter(({ hasDigit }) => hasDigit).length >= MIN_DENSE_DIGIT_SHARE * terms.length,
  );
}

/**
 * Returns the matches between the text and the transcript, in order, by anchored alignment:
 *
 * 1. Find the longest common subsequence of identically spelled words.
 * 2. Keep as anchors the matches that lie two or more words inside an unbroken run.
 * 3. Align each gap between anchors exhaustively, with spoken-form equivalence.
 *
 * A gap that is too large for step 3 is unrelated speech, or a list of numbers that the two sides
 * spell differently. It is first divided at its exact matches or at greedily found runs, whichever
 * cover more words. In unrelated speech, only the parts that border a run of matches are aligned.
 */
export function alignWords(pair: LatticePair): Span[] {
  const exactMatches = findExactMatches(
    pair.text.terms.map(({ key }) => key),
    pair.heard.terms.map(({ key }) => key),
  );
  const anchors = exactMatches.filter((_, index) => isAnchor(exactMatches, index));
  const runBoundaries = new Set([
    0,
    ...selectRuns(exactMatches, MIN_RUN_LENGTH).flatMap(({ textStart, textEnd }) => [
      textStart,
      textEnd,
    ]),
  ]);

  function alignLargeGap(gap: Span): Span[] {
    const exact = exactMatches.filter(
      ({ textStart }) => textStart >= gap.textStart && textStart < gap.textEnd,
    );
    const greedy = isDenseInDigits(pair, gap) ? alignGreedily(pair, gap) : [];
    const dividers = countTextWords(greedy) > exact.length ? greedy : exact;
    const isRelated =
      countTextWords(dividers) >=
      MIN_RELATED_SHARE * Math.min(getTextLength(gap), getHeardLength(gap));
    return fillGaps(gap, dividers, (part) => {
      const bordersRun = runBoundaries.has(part.textStart) || runBoundaries.has(part.textEnd);
      return (isRelated || bordersRun) && isSmall(part) ? alignExhaustively(pair, part) : [];
    });
  }

  return fillGaps(getWholeSpan(pair), anchors, (gap) =>
    isSmall(gap) ? alignExhaustively(pair, gap) : alignLargeGap(gap),
  );
}
