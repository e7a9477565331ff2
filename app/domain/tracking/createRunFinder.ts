import { followRun } from '../scoring/alignGreedily';
import { findLowerBound, indexOccurrences } from '../scoring/occurrences';
import type { Lattice, Span } from '../spokenForms/types';
import { sumBy } from '../sumBy';
import { isContentWord } from '../text/isContentWord';
import { listIndexes } from '../text/ranges';

/** Text words after the expected one that are tried with spoken-form equivalence. */
const NEARBY_WORD_COUNT = 8;
/** Occurrences of a heard word pair that are tried on each side of the expected word. */
const MAX_OCCURRENCE_COUNT = 8;
/** The most heard words that one run is followed for. A long number takes about 20. */
const MAX_RUN_WORD_COUNT = 24;

/** The index of the next text word and of the next heard word after the last match. */
export type Position = Pick<Span, 'textEnd' | 'heardEnd'>;

/**
 * Returns the evidence that a run needs, given the words that it skips on each side. A content word
 * gives 2 and a function word 1, so a distant jump needs at least three words.
 */
function getRequiredEvidence(textSkip: number, heardSkip: number): number {
  if (textSkip < 0 || textSkip > NEARBY_WORD_COUNT) return 5;
  // A misheard word or a filler.
  if (textSkip <= heardSkip && heardSkip <= 3) return 1;
  // A dropped word, or the end of an ad-lib.
  return textSkip <= 2 ? 2 : 3;
}

function getPairKey({ terms }: Lattice, index: number): string {
  return `${terms[index]?.key ?? ''} ${terms[index + 1]?.key ?? ''}`;
}

/**
 * Returns a function that finds where in `text` the words from `heardStart` were recited, as a run
 * of matches. The run is empty when no candidate has enough evidence. The number of candidates is
 * bounded, so the cost depends on neither the text's length nor the position.
 */
export function createRunFinder(text: Lattice) {
  const { terms, language } = text;
  const pairOccurrences = indexOccurrences(terms.map((_, index) => getPairKey(text, index)));

  function weighMatch({ textStart, textEnd }: Span): number {
    const words = terms.slice(textStart, textEnd);
    return sumBy(words, ({ written }) => (isContentWord(written, language.locale) ? 2 : 1));
  }

  /** Lists the text indexes to try, in order of preference. */
  function listCandidates(expectedIndex: number, pairKey: string): number[] {
    const occurrences = pairOccurrences.get(pairKey) ?? [];
    const offset = findLowerBound(occurrences, expectedIndex);
    const nearestOccurrences = occurrences
      .slice(Math.max(0, offset - MAX_OCCURRENCE_COUNT), offset + MAX_OCCURRENCE_COUNT)
      .sort((left, right) => Math.abs(left - expectedIndex) - Math.abs(right - expectedIndex));
    const nearbyIndexes = listIndexes({
      start: expectedIndex,
      end: expectedIndex + NEARBY_WORD_COUNT + 1,
    });
    return [...nearbyIndexes, ...nearestOccurrences];
  }

  return (heard: Lattice, heardStart: number, position: Position): Span[] => {
    const pair = { text, heard, comparisonCount: 0 };
    const heardSkip = heardStart - position.heardEnd;
    const heardEnd = heardStart + MAX_RUN_WORD_COUNT;
    let bestRun: Span[] = [];
    let bestEvidence = 0;
    for (const textStart of listCandidates(position.textEnd, getPairKey(heard, heardStart))) {
      const run = followRun(pair, { textStart, textEnd: terms.length, heardStart, heardEnd });
      const textSkip = textStart - position.textEnd;
      if (run.length > 0 && textSkip === 0 && heardSkip === 0) return run;
      const evidence = sumBy(run, weighMatch);
      if (evidence > bestEvidence && evidence >= getRequiredEvidence(textSkip, heardSkip)) {
        bestRun = run;
        bestEvidence = evidence;
      }
    }
    return bestRun;
  };
}
