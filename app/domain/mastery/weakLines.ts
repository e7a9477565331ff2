import { groupAdjacentIndexes } from './groupAdjacentIndexes';
import { listLineProgress } from './lineProgress';
import type { Mastery } from '../records/mastery';
import type { IndexRange, ParsedText } from '../text/types';

/** Returns the lines with a word that was missed and not recalled since, adjacent ones together. */
export function getWeakLineRanges(mastery: Mastery, parsedText: ParsedText): IndexRange[] {
  const lineIndexes = listLineProgress(mastery, parsedText)
    .filter(({ unresolvedMissCount }) => unresolvedMissCount > 0)
    .map(({ lineIndex }) => lineIndex);
  return groupAdjacentIndexes(lineIndexes);
}

/** Returns the lines that hold `wordIndexes`, such as one run's misses, adjacent ones together. */
export function getLineRangesOfWords(
  parsedText: ParsedText,
  wordIndexes: readonly number[],
): IndexRange[] {
  return groupAdjacentIndexes(
    wordIndexes.flatMap((index) => parsedText.words[index]?.lineIndex ?? []),
  );
}

export function getOftenMissedIndexes(mastery: Mastery, parsedText: ParsedText): Set<number> {
  return new Set(listLineProgress(mastery, parsedText).flatMap((line) => line.oftenMissedIndexes));
}
