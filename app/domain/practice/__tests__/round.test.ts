import { buildRound } from './buildRound';
import {
  getCurrentWordIndex,
  isRoundComplete,
  recordAnswer,
  recordPeek,
  recordReveal,
} from '../round';

describe('getCurrentWordIndex', () => {
  it('returns the first hidden word', () => {
    const round = buildRound('One two. Three four.', { mode: 'wholeLines' });

    expect(getCurrentWordIndex(round)).toBe(2);
  });

  it('skips a word that was revealed ahead of its turn', () => {
    const round = recordAnswer(recordReveal(buildRound(), 1), 0, true);

    expect(getCurrentWordIndex(round)).toBe(2);
  });

  it('returns null after the last word', () => {
    expect(getCurrentWordIndex(recordReveal(buildRound('one'), 0))).toBeNull();
  });
});

describe('recordAnswer', () => {
  it('keeps the first outcome of a word', () => {
    const round = recordAnswer(recordAnswer(buildRound(), 0, false), 0, true);

    expect(round.outcomes.get(0)).toBe('missed');
  });

  it('ignores a word that is not hidden', () => {
    const round = buildRound('One two. Three four.', { mode: 'wholeLines' });

    expect(recordAnswer(round, 0, true)).toBe(round);
  });
});

describe('recordPeek', () => {
  it.each([
    { wordIndex: 0, isCorrect: true, expectedOutcome: 'peeked' },
    { wordIndex: 29, isCorrect: true, expectedOutcome: 'peeked' },
    { wordIndex: 30, isCorrect: true, expectedOutcome: 'recalled' },
    { wordIndex: 0, isCorrect: false, expectedOutcome: 'missed' },
  ])(
    'gives $expectedOutcome for wordIndex $wordIndex when isCorrect is $isCorrect',
    ({ wordIndex, isCorrect, expectedOutcome }) => {
      const round = recordAnswer(recordPeek(buildRound('word '.repeat(40))), wordIndex, isCorrect);

      expect(round.outcomes.get(wordIndex)).toBe(expectedOutcome);
    },
  );

  it('covers the next displayed words across a gap between ranges', () => {
    const wordRanges = [
      { start: 0, end: 2 },
      { start: 90, end: 92 },
    ];

    const round = recordPeek(buildRound('word '.repeat(100), { wordRanges }));

    expect([...round.peekedIndexes]).toEqual([0, 1, 90, 91]);
  });
});

describe('isRoundComplete', () => {
  it('is true when every hidden word has an outcome', () => {
    const round = recordReveal(recordAnswer(buildRound('one two'), 0, true), 1);

    expect(isRoundComplete(round)).toBe(true);
  });

  it('is false for an empty mask', () => {
    expect(isRoundComplete(buildRound('月'))).toBe(false);
  });
});
