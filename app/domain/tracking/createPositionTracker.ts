import { createRunFinder, type Position } from './createRunFinder';
import { createWordBuffer, type TranscriptUpdate } from './createWordBuffer';
import type { Passage } from '../scoring/createTextLattice';
import { preparePassage, restoreMatch } from '../scoring/preparePassage';
import type { Span } from '../spokenForms/types';
import { listIndexes } from '../text/ranges';

/** The latest words of an open segment, which the recognizer may still revise. */
const REVISABLE_WORD_COUNT = 12;

/** An immutable snapshot. Indexes refer to the whole text. */
export interface TrackedPosition {
  /** The next expected word, or `wordRange.end` after the last word. */
  nextWordIndex: number;
  /** The words that were said. Skipped words are not among them. */
  spokenIndexes: Pick<ReadonlySet<number>, 'has'>;
}

function listTextIndexes(matches: readonly Span[]): number[] {
  return matches.flatMap(({ textStart, textEnd }) =>
    listIndexes({ start: textStart, end: textEnd }),
  );
}

/**
 * Returns a function that follows a speaker through `passage`, one transcript update at a time.
 *
 * Each update aligns only the latest words again, which undoes whatever a revised partial result
 * had matched. Older words are committed and never read again, so the cost of an update does not
 * grow with the segment.
 */
export function createPositionTracker(
  passage: Passage,
): (update: TranscriptUpdate) => TrackedPosition {
  const { text, prepareTranscript } = preparePassage(passage);
  const findRun = createRunFinder(text);
  const buffer = createWordBuffer();
  const { start } = passage.wordRange;

  /** The order in which each text word was committed, which lets snapshots share this map. */
  const commitOrders = new Map<number, number>();
  /** `heardEnd` counts from the first uncommitted word, so it is negative after unmatched words. */
  let committedPosition: Position = { textEnd: 0, heardEnd: 0 };

  function alignWords(words: readonly string[]): Span[] {
    const prepared = prepareTranscript(words);
    const { heard } = prepared;
    const matches: Span[] = [];
    let heardIndex = 0;
    while (heardIndex < heard.terms.length) {
      const run = findRun(heard, heardIndex, matches.at(-1) ?? committedPosition);
      matches.push(...run);
      heardIndex = run.at(-1)?.heardEnd ?? heardIndex + 1;
    }
    return matches.map((match) => restoreMatch(match, prepared));
  }

  /** Commits the first `olderCount` buffered words, or fewer if that would divide a match. */
  function commitWords(olderCount: number, matches: readonly Span[]): void {
    const firstOpenMatch = matches.find(({ heardEnd }) => heardEnd > olderCount);
    const wordCount = Math.min(olderCount, firstOpenMatch?.heardStart ?? olderCount);
    if (wordCount <= 0) return;

    const olderMatches = matches.filter(({ heardEnd }) => heardEnd <= wordCount);
    for (const index of listTextIndexes(olderMatches)) {
      if (!commitOrders.has(index)) commitOrders.set(index, commitOrders.size);
    }
    const { textEnd, heardEnd } = olderMatches.at(-1) ?? committedPosition;
    committedPosition = { textEnd, heardEnd: heardEnd - wordCount };
    buffer.removeFirst(wordCount);
  }

  return (update) => {
    const words = buffer.update(update);
    const matches = alignWords(words);
    const { textEnd } = matches.at(-1) ?? committedPosition;
    const openIndexes = new Set(listTextIndexes(matches));
    const committedCount = commitOrders.size;
    commitWords(words.length - REVISABLE_WORD_COUNT, matches);

    const has = (wordIndex: number) =>
      openIndexes.has(wordIndex - start) ||
      (commitOrders.get(wordIndex - start) ?? Infinity) < committedCount;
    return { nextWordIndex: start + textEnd, spokenIndexes: { has } };
  };
}
