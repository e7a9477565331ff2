import { applyPasses, buildBody, DAY_1, DAY_2, DAY_3, type Pass } from './builders';
import { masterySchema } from '../../records/mastery';
import { parseText } from '../../text/parseText';
import { getLineLevels, getSectionLevels } from '../masteryLevels';

const parsedText = parseText(buildBody(2));
const twoCleanDays = [{ date: DAY_1 }, { date: DAY_2 }];

describe('getLineLevels', () => {
  it.each<[string, string, Pass[]]>([
    ['new', 'no practice', []],
    ['new', 'practice of other lines', [{ date: DAY_1, wordRange: { start: 10, end: 50 } }]],
    ['learning', 'one clean recall', [{ date: DAY_1 }]],
    ['learning', 'two clean recalls on one day', [{ date: DAY_1 }, { date: DAY_1 }]],
    ['mastered', 'clean recalls on two days', twoCleanDays],
    [
      'learning',
      'a second day with every word visible',
      [{ date: DAY_1 }, { date: DAY_2, hiddenIndexes: [] }],
    ],
    [
      'learning',
      'a second day with five words hidden',
      [{ date: DAY_1 }, { date: DAY_2, hiddenIndexes: [0, 1, 2, 3, 4] }],
    ],
    [
      'mastered',
      'a second day with six words hidden',
      [{ date: DAY_1 }, { date: DAY_2, hiddenIndexes: [0, 1, 2, 3, 4, 5] }],
    ],
    [
      'mastered',
      'a second day with one miss',
      [{ date: DAY_1 }, { date: DAY_2, missedIndexes: [3] }],
    ],
    [
      'learning',
      'a second day with two misses',
      [{ date: DAY_1 }, { date: DAY_2, missedIndexes: [3, 4] }],
    ],
    ['mastered', 'two later misses', [...twoCleanDays, { date: DAY_3, missedIndexes: [3, 4] }]],
    [
      'learning',
      'three later misses',
      [...twoCleanDays, { date: DAY_3, missedIndexes: [3, 4, 5] }],
    ],
    [
      'mastered',
      'a recall that follows a lapse',
      [...twoCleanDays, { date: DAY_3, missedIndexes: [3, 4, 5] }, { date: DAY_3 }],
    ],
  ])('rates a ten-word line as %s after %s', (expectedLevel, _description, passes) => {
    expect(getLineLevels(applyPasses(parsedText, passes), parsedText)[0]).toBe(expectedLevel);
  });

  it('lapses a one-word line on one miss', () => {
    const oneWordText = parseText('Cheers!');
    const mastery = applyPasses(oneWordText, [
      ...twoCleanDays,
      { date: DAY_3, missedIndexes: [0] },
    ]);

    expect(getLineLevels(mastery, oneWordText)).toEqual(['learning']);
  });
});

describe('getSectionLevels', () => {
  it('returns the level and word count of each section', () => {
    const mastery = applyPasses(parsedText, [{ date: DAY_1, wordRange: { start: 0, end: 10 } }]);

    expect(getSectionLevels(mastery, parsedText)).toEqual([
      { level: 'learning', wordCount: 50 },
      { level: 'new', wordCount: 50 },
    ]);
  });

  it.each([
    ['mastered', 'four', [0, 1]],
    ['learning', 'three', [0, 1, 10, 11]],
  ])('is %s with %s of five lines mastered', (expectedLevel, _lineCount, missedIndexes) => {
    const mastery = applyPasses(parsedText, [{ date: DAY_1 }, { date: DAY_2, missedIndexes }]);

    expect(getSectionLevels(mastery, parsedText)[0]?.level).toBe(expectedLevel);
  });

  it('is learning while a line is new', () => {
    const passes = twoCleanDays.map((pass) => ({ ...pass, wordRange: { start: 0, end: 40 } }));

    expect(getSectionLevels(applyPasses(parsedText, passes), parsedText)[0]?.level).toBe(
      'learning',
    );
  });
});

describe('line keys', () => {
  const mastery = applyPasses(parseText("We met in the café. It's raining again."), twoCleanDays);

  it.each([
    ["Good evening all. We met in the café. It's raining again.", ['new', 'mastered', 'mastered']],
    ["We met in the park. It's raining again.", ['new', 'mastered']],
    ['IT’S raining, again! We met in the cafe.', ['mastered', 'mastered']],
  ])('keep the mastery of unchanged lines in "%s"', (editedBody, expectedLevels) => {
    expect(getLineLevels(mastery, parseText(editedBody))).toEqual(expectedLevels);
  });

  it('separate the occurrences of a refrain', () => {
    const refrainText = parseText('Let it ring. Go tell them. Let it ring.');
    const refrainMastery = applyPasses(refrainText, [
      { date: DAY_1, wordRange: { start: 0, end: 3 } },
    ]);

    expect(getLineLevels(refrainMastery, refrainText)).toEqual(['learning', 'new', 'new']);
  });

  it('use the FNV-1a hash that stored records depend on', () => {
    const { lines } = applyPasses(parseText('Foobar'), [{ date: DAY_1 }]);

    expect(Object.keys(lines)).toEqual([`${(0xbf9cf968).toString(36)}.0`]);
  });

  it('are accepted by the record schema', () => {
    expect(masterySchema.parse(mastery)).toEqual(mastery);
  });
});
