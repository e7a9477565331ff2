import { advanceDays, buildInput, performDay, performDays, performStep } from './learner';
import { applyPasses, buildBody, DAY_1 } from '../../mastery/__tests__/builders';
import { buildRun } from '../../scheduling/__tests__/builders';
import { parseText } from '../../text/parseText';
import { createStudyPlan } from '../createStudyPlan';
import { isDayFinished, listTodaySteps } from '../listTodaySteps';
import type { StudyPlanInput, StudyStep } from '../types';

/** Formats a step as its kind and its half-open section range. */
function formatStep({ kind, sectionRange, isDone }: StudyStep): string {
  return `${kind} ${sectionRange.start}-${sectionRange.end}${isDone ? ' done' : ''}`;
}

function formatToday(input: StudyPlanInput): string[] {
  return createStudyPlan(input).todaySteps.map(formatStep);
}

function formatDaysAhead(input: StudyPlanInput): string[] {
  const { daysAhead } = createStudyPlan(input);
  return daysAhead.map(({ date, steps }) => `${date}: ${steps.map(formatStep).join(', ')}`);
}

describe("today's steps", () => {
  it('start a new text with its first section', () => {
    expect(listTodaySteps(buildInput(buildBody(1), null))).toEqual([
      {
        kind: 'learn',
        sectionRange: { start: 0, end: 1 },
        lineRanges: [{ start: 0, end: 5 }],
        tool: 'practice',
        minutes: 2,
        isDone: false,
      },
    ]);
  });

  it('recall earlier sections before learning about 100 new words', () => {
    const input = performDays(buildInput(buildBody(6), null), 1);

    expect(formatToday(input)).toEqual(['recall 0-2', 'learn 2-3', 'learn 3-4']);
  });

  it('mark a finished step as done without adding the next section', () => {
    const input = buildInput(buildBody(6), null);
    const firstSteps = listTodaySteps(input).slice(0, 1);

    const result = firstSteps.reduce((state, step) => performStep(state, step), input);

    expect(formatToday(result)).toEqual(['learn 0-1 done', 'learn 1-2']);
  });

  it('take more sections after missed days', () => {
    const input = buildInput(buildBody(12), 12);

    expect(formatToday(input)).toHaveLength(2);
    expect(formatToday(advanceDays(input, 4))).toHaveLength(4);
  });

  it.each([
    ['the night before', 1],
    ['the day of the talk', 0],
  ])('learn everything and run it on %s', (_description, daysLeft) => {
    const input = buildInput(buildBody(8), daysLeft);

    expect(formatToday(input)).toEqual(['learn 0-4', 'learn 4-8', 'wholeRun 0-8']);
  });

  it('still teach a long text after a read-through that checked no words', () => {
    const input = buildInput(buildBody(6), null);
    const mastery = applyPasses(input.parsedText, [{ date: DAY_1, hiddenIndexes: [] }]);

    expect(formatToday(advanceDays({ ...input, mastery }))).toEqual(['learn 0-1', 'learn 1-2']);
  });

  it('skip learning a text that the user already recalls', () => {
    const input = buildInput(buildBody(6), null);
    const mastery = applyPasses(input.parsedText, [{ date: DAY_1 }]);

    expect(formatToday(advanceDays({ ...input, mastery }))).toEqual(['wholeRun 0-6']);
  });

  it('teach only the edited section of a mastered text', () => {
    const input = performDays(buildInput(buildBody(2), null), 3);
    const parsedText = parseText(
      buildBody(2).replace('red door of house 2', 'pink door of house 2'),
    );

    expect(formatToday({ ...input, parsedText })).toEqual(['learn 1-2']);
  });

  it('drill weak lines before a whole-text run', () => {
    const input = buildInput(buildBody(3), 2);
    const mastery = applyPasses(input.parsedText, [{ date: DAY_1, missedIndexes: [12, 25, 71] }]);

    expect(listTodaySteps(advanceDays({ ...input, mastery }))).toMatchObject([
      {
        kind: 'weakLines',
        lineRanges: [
          { start: 1, end: 3 },
          { start: 7, end: 8 },
        ],
      },
      { kind: 'wholeRun' },
    ]);
  });

  it('limit the weak lines to about 150 words, the weakest first', () => {
    const input = buildInput(buildBody(4), 2);
    const firstWordIndexes = input.parsedText.lines.map(({ wordRange }) => wordRange.start);
    const missedIndexes = [...firstWordIndexes, 199];
    const mastery = applyPasses(input.parsedText, [{ date: DAY_1, missedIndexes }]);

    expect(listTodaySteps(advanceDays({ ...input, mastery }))[0]?.lineRanges).toEqual([
      { start: 0, end: 14 },
      { start: 19, end: 20 },
    ]);
  });

  it('leave the whole-text run open after a recitation that stopped early', () => {
    const recitations = [buildRun('2026-03-01T10:00', { reachedLastLine: false })];

    expect(formatToday({ ...buildInput(buildBody(1), 1), recitations })).toContain('wholeRun 0-1');
  });

  it('are empty when a mastered text is not due', () => {
    expect(formatToday(performDays(buildInput(buildBody(2), null), 3))).toEqual([]);
  });

  it('are one whole-text run when a mastered text is due', () => {
    expect(formatToday(performDays(buildInput(buildBody(2), null), 4))).toEqual(['wholeRun 0-2']);
  });
});

