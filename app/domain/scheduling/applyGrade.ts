import { addDays, toLocalDate } from './localDate';
import { replayDay } from './reviewState';
import { getEndedAt } from './wholeTextRuns';
import type { LocalDate } from '../records/fields';
import type { Recitation } from '../records/recitation';
import type { ReviewLog, ReviewSchedule } from '../records/schedule';
import type { TalkAt } from '../records/text';

type GradedRecitation = Pick<
  Recitation,
  'id' | 'startedAt' | 'durationSec' | 'scorePct' | 'sectionRange'
>;

function getGrade(scorePct: number): number {
  if (scorePct >= 90) return 5;
  if (scorePct >= 75) return 4;
  return scorePct >= 60 ? 3 : 1;
}

function createLogEntry(schedule: ReviewSchedule, date: LocalDate): ReviewLog {
  const { intervalDays, intervalStart, ease, reps, dueAt } = schedule;
  const startState = { intervalDays, intervalStart, ease, reps, dueAt };
  return { date, startState, recitationGrades: [] };
}

/** Makes `entry` the last log entry, replacing a last entry of the same date. */
function applyLogEntry(
  schedule: ReviewSchedule,
  entry: ReviewLog,
  talkAt: TalkAt | null,
): ReviewSchedule {
  const { log } = schedule;
  const earlierEntries = log.at(-1)?.date === entry.date ? log.slice(0, -1) : log;
  return { ...schedule, ...replayDay(entry, talkAt), log: [...earlierEntries, entry] };
}

/**
 * Grades a whole-text recitation on the day that it ended; a section run changes nothing.
 * Applying a recitation again replaces its grade, unless a later day has been graded since.
 */
export function applyRecitationGrade(
  schedule: ReviewSchedule,
  { recitation, talkAt }: { recitation: GradedRecitation; talkAt: TalkAt | null },
): ReviewSchedule {
  if (recitation.sectionRange !== null) return schedule;
  const newGrade = { recitationId: recitation.id, grade: getGrade(recitation.scorePct) };
  const lastEntry = schedule.log.at(-1);

  const gradedEntry = schedule.log.find(({ recitationGrades }) =>
    recitationGrades.some(({ recitationId }) => recitationId === recitation.id),
  );
  if (gradedEntry) {
    if (gradedEntry !== lastEntry) return schedule;
    const recitationGrades = gradedEntry.recitationGrades.map((oldGrade) =>
      oldGrade.recitationId === recitation.id ? newGrade : oldGrade,
    );
    return applyLogEntry(schedule, { ...gradedEntry, recitationGrades }, talkAt);
  }

  const date = toLocalDate(getEndedAt(recitation));
  // After travel to the west, the day that was graded last can be tomorrow in the new time zone.
  const isDayGraded = lastEntry?.date === date || lastEntry?.date === addDays(date, 1);
  const entry = isDayGraded ? lastEntry : createLogEntry(schedule, date);
  const recitationGrades = [...entry.recitationGrades, newGrade];
  return applyLogEntry(schedule, { ...entry, recitationGrades }, talkAt);
}

/**
 * Applies grade 3 for a finished whole-text Practice round or a finished study plan. It changes
 * nothing unless the text is due, and a text that was graded today is not due.
 */
export function applyPracticeGrade(
  schedule: ReviewSchedule,
  { today, talkAt }: { today: LocalDate; talkAt: TalkAt | null },
): ReviewSchedule {
  if (schedule.dueAt > today) return schedule;
  return applyLogEntry(schedule, createLogEntry(schedule, today), talkAt);
}
