import fc from 'fast-check';

import { HIDING_MODES } from '../../records/fields';
import { parseText } from '../../text/parseText';
import { getWholeWordRange } from '../../text/ranges';
import { createMask, type MaskOptions } from '../createMask';

/** Four lines of five words. */
const POEM =
  'The river runs to sea\nThe swallow flies to Spain\nThe winter turns to spring\nAnd I am with you';
const PARAMETERS = { seed: 1845, numRuns: 200 };
const densityArbitrary = fc.integer({ min: 10, max: 90 });

function listHiddenIndexes(options: Partial<MaskOptions>, body = POEM): number[] {
  const parsedText = parseText(body);
  return [
    ...createMask({
      parsedText,
      locale: 'en-US',
      wordRanges: [getWholeWordRange(parsedText)],
      mode: 'randomWords',
      densityPct: 50,
      round: 1,
      seed: 7,
      ...options,
    }),
  ];
}

describe.each(HIDING_MODES)('createMask in %s mode', (mode) => {
  it('gives the same mask for the same options', () => {
    expect(listHiddenIndexes({ mode })).toEqual(listHiddenIndexes({ mode }));
  });

  it('iterates in reading order', () => {
    const hiddenIndexes = listHiddenIndexes({ mode, round: 3 });
    expect(hiddenIndexes).toEqual([...hiddenIndexes].sort((left, right) => left - right));
  });

  it('hides nothing outside wordRanges', () => {
    const wordRanges = [
      { start: 15, end: 20 },
      { start: 0, end: 5 },
    ];
    const hiddenIndexes = listHiddenIndexes({ mode, wordRanges, densityPct: 90, round: 5 });
    expect(hiddenIndexes.filter((index) => index >= 5 && index < 15)).toEqual([]);
  });

  it('hides the only word of a text', () => {
    expect(listHiddenIndexes({ mode, densityPct: 10 }, 'Cheers')).toEqual([0]);
  });

  it('is empty without wordRanges', () => {
    expect(listHiddenIndexes({ mode, wordRanges: [] })).toEqual([]);
  });
});

describe.each(['randomWords', 'fillBlanks'] as const)('createMask density in %s mode', (mode) => {
  it.each([
    [10, 2],
    [50, 10],
    [90, 18],
  ])('hides %i%% of 20 words', (densityPct, expectedCount) => {
    expect(listHiddenIndexes({ mode, densityPct })).toHaveLength(expectedCount);
  });

  it.each([
    [10, 1],
    [90, 2],
  ])('hides some but not all of three words at %i%%', (densityPct, expectedCount) => {
    expect(listHiddenIndexes({ mode, densityPct }, 'Veni vidi vici')).toHaveLength(expectedCount);
  });

  it('only adds words when densityPct rises', () => {
    fc.assert(
      fc.property(fc.integer(), densityArbitrary, densityArbitrary, (seed, first, second) => {
        const lowerMask = listHiddenIndexes({ mode, seed, densityPct: Math.min(first, second) });
        const higherMask = listHiddenIndexes({ mode, seed, densityPct: Math.max(first, second) });
        expect(higherMask).toEqual(expect.arrayContaining(lowerMask));
      }),
      PARAMETERS,
    );
  });

  it.each([{ round: 2 }, { seed: 8 }])('hides other words with %j', (options) => {
    expect(listHiddenIndexes({ mode, ...options })).not.toEqual(listHiddenIndexes({ mode }));
  });
});

describe('firstLetter mask', () => {
  it('holds every word', () => {
    expect(listHiddenIndexes({ mode: 'firstLetter' }, 'I came home')).toEqual([0, 1, 2]);
  });

  it('leaves the first character of each Chinese phrase visible', () => {
    expect(listHiddenIndexes({ mode: 'firstLetter' }, '君不见，黄河水。')).toEqual([1, 2, 4, 5]);
  });
});

describe('wholeLines mask', () => {
  const body = 'one\ntwo\nthree\nfour\nfive';

  it.each([
    [1, [1, 3]],
    [2, [0, 2, 4]],
    [3, [1, 3]],
  ])('hides alternate lines in round %i', (round, expectedIndexes) => {
    expect(listHiddenIndexes({ mode: 'wholeLines', round }, body)).toEqual(expectedIndexes);
  });

  it('alternates among scattered lines', () => {
    const wordRanges = [0, 2, 4].map((start) => ({ start, end: start + 1 }));
    expect(listHiddenIndexes({ mode: 'wholeLines', wordRanges }, body)).toEqual([2]);
  });

  it.each([1, 2])('hides a single line in round %i', (round) => {
    expect(listHiddenIndexes({ mode: 'wholeLines', round }, 'To the bride')).toEqual([0, 1, 2]);
  });
});

describe('fillBlanks mask', () => {
  it('blanks every content word before any function word', () => {
    expect(listHiddenIndexes({ mode: 'fillBlanks', densityPct: 45 })).toEqual([
      1, 2, 4, 6, 7, 9, 11, 12, 14,
    ]);
  });
});

describe('progressive mask', () => {
  it.each([
    [1, 4],
    [2, 8],
    [3, 12],
    [4, 16],
    [5, 20],
    [6, 20],
  ])('in round %i hides %i of 20 words', (round, expectedCount) => {
    expect(listHiddenIndexes({ mode: 'progressive', round })).toHaveLength(expectedCount);
  });

  it('contains the mask of the previous round', () => {
    fc.assert(
      fc.property(fc.integer(), fc.integer({ min: 1, max: 5 }), (seed, round) => {
        expect(listHiddenIndexes({ mode: 'progressive', seed, round: round + 1 })).toEqual(
          expect.arrayContaining(listHiddenIndexes({ mode: 'progressive', seed, round })),
        );
      }),
      PARAMETERS,
    );
  });
});

describe('createMask validation', () => {
  it.each([
    [{ densityPct: 95 }, 'densityPct must be between 10 and 90, received 95'],
    [{ round: 0 }, 'round must be a positive integer, received 0'],
  ])('throws for %j', (options, expectedMessage) => {
    expect(() => listHiddenIndexes(options)).toThrow(expectedMessage);
  });
});
