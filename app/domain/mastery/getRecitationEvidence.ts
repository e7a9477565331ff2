import type { RecallEvidence } from './applyRecallEvidence';
import type { WordOp } from '../records/recitation';
import { listIndexes } from '../text/ranges';
import type { IndexRange } from '../text/types';

interface ScoredRun {
  wordRange: IndexRange;
  /** With or without the `match` ops. */
  ops: readonly WordOp[];
  /** The words that were hidden when the run started. In the blank view, that is every word. */
  hiddenIndexes: Iterable<number>;
  hintedIndexes: Iterable<number>;
  notReachedIndex: number | null;
}

/** Visible words and words that the speaker did not reach are no evidence. */
export function getRecitationEvidence(run: ScoredRun): RecallEvidence {
  const hiddenIndexes = new Set(run.hiddenIndexes);
  const failedIndexes = new Set(run.hintedIndexes);
  for (const { type, index } of run.ops) {
    if (type === 'drop' || type === 'sub') failedIndexes.add(index);
  }

  const reachedRange = {
    start: run.wordRange.start,
    end: run.notReachedIndex ?? run.wordRange.end,
  };
  const testedIndexes = listIndexes(reachedRange).filter((index) => hiddenIndexes.has(index));
  return {
    practicedRanges: [reachedRange],
    recalledIndexes: testedIndexes.filter((index) => !failedIndexes.has(index)),
    missedIndexes: testedIndexes.filter((index) => failedIndexes.has(index)),
  };
}
