import type { WordOp } from '../../records/recitation';
import { getRecitationEvidence } from '../getRecitationEvidence';

const perfectRun = {
  wordRange: { start: 10, end: 14 },
  ops: [],
  hiddenIndexes: [10, 11, 12, 13],
  hintedIndexes: [],
  notReachedIndex: null,
};
const drop: WordOp = { index: 13, type: 'drop', heard: null };

describe('getRecitationEvidence', () => {
  it('counts dropped and substituted words as missed', () => {
    const ops: WordOp[] = [{ index: 11, type: 'sub', heard: 'other' }, drop];

    expect(getRecitationEvidence({ ...perfectRun, ops })).toEqual({
      practicedRanges: [{ start: 10, end: 14 }],
      recalledIndexes: [10, 12],
      missedIndexes: [11, 13],
    });
  });

  it('counts a hinted word as missed although it was said', () => {
    expect(getRecitationEvidence({ ...perfectRun, hintedIndexes: [12] }).missedIndexes).toEqual([
      12,
    ]);
  });

  it('ignores extra words', () => {
    const ops: WordOp[] = [{ index: 11, type: 'extra', heard: 'um' }];

    expect(getRecitationEvidence({ ...perfectRun, ops }).missedIndexes).toEqual([]);
  });

  it('takes no evidence from visible words', () => {
    const evidence = getRecitationEvidence({ ...perfectRun, ops: [drop], hiddenIndexes: [11] });

    expect(evidence).toMatchObject({ recalledIndexes: [11], missedIndexes: [] });
  });

  it('takes no evidence from words that were not reached', () => {
    expect(getRecitationEvidence({ ...perfectRun, ops: [drop], notReachedIndex: 13 })).toEqual({
      practicedRanges: [{ start: 10, end: 13 }],
      recalledIndexes: [10, 11, 12],
      missedIndexes: [],
    });
  });
});