describe('tools', () => {
  it.each([
    [{}, 'recite'],
    [{ remainingRecitationCount: 10 }, 'typedRecall'],
    [{ canScore: false }, 'typedRecall'],
    [{ canScore: false, canTypeRecall: false }, 'practice'],
  ])('with %j, sections are recalled by %s', (tools, expectedTool) => {
    const input = performDays(buildInput(buildBody(6), null, tools), 1);

    expect(listTodaySteps(input)[0]).toMatchObject({ kind: 'recall', tool: expectedTool });
  });

  it.each([
    [{ remainingRecitationCount: 5 }, null, 'recite'],
    [{ remainingRecitationCount: 0 }, null, 'typedRecall'],
    [{ canScore: false }, null, 'typedRecall'],
    [{ remainingRecitationCount: 0 }, 3, 'timer'],
  ])(
    'with %j and daysLeft %s, a whole-text run is finished by %s',
    (tools, daysLeft, expectedTool) => {
      const input = performDay(performDays(buildInput(buildBody(2), daysLeft, tools), 1));

      expect(listTodaySteps(input).at(-1)).toMatchObject({
        kind: 'wholeRun',
        tool: expectedTool,
        isDone: true,
      });
    },
  );
});

describe('the days ahead', () => {
  const input = buildInput(buildBody(4), 10);

  it('run to the day of the talk and omit days without steps', () => {
    expect(formatDaysAhead(input)).toEqual([
      '2026-03-02: recall 0-2, learn 2-3, learn 3-4',
      '2026-03-03: recall 0-4',
      '2026-03-04: recall 2-4',
      '2026-03-05: wholeRun 0-4',
      '2026-03-07: wholeRun 0-4',
      '2026-03-08: wholeRun 0-4',
      '2026-03-09: wholeRun 0-4',
      '2026-03-10: wholeRun 0-4',
      '2026-03-11: wholeRun 0-4',
    ]);
  });

  it("stay the same when today's steps are done", () => {
    expect(formatDaysAhead(performDay(input))).toEqual(formatDaysAhead(input));
  });

  it('use no more recitations than are left', () => {
    const { daysAhead } = createStudyPlan(
      buildInput(buildBody(4), 10, { remainingRecitationCount: 2 }),
    );

    const steps = daysAhead.flatMap((day) => day.steps);
    expect(steps.filter(({ tool }) => tool === 'recite')).toHaveLength(2);
  });
});

it('plans nothing after the talk', () => {
  const input = advanceDays(buildInput(buildBody(2), 1), 2);

  expect(createStudyPlan(input)).toEqual({ todaySteps: [], daysAhead: [] });
});

describe('isDayFinished', () => {
  const input = buildInput(buildBody(2), null);

  it.each([
    ['open steps', false, listTodaySteps(input)],
    ['every step done', true, listTodaySteps(performDay(input))],
    ['no steps', false, []],
  ])('with %s is %s', (_description, expectedResult, steps) => {
    expect(isDayFinished(steps)).toBe(expectedResult);
  });
});
