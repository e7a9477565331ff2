import { applyPasses, buildBody, DAY_1, DAY_2, type Pass } from './builders';
import { parseText } from '../../text/parseText';
import { getLineRangesOfWords, getOftenMissedIndexes, getWeakLineRanges } from '../weakLines';

const parsedText = parseText(buildBody(2));
const miss = { date: DAY_1, missedIndexes: [12] };
const recall = { date: DAY_2 };

describe('getWeakLineRanges', () => {
  it('returns the lines with a miss, adjacent ones together', () => {
    const mastery = applyPasses(parsedText, [{ date: DAY_1, missedIndexes: [12, 25, 71] }]);

    expect(getWeakLineRanges(mastery, parsedText)).toEqual([
      { start: 1, end: 3 },
      { start: 7, end: 8 },
    ]);
  });

  it('drops a line once its missed word is recalled', () => {
    const mastery = applyPasses(parsedText, [miss, { date: DAY_1, hiddenIndexes: [12] }]);

    expect(getWeakLineRanges(mastery, parsedText)).toEqual([]);
  });

  it('keeps a line whose missed word was visible in the next pass', () => {
    const mastery = applyPasses(parsedText, [miss, { date: DAY_2, hiddenIndexes: [11, 13] }]);

    expect(getWeakLineRanges(mastery, parsedText)).toEqual([{ start: 1, end: 2 }]);
  });
});

describe('getLineRangesOfWords', () => {
  it('groups the lines of unordered word indexes', () => {
    expect(getLineRangesOfWords(parsedText, [99, 3, 15, 4])).toEqual([
      { start: 0, end: 2 },
      { start: 9, end: 10 },
    ]);
  });
});

describe('getOftenMissedIndexes', () => {
  it.each<[string, number[], Pass[]]>([
    ['one miss', [], [miss]],
    ['two misses', [12], [miss, miss]],
    ['two misses and a recall', [], [miss, miss, recall]],
    ['five misses and a recall', [12], [miss, miss, miss, miss, miss, recall]],
    ['five misses and two recalls', [], [miss, miss, miss, miss, miss, recall, recall]],
  ])('after %s returns %j', (_description, expectedIndexes, passes) => {
    expect([...getOftenMissedIndexes(applyPasses(parsedText, passes), parsedText)]).toEqual(
      expectedIndexes,
    );
  });
});
