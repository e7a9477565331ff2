import { buildText, buildTimedRun } from '@tests/support/builders';

import { applyPasses } from '../../mastery/__tests__/builders';
import { createMastery } from '../../mastery/createMastery';
import { buildRun, buildSchedule, buildTalkAt } from '../../scheduling/__tests__/builders';
import { applyPracticeGrade, applyRecitationGrade } from '../../scheduling/applyGrade';
import { addDays, toInstant, toLocalDate } from '../../scheduling/localDate';
import { parseText } from '../../text/parseText';
import { listIndexes } from '../../text/ranges';
import type { ParsedText } from '../../text/types';
import { isDayFinished, listTodaySteps } from '../listTodaySteps';
import type { StudyPlanInput, StudyStep, ToolAvailability } from '../types';

const START_DATE = '2026-03-01';

/** Returns the state of a paid user on 2026-03-01, the day on which the text was added. */
export function buildInput(
  body: string,
  daysLeft: number | null,
  tools: Partial<ToolAvailability> = {},
): StudyPlanInput {
  const talkAt = daysLeft === null ? null : buildTalkAt(addDays(START_DATE, daysLeft));
  return {
    text: buildText({ talkAt }),
    parsedText: parseText(body),
    mastery: createMastery('text-1'),
    schedule: buildSchedule(),
    recitations: [],
    timedRuns: [],
    tools: { canScore: true, canTypeRecall: true, remainingRecitationCount: Infinity, ...tools },
    now: toInstant(START_DATE, '12:00'),
  };
}

export function advanceDays(input: StudyPlanInput, dayCount = 1): StudyPlanInput {
  return { ...input, now: toInstant(addDays(toLocalDate(input.now), dayCount), '12:00') };
}

function listWordRanges({ lines }: ParsedText, step: StudyStep) {
  return step.lineRanges.map(({ start, end }) => ({
    start: lines[start]?.wordRange.start ?? 0,
    end: lines[end - 1]?.wordRange.end ?? 0,
  }));
}

function recordEvidence(input: StudyPlanInput, step: StudyStep, missedIndexes: number[]) {
  const date = toLocalDate(input.now);
  // Practice without typing checks no words.
  const outcome = step.tool === 'practice' ? { hiddenIndexes: [] } : { missedIndexes };
  const passes = listWordRanges(input.parsedText, step).map((wordRange) => ({
    date,
    wordRange,
    ...outcome,
  }));
  return { ...input, mastery: applyPasses(input.parsedText, passes, input.mastery) };
}

function recordRecitation(input: StudyPlanInput, step: StudyStep): StudyPlanInput {
  const { text, schedule, recitations, tools } = input;
  const recitation = buildRun(`${toLocalDate(input.now)}T12:00`, {
    id: `run-${recitations.length}`,
    scorePct: 96,
    sectionRange: step.kind === 'wholeRun' ? null : step.sectionRange,
  });
  return {
    ...input,
    recitations: [...recitations, recitation],
    schedule: applyRecitationGrade(schedule, { recitation, talkAt: text.talkAt }),
    tools: { ...tools, remainingRecitationCount: tools.remainingRecitationCount - 1 },
  };
}

/** Records what the step's tool would record. */
export function performStep(
  input: StudyPlanInput,
  step: StudyStep,
  missedIndexes: number[] = [],
): StudyPlanInput {
  if (step.tool === 'timer') {
    const timedRun = buildTimedRun({ endedAt: input.now.toISOString() });
    return { ...input, timedRuns: [...input.timedRuns, timedRun] };
  }
  const practicedInput = recordEvidence(input, step, missedIndexes);
  return step.tool === 'recite' ? recordRecitation(practicedInput, step) : practicedInput;
}

/** Performs today's steps, then applies the practice grade if the plan reports them as done. */
export function performDay(input: StudyPlanInput, missedIndexes: number[] = []): StudyPlanInput {
  const result = listTodaySteps(input).reduce(
    (state, step) => performStep(state, step, missedIndexes),
    input,
  );
  if (!isDayFinished(listTodaySteps(result))) return result;
  const day = { today: toLocalDate(input.now), talkAt: input.text.talkAt };
  return { ...result, schedule: applyPracticeGrade(result.schedule, day) };
}

/** Follows the plan for `dayCount` days and returns the state on the day after. */
export function performDays(input: StudyPlanInput, dayCount: number): StudyPlanInput {
  return dayCount === 0 ? input : performDays(advanceDays(performDay(input)), dayCount - 1);
}

/** Follows the plan from day 1 to `dayCount`, missing a different 4% of the words each day. */
export function simulateLearner(
  initialInput: StudyPlanInput,
  dayCount: number,
  skippedDays: number[],
) {
  const wordIndexes = listIndexes({ start: 0, end: initialInput.parsedText.words.length });
  const days = [];
  let input = initialInput;
  for (let dayNumber = 1; dayNumber <= dayCount; dayNumber++) {
    if (!skippedDays.includes(dayNumber)) {
      const steps = listTodaySteps(input);
      input = performDay(
        input,
        wordIndexes.filter((index) => (index + 7 * dayNumber) % 25 === 0),
      );
      days.push({ dayNumber, steps, endOfDayInput: input });
    }
    input = advanceDays(input);
  }
  return days;
}
