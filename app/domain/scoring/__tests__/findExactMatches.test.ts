import fc from 'fast-check';

import { findExactMatches } from '../findExactMatches';

const OPTIONS = { seed: 20270108, numRuns: 100 };

function computeLcsLength(left: readonly string[], right: readonly string[]): number {
  let row = new Array<number>(right.length + 1).fill(0);
  for (const word of left) {
    const nextRow = [0];
    for (const [index, otherWord] of right.entries()) {
      const diagonal = (row[index] ?? 0) + Number(word === otherWord);
      nextRow.push(Math.max(diagonal, row[index + 1] ?? 0, nextRow[index] ?? 0));
    }
    row = nextRow;
  }
  return row.at(-1) ?? 0;
}

it('finds as many exact matches as the full matrix', () => {
  const keys = fc.array(fc.constantFrom('a', 'b', 'c', 'd'), { maxLength: 150, size: 'max' });
  fc.assert(
    fc.property(keys, keys, (textKeys, heardKeys) => {
      expect(findExactMatches(textKeys, heardKeys)).toHaveLength(
        computeLcsLength(textKeys, heardKeys),
      );
    }),
    OPTIONS,
  );
});

describe('a text of 9,000 words', () => {
  const keys = Array.from({ length: 9000 }, (_, index) => String(index));

  it.each([
    ['a full recitation', keys, 9000],
    ['a skipped middle', [...keys.slice(0, 2000), ...keys.slice(6000)], 5000],
    [
      'an ending recited in the middle',
      [...keys.slice(0, 4450), ...keys.slice(8900), ...keys.slice(4450, 8900)],
      8900,
    ],
  ])('has every possible match in %s', (_, heardKeys, expectedCount) => {
    const equalMatches = findExactMatches(keys, heardKeys).filter(
      ({ textStart, heardStart }) => keys[textStart] === heardKeys[heardStart],
    );
    expect(equalMatches).toHaveLength(expectedCount);
  });
});
