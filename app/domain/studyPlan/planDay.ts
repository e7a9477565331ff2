import { isMastered, type SectionProgress, sumWordCounts } from './sectionProgress';
import { selectNewSections, selectRecallSections, selectWeakLines } from './selectWork';
import {
  estimateMinutes,
  FINAL_RUN_DAY_COUNT,
  selectRecallTool,
  selectUnscoredTool,
  selectWholeRunTool,
} from './studyTools';
import type { StudyStep, StudyStepKind, StudyTool, ToolAvailability } from './types';
import { MAX_STUDIED_SECTION_COUNT } from '../mastery/applyRecallEvidence';
import { groupAdjacentIndexes } from '../mastery/groupAdjacentIndexes';
import type { LocalDate } from '../records/fields';
import type { TalkAt } from '../records/text';
import { countDaysBetween } from '../scheduling/localDate';

/** With more new sections than this in a day, a step takes several. */
const MAX_SINGLE_SECTION_STEP_COUNT = 6;

interface DayState {
  date: LocalDate;
  talkAt: TalkAt | null;
  dueAt: LocalDate;
  sections: readonly SectionProgress[];
  tools: ToolAvailability;
}

function createStep(
  kind: StudyStepKind,
  tool: StudyTool,
  parts: readonly Pick<SectionProgress, 'sectionIndex' | 'lineIndexes' | 'wordCount'>[],
): StudyStep {
  const sectionIndexes = parts.map(({ sectionIndex }) => sectionIndex);
  return {
    kind,
    sectionRange: { start: Math.min(...sectionIndexes), end: Math.max(...sectionIndexes) + 1 },
    lineRanges: groupAdjacentIndexes(parts.flatMap(({ lineIndexes }) => lineIndexes)),
    tool,
    minutes: estimateMinutes(kind, tool, sumWordCounts(parts)),
    isDone: false,
  };
}

/** Splits `selectedSections` into runs of at most `maxLength` adjacent sections, in text order. */
function groupSections(day: DayState, selectedSections: SectionProgress[], maxLength: number) {
  const sectionIndexes = selectedSections.map(({ sectionIndex }) => sectionIndex);
  return groupAdjacentIndexes(sectionIndexes, maxLength).map(({ start, end }) =>
    day.sections.slice(start, end),
  );
}

function createRecallSteps(day: DayState, sections: SectionProgress[]): StudyStep[] {
  return groupSections(day, sections, MAX_STUDIED_SECTION_COUNT).map((group) =>
    createStep('recall', selectRecallTool(day.tools), group),
  );
}

function createLearnSteps(day: DayState, sections: SectionProgress[]): StudyStep[] {
  const maxLength = sections.length > MAX_SINGLE_SECTION_STEP_COUNT ? MAX_STUDIED_SECTION_COUNT : 1;
  return groupSections(day, sections, maxLength).map((group) =>
    createStep('learn', 'practice', group),
  );
}

function createWeakLineSteps(day: DayState, sections: SectionProgress[]): StudyStep[] {
  const selectedLines = new Set(selectWeakLines(sections));
  const parts = sections.flatMap(({ sectionIndex, weakLines }) =>
    weakLines
      .filter((line) => selectedLines.has(line))
      .map(({ lineIndex, wordCount }) => ({ sectionIndex, lineIndexes: [lineIndex], wordCount })),
  );
  return parts.length > 0 ? [createStep('weakLines', selectUnscoredTool(day.tools), parts)] : [];
}

/** Returns the steps of one day from the state at its start: recall, learn, weak lines, run. */
export function planDay(day: DayState): StudyStep[] {
  const { date, talkAt, sections } = day;
  const daysLeft = talkAt ? countDaysBetween(date, talkAt.date) : Infinity;
  const isRunDay = daysLeft <= FINAL_RUN_DAY_COUNT || day.dueAt <= date;
  if (!isRunDay && sections.every(isMastered)) return [];

  const newSections = selectNewSections(sections, daysLeft);
  const hasWholeRun = isRunDay && (newSections.length === 0 || daysLeft <= 1);
  const wholeRunTool = selectWholeRunTool(day.tools, daysLeft);
  // A whole-text run recalls every section, except on the Timer, which checks no words.
  const needsRecall = !hasWholeRun || wholeRunTool === 'timer';
  const recallSections = needsRecall ? selectRecallSections(sections, date) : [];
  // Steps share no lines, so finishing one never marks another as done.
  const otherSections = sections.filter(
    (section) => section.isLearned && !recallSections.includes(section),
  );

  return [
    ...createRecallSteps(day, recallSections),
    ...createLearnSteps(day, newSections),
    ...createWeakLineSteps(day, otherSections),
    ...(hasWholeRun ? [createStep('wholeRun', wholeRunTool, sections)] : []),
  ];
}
