import { buildRound } from './buildRound';
import { getRoundEvidence } from '../getRoundEvidence';
import { recordPeek, recordReveal } from '../round';
import { recordTypedAnswers } from '../typedAnswers';

const FINISHED = { isFinished: true, reportedCount: 0 };
const UNFINISHED = { isFinished: false, reportedCount: 0 };

it('reports the whole passage of a finished round without outcomes', () => {
  expect(getRoundEvidence(buildRound(), FINISHED)).toEqual({
    practicedRanges: [{ start: 0, end: 4 }],
    recalledIndexes: [],
    missedIndexes: [],
  });
});

it('reports only the answered words of an unfinished round', () => {
  const round = recordTypedAnswers(buildRound(), ['o', 'x']);

  expect(getRoundEvidence(round, UNFINISHED)).toEqual({
    practicedRanges: [{ start: 0, end: 2 }],
    recalledIndexes: [0],
    missedIndexes: [1],
  });
});

it('counts a revealed word as missed', () => {
  expect(getRoundEvidence(recordReveal(buildRound(), 2), FINISHED).missedIndexes).toEqual([2]);
});

it('counts a correct answer after a peek as neither recalled nor missed', () => {
  const round = recordTypedAnswers(recordPeek(buildRound()), ['o']);

  expect(getRoundEvidence(round, FINISHED)).toMatchObject({
    recalledIndexes: [],
    missedIndexes: [],
  });
});

it('leaves out the first reportedCount outcomes', () => {
  const round = recordTypedAnswers(buildRound(), ['x', 'x']);

  expect(getRoundEvidence(round, { ...FINISHED, reportedCount: 1 }).missedIndexes).toEqual([1]);
});
