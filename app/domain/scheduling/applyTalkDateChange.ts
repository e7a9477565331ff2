import { isTalkDone } from './countdown';
import { toLocalDate } from './localDate';
import { computeDueAt } from './reviewState';
import type { ReviewSchedule } from '../records/schedule';
import type { TalkAt } from '../records/text';

interface TalkDateChange {
  previousTalkAt: TalkAt | null;
  talkAt: TalkAt | null;
  now: Date;
}

/**
 * Recomputes `dueAt` after the talk date is set, moved or cleared. A review that is already due
 * stays due. Reviews are paused after a talk, so resuming them never makes one overdue.
 */
export function applyTalkDateChange(
  schedule: ReviewSchedule,
  { previousTalkAt, talkAt, now }: TalkDateChange,
): ReviewSchedule {
  const today = toLocalDate(now);
  if (schedule.dueAt <= today && !isTalkDone(previousTalkAt, now)) return schedule;
  const isGradedToday = schedule.log.at(-1)?.date === today;
  return { ...schedule, dueAt: computeDueAt(schedule, { talkAt, today, isGradedToday }) };
}
