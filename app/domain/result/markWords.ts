import type { RecitationResult } from '../library/LibraryEntry';
import { groupAdjacentIndexes } from '../mastery/groupAdjacentIndexes';
import { computeScorePct } from '../scoring/computeScorePct';
import { getRangeLength, listIndexes } from '../text/ranges';
import type { IndexRange } from '../text/types';

const CONTEXT_WORD_COUNT = 3;

/** The ops of a run, indexed by word, with its corrections applied. */
export interface WordMarks {
  reachedRange: IndexRange;
  notReachedRange: IndexRange | null;
  /** Includes `notReachedRange`. */
  droppedIndexes: ReadonlySet<number>;
  /** Excludes `correctedIndexes`. */
  substitutedIndexes: ReadonlySet<number>;
  correctedIndexes: ReadonlySet<number>;
  hintedIndexes: ReadonlySet<number>;
  /** What was heard for each substituted or corrected word. */
  heardByIndex: ReadonlyMap<number, string>;
  /** The extra words before each word. Those after the last reached one are at `reachedRange.end`. */
  extrasByIndex: ReadonlyMap<number, readonly string[]>;
  extraCount: number;
}

export function markWords({ recitation, detail }: Omit<RecitationResult, 'body'>): WordMarks {
  const { start, end } = recitation.wordRange;
  const reachedEnd = detail.notReachedIndex ?? end;
  const correctedIndexes = new Set(detail.correctedIndexes);
  const droppedIndexes = new Set<number>();
  const heardByIndex = new Map<number, string>();
  const extrasByIndex = new Map<number, string[]>();

  for (const { type, index, heard } of detail.ops) {
    if (type === 'drop') droppedIndexes.add(index);
    if (type === 'sub') heardByIndex.set(index, heard ?? '');
    if (type === 'extra') {
      const followingIndex = Math.min(index, reachedEnd);
      const extras = extrasByIndex.get(followingIndex) ?? [];
      extras.push(heard ?? '');
      extrasByIndex.set(followingIndex, extras);
    }
  }

  return {
    reachedRange: { start, end: reachedEnd },
    notReachedRange: reachedEnd < end ? { start: reachedEnd, end } : null,
    droppedIndexes,
    substitutedIndexes: new Set(
      [...heardByIndex.keys()].filter((index) => !correctedIndexes.has(index)),
    ),
    correctedIndexes,
    hintedIndexes: new Set(detail.hintedIndexes),
    heardByIndex,
    extrasByIndex,
    extraCount: detail.ops.filter(({ type }) => type === 'extra').length,
  };
}

/** A long text can round to 100% with a miss, so the score cannot answer this. */
export function isWordPerfect({ droppedIndexes, substitutedIndexes }: WordMarks): boolean {
  return droppedIndexes.size + substitutedIndexes.size === 0;
}

/** Returns the hinted words, and the missed words that the speaker reached. */
export function listWeakIndexes(marks: WordMarks): number[] {
  const missedIndexes = [...marks.droppedIndexes, ...marks.substitutedIndexes];
  return [
    ...missedIndexes.filter((index) => index < marks.reachedRange.end),
    ...marks.hintedIndexes,
  ];
}

/** Returns the weak and corrected words, and optionally the extras, with a few words around them. */
export function getMissRanges(marks: WordMarks, includesExtras: boolean): IndexRange[] {
  const { reachedRange, correctedIndexes, extrasByIndex } = marks;
  const markedIndexes = [
    ...listWeakIndexes(marks).filter((index) => index < reachedRange.end),
    ...correctedIndexes,
    ...(includesExtras ? extrasByIndex.keys() : []),
  ];
  return groupAdjacentIndexes(
    markedIndexes.flatMap((index) =>
      listIndexes({
        start: Math.max(reachedRange.start, index - CONTEXT_WORD_COUNT),
        end: Math.min(reachedRange.end, index + CONTEXT_WORD_COUNT + 1),
      }),
    ),
  );
}

export function computeRangeScorePct(marks: WordMarks, wordRange: IndexRange): number {
  const matchedIndexes = listIndexes(wordRange).filter(
    (index) => !marks.droppedIndexes.has(index) && !marks.substitutedIndexes.has(index),
  );
  return computeScorePct(matchedIndexes.length, getRangeLength(wordRange));
}
