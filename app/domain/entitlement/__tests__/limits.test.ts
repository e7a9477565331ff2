import { getRemainingRecitationCount, getRemainingTextCount } from '../limits';

describe('getRemainingTextCount', () => {
  it.each([
    { textCount: 0, expectedCount: 5 },
    { textCount: 4, expectedCount: 1 },
    { textCount: 5, expectedCount: 0 },
  ])(
    'returns $expectedCount for $textCount texts on the free plan',
    ({ textCount, expectedCount }) => {
      expect(getRemainingTextCount({ isPaid: false, textCount })).toBe(expectedCount);
    },
  );

  it('returns 0 when a plan lapsed with seven texts', () => {
    expect(getRemainingTextCount({ isPaid: false, textCount: 7 })).toBe(0);
  });

  it('returns Infinity on a paid plan', () => {
    expect(getRemainingTextCount({ isPaid: true, textCount: 7 })).toBe(Infinity);
  });
});

describe('getRemainingRecitationCount', () => {
  it.each([
    { freeRecitationsUsed: 0, expectedCount: 10 },
    { freeRecitationsUsed: 9, expectedCount: 1 },
    { freeRecitationsUsed: 10, expectedCount: 0 },
  ])(
    'returns $expectedCount after $freeRecitationsUsed free recitations',
    ({ freeRecitationsUsed, expectedCount }) => {
      expect(getRemainingRecitationCount({ isPaid: false, freeRecitationsUsed })).toBe(
        expectedCount,
      );
    },
  );

  it('ignores freeRecitationsUsed on a paid plan', () => {
    expect(getRemainingRecitationCount({ isPaid: true, freeRecitationsUsed: 10 })).toBe(Infinity);
  });
});
