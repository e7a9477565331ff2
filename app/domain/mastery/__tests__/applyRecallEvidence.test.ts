import { applyPasses, buildBody, DAY_1, DAY_2, type Pass } from './builders';
import { parseText } from '../../text/parseText';

const parsedText = parseText('Good evening all.');

function listAttempts(passes: Pass[]): string[] {
  return Object.values(applyPasses(parsedText, passes).lines).flatMap(({ attempts }) => attempts);
}

describe('applyRecallEvidence', () => {
  it('keeps the last 20 attempts of a day', () => {
    expect(listAttempts(new Array<Pass>(30).fill({ date: DAY_1 }))).toHaveLength(20);
  });

  it('keeps a miss through any number of attempts that test no word', () => {
    const untestedPasses = new Array<Pass>(30).fill({ date: DAY_1, hiddenIndexes: [] });

    expect(listAttempts([{ date: DAY_1, missedIndexes: [1] }, ...untestedPasses])).toEqual([
      'rmr',
      '---',
    ]);
  });

  it('keeps at most 200 lines that are no longer in the text', () => {
    const earlierMastery = applyPasses(parseText(buildBody(60)), [{ date: DAY_1 }]);

    const { lines } = applyPasses(parsedText, [{ date: DAY_2 }], earlierMastery);

    expect(Object.keys(lines)).toHaveLength(201);
  });
});
