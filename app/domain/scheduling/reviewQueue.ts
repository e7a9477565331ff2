import { compareTalkDates, isTalkDone } from './countdown';
import { addDays, compareIsoValues, getLaterDate, toLocalDate } from './localDate';
import type { LocalDate } from '../records/fields';
import type { ReviewSchedule } from '../records/schedule';
import type { TextRecord } from '../records/text';

const WEEK_DAY_COUNT = 7;

export interface ScheduledText {
  text: Pick<TextRecord, 'talkAt'>;
  schedule: Pick<ReviewSchedule, 'dueAt'>;
}

export interface WeekDay {
  date: LocalDate;
  reviewCount: number;
  talkCount: number;
}

/** Returns today for an overdue review, and null when the talk is over before the review is due. */
export function getNextReviewDate({ text, schedule }: ScheduledText, now: Date): LocalDate | null {
  if (isTalkDone(text.talkAt, now)) return null;
  if (text.talkAt && schedule.dueAt > text.talkAt.date) return null;
  return getLaterDate(schedule.dueAt, toLocalDate(now));
}

export function isReviewDue(scheduledText: ScheduledText, now: Date): boolean {
  return getNextReviewDate(scheduledText, now) === toLocalDate(now);
}

/** Returns the due and overdue texts by talk date, undated ones last, then longest overdue first. */
export function getReviewQueue<Item extends ScheduledText>(
  items: readonly Item[],
  now: Date,
): Item[] {
  return items
    .filter((item) => isReviewDue(item, now))
    .sort(
      (first, second) =>
        compareTalkDates(first.text.talkAt, second.text.talkAt) ||
        compareIsoValues(first.schedule.dueAt, second.schedule.dueAt),
    );
}

/** Counts each text's next review and its talk for seven days, starting today. */
export function getWeekAhead(items: readonly ScheduledText[], now: Date): WeekDay[] {
  const reviewDates = items.map((item) => getNextReviewDate(item, now));
  const talkDates = items
    .filter(({ text }) => !isTalkDone(text.talkAt, now))
    .map(({ text }) => text.talkAt?.date);

  return Array.from({ length: WEEK_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(toLocalDate(now), dayIndex);
    return {
      date,
      reviewCount: reviewDates.filter((reviewDate) => reviewDate === date).length,
      talkCount: talkDates.filter((talkDate) => talkDate === date).length,
    };
  });
}
