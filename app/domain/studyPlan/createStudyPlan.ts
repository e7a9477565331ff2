import { listTodaySteps } from './listTodaySteps';
import { planDay } from './planDay';
import { listSectionProgress, type SectionProgress } from './sectionProgress';
import type { StudyDay, StudyPlan, StudyPlanInput, ToolAvailability } from './types';
import { applyPracticeGrade } from '../scheduling/applyGrade';
import { addDays, getEarlierDate, toLocalDate } from '../scheduling/localDate';

const FORECAST_DAY_COUNT = 14;

/** Returns a section's progress after the steps of a day are done without a miss. */
function forecastSection(section: SectionProgress, { date, steps }: StudyDay): SectionProgress {
  const { sectionIndex } = section;
  const kinds = steps
    .filter(({ isDone }) => !isDone)
    .filter(
      ({ sectionRange }) => sectionRange.start <= sectionIndex && sectionIndex < sectionRange.end,
    )
    .map(({ kind }) => kind);
  if (kinds.length === 0) return section;

  const isRecalled = kinds.includes('recall') || kinds.includes('wholeRun');
  const isPracticed = isRecalled || kinds.includes('learn');
  return {
    ...section,
    isLearned: section.isLearned || isPracticed,
    cleanDayCount: section.cleanDayCount + (isRecalled ? 1 : 0),
    practicedOn: isPracticed ? date : section.practicedOn,
    weakLines: [],
  };
}

function forecastTools(tools: ToolAvailability, { steps }: StudyDay): ToolAvailability {
  const recitationCount = steps.filter(({ tool, isDone }) => tool === 'recite' && !isDone).length;
  return { ...tools, remainingRecitationCount: tools.remainingRecitationCount - recitationCount };
}

function forecastDays(input: StudyPlanInput, today: StudyDay): StudyDay[] {
  const { talkAt } = input.text;
  const tomorrow = addDays(today.date, 1);
  const horizonDate = addDays(today.date, FORECAST_DAY_COUNT);
  const lastDate = getEarlierDate(horizonDate, talkAt?.date ?? horizonDate);

  const days: StudyDay[] = [];
  let { schedule, tools } = input;
  let sections = listSectionProgress(input.mastery, input.parsedText, tomorrow);
  for (let date = tomorrow; date <= lastDate; date = addDays(date, 1)) {
    const previousDay = days.at(-1) ?? today;
    sections = sections.map((section) => forecastSection(section, previousDay));
    tools = forecastTools(tools, previousDay);
    schedule = applyPracticeGrade(schedule, { today: previousDay.date, talkAt });
    days.push({ date, steps: planDay({ date, talkAt, dueAt: schedule.dueAt, sections, tools }) });
  }
  return days.filter(({ steps }) => steps.length > 0);
}

/** Use `listTodaySteps` where the days ahead are not shown. */
export function createStudyPlan(input: StudyPlanInput): StudyPlan {
  const todaySteps = listTodaySteps(input);
  const daysAhead = forecastDays(input, { date: toLocalDate(input.now), steps: todaySteps });
  return { todaySteps, daysAhead };
}
