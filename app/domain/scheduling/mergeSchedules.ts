import { compareIsoValues } from './localDate';
import type { ReviewSchedule } from '../records/schedule';

function isGradedLater(first: ReviewSchedule, second: ReviewSchedule): boolean {
  const firstEntry = first.log.at(-1);
  const secondEntry = second.log.at(-1);
  if (!firstEntry || !secondEntry) return firstEntry !== undefined;
  if (firstEntry.date !== secondEntry.date) return firstEntry.date > secondEntry.date;
  return firstEntry.recitationGrades.length > secondEntry.recitationGrades.length;
}

/** Keeps the state that was graded last (`local` on a tie) and unites the logs by date. */
export function mergeSchedules(local: ReviewSchedule, imported: ReviewSchedule): ReviewSchedule {
  const [newer, older] = isGradedLater(imported, local) ? [imported, local] : [local, imported];
  const loggedDates = new Set(newer.log.map(({ date }) => date));
  const missingEntries = older.log.filter(({ date }) => !loggedDates.has(date));
  if (missingEntries.length === 0) return newer;
  const log = [...missingEntries, ...newer.log].sort((first, second) =>
    compareIsoValues(first.date, second.date),
  );
  return { ...newer, log };
}
