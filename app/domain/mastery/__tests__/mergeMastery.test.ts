import fc from 'fast-check';

import { applyPasses, DAY_1, DAY_2, DAY_3 } from './builders';
import { parseText } from '../../text/parseText';
import { getLineLevels } from '../masteryLevels';
import { mergeMastery } from '../mergeMastery';
import { getWeakLineRanges } from '../weakLines';

const parsedText = parseText('Good evening all. Please sit down.');
const firstLine = { start: 0, end: 3 };
const secondLine = { start: 3, end: 6 };

const passArbitrary = fc.record({
  date: fc.constantFrom(DAY_1, DAY_2, DAY_3),
  wordRange: fc.constantFrom(firstLine, secondLine),
  missedIndexes: fc.array(fc.nat(5), { maxLength: 2 }),
});
const masteryArbitrary = fc.array(passArbitrary).map((passes) => applyPasses(parsedText, passes));

describe('mergeMastery', () => {
  it('unites the lines of both records', () => {
    const local = applyPasses(parsedText, [{ date: DAY_1, wordRange: firstLine }]);
    const imported = applyPasses(parsedText, [{ date: DAY_1, wordRange: secondLine }]);

    expect(getLineLevels(mergeMastery(local, imported), parsedText)).toEqual([
      'learning',
      'learning',
    ]);
  });

  it('unites the clean days of a line', () => {
    const local = applyPasses(parsedText, [{ date: DAY_1 }]);
    const imported = applyPasses(parsedText, [{ date: DAY_2 }]);

    expect(getLineLevels(mergeMastery(local, imported), parsedText)).toEqual([
      'mastered',
      'mastered',
    ]);
  });

  it('does not restore a resolved miss from an older backup', () => {
    const imported = applyPasses(parsedText, [{ date: DAY_1, missedIndexes: [1] }]);
    const local = applyPasses(parsedText, [{ date: DAY_2 }], imported);

    expect(getWeakLineRanges(mergeMastery(local, imported), parsedText)).toEqual([]);
  });

  it('leaves a record that is merged with itself unchanged', () => {
    const property = fc.property(masteryArbitrary, (mastery) => {
      expect(mergeMastery(mastery, mastery)).toEqual(mastery);
    });
    fc.assert(property, { seed: 1 });
  });

  it('changes nothing on a second import', () => {
    const property = fc.property(masteryArbitrary, masteryArbitrary, (local, imported) => {
      const merged = mergeMastery(local, imported);
      expect(mergeMastery(merged, imported)).toEqual(merged);
    });
    fc.assert(property, { seed: 2 });
  });
});
