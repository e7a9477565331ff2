import { planDay } from './planDay';
import { listSectionProgress } from './sectionProgress';
import type { StudyPlanInput, StudyStep, ToolAvailability } from './types';
import { getKeyedLines } from '../mastery/getKeyedLines';
import type { LocalDate } from '../records/fields';
import { isTalkDone } from '../scheduling/countdown';
import { toLocalDate } from '../scheduling/localDate';
import { getEndedAt, listTimedRuns, listWholeTextRecitations } from '../scheduling/wholeTextRuns';

function areLinesPracticed(step: StudyStep, input: StudyPlanInput, date: LocalDate): boolean {
  const keyedLines = getKeyedLines(input.parsedText);
  return step.lineRanges
    .flatMap(({ start, end }) => keyedLines.slice(start, end))
    .every(({ key }) => input.mastery.lines[key]?.practicedOn === date);
}

function isStepDone(step: StudyStep, input: StudyPlanInput, date: LocalDate): boolean {
  if (step.kind !== 'wholeRun') return areLinesPracticed(step, input, date);
  if (listTimedRuns(input).some(({ endedAt }) => toLocalDate(endedAt) === date)) return true;
  const needsTimedRun = step.tool === 'recite' || step.tool === 'timer';
  return !needsTimedRun && areLinesPracticed(step, input, date);
}

/**
 * Once a recitation has finished today's whole-text run, the free recitations that it took are
 * counted as available. Otherwise spending them would replan the day with the Timer and more steps.
 */
function getPlanningTools(input: StudyPlanInput, date: LocalDate): ToolAvailability {
  const { tools } = input;
  const runs = listWholeTextRecitations(input).filter(
    (run) => toLocalDate(getEndedAt(run)) === date,
  );
  if (!runs.some(({ reachedLastLine }) => reachedLastLine)) return tools;
  const spentCount = runs.filter(({ counted }) => counted).length;
  return { ...tools, remainingRecitationCount: tools.remainingRecitationCount + spentCount };
}

/**
 * Plans from the mastery and the schedule as they stood at the start of the day, so today's work
 * changes `isDone` but not which steps are listed.
 */
export function listTodaySteps(input: StudyPlanInput): StudyStep[] {
  const { text, parsedText, mastery, schedule, now } = input;
  if (isTalkDone(text.talkAt, now)) return [];

  const date = toLocalDate(now);
  const lastEntry = schedule.log.at(-1);
  const { dueAt } = lastEntry?.date === date ? lastEntry.startState : schedule;
  const sections = listSectionProgress(mastery, parsedText, date);
  const tools = getPlanningTools(input, date);
  return planDay({ date, talkAt: text.talkAt, dueAt, sections, tools }).map((step) => ({
    ...step,
    isDone: isStepDone(step, input, date),
  }));
}

/** A finished day earns the practice grade. A day without steps earns nothing. */
export function isDayFinished(steps: readonly StudyStep[]): boolean {
  return steps.length > 0 && steps.every(({ isDone }) => isDone);
}
