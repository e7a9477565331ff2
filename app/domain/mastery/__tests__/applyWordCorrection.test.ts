import { applyPasses, DAY_1, DAY_2, DAY_3 } from './builders';
import { parseText } from '../../text/parseText';
import { applyWordCorrection } from '../applyWordCorrection';
import { getLineLevels } from '../masteryLevels';
import { getWeakLineRanges } from '../weakLines';

const parsedText = parseText('Good evening all. Please welcome Siobhan.');
const mastery = applyPasses(parsedText, [{ date: DAY_1 }, { date: DAY_2, missedIndexes: [5] }]);
const correction = { parsedText, wordIndex: 5, isCorrected: true, recitedOn: DAY_2 };

describe('applyWordCorrection', () => {
  it('resolves the miss', () => {
    expect(getWeakLineRanges(applyWordCorrection(mastery, correction), parsedText)).toEqual([]);
  });

  it('turns the attempt into a clean recall', () => {
    expect(getLineLevels(mastery, parsedText)[1]).toBe('learning');
    expect(getLineLevels(applyWordCorrection(mastery, correction), parsedText)[1]).toBe('mastered');
  });

  it('restores the record when it is turned off', () => {
    const corrected = applyWordCorrection(mastery, correction);

    expect(applyWordCorrection(corrected, { ...correction, isCorrected: false })).toEqual(mastery);
  });

  it.each([true, false])('ignores a visible word when isCorrected is %s', (isCorrected) => {
    const visible = applyPasses(parsedText, [{ date: DAY_2, hiddenIndexes: [3, 4] }]);

    expect(applyWordCorrection(visible, { ...correction, isCorrected })).toBe(visible);
  });

  it('leaves a miss of a later day', () => {
    const missedAgain = applyPasses(parsedText, [{ date: DAY_3, missedIndexes: [5] }], mastery);

    expect(applyWordCorrection(missedAgain, correction)).toBe(missedAgain);
  });
});
