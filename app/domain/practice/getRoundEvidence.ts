import type { Round } from './round';
import type { RecallEvidence } from '../mastery/applyRecallEvidence';
import { groupAdjacentIndexes } from '../mastery/groupAdjacentIndexes';

interface EvidenceOptions {
  /** A finished round practiced its whole passage; any other, only the words with an outcome. */
  isFinished: boolean;
  /** The number of leading outcomes to leave out, because they were reported before. */
  reportedCount: number;
}

export function getRoundEvidence(
  round: Round,
  { isFinished, reportedCount }: EvidenceOptions,
): RecallEvidence {
  const { outcomes, options } = round;
  const wordIndexes = [...outcomes.keys()].slice(reportedCount);
  return {
    practicedRanges: isFinished ? options.wordRanges : groupAdjacentIndexes(wordIndexes),
    recalledIndexes: wordIndexes.filter((index) => outcomes.get(index) === 'recalled'),
    missedIndexes: wordIndexes.filter(
      (index) => outcomes.get(index) === 'missed' || outcomes.get(index) === 'revealed',
    ),
  };
}
