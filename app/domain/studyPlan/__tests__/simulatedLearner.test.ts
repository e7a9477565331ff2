import { generateProse } from '@dev/demo/generateProse';

import { buildInput, simulateLearner } from './learner';
import { getSectionLevels } from '../../mastery/masteryLevels';
import { listTodaySteps } from '../listTodaySteps';

const body = generateProse(20_400);

it('generates a text of at least 3,300 words', () => {
  expect(buildInput(body, 12).parsedText.words.length).toBeGreaterThanOrEqual(3300);
});

describe.each([
  ['a paid plan', {}],
  ['the free plan', { remainingRecitationCount: 10 }],
  ['a device that cannot score', { canScore: false }],
])('a learner with 12 days left, on %s', (_description, tools) => {
  describe.each([[[]], [[1, 2]], [[3, 4]], [[6, 7]], [[8, 9]], [[10, 11]]])(
    'who skips days %j',
    (skippedDays) => {
      const days = simulateLearner(buildInput(body, 12, tools), 12, skippedDays);

      it('meets every section by day 8', () => {
        const firstCompleteDay = days.find(({ endOfDayInput: { mastery, parsedText } }) =>
          getSectionLevels(mastery, parsedText).every(({ level }) => level !== 'new'),
        );

        expect(firstCompleteDay?.dayNumber).toBeLessThanOrEqual(8);
      });

      it('runs the whole text at least twice before the day of the talk', () => {
        const wholeRuns = days
          .flatMap(({ steps }) => steps)
          .filter(({ kind }) => kind === 'wholeRun');

        expect(wholeRuns.length).toBeGreaterThanOrEqual(2);
      });

      it('ends each day with the steps of its morning, all done', () => {
        for (const { steps, endOfDayInput } of days) {
          expect(listTodaySteps(endOfDayInput)).toEqual(
            steps.map((step) => ({ ...step, isDone: true })),
          );
        }
      });
    },
  );
});
